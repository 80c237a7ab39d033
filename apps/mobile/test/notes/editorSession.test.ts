import { getContentText } from '../../src/domain/note/note';
import { createDocumentFromText } from '../../src/domain/richText/richText';
import { createTestDevice } from '../support/testDevice';

let device;
let note;
let session;

const typeBody = (text) => session.updateDraft({ body: createDocumentFromText(text) });
const getStoredNote = () => device.notes.getNote(note.id);
const getStoredText = async () => getContentText(await getStoredNote());
const pullChange = (changes) =>
  device.notes.updateNotes([note.id], 'sync', (stored) => ({ ...stored, ...changes }));
const listPreviews = () => device.notes.listNotes({ state: 'active' }, { offset: 0, limit: 10 });

beforeEach(async () => {
  device = await createTestDevice();
  note = await device.addNote({ title: 'Plan', text: 'original' });
  session = await device.editor.openSession(note.id);
  jest.useFakeTimers();
});

describe('autosave', () => {
  test('does not save before 800 ms', async () => {
    typeBody('edited');
    await jest.advanceTimersByTimeAsync(799);
    expect(await getStoredText()).toBe('original');
  });

  test('saves 800 ms after the last keystroke', async () => {
    typeBody('edited');
    await jest.advanceTimersByTimeAsync(800);
    expect(await getStoredText()).toBe('edited');
  });

  test('saves after 5 s of continuous typing', async () => {
    for (let index = 1; index <= 10; index += 1) {
      typeBody(`keystroke ${index}`);
      await jest.advanceTimersByTimeAsync(500);
    }
    expect(await getStoredText()).toBe('keystroke 10');
  });

  test('saves a keystroke that arrives in the background at once', async () => {
    device.adapters.appLifecycle.setState('background');
    await jest.advanceTimersByTimeAsync(0);
    typeBody('edited');
    await jest.advanceTimersByTimeAsync(0);
    expect(await getStoredText()).toBe('edited');
  });

  test('saves the end of an over-long title when the app goes to the background', async () => {
    session.setTitle(`${'t'.repeat(200)}overflow`);
    device.adapters.appLifecycle.setState('background');
    await jest.advanceTimersByTimeAsync(0);
    expect(await getStoredText()).toBe('original\noverflow');
  });

  test('saves at once when the app goes to the background', async () => {
    typeBody('edited');
    device.adapters.appLifecycle.setState('background');
    await jest.advanceTimersByTimeAsync(0);
    expect(await getStoredText()).toBe('edited');
  });

  test('saves at once on close', async () => {
    typeBody('edited');
    await device.editor.closeSession(session);
    expect(await getStoredText()).toBe('edited');
  });

  test('keeps a keystroke made during a save', async () => {
    typeBody('first');
    const unsubscribe = device.notes.subscribe(() => typeBody('first and second'));
    await session.saveNow();
    unsubscribe();
    await jest.advanceTimersByTimeAsync(800);
    expect(await getStoredText()).toBe('first and second');
  });

  test('does not change a note that was only opened', async () => {
    await device.editor.closeSession(session);
    expect(await getStoredNote()).toEqual(note);
  });

  test('makes no copy when typing continues after a replaced character', async () => {
    typeBody('a\ud800');
    const unsubscribe = device.notes.subscribe(() => typeBody('a\ud800b'));
    await session.saveNow();
    unsubscribe();
    await session.saveNow();
    expect(await listPreviews()).toMatchObject([{ excerpt: 'a\ufffdb' }]);
  });
});

describe('a failed save', () => {
  beforeEach(async () => {
    device.adapters.disk.isFull = true;
    typeBody('edited');
    await session.saveNow();
  });

  test('says so and keeps the draft', () => {
    const { draft, saveErrorMessage } = session.store.getState();
    expect([getContentText(draft), saveErrorMessage]).toEqual([
      'edited',
      expect.stringContaining('storage'),
    ]);
  });

  test('is retried', async () => {
    device.adapters.disk.isFull = false;
    await jest.advanceTimersByTimeAsync(5000);
    expect(await getStoredText()).toBe('edited');
  });

  test('keeps the draft after the editor closes', async () => {
    await device.editor.closeSession(session);
    const reopenedSession = await device.editor.openSession(note.id);
    expect(getContentText(reopenedSession.store.getState().draft)).toBe('edited');
  });
});

describe('limits', () => {
  test('names the limit of a note over 2 MB', async () => {
    typeBody('é'.repeat(1_100_000));
    await session.saveNow();
    expect(session.store.getState().saveErrorMessage).toContain('2 MB');
  });

  test('moves the end of an over-long title to the body on close', async () => {
    session.setTitle(`${'🎉'.repeat(200)}overflow`);
    await device.editor.closeSession(session);
    expect([(await getStoredNote()).title, await getStoredText()]).toEqual([
      '🎉'.repeat(200),
      'original\noverflow',
    ]);
  });
});

describe('an empty note', () => {
  test('is deleted on close if it is new', async () => {
    const noteId = device.adapters.generateId();
    const newSession = await device.editor.openSession(noteId, { isNew: true });
    await device.notes.editNote(noteId, (stored) => ({ ...stored, colour: 'red' }));
    await device.editor.closeSession(newSession);
    expect(await device.notes.getNote(noteId)).toBeNull();
  });

  test('goes to the trash on close if it had text', async () => {
    session.setTitle(' ');
    typeBody('');
    await device.editor.closeSession(session);
    expect(await getStoredNote()).toMatchObject({ state: 'trashed' });
  });

  test('stays if another device emptied it while it was open', async () => {
    await pullChange({ title: '', body: createDocumentFromText(''), deviceId: 'tablet' });
    await device.editor.closeSession(session);
    expect(await getStoredNote()).toMatchObject({ state: 'active' });
  });

  test('stays if it was only opened, because another device may be editing it', async () => {
    const emptyNote = await device.addNote({ colour: 'red' });
    await device.editor.closeSession(await device.editor.openSession(emptyNote.id));
    expect(await device.notes.getNote(emptyNote.id)).toEqual(emptyNote);
  });
});

describe('lines pasted into the title', () => {
  test('become the title and the body of a note without text', async () => {
    typeBody('');
    session.setTitle('\nPancakes\r\n\r\n2 eggs\r\nFlour\n');
    await session.saveNow();
    expect(await listPreviews()).toMatchObject([{ title: 'Pancakes', excerpt: '2 eggs\nFlour' }]);
  });

  test('are joined in a note that has text', async () => {
    session.setTitle('Plan for\nMarch');
    await session.saveNow();
    expect(await listPreviews()).toMatchObject([{ title: 'Plan for March', excerpt: 'original' }]);
  });
});

describe('a change from another device', () => {
  test('appears in an editor without unsaved input', async () => {
    await pullChange({ title: 'Remote' });
    expect(session.store.getState().draft.title).toBe('Remote');
  });

  test('merges with unsaved input in another field', async () => {
    typeBody('local');
    await pullChange({ title: 'Remote' });
    await session.saveNow();
    expect(await listPreviews()).toMatchObject([{ title: 'Remote', excerpt: 'local' }]);
  });

  test('becomes a conflict copy if the same field has unsaved input', async () => {
    typeBody('local');
    await pullChange({ body: createDocumentFromText('remote') });
    await session.saveNow();
    expect(await listPreviews()).toMatchObject([
      { title: 'Plan', excerpt: 'local' },
      { title: 'Plan (conflict copy)', excerpt: 'remote' },
    ]);
  });

  test('does not trash unsaved input', async () => {
    typeBody('local');
    await pullChange({ state: 'trashed', trashedAt: 1 });
    await session.saveNow();
    expect(await listPreviews()).toMatchObject([{ excerpt: 'local' }]);
  });

  test('does not delete unsaved input', async () => {
    typeBody('local');
    await device.notes.runTransaction((transaction) => transaction.deleteNotes([note.id], 'sync'));
    await session.saveNow();
    expect(await listPreviews()).toMatchObject([{ title: 'Plan', excerpt: 'local' }]);
  });
});
