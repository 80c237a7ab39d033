import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_TARGET, radii, spacing } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { IconButton } from './IconButton';
import { CircleXIcon, SearchIcon } from './icons';
import type { AppTextInputProps } from './textInputContext';

interface SearchFieldProps extends Omit<AppTextInputProps, 'style'> {
  value: string;
  /** Also the accessible name. */
  placeholder: string;
  onChangeText: (text: string) => void;
}

export function SearchField(inputProps: SearchFieldProps): ReactElement {
  const { colours } = useAppTheme();
  const styles = useStyles();
  const { value, placeholder, onChangeText } = inputProps;
  return (
    <View style={styles.field}>
      <SearchIcon size={18} color={colours.secondaryText} />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon={CircleXIcon}
          label="Clear text"
          iconSize={18}
          iconColour={colours.secondaryText}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

interface SearchFieldButtonProps {
  label: string;
  onPress: () => void;
}

/** Looks like an empty `SearchField`, and leads to the screen that has the real one. */
export function SearchFieldButton({ label, onPress }: SearchFieldButtonProps): ReactElement {
  const { colours } = useAppTheme();
  const styles = useStyles();
  return (
    <AppPressable aria-label={label} onPress={onPress} style={styles.field}>
      <SearchIcon size={18} color={colours.secondaryText} />
      <AppText colour="secondaryText">{label}</AppText>
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET,
    paddingLeft: spacing.md,
    borderRadius: radii.sm,
    backgroundColor: colours.surface,
  },
  input: { flex: 1, alignSelf: 'stretch' },
}));
