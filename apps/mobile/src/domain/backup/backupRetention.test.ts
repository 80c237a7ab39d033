import { selectExpiredBackups } from './backupRetention';

test.each([
  ['keeps the first backup', [], 10, []],
  ['keeps five backups', [14, 13, 12, 11], 15, []],
  ['expires those beyond five', [16, 15, 14, 13, 12, 11], 17, [12, 11]],
  ['expires at exactly half the previous count', [20, 15, 14, 13, 12], 10, [12]],
  ['expires nothing under half the previous count', [21, 15, 14, 13, 12], 10, []],
  ['keeps the last backup from before a large loss', [2, 2, 2, 2, 90, 89], 2, [89]],
])('%s', (_name, earlierNoteCounts, newNoteCount, expectedNoteCounts) => {
  const earlierBackups = earlierNoteCounts.map((noteCount) => ({ noteCount }));
  const expiredBackups = selectExpiredBackups(earlierBackups, newNoteCount);
  expect(expiredBackups.map((backup) => backup.noteCount)).toEqual(expectedNoteCounts);
});
