import type { ReactElement } from 'react';

import { GroupedSection } from '../../components/GroupedSection';
import { BackupProgress } from './BackupProgress';

export function KeyDerivationProgress(): ReactElement {
  return (
    <GroupedSection footer="This can take a minute or two, which makes your passphrase hard to guess. Keep Inkfold open.">
      <BackupProgress />
    </GroupedSection>
  );
}
