import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import { millisecondsInHour } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';

import type { Timestamp } from '../note/noteSnapshot';
import type { BackupErrorCode } from './backupErrors';

export type BackupFrequency = 'off' | 'daily' | 'weekly' | 'monthly';

export interface BackupSummary {
  noteCount: number;
  attachmentCount: number;
  /** Attachments of other devices that could not be downloaded, and were left out. */
  skippedAttachmentCount: number;
  /** The archive and its media together. */
  sizeBytes: number;
}

export interface BackupConfig {
  frequency: BackupFrequency;
  hasPassphrase: boolean;
  /** The address of the connected Google account. */
  driveAccount: string | null;
  lastStatus: 'ok' | 'failed' | 'never';
  lastRunAt: Timestamp | null;
  lastErrorCode: BackupErrorCode | null;
  lastCancelledAt: Timestamp | null;
  lastGoodBackup: (BackupSummary & { driveFileId: string; createdAt: Timestamp }) | null;
}

export const DEFAULT_BACKUP_CONFIG: BackupConfig = {
  frequency: 'off',
  hasPassphrase: false,
  driveAccount: null,
  lastStatus: 'never',
  lastRunAt: null,
  lastErrorCode: null,
  lastCancelledAt: null,
  lastGoodBackup: null,
};

const INTERVALS: Record<Exclude<BackupFrequency, 'off'>, Duration> = {
  daily: { days: 1 },
  weekly: { weeks: 1 },
  monthly: { months: 1 },
};

/** The pause after a failed or cancelled run. Every failure notifies, so it is long. */
const RETRY_DELAY_MS = 6 * millisecondsInHour;

/** Returns null without a schedule, and `now` if a backup is overdue. */
export function getNextBackupTime(config: BackupConfig, now: Timestamp): Timestamp | null {
  const { frequency, hasPassphrase, driveAccount, lastGoodBackup } = config;
  if (frequency === 'off' || !hasPassphrase || driveAccount === null) return null;

  // A time in the future was recorded by a wrong clock, and must not postpone backups.
  const isPast = (time: Timestamp | null): time is Timestamp => time !== null && time <= now;
  const lastFailedAt = config.lastStatus === 'failed' ? config.lastRunAt : null;
  const retryTimes = [lastFailedAt, config.lastCancelledAt]
    .filter(isPast)
    .map((time) => time + RETRY_DELAY_MS);
  // Counting from the start of the day keeps late runs from pushing each later one back.
  const dueTime =
    lastGoodBackup && isPast(lastGoodBackup.createdAt)
      ? startOfDay(add(lastGoodBackup.createdAt, INTERVALS[frequency])).getTime()
      : now;
  return Math.max(now, dueTime, ...retryTimes);
}

export function isBackupDue(config: BackupConfig, now: Timestamp): boolean {
  return getNextBackupTime(config, now) === now;
}
