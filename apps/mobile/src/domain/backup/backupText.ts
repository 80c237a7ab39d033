import { formatByteCount } from '../quantityFormat';
import { formatCount } from '../utils/text';
import type { BackupSummary } from './backupConfig';

/** "128 notes · 14 attachments · 42 MB". */
export function formatBackupSummary({
  noteCount,
  attachmentCount,
  sizeBytes,
}: BackupSummary): string {
  return [
    formatCount(noteCount, 'note'),
    ...(attachmentCount > 0 ? [formatCount(attachmentCount, 'attachment')] : []),
    formatByteCount(sizeBytes),
  ].join(' · ');
}

export function formatSkippedAttachments(skippedCount: number): string {
  return `The backup lacks ${formatCount(skippedCount, 'attachment')} that this device couldn’t download.`;
}
