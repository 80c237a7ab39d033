import { Image } from 'expo-image';
import { type ReactElement, useEffect, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AudioLinesIcon, FileTextIcon, VideoIcon } from '../../components/icons';
import type { Attachment } from '../../domain/note/noteSnapshot';
import { useAttachmentUri } from '../../hooks/useAttachmentUri';
import { useServices } from '../../hooks/useServices';
import type { VideoFrame } from '../../platform/media/mediaAdapters';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useAppTheme } from '../../theme/useAppTheme';
import { AttachmentImage } from './AttachmentImage';
import { useIsRecording } from './useIsRecording';

interface AttachmentThumbnailProps {
  attachment: Attachment;
  /** Must give the thumbnail a size. */
  style: StyleProp<ViewStyle>;
}

export function AttachmentThumbnail({ attachment, style }: AttachmentThumbnailProps): ReactElement {
  const { colours } = useAppTheme();
  const styles = useStyles();
  const { id, kind } = attachment;
  if (kind === 'video') return <VideoThumbnail key={id} attachment={attachment} style={style} />;
  if (kind === 'image' || kind === 'drawing') {
    return <AttachmentImage attachment={attachment} style={style} />;
  }
  const Icon = kind === 'audio' ? AudioLinesIcon : FileTextIcon;
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Icon size={22} color={colours.accent} />
    </View>
  );
}

function VideoThumbnail({ attachment, style }: AttachmentThumbnailProps): ReactElement {
  const { adapters } = useServices();
  const { colours } = useAppTheme();
  const styles = useStyles();
  const uri = useAttachmentUri(attachment);
  const [frame, setFrame] = useState<VideoFrame>(null);
  const isRecording = useIsRecording();

  useEffect(() => {
    // Reading a frame creates a video player.
    if (!uri || isRecording) return;
    adapters.media.readFirstVideoFrame(uri).then(setFrame, () => setFrame(null));
  }, [uri, isRecording, adapters]);

  return (
    <View aria-hidden style={[styles.frame, styles.video, style]}>
      {frame ? (
        <Image source={frame} style={StyleSheet.absoluteFill} />
      ) : (
        <VideoIcon size={22} color={colours.inverseText} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: colours.accentTint,
  },
  video: { backgroundColor: colours.inverseSurface },
}));
