import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { MicIcon, PauseIcon } from '../../components/icons';
import { formatDuration } from '../../domain/quantityFormat';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_TARGET, radii, shadows, spacing } from '../../theme/tokens';
import { LiveWaveform } from './LiveWaveform';
import { RecordingDot } from './RecordingDot';
import { StopButtonFace } from './StopButtonFace';

/** The recorder in its small form. Renders nothing unless a recording is in progress. */
export function RecordingBar({
  onExpand,
}: {
  onExpand(noteId: string): void;
}): ReactElement | null {
  const { recorder } = useServices().media;
  const styles = useStyles();
  const runAction = useActionRunner();
  const recording = useStore(recorder.store, (state) => state.recording);
  if (!recording) return null;
  const isPaused = recording.phase === 'paused';
  const isSaving = recording.phase === 'saving';
  return (
    <View role="toolbar" aria-label="Recording in progress" style={styles.bar}>
      <AppPressable
        aria-label="Show recorder"
        disabled={isSaving}
        onPress={() => onExpand(recording.noteId)}
        style={styles.status}
      >
        <RecordingDot isActive={recording.phase === 'recording'} />
        <AppText variant="calloutStrong" style={styles.timer}>
          {formatDuration(recording.durationMs)}
        </AppText>
        <LiveWaveform recording={recording} height={24} style={styles.waveform} />
      </AppPressable>
      <IconButton
        icon={isPaused ? MicIcon : PauseIcon}
        label={isPaused ? 'Resume recording' : 'Pause recording'}
        disabled={isSaving}
        onPress={() => runAction(() => recorder.setPaused(!isPaused))}
      />
      <AppPressable
        aria-label="Stop recording"
        disabled={isSaving}
        onPress={() => runAction(recorder.stopRecording)}
        style={styles.stopButton}
      >
        <StopButtonFace size={36} />
      </AppPressable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colours.separator,
    borderRadius: radii.lg,
    backgroundColor: colours.surface,
    boxShadow: shadows.raised,
  },
  status: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  timer: { fontVariant: ['tabular-nums'] },
  waveform: { flex: 1 },
  stopButton: { padding: spacing.xs },
}));
