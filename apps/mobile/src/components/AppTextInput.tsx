import { type ReactElement, useContext } from 'react';

import { createThemedStyles } from '../theme/createThemedStyles';
import { textVariants } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import { type AppTextInputProps, TextInputContext } from './textInputContext';

/** An unframed, themed text input that works on a screen and inside an `AppSheet`. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactElement {
  const { Input } = useContext(TextInputContext);
  const { scheme, colours } = useAppTheme();
  const styles = useStyles();
  return (
    <Input
      placeholderTextColor={colours.secondaryText}
      cursorColor={colours.accent}
      keyboardAppearance={scheme}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  input: {
    minWidth: 0,
    padding: 0,
    color: colours.text,
    fontSize: textVariants.body.fontSize,
  },
}));
