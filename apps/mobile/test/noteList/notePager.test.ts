import { createNotePager, NOTE_PAGE_SIZE } from '../../src/stores/notePager';
import { addPrivateNoteWithConflictCopy, PRIVATE_TEXT } from '../support/privateNotes';
import { createTestDevice } from '../support/testDevice';

async function createLoadedPager(noteCount) {
  const device = await createTestDevice();
  const notes = await device.addNotes(
    Array.from({ length: noteCount }, (_, index) => ({ title: `Note ${index}` })),
  );
  const reportError = jest.fn();
  const pager = createNotePager(reportError);
  const loadPage = jest.fn((range) => device.notes.listNotes({ state: 'active' }, range));
  await pager.refresh(loadPage);
  return { device, notes, pager, loadPage, reportError };
}

function listTitles(pager) {
  return pager.store.getState().notes.map((note) => note.title);
}

function createSearchLoader(device, text) {
  return (range) =>
    device.notes.searchNotes({ text, tagName: null, hasReminder: false, sort: 'modified' }, range);
}

test('loads only the first page', async () => {
  const { pager } = await createLoadedPager(NOTE_PAGE_SIZE + 1);

  expect(listTitles(pager)).toHaveLength(NOTE_PAGE_SIZE);
  expect(pager.store.getState().hasMore).toBe(true);
});

test('has no next page when the notes exactly fill the first', async () => {
  const { pager } = await createLoadedPager(NOTE_PAGE_SIZE);

  expect(pager.store.getState().hasMore).toBe(false);
});

test('appends one page for simultaneous requests', async () => {
  const { pager, notes } = await createLoadedPager(NOTE_PAGE_SIZE * 3);

  await Promise.all([pager.loadNextPage(), pager.loadNextPage()]);

  expect(listTitles(pager)).toEqual(notes.slice(0, NOTE_PAGE_SIZE * 2).map((note) => note.title));
});

test('never lists a note twice when a write shifts the page that is loading', async () => {
  const { device, pager, notes, loadPage } = await createLoadedPager(NOTE_PAGE_SIZE * 2);
  const duplicateCounts = [];
  pager.store.subscribe((state) =>
    duplicateCounts.push(state.notes.length - new Set(listTitles(pager)).size),
  );
  let refresh;
  loadPage.mockImplementationOnce(async (range) => {
    await device.noteActions.setPinned([notes.at(-1).id], true);
    refresh = pager.refresh(loadPage);
    return loadPage(range);
  });

  await pager.loadNextPage();
  await refresh;

  expect(duplicateCounts).toEqual([0]);
  expect(listTitles(pager)).toHaveLength(NOTE_PAGE_SIZE * 2);
});

test('replaces only the edited note, so no other card renders again', async () => {
  const { device, pager, notes, loadPage } = await createLoadedPager(3);
  const previousNotes = pager.store.getState().notes;

  await device.notes.editNote(notes[0].id, (note) => ({ ...note, title: 'Edited' }));
  await pager.refresh(loadPage);

  const replacedNotes = pager.store
    .getState()
    .notes.filter((note) => !previousNotes.includes(note));
  expect(replacedNotes).toMatchObject([{ title: 'Edited' }]);
});

test('starts from the first page for a new query', async () => {
  const { device, pager } = await createLoadedPager(NOTE_PAGE_SIZE * 2);
  await pager.loadNextPage();

  await pager.refresh(createSearchLoader(device, 'note'));

  expect(listTitles(pager)).toHaveLength(NOTE_PAGE_SIZE);
});

test('reports a failed load and recovers on the next refresh', async () => {
  const { pager, loadPage, reportError } = await createLoadedPager(1);
  loadPage.mockRejectedValueOnce(new Error('disk I/O error'));

  await pager.refresh(loadPage);
  expect(pager.store.getState().hasFailed).toBe(true);
  expect(reportError).toHaveBeenCalledTimes(1);

  await pager.refresh(loadPage);
  expect(pager.store.getState().hasFailed).toBe(false);
});

test('gives cards and search results no text of a private note or its conflict copy', async () => {
  const { device, pager, loadPage } = await createLoadedPager(1);
  await addPrivateNoteWithConflictCopy(device);

  for (const loader of [loadPage, createSearchLoader(device, '')]) {
    await pager.refresh(loader);
    expect(listTitles(pager)).toHaveLength(3);
    expect(JSON.stringify(pager.store.getState())).not.toContain(PRIVATE_TEXT);
  }
  await pager.refresh(createSearchLoader(device, PRIVATE_TEXT));
  expect(listTitles(pager)).toEqual([]);
});
