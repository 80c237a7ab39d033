import { applyMigrations } from '../../src/database/applyMigrations';
import { createDocumentFromText } from '../../src/domain/richText/richText';
import { openMemorySqlDriver } from '../fakes/memorySqlDriver';
import { buildNote } from '../support/builders';
import { createTestDevice } from '../support/testDevice';

describe('saving', () => {
  test('keeps notes across a restart', async () => {
    const device = await createTestDevice();
    const note = await device.addNote({ title: 'Plan', items: ['[x] eggs'], tagNames: ['home'] });
    const restartedDevice = await device.restart();
    expect(await restartedDevice.notes.getNote(note.id)).toEqual(note);
  });

  test('replaces NUL characters and lone surrogates', async () => {
    const device = await createTestDevice();
    const note = await device.addNote({ title: 'a\0b\ud83c 🎉 \\u0000' });
    expect(note.title).toBe('a\ufffdb\ufffd 🎉 \\u0000');
  });

  test('raises the version by one', async () => {
    const device = await createTestDevice();
    const note = await device.addNote({ title: 'A' });
    await device.notes.editNote(note.id, (stored) => ({ ...stored, title: 'B' }));
    expect(await device.notes.getNote(note.id)).toMatchObject({ version: note.version + 1 });
  });

  test('stores nothing of a transaction that does not finish', async () => {
    const device = await createTestDevice();
    const transactionResult = device.notes.runTransaction(async (transaction) => {
      await transaction.putNotes([buildNote({ title: 'A', tagNames: ['work'] })], 'user');
      throw new Error('process killed');
    });
    await expect(transactionResult).rejects.toThrow('process killed');
    expect([await device.notes.countNotes({}), await device.tags.listTags()]).toEqual([0, []]);
  });

  test('trashes a note that a merge left over the size limit', async () => {
    const device = await createTestDevice();
    const note = await device.addNote();
    await device.notes.updateNotes([note.id], 'merge', (stored) => ({
      ...stored,
      body: createDocumentFromText('语'.repeat(800_000)),
    }));
    await device.noteActions.moveNotes([note.id], 'trashed');
    expect(await device.notes.countNotes({ state: 'trashed' })).toBe(1);
  });
});

describe('migrations', () => {
  const CREATE_TABLE = "CREATE TABLE words (word TEXT); INSERT INTO words VALUES ('kept');";
  const ADD_COLUMN = 'ALTER TABLE words ADD COLUMN count INTEGER DEFAULT 1;';
  let driver;

  beforeEach(async () => {
    driver = await openMemorySqlDriver();
    await applyMigrations(driver, [CREATE_TABLE]);
  });

  test('applies only the scripts that an older database lacks', async () => {
    await applyMigrations(driver, [CREATE_TABLE, ADD_COLUMN]);
    expect(await driver.query('SELECT * FROM words', [])).toEqual([['kept', 1]]);
  });

  test('leaves the database unchanged when a script fails', async () => {
    await expect(
      applyMigrations(driver, [CREATE_TABLE, ADD_COLUMN, 'NOT SQL']),
    ).rejects.toBeDefined();
    expect(await driver.query('SELECT * FROM words', [])).toEqual([['kept']]);
  });

  test('refuses a database from a newer app', async () => {
    await expect(applyMigrations(driver, [])).rejects.toThrow('newer version of Inkfold');
  });
});
