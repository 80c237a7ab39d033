import { randomUUID } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';

import { buildAttachment } from '../support/builders';
import { setUpTestServer, syncDevices } from '../support/signedInDevices';
import { getAllNotes } from '../support/storedData';
import {
  createSharedNote,
  describeNotes,
  dropRequest,
  getText,
  interceptRequests,
  PUSH_PATH,
  setFields,
  setText,
} from './syncSupport';

const server = setUpTestServer();

function tickItem(device, noteId, itemIndex) {
  return device.notes.editNote(noteId, (note) => ({
    ...note,
    checklistItems: note.checklistItems.map((item, index) =>
      index === itemIndex ? { ...item, done: true } : item,
    ),
  }));
}

describe('concurrent edits', () => {
  test.each(['A', 'B'])(
    'keeps both texts on both devices after five saves on A and one on B, when %s syncs first',
    async (firstName) => {
      const { devices, noteId } = await createSharedNote(server);
      const [deviceA, deviceB] = devices;
      for (let index = 1; index <= 5; index += 1) await setText(deviceA, noteId, `A${index}`);
      await setText(deviceB, noteId, 'B1');

      const [first, second] = firstName === 'A' ? devices : [deviceB, deviceA];
      await syncDevices(first, second, first);

      expect(await describeNotes(deviceA)).toEqual(['Plan (conflict copy): B1', 'Plan: A5']);
      expect(await getAllNotes(deviceB)).toEqual(await getAllNotes(deviceA));
    },
  );

  test('merges ticks on different items', async () => {
    const { devices, noteId } = await createSharedNote(server, { items: ['Milk', 'Eggs', 'Tea'] });
    const [deviceA, deviceB] = devices;
    await tickItem(deviceA, noteId, 0);
    await tickItem(deviceB, noteId, 2);

    await syncDevices(deviceA, deviceB, deviceA);

    for (const device of devices) {
      expect(await getAllNotes(device)).toMatchObject([
        { checklistItems: [{ done: true }, { done: false }, { done: true }] },
      ]);
    }
  });

  test('keeps both drawings when each device replaced the same one', async () => {
    const buildDrawing = () => buildAttachment({ kind: 'drawing', strokesMediaId: randomUUID() });
    const { devices, noteId } = await createSharedNote(server, { attachments: [buildDrawing()] });
    const [deviceA, deviceB] = devices;
    const drawings = [buildDrawing(), buildDrawing()];
    await setFields(deviceA, noteId, { attachments: [drawings[0]] });
    await setFields(deviceB, noteId, { attachments: [drawings[1]] });

    await syncDevices(deviceA, deviceB, deviceA);

    expect(new Set((await deviceA.notes.getNote(noteId)).attachments)).toEqual(new Set(drawings));
  });

  test('treats tags that differ only in letter case as one tag', async () => {
    const { devices, noteId } = await createSharedNote(server);
    const [deviceA, deviceB] = devices;
    await deviceA.tags.addTag(noteId, 'Work');
    await deviceB.tags.addTag(noteId, 'work');

    await syncDevices(deviceA, deviceB, deviceA);

    expect((await deviceA.notes.getNote(noteId)).tags).toHaveLength(1);
  });

  test('carries a tag rename to the other device', async () => {
    const { devices } = await createSharedNote(server, { tagNames: ['work'] });

    await devices[0].tags.renameTag('work', 'office');
    await syncDevices(...devices);

    expect(await devices[1].tags.listTags()).toMatchObject([{ name: 'office' }]);
  });

  test('makes one copy when two devices both win against the same text', async () => {
    const { devices, noteId } = await createSharedNote(server, {}, 3);
    const [deviceA, deviceB, deviceC] = devices;
    await setText(deviceA, noteId, 'from A');
    await syncDevices(deviceA);
    for (const device of [deviceB, deviceC]) {
      await setText(device, noteId, 'draft');
      await setText(device, noteId, 'from B and C');
      interceptRequests(device, PUSH_PATH, (config, forward, requestIndex) =>
        requestIndex === 1 ? dropRequest() : forward(config),
      );
      await device.sync.syncNow();
    }

    await syncDevices(deviceB, deviceC, deviceA);

    expect(await describeNotes(deviceA)).toEqual([
      'Plan (conflict copy): from A',
      'Plan: from B and C',
    ]);
  });
});

describe('removals', () => {
  test('holds a deletion for a device that was offline for 40 days', async () => {
    const { devices, noteId } = await createSharedNote(server);
    const [deviceA, deviceB] = devices;
    await deviceA.noteActions.deleteForever([noteId]);
    await syncDevices(deviceA);
    for (const device of devices) device.adapters.clock.advanceTime(40 * millisecondsInDay);
    await deviceB.noteActions.setPinned([noteId], true);

    await syncDevices(deviceB, deviceA);

    for (const device of devices) expect(await getAllNotes(device)).toEqual([]);
  });

  describe.each([
    ['the removal', [0, 1, 0]],
    ['the other change', [1, 0, 1]],
  ])('when %s reaches the server first', (_name, deviceIndexes) => {
    const syncInOrder = (devices) => syncDevices(...deviceIndexes.map((index) => devices[index]));

    test.each([
      ['trashing', (device, noteId) => device.noteActions.moveNotes([noteId], 'trashed')],
      ['deletion', (device, noteId) => device.noteActions.deleteForever([noteId])],
    ])('keeps a text edit over a %s', async (_removalName, removeNote) => {
      const { devices, noteId } = await createSharedNote(server);
      await removeNote(devices[0], noteId);
      await setText(devices[1], noteId, 'still needed');

      await syncInOrder(devices);

      for (const device of devices) {
        expect(await getAllNotes(device)).toMatchObject([{ state: 'active' }]);
        expect(await getText(device, noteId)).toBe('still needed');
      }
    });

    test('keeps a note deleted although the other device trashed it', async () => {
      const { devices, noteId } = await createSharedNote(server);
      await devices[0].noteActions.deleteForever([noteId]);
      await devices[1].noteActions.moveNotes([noteId], 'trashed');

      await syncInOrder(devices);

      for (const device of devices) expect(await getAllNotes(device)).toEqual([]);
    });
  });

  test('merges a note that survived a tombstone with the edit of a third device', async () => {
    const { devices, noteId } = await createSharedNote(server, {}, 3);
    const [deviceA, deviceB, deviceC] = devices;
    await deviceA.noteActions.deleteForever([noteId]);
    await setText(deviceB, noteId, 'text from B');
    await setFields(deviceC, noteId, { title: 'Title from C' });
    await syncDevices(deviceA);
    // B receives the tombstone, and then loses the push that would revive the note.
    interceptRequests(deviceB, PUSH_PATH, (config, forward, requestIndex) =>
      requestIndex === 1 ? dropRequest() : forward(config),
    );
    await deviceB.sync.syncNow();

    await syncDevices(deviceC, deviceB, deviceA);

    expect(await describeNotes(deviceA)).toEqual(['Title from C: text from B']);
  });
});
