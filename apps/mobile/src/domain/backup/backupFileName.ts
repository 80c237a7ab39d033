import { lightFormat } from 'date-fns/lightFormat';

import type { Timestamp } from '../note/noteSnapshot';

export function getBackupFileName(createdAt: Timestamp): string {
  return `Inkfold-${lightFormat(createdAt, 'yyyy-MM-dd-HHmm')}.inkfold`;
}
