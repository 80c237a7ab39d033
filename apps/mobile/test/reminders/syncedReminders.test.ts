import { buildReminder } from '../support/builders';
import { createSignedInDevices, setUpTestServer, syncDevices } from '../support/signedInDevices';
import { deliverNotifications, listScheduledTimes, parseLocalTime } from './reminderSupport';

const server = setUpTestServer();

async function syncNoteWithReminder() {
  const [sender, receiver] = await createSignedInDevices(server);
  receiver.start();
  const note = await sender.addNote({
    title: 'Vet',
    reminders: [buildReminder({ fireAt: parseLocalTime('01-13 10:00') })],
  });
  await syncDevices(sender, receiver);
  return { sender, receiver, note };
}

test('a reminder synced from another device fires here', async () => {
  const { receiver, note } = await syncNoteWithReminder();

  expect(await deliverNotifications(receiver, '01-13 10:00')).toMatchObject([
    { noteId: note.id, title: 'Vet' },
  ]);
});

test('a reminder deleted on another device is cancelled here', async () => {
  const { sender, receiver, note } = await syncNoteWithReminder();

  await sender.reminders.dismissReminder(note.id, note.reminders[0]);
  await syncDevices(sender, receiver);

  expect(await listScheduledTimes(receiver)).toEqual([]);
});
