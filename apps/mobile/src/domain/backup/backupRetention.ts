const RETAINED_BACKUP_COUNT = 5;

/**
 * Returns the backups to delete after a new one with `newNoteCount` notes was verified.
 * `earlierBackups` are those of the same device, newest first.
 */
export function selectExpiredBackups<Backup extends { noteCount: number }>(
  earlierBackups: Backup[],
  newNoteCount: number,
): Backup[] {
  // Losing over half of the notes may be an accident that the user notices weeks later.
  const backupBeforeLoss = earlierBackups.find((backup) => newNoteCount < backup.noteCount / 2);
  if (backupBeforeLoss === earlierBackups[0]) return [];
  return earlierBackups
    .slice(RETAINED_BACKUP_COUNT - 1)
    .filter((backup) => backup !== backupBeforeLoss);
}
