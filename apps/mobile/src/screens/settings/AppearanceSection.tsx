import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColourSwatch, SwatchGroup } from '../../components/ColourSwatch';
import { GroupedSection } from '../../components/GroupedSection';
import { PaletteIcon } from '../../components/icons';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SettingsSwitchRow } from '../../components/SettingsRow';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import type { Settings } from '../../services/settings/settingsService';
import { DEFAULT_SEED_COLOUR, SEED_COLOURS } from '../../theme/seedColours';
import { spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppearanceSection(): ReactElement {
  const { settings, adapters } = useServices();
  const { theme, isDynamicColourEnabled, seedColour } = useSettings();
  const { colours } = useAppTheme();
  const runAction = useActionRunner();
  const [hasWallpaperPalette] = useState(() => adapters.theme.getWallpaperPalettes() !== null);

  function updateSettings(changes: Partial<Settings>): void {
    runAction(() => settings.updateSettings(changes), 'Couldn’t save this setting.');
  }

  return (
    <GroupedSection heading="Appearance">
      <View style={styles.control}>
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={theme}
          onChange={(value) => updateSettings({ theme: value })}
        />
      </View>
      <SettingsSwitchRow
        icon={PaletteIcon}
        title="Dynamic colour"
        subtitle={hasWallpaperPalette ? 'Match your wallpaper' : 'Pick your own colour'}
        value={isDynamicColourEnabled}
        onValueChange={(value) => updateSettings({ isDynamicColourEnabled: value })}
      />
      {isDynamicColourEnabled && !hasWallpaperPalette && (
        <View style={styles.control}>
          <SwatchGroup label="App colour">
            {SEED_COLOURS.map(({ name, colour }) => (
              <ColourSwatch
                key={colour}
                label={name}
                palette={{ fill: colour, foreground: colours.inverseText }}
                isSelected={colour === (seedColour ?? DEFAULT_SEED_COLOUR)}
                onPress={() => updateSettings({ seedColour: colour })}
              />
            ))}
          </SwatchGroup>
        </View>
      )}
    </GroupedSection>
  );
}

const styles = StyleSheet.create({
  control: { padding: spacing.md },
});
