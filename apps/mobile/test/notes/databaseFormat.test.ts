import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { openMemorySqlDriver } from '../fakes/memorySqlDriver';
import { createTestDevice } from '../support/testDevice';

/** Each has a database that the app wrote at that version, and its notes. Neither ever changes. */
const FORMAT_VERSIONS = [5];

const readFixture = (fileName) => readFileSync(join(__dirname, '../fixtures/database', fileName));

describe.each(FORMAT_VERSIONS)('a database of format version %i', (version) => {
  let device;

  beforeEach(async () => {
    const fileBytes = gunzipSync(readFixture(`version${version}.db.gz`));
    device = await createTestDevice({
      sqlDriver: await openMemorySqlDriver({ isFull: false }, fileBytes),
    });
  });

  test('opens with every note whole', async () => {
    const expectedNotes = JSON.parse(readFixture(`version${version}.json`).toString());
    const notes = await Promise.all(expectedNotes.map(({ id }) => device.notes.getNote(id)));
    expect(notes).toMatchObject(expectedNotes);
  });

  test('can be searched', async () => {
    const query = { text: 'krebs', tagName: null, hasReminder: true, sort: 'modified' };
    expect(await device.notes.searchNotes(query, { offset: 0, limit: 10 })).toMatchObject([
      { title: 'Lecture' },
    ]);
  });

  test('keeps its history', async () => {
    const [noteId] = await device.notes.listNoteIds({ tagName: 'home' });
    expect(await device.history.listVersions(noteId)).toMatchObject([{ reason: 'conversion' }]);
  });
});
