import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { GroupedSection } from '../../components/GroupedSection';
import { CloudIcon, ShieldCheckIcon, TagsIcon } from '../../components/icons';
import { SettingsRow, SettingsSwitchRow } from '../../components/SettingsRow';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import type { Settings } from '../../services/settings/settingsService';
import { spacing } from '../../theme/tokens';

const CLOUD_FOOTER =
  'When the badge says Cloud, the text, images or recording go to your server and its AI provider. Private notes never do.';

export function AiSettingsSection(): ReactElement {
  const { settings, account } = useServices();
  const { aiMode, isAutoTaggingEnabled } = useSettings();
  const isSignedIn = useStore(account.store, (state) => state.session !== null);
  const runAction = useActionRunner();

  function updateSettings(changes: Partial<Settings>): void {
    runAction(() => settings.updateSettings(changes));
  }

  return (
    <View style={styles.section}>
      <GroupedSection heading="AI mode" footer={aiMode === 'allowCloud' ? CLOUD_FOOTER : undefined}>
        <SettingsRow
          icon={ShieldCheckIcon}
          title="On-device only"
          subtitle="Nothing is sent to cloud AI"
          isChecked={aiMode === 'deviceOnly'}
          onPress={() => updateSettings({ aiMode: 'deviceOnly' })}
        />
        <SettingsRow
          icon={CloudIcon}
          title="Allow cloud"
          subtitle={
            isSignedIn ? 'Switch to your server’s AI when you want' : 'Works once you sign in'
          }
          isChecked={aiMode === 'allowCloud'}
          onPress={() => updateSettings({ aiMode: 'allowCloud' })}
        />
      </GroupedSection>
      <GroupedSection>
        <SettingsSwitchRow
          icon={TagsIcon}
          title="Auto-tagging"
          subtitle="Chosen on this device"
          value={isAutoTaggingEnabled}
          onValueChange={(isEnabled) => updateSettings({ isAutoTaggingEnabled: isEnabled })}
        />
      </GroupedSection>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md } });
