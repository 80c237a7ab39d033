import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { IconComponent } from '../../components/icons';
import { useNativeViews } from '../../hooks/useNativeViews';
import type { DateTimePickerProps } from '../../platform/nativeViews';
import { spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';

interface PickerRowProps extends DateTimePickerProps {
  icon: IconComponent;
}

/** With large text, the picker moves under its label. */
export function PickerRow({ icon: Icon, ...pickerProps }: PickerRowProps): ReactElement {
  const { DateTimePicker } = useNativeViews();
  const { colours } = useAppTheme();
  return (
    <View style={styles.row}>
      <Icon size={20} color={colours.accent} />
      <AppText aria-hidden style={styles.label}>
        {pickerProps.label}
      </AppText>
      <DateTimePicker {...pickerProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { flexGrow: 1 },
});
