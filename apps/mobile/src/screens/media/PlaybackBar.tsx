import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { EllipsisIcon, RotateCcwIcon, RotateCwIcon, XIcon } from '../../components/icons';
import type { Attachment } from '../../domain/note/noteSnapshot';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';
import type { NotePalette } from '../../theme/notePalettes';
import { MIN_TOUCH_TARGET, radii, spacing } from '../../theme/tokens';
import { PlayButtonFace } from './PlayButtonFace';
import { SeekSlider, SKIP_SECONDS } from './SeekSlider';

interface PlaybackBarProps {
  attachment: Attachment;
  palette: NotePalette;
  onShowDetails(): void;
}

/** The controls of the loaded recording. */
export function PlaybackBar({
  attachment,
  palette,
  onShowDetails,
}: PlaybackBarProps): ReactElement {
  const { playback } = useServices().media;
  const runAction = useActionRunner();
  const { phase, positionMs, durationMs, rate } = useStore(playback.store);
  const colour = palette.foreground;

  // Closing the note or removing the attachment must not leave a sound without controls.
  useEffect(
    () => () => {
      if (playback.store.getState().attachmentId === attachment.id) playback.stopPlayback();
    },
    [playback, attachment.id],
  );

  function seekTo(newPositionMs: number): void {
    runAction(() => playback.seekTo(newPositionMs));
  }

  return (
    <View style={[styles.bar, { backgroundColor: palette.fill }]}>
      <SeekSlider
        peaks={attachment.waveformPeaks}
        colour={colour}
        positionMs={positionMs}
        durationMs={durationMs}
        onSeek={seekTo}
      />
      <View style={styles.controls}>
        <View style={styles.sideControls}>
          <AppPressable
            aria-label={`Playback speed ${rate}×`}
            onPress={playback.selectNextRate}
            style={styles.button}
          >
            <AppText variant="calloutStrong" maxFontSizeMultiplier={1.5} style={{ color: colour }}>
              {rate}×
            </AppText>
          </AppPressable>
        </View>
        <SkipButton
          direction="Back"
          colour={colour}
          onPress={() => seekTo(positionMs - SKIP_SECONDS * 1000)}
        />
        <AppPressable
          aria-label={phase === 'playing' ? 'Pause' : 'Play'}
          aria-busy={phase === 'loading'}
          onPress={() => runAction(() => playback.togglePlayback(attachment))}
        >
          <PlayButtonFace phase={phase} palette={palette} />
        </AppPressable>
        <SkipButton
          direction="Forward"
          colour={colour}
          onPress={() => seekTo(positionMs + SKIP_SECONDS * 1000)}
        />
        <View style={[styles.sideControls, styles.trailingControls]}>
          <IconButton
            icon={EllipsisIcon}
            iconColour={colour}
            label="Recording options"
            onPress={onShowDetails}
          />
          <IconButton
            icon={XIcon}
            iconColour={colour}
            label="Close player"
            onPress={playback.stopPlayback}
          />
        </View>
      </View>
    </View>
  );
}

interface SkipButtonProps {
  direction: 'Back' | 'Forward';
  colour: string;
  onPress(): void;
}

function SkipButton({ direction, colour, onPress }: SkipButtonProps): ReactElement {
  const Icon = direction === 'Back' ? RotateCcwIcon : RotateCwIcon;
  return (
    <AppPressable
      aria-label={`${direction} ${SKIP_SECONDS} seconds`}
      onPress={onPress}
      style={styles.button}
    >
      <Icon size={30} strokeWidth={1.5} color={colour} />
      <AppText
        variant="chip"
        allowFontScaling={false}
        style={[styles.skipLabel, { color: colour }]}
      >
        {SKIP_SECONDS}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.md,
  },
  controls: { flexDirection: 'row', alignItems: 'center', paddingBottom: 2 },
  sideControls: { flex: 1, flexDirection: 'row' },
  trailingControls: { justifyContent: 'flex-end' },
  button: {
    minWidth: 48,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  skipLabel: { position: 'absolute', fontSize: 10 },
});
