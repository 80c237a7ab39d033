import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { CONTROL_HEIGHT, radii, spacing } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { IconButton } from './IconButton';
import { EyeIcon, EyeOffIcon } from './icons';
import type { AppTextInputProps } from './textInputContext';

export interface TextFieldProps extends AppTextInputProps {
  label: string;
  error?: string | null;
  /** Shown under the field while there is no `error`. */
  hint?: string;
  isPassword?: boolean;
}

export function TextField({
  label,
  error,
  hint,
  isPassword = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colours } = useAppTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const message = error ?? hint;
  return (
    <View style={styles.field}>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <AppTextInput
          aria-label={label}
          {...(isPassword && {
            secureTextEntry: !isRevealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? EyeOffIcon : EyeIcon}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            iconColour={colours.secondaryText}
            iconSize={20}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {message ? (
        <AppText
          variant="footnote"
          colour={error ? 'danger' : 'secondaryText'}
          role={error ? 'alert' : undefined}
          aria-live="polite"
        >
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT,
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: colours.separator,
    backgroundColor: colours.surface,
  },
  focused: { borderColor: colours.accent },
  invalid: { borderColor: colours.danger },
  input: { flex: 1, alignSelf: 'stretch', paddingHorizontal: 14, paddingVertical: spacing.md },
}));
