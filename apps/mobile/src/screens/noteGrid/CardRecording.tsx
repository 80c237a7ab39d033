import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { MicIcon } from '../../components/icons';
import type { NotePreview } from '../../domain/note/notePreview';
import { formatDuration } from '../../domain/quantityFormat';
import { Waveform } from '../media/Waveform';

interface CardRecordingProps {
  recording: NonNullable<NotePreview['recording']>;
  colour: string;
}

export function CardRecording({ recording, colour }: CardRecordingProps): ReactElement {
  return (
    <View style={styles.row}>
      <View role="img" aria-label="Recording">
        <MicIcon size={15} color={colour} />
      </View>
      <Waveform
        peaks={recording.waveformPeaks}
        colour={colour}
        height={20}
        style={styles.waveform}
      />
      {recording.durationMs !== null && (
        <AppText variant="chip" style={{ color: colour }}>
          {formatDuration(recording.durationMs)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  waveform: { flex: 1 },
});
