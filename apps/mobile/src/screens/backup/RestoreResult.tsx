import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppButton } from '../../components/AppButton';
import { GroupedSection } from '../../components/GroupedSection';
import { CheckCheckIcon, CircleCheckIcon, CopyPlusIcon, PlusIcon } from '../../components/icons';
import { SettingsRow } from '../../components/SettingsRow';
import type { RestoreSummary } from '../../services/backup/restore/restoreBackup';
import { StatusHeading } from './StatusHeading';

export function RestoreResult({
  addedCount,
  copyCount,
  unchangedCount,
}: RestoreSummary): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <StatusHeading
        icon={CircleCheckIcon}
        tone="success"
        title="Restore complete"
        message={
          addedCount + copyCount > 0
            ? 'Every note in the backup is now on this device.'
            : 'This device already had every note in the backup.'
        }
      />
      <GroupedSection
        footer={
          copyCount > 0
            ? 'Where the text differed, the backup’s version has “(restored copy)” in its title.'
            : undefined
        }
      >
        <SettingsRow icon={PlusIcon} title="Added" value={String(addedCount)} />
        <SettingsRow icon={CopyPlusIcon} title="Added as a copy" value={String(copyCount)} />
        <SettingsRow icon={CheckCheckIcon} title="Already here" value={String(unchangedCount)} />
      </GroupedSection>
      <AppButton
        label="Go to notes"
        onPress={() => navigation.navigate('Tabs', { screen: 'Notes' }, { pop: true })}
      />
    </>
  );
}
