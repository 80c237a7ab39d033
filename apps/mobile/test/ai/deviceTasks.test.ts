import { MAX_PROMPT_BYTES } from '../../src/domain/ai/chunking';
import { IDLE_TIMEOUT_MS } from '../../src/domain/ai/idleTimeout';
import { buildAttachment } from '../support/builders';
import { createStoredAttachment } from '../support/storedData';
import { createTestDevice } from '../support/testDevice';
import { createModelDevice, RECORDING_FIELDS, runMagicTask, searchTitles } from './aiSupport';

/** Makes the model write one word and never finish. Resolves to its abort signal once it is called. */
function blockModel(device) {
  return new Promise((resolve) => {
    device.adapters.ai.textModel.generateText = (_prompt, { signal, onText }) => {
      onText('Partial');
      resolve(signal);
      return new Promise(() => undefined);
    };
  });
}

describe('Summarise', () => {
  test('covers the checklist, recordings and images, and says so', async () => {
    const device = await createModelDevice();
    const attachments = [
      await createStoredAttachment(device, RECORDING_FIELDS),
      await createStoredAttachment(device),
    ];
    const note = await device.addNote({ title: 'Trip', items: ['[x] Tent', 'Stove'], attachments });

    const { storedNote } = await runMagicTask(device, note, { kind: 'summary' });

    expect(device.adapters.ai.prompts[0].input).toMatch(
      /Trip.*\[x\] Tent.*\[ \] Stove.*Fixed transcript.*Fixed image text/s,
    );
    expect(storedNote.aiResults).toMatchObject([
      { kind: 'transcript', text: 'Fixed transcript' },
      {
        kind: 'summary',
        engine: 'device',
        text: 'Fixed model output',
        caption: 'From the checklist, 1 recording and the words in 1 image',
      },
    ]);
  });

  test('names what it could not use', async () => {
    const device = await createModelDevice();
    const attachments = [
      buildAttachment({ ...RECORDING_FIELDS, durationMs: 31 * 60_000 }),
      buildAttachment({ recognizedText: '' }),
      buildAttachment({ kind: 'video' }),
    ];
    const { storedNote } = await runMagicTask(
      device,
      await device.addNote({ text: 'Text', attachments }),
      { kind: 'summary' },
    );
    expect(storedNote.aiResults[0].caption).toBe(
      'From the text. Left out: 1 recording (too long to transcribe), 1 image (no readable words) and 1 video',
    );
  });

  test('gives the model all of a long note, in chunks that fit its context', async () => {
    const device = await createModelDevice();
    const text = 'A sentence about cells. '.repeat(600) + '細胞'.repeat(3000);

    await runMagicTask(device, await device.addNote({ text }), { kind: 'summary' });

    const inputs = device.adapters.ai.prompts.map(({ input }) => input);
    expect(inputs.slice(0, -1).join('')).toBe(text);
    expect(Math.max(...inputs.map((input) => Buffer.byteLength(input)))).toBeLessThanOrEqual(
      MAX_PROMPT_BYTES,
    );
  });

  test('replaces the earlier summary without reordering the list', async () => {
    const device = await createModelDevice();
    const note = await device.addNote({ text: 'Text' });
    await runMagicTask(device, note, { kind: 'summary' });
    device.adapters.clock.advanceTime(1000);
    device.adapters.ai.modelOutput = 'Second';
    const { storedNote } = await runMagicTask(device, note, { kind: 'summary' });
    expect(storedNote).toMatchObject({
      updatedAt: note.updatedAt,
      aiResults: [{ text: 'Second' }],
    });
  });

  test('does not ask the model about a note without text', async () => {
    const device = await createModelDevice();
    const { failure } = await runMagicTask(device, await device.addNote(), { kind: 'summary' });
    expect(failure.reason).toBe('nothingToSummarise');
    expect(device.adapters.ai.prompts).toEqual([]);
  });

  test('says that AI is unavailable on a device without a model', async () => {
    const device = await createTestDevice();
    const { failure } = await runMagicTask(device, await device.addNote({ text: 'Text' }), {
      kind: 'summary',
    });
    expect(failure.title).toBe('AI unavailable on this device');
  });

  test('stops the model and stores nothing on Stop', async () => {
    const device = await createModelDevice();
    const note = await device.addNote({ text: 'Text' });
    const outcome = runMagicTask(device, note, { kind: 'summary' });
    const modelSignal = await blockModel(device);

    device.ai.magic.stopRun(device.ai.magic.store.getState().runs[0].id);

    expect(await outcome).toEqual({ storedNote: note, failure: null });
    expect(modelSignal.aborted).toBe(true);
    expect(device.adapters.outputs.reportedErrors).toEqual([]);
  });

  test('times out when the model stops writing', async () => {
    const device = await createModelDevice();
    const note = await device.addNote({ text: 'Text' });
    jest.useFakeTimers();
    const outcome = runMagicTask(device, note, { kind: 'summary' });
    await blockModel(device);
    await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);
    expect(await outcome).toMatchObject({ storedNote: note, failure: { reason: 'timeout' } });
  });

  test('keeps the output in view if it cannot be saved', async () => {
    const device = await createModelDevice();
    const note = await device.addNote({ text: 'Text' });
    device.adapters.disk.isFull = true;
    await runMagicTask(device, note, { kind: 'summary' });
    expect(device.ai.magic.store.getState().runs).toMatchObject([
      { status: 'failed', text: 'Fixed model output' },
    ]);
  });
});

describe('Transcribe', () => {
  async function transcribeRecording(device, durationMs = 1000) {
    const attachment = await createStoredAttachment(device, { ...RECORDING_FIELDS, durationMs });
    const note = await device.addNote({ title: 'Memo', attachments: [attachment] });
    return runMagicTask(device, note, { kind: 'transcript', attachment });
  }

  test('makes the transcript of 30 minutes searchable', async () => {
    const device = await createModelDevice();
    await transcribeRecording(device, 30 * 60_000);
    expect(await searchTitles(device, 'fixed transcript')).toEqual(['Memo']);
  });

  test('refuses a recording over 30 minutes', async () => {
    const { failure } = await transcribeRecording(await createModelDevice(), 30 * 60_000 + 1000);
    expect(failure.title).toBe('Too long to transcribe');
  });

  test('stores nothing for a recording without speech', async () => {
    const device = await createModelDevice();
    device.adapters.ai.transcript = '';
    expect(await transcribeRecording(device)).toMatchObject({
      failure: { reason: 'noSpeech' },
      storedNote: { aiResults: [] },
    });
  });
});

describe('Ask about image', () => {
  async function askQuestions(device, questions) {
    const attachment = await createStoredAttachment(device);
    const note = await device.addNote({ attachments: [attachment] });
    for (const question of questions)
      await runMagicTask(device, note, { kind: 'answer', attachment, question });
    return (await device.notes.getNote(note.id)).aiResults;
  }

  test('answers a follow-up from the recognized text and the earlier answer', async () => {
    const device = await createModelDevice();
    await askQuestions(device, ['Total?', 'And tax?']);
    expect(device.adapters.ai.prompts[1].input).toMatch(
      /Fixed image text.*Total\?.*Fixed model output.*And tax\?$/s,
    );
  });

  test('says that it cannot see an image without words', async () => {
    const device = await createModelDevice();
    device.adapters.ai.imageText = '';
    const [answer] = await askQuestions(device, ['Which bird?']);
    expect(answer.text).toContain('No words were found');
  });

  test('keeps the latest 30 answers', async () => {
    const questions = Array.from({ length: 32 }, (_, index) => `Question ${index}`);
    const answers = await askQuestions(await createModelDevice(), questions);
    expect(answers.map(({ caption }) => caption)).toEqual(questions.slice(2));
  });
});
