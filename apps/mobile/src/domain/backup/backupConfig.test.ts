import { DEFAULT_BACKUP_CONFIG, getNextBackupTime, isBackupDue } from './backupConfig';

const parseTime = (text) => new Date(text).getTime();
const NOW = parseTime('2027-01-31T21:00');

function buildConfig(fields) {
  const setUpFields = { frequency: 'daily', hasPassphrase: true, driveAccount: 'ada@example.com' };
  return { ...DEFAULT_BACKUP_CONFIG, ...setUpFields, ...fields };
}

test.each([
  ['daily', '2027-02-01T00:00'],
  ['weekly', '2027-02-07T00:00'],
  ['monthly', '2027-02-28T00:00'],
])('schedules a %s backup for the start of its day', (frequency, expectedTime) => {
  const config = buildConfig({ frequency, lastGoodBackup: { createdAt: NOW } });
  expect(getNextBackupTime(config, NOW)).toBe(parseTime(expectedTime));
});

test.each([{ frequency: 'off' }, { hasPassphrase: false }, { driveAccount: null }])(
  'schedules nothing with %j',
  (fields) => expect(getNextBackupTime(buildConfig(fields), NOW)).toBeNull(),
);

test('the first backup is due at once', () => {
  expect(isBackupDue(buildConfig({}), NOW)).toBe(true);
});

test('a backup dated in the future does not postpone the next one', () => {
  const config = buildConfig({ lastGoodBackup: { createdAt: parseTime('2037-01-01T00:00') } });
  expect(isBackupDue(config, NOW)).toBe(true);
});

test.each([{ lastStatus: 'failed', lastRunAt: NOW }, { lastCancelledAt: NOW }])(
  'waits six hours after %j',
  (fields) =>
    expect(getNextBackupTime(buildConfig(fields), NOW)).toBe(parseTime('2027-02-01T03:00')),
);
