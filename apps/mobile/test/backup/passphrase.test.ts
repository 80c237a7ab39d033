import { createTestDevice } from '../support/testDevice';
import { PASSPHRASE, restoreBytes, saveBackupBytes } from './backupSupport';

test('stores the key in secure storage, and the passphrase nowhere', async () => {
  const { backup, adapters } = await createTestDevice();
  await backup.setPassphrase(PASSPHRASE);

  const secureText = [...adapters.secureStorage.items.values()].join();
  const settingsText = [...adapters.settingsStorage.items.values()].join();
  expect(secureText).toContain('masterKey');
  expect(settingsText).not.toContain('masterKey');
  expect(secureText + settingsText).not.toContain(PASSPHRASE);
});

test('keeps the previous passphrase when a change is cancelled', async () => {
  const device = await createTestDevice();
  await device.backup.setPassphrase(PASSPHRASE);
  device.backup.operationStore.subscribe(() => device.backup.cancelOperation('passphrase'));

  expect(await device.backup.setPassphrase('another passphrase')).toBe(false);
  const bytes = await saveBackupBytes(await device.restart());
  expect(await restoreBytes(device, bytes)).toMatchObject({ addedCount: 0 });
});

test.each([
  [true, false],
  [false, true],
])(
  'with isPrivate %s and a failed unlock, setting it resolves to %s',
  async (isPrivate, expected) => {
    const device = await createTestDevice();
    await device.addNote({ title: 'Diary', isPrivate });
    device.adapters.privacy.unlockResult = 'failed';

    expect(await device.backup.setPassphrase(PASSPHRASE)).toBe(expected);
  },
);

test('asks for a passphrase again when secure storage has lost the key', async () => {
  const { backup, adapters } = await createTestDevice();
  await backup.setPassphrase(PASSPHRASE);
  adapters.secureStorage.items.clear();

  await expect(backup.saveBackupFile()).rejects.toMatchObject({ code: 'passphraseMissing' });
  expect(backup.configStore.getState().hasPassphrase).toBe(false);
});
