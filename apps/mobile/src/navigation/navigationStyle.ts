import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { useAppTheme } from '../theme/useAppTheme';

export const STACK_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerTitleAlign: 'center',
  headerTitleStyle: { fontSize: 17, fontWeight: '600' },
  headerBackButtonDisplayMode: 'minimal',
};

export function useNavigationTheme(): Theme {
  const { scheme, colours } = useAppTheme();
  return useMemo(
    () => ({
      ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
      colors: {
        primary: colours.accent,
        background: colours.background,
        card: colours.background,
        text: colours.text,
        border: colours.separator,
        notification: colours.danger,
      },
    }),
    [scheme, colours],
  );
}
