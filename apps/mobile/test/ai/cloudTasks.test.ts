import { execFileSync } from 'node:child_process';

import { createDocumentFromText } from '../../src/domain/richText/richText';
import { addPrivateNoteWithConflictCopy, PRIVATE_TEXT } from '../support/privateNotes';
import { createSignedInDevices, setUpTestServer } from '../support/signedInDevices';
import { createStoredAttachment } from '../support/storedData';
import { waitUntil } from '../support/waitUntil';
import { askNotes, createCloudDevice, RECORDING_FIELDS, runMagicTask } from './aiSupport';

const server = setUpTestServer();
const AUDIO_BYTES = execFileSync(
  'ffmpeg',
  '-v error -f lavfi -i sine=duration=1 -f adts -'.split(' '),
);

async function createAttachments(device) {
  return [
    await createStoredAttachment(device),
    await createStoredAttachment(device, RECORDING_FIELDS, AUDIO_BYTES),
  ];
}

async function runEveryCloudTask(device, note, [image, recording]) {
  const tasks = [
    { kind: 'transcript', attachment: recording },
    { kind: 'summary' },
    { kind: 'answer', attachment: image, question: 'What is this?' },
    { kind: 'tags' },
  ];
  for (const task of tasks) await runMagicTask(device, note, task, 'cloud');
}

/** Resolves to the outcome of a cloud summary, and to the note as it was before. */
async function summariseInCloud(device, fields) {
  const note = await device.addNote(fields);
  return { note, ...(await runMagicTask(device, note, { kind: 'summary' }, 'cloud')) };
}

test('streams every action through the server and stores its result', async () => {
  const device = await createCloudDevice(server);
  const attachments = await createAttachments(device);
  const note = await device.addNote({ text: 'Text', attachments });
  const partialOutputs = new Set();
  device.ai.magic.store.subscribe(({ runs: [run] }) => {
    if (run?.status === 'running')
      partialOutputs.add(`${run.task.kind}: ${run.text || run.progress}`);
  });

  await runEveryCloudTask(device, note, attachments);

  expect(await device.notes.getNote(note.id)).toMatchObject({
    tags: [{ name: 'sample tag', source: 'ai' }, { name: 'ideas' }],
    aiResults: [
      { engine: 'cloud', text: expect.stringContaining('Sample transcript') },
      {
        engine: 'cloud',
        text: expect.stringContaining('Sample summary'),
        caption: 'From the text, 1 recording and 1 image',
      },
      { engine: 'cloud', text: expect.stringContaining('received the picture') },
    ],
  });
  expect([...partialOutputs]).toEqual(
    expect.arrayContaining(['summary: **Sample ', 'answer: **Sample ']),
  );
});

test.each([true, false])(
  'sends nothing to /ai in the default mode (device models: %s)',
  async (hasModels) => {
    const [device] = await createSignedInDevices(server, 1);
    device.adapters.ai.hasModels = hasModels;
    const attachments = await createAttachments(device);

    await runEveryCloudTask(
      device,
      await device.addNote({ text: 'Ferry at noon', attachments }),
      attachments,
    );
    await askNotes(device, 'When is the ferry?', 'cloud');

    expect(device.adapters.ai.requests).toEqual([]);
    expect(device.adapters.sync.requestPaths.join()).not.toContain('/ai');
  },
);

test('auto-tags on the device even when cloud is allowed', async () => {
  const device = (await createCloudDevice(server)).start();
  const { id } = await device.addNote();
  await device.notes.editNote(id, (note) => ({
    ...note,
    body: createDocumentFromText('Book the flight and a hotel for the week in Lisbon'),
  }));
  await waitUntil(async () => expect((await device.notes.getNote(id)).tags).toHaveLength(1));
  expect(device.adapters.ai.requests).toEqual([]);
});

test('sends nothing of a private note or its conflict copy', async () => {
  const device = await createCloudDevice(server);
  const attachments = await createAttachments(device);
  const { note, conflictCopy } = await addPrivateNoteWithConflictCopy(device, { attachments });
  await runEveryCloudTask(device, note, attachments);
  await runEveryCloudTask(device, conflictCopy, attachments);
  expect(device.adapters.ai.requests).toEqual([]);
});

test('sends nothing more once a note becomes private during a run', async () => {
  const device = (await createCloudDevice(server)).start();
  const note = await device.addNote({
    text: 'Text',
    attachments: [await createStoredAttachment(device)],
  });
  device.adapters.ai.encodeImage = async () => {
    await device.notes.editNote(note.id, (storedNote) => ({ ...storedNote, isPrivate: true }));
    return 'AAAA';
  };
  await runMagicTask(device, note, { kind: 'summary' }, 'cloud');
  expect(device.adapters.ai.requests).toEqual([]);
});

test('sends only the question and the retrieved passages for Ask your notes', async () => {
  const device = await createCloudDevice(server);
  await addPrivateNoteWithConflictCopy(device);
  await device.addNotes([
    { title: 'Storage', text: 'Skis are in the attic.' },
    { title: 'Diary', text: 'Unrelated' },
  ]);

  const turn = await askNotes(device, 'What is in the attic or cellar?', 'cloud');

  expect(turn).toMatchObject({
    status: 'done',
    engine: 'cloud',
    text: expect.stringContaining('[1]'),
  });
  expect(device.adapters.ai.requests).toEqual([
    {
      path: '/ai/ask',
      body: { question: turn.question, history: [], passages: ['Storage\nSkis are in the attic.'] },
    },
  ]);
  expect(JSON.stringify(turn)).not.toContain(PRIVATE_TEXT);
});

test('says that the device is offline and leaves the note unchanged', async () => {
  const device = await createCloudDevice(server);
  device.adapters.networkMonitor.setState({ isOnline: false });
  const { note, storedNote, failure } = await summariseInCloud(device, { text: 'Text' });
  expect(failure.reason).toBe('offline');
  expect(storedNote).toEqual(note);
});

test.each([
  ['[refuse]', 'Cloud AI refused this request.'],
  ['[offline]', 'Your server can’t reach its AI provider at the moment.'],
])(
  'explains the provider failure %s and leaves the note unchanged',
  async (text, expectedMessage) => {
    const { note, storedNote, failure } = await summariseInCloud(await createCloudDevice(server), {
      text,
    });
    expect(failure.message).toBe(expectedMessage);
    expect(storedNote).toEqual(note);
  },
);

test('refreshes a refused access token and streams with the new one', async () => {
  const device = await createCloudDevice(server);
  jest
    .spyOn(device.adapters.ai, 'fetchStream')
    .mockImplementationOnce((url, request) => fetch(url, { ...request, headers: {} }));
  const { storedNote } = await summariseInCloud(device, { text: 'Text' });
  expect(storedNote.aiResults).toHaveLength(1);
  expect(device.adapters.sync.requestPaths.at(-1)).toContain('/auth/refresh');
});

test('summarises without the images on a server that has no vision model', async () => {
  const device = await createCloudDevice(server);
  jest
    .spyOn(device.adapters.ai, 'fetchStream')
    .mockResolvedValueOnce(Response.json({ code: 'ai_not_configured' }, { status: 501 }));
  const { storedNote } = await summariseInCloud(device, {
    text: 'Text',
    attachments: [await createStoredAttachment(device)],
  });
  expect(storedNote.aiResults[0].caption).toContain('Left out: 1 image');
});
