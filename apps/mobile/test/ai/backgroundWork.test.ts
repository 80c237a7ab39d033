import { AiError } from '../../src/domain/ai/aiError';
import { createDocumentFromText } from '../../src/domain/richText/richText';
import { getVisibleTags } from '../../src/domain/tag/noteTags';
import { BACKLOG_DELAY_MS } from '../../src/services/ai/imageTextIndexing';
import { AUTO_TAG_DELAY_MS } from '../../src/services/ai/noteTagging';
import { createStoredAttachment } from '../support/storedData';
import { createTestDevice } from '../support/testDevice';
import { searchTitles } from './aiSupport';

const TRAVEL_TEXT = 'Book the flight and a hotel for the week in Lisbon';

let device;
let stopService;

beforeEach(async () => {
  device = await createTestDevice();
  jest.useFakeTimers();
  stopService = device.ai.start();
});
afterEach(() => stopService());

describe('auto-tagging', () => {
  function saveText({ id }, text, origin = 'editor') {
    return device.notes.updateNotes([id], origin, (note) => ({
      ...note,
      body: createDocumentFromText(text),
    }));
  }

  async function getTagNamesAfterEdit(note, text, origin = 'editor') {
    await saveText(note, text, origin);
    await jest.advanceTimersByTimeAsync(AUTO_TAG_DELAY_MS);
    return getVisibleTags(await device.notes.getNote(note.id)).map(({ name }) => name);
  }

  test('adds a tag with a category, marked as the AI’s, without a model', async () => {
    const note = await device.addNote();
    await getTagNamesAfterEdit(note, TRAVEL_TEXT);
    expect((await device.notes.getNote(note.id)).tags).toEqual([
      { name: 'travel', category: 'travel', source: 'ai', isDismissed: false },
    ]);
  });

  test('never brings back a removed tag', async () => {
    const note = await device.addNote();
    await getTagNamesAfterEdit(note, TRAVEL_TEXT);
    await device.tags.removeTag(note.id, 'travel');
    expect(await getTagNamesAfterEdit(note, `${TRAVEL_TEXT}. Passport!`)).toEqual([]);
  });

  test('follows a change of topic and keeps the user’s tags', async () => {
    const note = await device.addNote({ tagNames: ['urgent'] });
    await getTagNamesAfterEdit(note, TRAVEL_TEXT);
    expect(await getTagNamesAfterEdit(note, 'Call the plumber')).toEqual(['urgent', 'home']);
  });

  test('removes its topic when the note no longer has a clear one', async () => {
    const note = await device.addNote();
    await getTagNamesAfterEdit(note, 'dentist');
    expect(await getTagNamesAfterEdit(note, 'dentist, bank, laundry')).toEqual([]);
  });

  test('does nothing when the setting is off', async () => {
    await device.settings.updateSettings({ isAutoTaggingEnabled: false });
    expect(await getTagNamesAfterEdit(await device.addNote(), TRAVEL_TEXT)).toEqual([]);
  });

  test.each(['sync', 'merge', 'import', 'restore'])('ignores a change from %s', async (origin) => {
    expect(await getTagNamesAfterEdit(await device.addNote(), TRAVEL_TEXT, origin)).toEqual([]);
  });

  test('takes three of the model’s tags, in the user’s spelling', async () => {
    Object.assign(device.adapters.ai, {
      hasModels: true,
      modelOutput:
        'Tags:\n1. **portugal**: Travel\n- #hotels: travel\nflights: travel\nsummer: other',
    });
    await device.addNote({ tagNames: ['Portugal'] });
    expect(await getTagNamesAfterEdit(await device.addNote(), TRAVEL_TEXT)).toEqual([
      'Portugal',
      'hotels',
      'flights',
    ]);
  });

  test('uses the classifier if the model fails', async () => {
    device.adapters.ai.hasModels = true;
    device.adapters.ai.textModel.generateText = () => Promise.reject(new AiError('modelNotReady'));
    expect(await getTagNamesAfterEdit(await device.addNote(), TRAVEL_TEXT)).toEqual(['travel']);
  });

  test('asks the model once after a series of autosaves', async () => {
    device.adapters.ai.hasModels = true;
    const note = await device.addNote();
    for (let index = 0; index < 5; index += 1) {
      await saveText(note, `${TRAVEL_TEXT} ${index}`);
      await jest.advanceTimersByTimeAsync(AUTO_TAG_DELAY_MS - 1);
    }
    await jest.advanceTimersByTimeAsync(1);
    expect(device.adapters.ai.prompts).toHaveLength(1);
  });
});

describe('text in images', () => {
  function waitForAutomaticChange() {
    return new Promise((resolve) =>
      device.notes.subscribe(([{ origin }]) => origin === 'automation' && resolve()),
    );
  }

  test.each(['image', 'drawing'])('makes the text of a new %s searchable', async (kind) => {
    device.adapters.ai.hasModels = true;
    await device.addNote({
      title: 'Receipt',
      attachments: [await createStoredAttachment(device, { kind })],
    });
    await waitForAutomaticChange();
    expect(await searchTitles(device, 'fixed image')).toEqual(['Receipt']);
  });

  test('reads the images that were left unread, after the start', async () => {
    await device.addNote({ title: 'Receipt', attachments: [await createStoredAttachment(device)] });
    device.adapters.ai.hasModels = true;
    await Promise.all([waitForAutomaticChange(), jest.advanceTimersByTimeAsync(BACKLOG_DELAY_MS)]);
    expect(await searchTitles(device, 'fixed image')).toEqual(['Receipt']);
  });

  test('continues after an image that cannot be decoded', async () => {
    device.adapters.ai.hasModels = true;
    jest
      .spyOn(device.adapters.ai.textRecognizer, 'recognizeText')
      .mockRejectedValueOnce(new Error('Cannot decode'));
    const attachments = [
      await createStoredAttachment(device),
      await createStoredAttachment(device),
    ];
    const { id } = await device.addNote({ attachments });
    await waitForAutomaticChange();
    expect((await device.notes.getNote(id)).attachments).toMatchObject([
      { recognizedText: null },
      { recognizedText: 'Fixed image text' },
    ]);
  });
});
