import { createMaterial3Theme } from '@pchmn/expo-material3-theme';
import { setBackgroundColorAsync } from 'expo-system-ui';

import type { ThemeAdapters } from '../../../src/platform/theme/themeAdapters';
import { isSwitchEnabled } from '../../previewSwitches';
import { emulateFontScale } from './emulateFontScale';

const WALLPAPER_COLOUR = '#B5651D';

export function createThemeStandIns(): ThemeAdapters {
  const requestedScale = new URLSearchParams(location.search).get('fontScale');
  if (requestedScale) sessionStorage.setItem('fontScale', requestedScale);
  const fontScale = Number(sessionStorage.getItem('fontScale'));
  if (fontScale > 0) emulateFontScale(fontScale);
  return {
    getWallpaperPalettes: () =>
      isSwitchEnabled('wallpaperColours') ? createMaterial3Theme(WALLPAPER_COLOUR) : null,
    derivePalettes: createMaterial3Theme,
    setNativeScheme(scheme) {
      document.documentElement.dataset.scheme = scheme;
    },
    setWindowColour: setBackgroundColorAsync,
  };
}
