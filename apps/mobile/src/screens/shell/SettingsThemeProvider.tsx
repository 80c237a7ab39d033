import { StatusBar } from 'expo-status-bar';
import isEqual from 'fast-deep-equal';
import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import type { DynamicPalettes } from '../../platform/theme/themeAdapters';
import { AppThemeProvider } from '../../theme/AppThemeProvider';
import { buildAppTheme } from '../../theme/buildAppTheme';
import { DEFAULT_SEED_COLOUR } from '../../theme/seedColours';

export function SettingsThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { adapters } = useServices();
  const { theme: themeSetting } = useSettings();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = themeSetting === 'system' ? systemScheme : themeSetting;
  const dynamicPalette = useDynamicPalettes()?.[scheme] ?? null;
  const theme = useMemo(() => buildAppTheme({ scheme, dynamicPalette }), [scheme, dynamicPalette]);

  useEffect(() => adapters.theme.setNativeScheme(themeSetting), [adapters, themeSetting]);
  useEffect(() => {
    adapters.theme.setWindowColour(theme.colours.background).catch(adapters.reportError);
  }, [adapters, theme]);

  return (
    <AppThemeProvider theme={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </AppThemeProvider>
  );
}

function useDynamicPalettes(): DynamicPalettes | null {
  const { theme: themeAdapters, appLifecycle } = useServices().adapters;
  const { isDynamicColourEnabled, seedColour } = useSettings();
  const [wallpaperPalettes, setWallpaperPalettes] = useState(themeAdapters.getWallpaperPalettes);

  // The wallpaper can change while the app is in the background.
  useEffect(
    () =>
      appLifecycle.subscribe((state) => {
        if (state !== 'foreground') return;
        const palettes = themeAdapters.getWallpaperPalettes();
        setWallpaperPalettes((previous) => (isEqual(previous, palettes) ? previous : palettes));
      }),
    [appLifecycle, themeAdapters],
  );

  return useMemo(() => {
    if (!isDynamicColourEnabled) return null;
    return wallpaperPalettes ?? themeAdapters.derivePalettes(seedColour ?? DEFAULT_SEED_COLOUR);
  }, [isDynamicColourEnabled, seedColour, themeAdapters, wallpaperPalettes]);
}
