import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { MicIcon, PauseIcon, Trash2Icon } from '../../components/icons';
import { MAX_RECORDING_DURATION_MS } from '../../domain/media/recording';
import { formatDuration } from '../../domain/quantityFormat';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';
import type { RecordingState } from '../../services/media/recorderService';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { LiveWaveform } from './LiveWaveform';
import { RecordingDot } from './RecordingDot';
import { StopButtonFace } from './StopButtonFace';

const STOP_BUTTON_SIZE = 72;
const LIMIT_WARNING_MS = 5 * 60_000;
const PHASE_LABELS = { recording: 'Recording', paused: 'Paused', saving: 'Saving…' };

export function RecorderPanel({ onDiscard }: { onDiscard(): void }): ReactElement {
  const { media, adapters } = useServices();
  const { colours } = useAppTheme();
  const styles = useStyles();
  const runAction = useActionRunner();
  const recording = useStore(media.recorder.store, (state) => state.recording);
  const isPaused = recording?.phase === 'paused';
  const isDisabled = !recording || recording.phase === 'saving';
  const ToggleIcon = isPaused ? MicIcon : PauseIcon;
  return (
    <>
      <View style={styles.display}>
        <View role="status" aria-live="polite" style={styles.status}>
          <RecordingDot isActive={recording?.phase === 'recording'} />
          <AppText variant="label" colour="secondaryText">
            {recording ? describeRecording(recording) : 'Microphone off'}
          </AppText>
        </View>
        <AppText role="timer" maxFontSizeMultiplier={1.2} style={styles.timer}>
          {formatDuration(recording?.durationMs ?? 0)}
        </AppText>
        <LiveWaveform recording={recording} height={72} style={styles.waveform} />
      </View>
      <View style={styles.controls}>
        <RecorderButton label="Discard" disabled={isDisabled} onPress={onDiscard}>
          <View style={styles.circle}>
            <Trash2Icon size={22} color={colours.text} />
          </View>
        </RecorderButton>
        <RecorderButton
          label="Stop"
          disabled={isDisabled}
          onPress={() => runAction(media.recorder.stopRecording)}
        >
          <StopButtonFace size={STOP_BUTTON_SIZE} />
        </RecorderButton>
        <RecorderButton
          label={isPaused ? 'Resume' : 'Pause'}
          disabled={isDisabled}
          onPress={() => runAction(() => media.recorder.setPaused(!isPaused))}
        >
          <View style={styles.circle}>
            <ToggleIcon size={22} color={colours.text} />
          </View>
        </RecorderButton>
      </View>
      {recording?.canRecordInBackground === false && (
        <Banner
          tone="warning"
          message="Recording pauses while the screen is off, because notifications are turned off for Inkfold."
          action={{
            label: 'Open settings',
            onPress: () => runAction(adapters.linkOpener.openAppSettings),
          }}
        />
      )}
    </>
  );
}

function describeRecording({ phase, durationMs }: RecordingState): string {
  const remainingMs = MAX_RECORDING_DURATION_MS - durationMs;
  return phase !== 'saving' && remainingMs <= LIMIT_WARNING_MS
    ? `${PHASE_LABELS[phase]} · ${Math.ceil(remainingMs / 60_000)} min left`
    : PHASE_LABELS[phase];
}

interface RecorderButtonProps {
  label: string;
  disabled: boolean;
  onPress(): void;
  children: ReactNode;
}

function RecorderButton({ label, disabled, onPress, children }: RecorderButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <AppPressable aria-label={label} disabled={disabled} onPress={onPress} style={styles.button}>
      <View style={styles.buttonFace}>{children}</View>
      <AppText variant="footnote" colour="secondaryText">
        {label}
      </AppText>
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  display: {
    alignItems: 'center',
    padding: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colours.surface,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  timer: { fontSize: 48, lineHeight: 60, fontWeight: '300', fontVariant: ['tabular-nums'] },
  waveform: { alignSelf: 'stretch', marginTop: spacing.sm },
  controls: { flexDirection: 'row', justifyContent: 'space-evenly', marginTop: spacing.xs },
  button: { minWidth: STOP_BUTTON_SIZE, alignItems: 'center', gap: spacing.xs },
  buttonFace: { height: STOP_BUTTON_SIZE, justifyContent: 'center' },
  circle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colours.surface,
  },
}));
