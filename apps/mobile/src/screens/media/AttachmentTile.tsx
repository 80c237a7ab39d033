import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { FileTextIcon, PlayIcon } from '../../components/icons';
import { describeAttachment } from '../../domain/media/attachment';
import type { AttachmentTransfer } from '../../domain/media/transferDescription';
import type { Attachment } from '../../domain/note/noteSnapshot';
import { formatDuration } from '../../domain/quantityFormat';
import { useServices } from '../../hooks/useServices';
import type { PlaybackState } from '../../services/media/playbackService';
import { applyOpacity } from '../../theme/colourMath';
import type { NotePalette } from '../../theme/notePalettes';
import { DEFAULT_COLOURS } from '../../theme/themeColours';
import { radii, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { AttachmentThumbnail } from './AttachmentThumbnail';
import { PlayButtonFace } from './PlayButtonFace';
import { TransferBadge } from './TransferBadge';
import { Waveform } from './Waveform';

const TILE_SIZE = 72;
/** A tile has a fixed height. The details sheet shows the same text at any size. */
const MAX_FONT_SCALE = 1.25;
const DETAILS_ACTIONS = [{ name: 'longpress', label: 'Show options' }];

interface AttachmentTileProps {
  transfer: AttachmentTransfer;
  palette: NotePalette;
  onPress(): void;
  onShowDetails(): void;
}

export function AttachmentTile({
  transfer,
  palette,
  onPress,
  onShowDetails,
}: AttachmentTileProps): ReactElement {
  const { attachment } = transfer;
  const { kind } = attachment;
  const { colours } = useAppTheme();
  const playbackPhase = useStore(useServices().media.playback.store, (state) =>
    state.attachmentId === attachment.id ? state.phase : 'paused',
  );
  return (
    <View>
      <AppPressable
        aria-label={getTileLabel(attachment, playbackPhase)}
        accessibilityHint={describeAttachment(attachment)}
        accessibilityActions={DETAILS_ACTIONS}
        onAccessibilityAction={onShowDetails}
        onPress={onPress}
        onLongPress={onShowDetails}
      >
        {kind === 'audio' || kind === 'file' ? (
          <View style={[styles.wideTile, { backgroundColor: palette.fill }]}>
            {kind === 'audio' ? (
              <PlayButtonFace phase={playbackPhase} palette={palette} />
            ) : (
              <FileSymbol colour={palette.foreground} />
            )}
            <TileSummary attachment={attachment} colour={palette.foreground} />
          </View>
        ) : (
          <AttachmentThumbnail
            attachment={attachment}
            style={[styles.squareTile, { borderColor: colours.separator }]}
          />
        )}
        {kind === 'video' && <VideoLabel durationMs={attachment.durationMs} />}
      </AppPressable>
      <TransferBadge transfer={transfer} />
    </View>
  );
}

function getTileLabel(
  { kind, fileName }: Attachment,
  playbackPhase: PlaybackState['phase'],
): string {
  if (kind === 'audio') return playbackPhase === 'playing' ? 'Pause playback' : 'Play recording';
  return kind === 'drawing' ? 'Edit drawing' : `Open ${fileName}`;
}

function FileSymbol({ colour }: { colour: string }): ReactElement {
  return (
    <View style={[styles.fileSymbol, { backgroundColor: applyOpacity(colour, 0.12) }]}>
      <FileTextIcon size={22} color={colour} />
    </View>
  );
}

function TileSummary({
  attachment,
  colour,
}: {
  attachment: Attachment;
  colour: string;
}): ReactElement {
  const { waveformPeaks, durationMs, fileName } = attachment;
  const detailProps = { variant: 'chip', numberOfLines: 1, style: { color: colour } } as const;
  if (waveformPeaks) {
    return (
      <>
        <Waveform peaks={waveformPeaks} colour={colour} height={28} style={styles.waveform} />
        <AppText {...detailProps} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatDuration(durationMs ?? 0)}
        </AppText>
      </>
    );
  }
  return (
    <View style={styles.fileText}>
      <AppText
        variant="footnote"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.fileName}
      >
        {fileName}
      </AppText>
      <AppText {...detailProps} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {describeAttachment(attachment)}
      </AppText>
    </View>
  );
}

function VideoLabel({ durationMs }: Pick<Attachment, 'durationMs'>): ReactElement {
  const { inverseText } = DEFAULT_COLOURS.dark;
  return (
    <View style={styles.videoLabel}>
      <PlayIcon size={9} color={inverseText} fill={inverseText} />
      {durationMs !== null && (
        <AppText variant="chip" colour="inverseText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatDuration(durationMs)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  squareTile: { width: TILE_SIZE, height: TILE_SIZE, borderWidth: 1, borderRadius: radii.md },
  wideTile: {
    height: TILE_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 10,
    paddingRight: spacing.md,
    borderRadius: radii.md,
  },
  waveform: { width: 85 },
  fileSymbol: {
    width: 40,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
  fileText: { maxWidth: 124 },
  fileName: { fontWeight: '600' },
  videoLabel: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    minHeight: 18,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    backgroundColor: DEFAULT_COLOURS.dark.scrim,
  },
});
