import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { formatRelativeDateTime } from '../../domain/dateFormat';
import type { NoteVersionSummary, VersionReason } from '../../domain/history/noteVersion';
import { useServices } from '../../hooks/useServices';

const REASON_LABELS: Record<VersionReason, string> = {
  edit: 'Before your edit',
  sync: 'Before a sync',
  restore: 'Before a restore',
  conversion: 'Before a checklist change',
};

export function VersionHeading({ version }: { version: NoteVersionSummary }): ReactElement {
  const { clock, deviceInfo } = useServices().adapters;
  return (
    <AppText variant="calloutStrong">
      {formatRelativeDateTime(version.replacedAt, clock.now(), deviceInfo.getLocaleSettings())}
      <AppText
        variant="footnote"
        colour="secondaryText"
      >{`  ·  ${REASON_LABELS[version.reason]}`}</AppText>
    </AppText>
  );
}
