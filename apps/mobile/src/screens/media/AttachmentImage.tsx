import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { ImageIcon, ImageOffIcon } from '../../components/icons';
import type { Attachment } from '../../domain/note/noteSnapshot';
import { useAttachmentUri } from '../../hooks/useAttachmentUri';
import { applyOpacity } from '../../theme/colourMath';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { DEFAULT_COLOURS } from '../../theme/themeColours';
import { useAppTheme } from '../../theme/useAppTheme';

interface AttachmentImageProps {
  attachment: Pick<Attachment, 'id' | 'fileName' | 'kind'>;
  /** Must give the image a size. */
  style?: StyleProp<ViewStyle>;
}

/** A photo or drawing, or a placeholder until its file is on this device. */
export function AttachmentImage({ attachment, style }: AttachmentImageProps): ReactElement {
  const { colours } = useAppTheme();
  const styles = useStyles();
  const uri = useAttachmentUri(attachment);
  const [undecodableId, setUndecodableId] = useState<string | null>(null);
  const isUndecodable = undecodableId === attachment.id;
  const isDrawing = attachment.kind === 'drawing';
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri === null && <ImageIcon size={24} color={colours.secondaryText} />}
      {isUndecodable && <ImageOffIcon size={24} color={colours.secondaryText} />}
      {uri && !isUndecodable ? (
        <Image
          source={{ uri }}
          recyclingKey={attachment.id}
          // The default disk cache would keep a copy after the note is deleted.
          cachePolicy="memory"
          contentFit={isDrawing ? 'contain' : 'cover'}
          onError={() => setUndecodableId(attachment.id)}
          style={[StyleSheet.absoluteFill, isDrawing && styles.drawing]}
        />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: applyOpacity(colours.text, 0.07),
  },
  drawing: { backgroundColor: DEFAULT_COLOURS.light.surface },
}));
