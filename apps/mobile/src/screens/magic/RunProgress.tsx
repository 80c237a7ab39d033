import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ProgressBar, toPercentage } from '../../components/ProgressBar';
import type { RunState } from '../../services/ai/runList';
import { spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';

/** The current step of a running request, or a line that says that it ended early. */
export function RunProgress({ run }: { run: RunState }): ReactElement | null {
  const { colours } = useAppTheme();
  const { status, stepLabel, progress } = run;
  if (status === 'done') return null;
  if (status !== 'running') {
    return (
      <AppText variant="footnote" colour="secondaryText" style={styles.container}>
        {status === 'stopped' ? 'Stopped' : 'Not finished'}
      </AppText>
    );
  }
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <ActivityIndicator aria-hidden color={colours.accent} />
        <AppText
          role="status"
          aria-live="polite"
          variant="callout"
          colour="secondaryText"
          style={styles.label}
        >
          {stepLabel}
        </AppText>
        {progress > 0 && (
          <AppText
            variant="footnote"
            colour="secondaryText"
          >{`${toPercentage(progress)}%`}</AppText>
        )}
      </View>
      {progress > 0 && <ProgressBar label={stepLabel} progress={progress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexGrow: 1, flexShrink: 1 },
});
