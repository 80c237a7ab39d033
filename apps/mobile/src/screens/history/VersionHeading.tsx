import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import type { NoteVersionSummary, VersionReason } from '../../domain/history/noteVersion';
import { useDateFormatter } from '../../hooks/useDateFormatter';

const REASON_LABELS: Record<VersionReason, string> = {
  edit: 'Before your edit',
  sync: 'Before a sync',
  restore: 'Before a restore',
  conversion: 'Before a checklist change',
};

export function VersionHeading({ version }: { version: NoteVersionSummary }): ReactElement {
  const { formatDateTime } = useDateFormatter();
  return (
    <AppText variant="calloutStrong">
      {formatDateTime(version.replacedAt)}
      <AppText
        variant="footnote"
        colour="secondaryText"
      >{`  ·  ${REASON_LABELS[version.reason]}`}</AppText>
    </AppText>
  );
}
