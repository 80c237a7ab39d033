import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, spacing } from '../theme/tokens';
import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { ProgressBar, toPercentage } from './ProgressBar';

interface ProgressRowProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  /** A count such as "12 of 40". The default is the percentage. */
  detail?: string;
  onCancel?: () => void;
}

export function ProgressRow({ label, progress, detail, onCancel }: ProgressRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <View style={styles.text}>
          <AppText variant="calloutStrong" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="footnote" colour="secondaryText" style={styles.detail}>
            {detail ?? `${toPercentage(progress)}%`}
          </AppText>
        </View>
        <ProgressBar label={label} progress={progress} />
      </View>
      {onCancel && (
        <AppButton
          label="Cancel"
          variant="plain"
          size="small"
          onPress={onCancel}
          style={styles.cancel}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    backgroundColor: colours.surface,
  },
  progress: { flex: 1, gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md },
  text: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  label: { maxWidth: '100%' },
  detail: { fontVariant: ['tabular-nums'] },
  cancel: { marginLeft: -spacing.md },
}));
