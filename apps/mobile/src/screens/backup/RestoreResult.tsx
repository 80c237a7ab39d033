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
  const rows = [
    { icon: PlusIcon, title: 'Notes added', count: addedCount },
    { icon: CopyPlusIcon, title: 'Notes added as a copy', count: copyCount },
    { icon: CheckCheckIcon, title: 'Notes already here', count: unchangedCount },
  ].filter((row) => row.count > 0);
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
        {rows.map(({ icon, title, count }) => (
          <SettingsRow key={title} icon={icon} title={title} value={String(count)} />
        ))}
      </GroupedSection>
      <AppButton
        label="Go to notes"
        onPress={() => navigation.navigate('Tabs', { screen: 'Notes' }, { pop: true })}
      />
    </>
  );
}
