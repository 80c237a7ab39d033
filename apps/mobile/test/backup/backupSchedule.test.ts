import { millisecondsInDay } from 'date-fns/constants';

import { FOREGROUND_CHECK_DELAY_MS } from '../../src/services/backup/backupSchedule';
import { runBackgroundTasks } from '../../src/services/startServices';
import { setUpTestServer } from '../support/signedInDevices';
import { waitUntil } from '../support/waitUntil';
import { addNoteWithAttachment, createDriveDevice } from './backupSupport';

const server = setUpTestServer();
let device, drive;

beforeEach(async () => {
  device = await createDriveDevice(server);
  ({ drive } = device.adapters.backup);
  await addNoteWithAttachment(device);
  await device.backup.setFrequency('daily');
});

const countArchives = () => drive.getFiles('archive').length;

test('the background task backs up once a day, also after a restart', async () => {
  await Promise.all([runBackgroundTasks(device), runBackgroundTasks(device)]);
  await runBackgroundTasks(await device.restart());
  expect(countArchives()).toBe(1);

  device.adapters.clock.advanceTime(millisecondsInDay);
  await runBackgroundTasks(await device.restart());
  expect(countArchives()).toBe(2);
});

test.each([
  ['on a metered network', () => device.adapters.networkMonitor.setState({ isMetered: true })],
  ['offline', () => device.adapters.networkMonitor.setState({ isOnline: false })],
  ['signed out', () => device.account.signOut()],
])('skips a scheduled backup %s, without a failure', async (_name, arrangeCondition) => {
  await arrangeCondition();
  await device.backup.runBackgroundTask();

  expect(drive.files.size).toBe(0);
  expect(device.backup.configStore.getState().lastStatus).toBe('never');
});

test('"Back up now" also runs on a metered network', async () => {
  device.adapters.networkMonitor.setState({ isMetered: true });
  await device.backup.backUpToDrive();
  expect(countArchives()).toBe(1);
});

test('stops when the network becomes metered, and continues on the next unmetered one', async () => {
  const { networkMonitor } = device.adapters;
  drive.onUpload = () => networkMonitor.setState({ isMetered: true });
  await device.backup.runBackgroundTask();
  expect(countArchives()).toBe(0);

  drive.onUpload = () => undefined;
  networkMonitor.setState({ isMetered: false });
  await device.backup.runBackgroundTask();
  expect(countArchives()).toBe(1);
});

test('a failed scheduled backup notifies once and is tried again later', async () => {
  drive.isFull = true;
  await device.backup.runBackgroundTask();
  await device.backup.runBackgroundTask();
  expect(device.adapters.reminders.notifier.shown).toHaveLength(1);

  drive.isFull = false;
  device.adapters.clock.advanceTime(millisecondsInDay / 4);
  await device.backup.runBackgroundTask();
  expect(device.backup.configStore.getState().lastStatus).toBe('ok');
});

test('runs an overdue backup when the app returns to the foreground', async () => {
  const { clock, appLifecycle } = device.adapters;
  await device.backup.runBackgroundTask();
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['nextTick', 'setImmediate', 'performance'],
  });
  const stopSchedule = device.backup.start();
  await jest.advanceTimersByTimeAsync(2 * FOREGROUND_CHECK_DELAY_MS);
  clock.advanceTime(millisecondsInDay);

  appLifecycle.setState('foreground');
  await jest.advanceTimersByTimeAsync(FOREGROUND_CHECK_DELAY_MS);

  await waitUntil(() => expect(device.backup.configStore.getState().lastRunAt).toBe(clock.now()));
  stopSchedule();
  expect(countArchives()).toBe(2);
});
