import { MAX_ATTACHMENT_BYTES } from '../../src/domain/note/noteLimits';
import { createTestDevice } from '../support/testDevice';
import { waitForToast } from '../support/waitForToast';
import { waitUntil } from '../support/waitUntil';
import { writePickedFiles } from './exchangeSupport';

async function waitForOpenedNote(device) {
  const getNoteId = () => device.noteOpener.store.getState().requestedNoteId;
  await waitUntil(() => expect(getNoteId()).not.toBeNull());
  return device.notes.getNote(getNoteId());
}

test('opens a note with the text and link that started the app', async () => {
  const device = await createTestDevice();
  device.adapters.exchange.shareInbox.deliverShare({
    texts: ['Read (https://example.com/Tea_(drink)).'],
  });

  const note = await waitForOpenedNote(device.start());

  expect(note.body.content[0].content).toMatchObject([
    { text: 'Read (' },
    { marks: [{ attrs: { href: 'https://example.com/Tea_(drink)' } }] },
    { text: ').' },
  ]);
});

test('takes the title from the subject', async () => {
  const device = (await createTestDevice()).start();

  device.adapters.exchange.shareInbox.deliverShare({
    subject: 'All about\ntea',
    texts: ['https://example.com'],
  });

  expect((await waitForOpenedNote(device)).title).toBe('All about tea');
});

test('attaches shared files to one note when the link and the foreground event both arrive', async () => {
  const device = (await createTestDevice()).start();
  const files = await writePickedFiles(device, { 'Beach.jpg': 'jpg', 'Ticket.pdf': 'pdf' });

  device.adapters.exchange.shareInbox.deliverShare({ files });
  device.adapters.appLifecycle.setState('foreground');

  expect((await waitForOpenedNote(device)).attachments).toMatchObject([
    { kind: 'image' },
    { kind: 'file' },
  ]);
  expect(await device.notes.countNotes({})).toBe(1);
  expect(device.adapters.exchange.shareInbox.hasShare()).toBe(false);
});

test('names a file over the size limit and creates no note', async () => {
  const device = (await createTestDevice()).start();
  const file = {
    uri: 'file:///missing',
    fileName: 'Film.mp4',
    mime: 'video/mp4',
    sizeBytes: MAX_ATTACHMENT_BYTES + 1,
  };

  device.adapters.exchange.shareInbox.deliverShare({ files: [file] });

  await waitForToast(device, 'Film.mp4');
  expect(await device.notes.countNotes({})).toBe(0);
});

test('says so when the disk is full', async () => {
  const device = (await createTestDevice()).start();
  device.adapters.disk.isFull = true;

  device.adapters.exchange.shareInbox.deliverShare({ texts: ['Hello'] });

  await waitForToast(device, 'share it again');
});
