import { StyleSheet } from 'react-native';

import type { AppTheme } from './buildAppTheme';
import { useAppTheme } from './useAppTheme';

/** Returns a hook for a style sheet that is built once per theme and shared by all instances. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: AppTheme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<AppTheme, Styles>();
  return function useStyles(): Styles {
    const theme = useAppTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
