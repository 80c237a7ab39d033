import { addDays } from 'date-fns/addDays';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { deriveId } from '../src/domain/deriveId';
import type {
  Attachment,
  NoteTag,
  Reminder,
  ReminderRepeat,
} from '../src/domain/note/noteSnapshot';
import { createUserReminder } from '../src/domain/reminder/reminderEdits';
import { createDocument, createParagraph } from '../src/domain/richText/richText';
import type { Services } from '../src/services/createServices';
import { addNotes, type NoteFields } from './noteBuilder';
import { createSamplePicture, createSampleRecording } from './sampleMedia';

const LECTURE_BODY = createDocument([
  {
    type: 'heading',
    attrs: { level: 2 },
    content: [{ type: 'text', text: 'Cellular respiration' }],
  },
  {
    type: 'paragraph',
    content: [
      { type: 'text', text: 'The ' },
      { type: 'text', text: 'Krebs cycle', marks: [{ type: 'bold' }] },
      { type: 'text', text: ' runs in the mitochondrial matrix and feeds the ' },
      { type: 'text', text: 'electron transport chain', marks: [{ type: 'italic' }] },
      { type: 'text', text: '.' },
    ],
  },
  {
    type: 'bulletList',
    content: [
      'Glycolysis nets 2 ATP',
      'Oxygen is the final acceptor',
      'About 30 ATP for each glucose',
    ].map((text) => ({ type: 'listItem', content: [createParagraph(text)] })),
  },
]);

/** Does nothing if this device already has the samples. */
export async function addSampleNotes(services: Services): Promise<void> {
  const { notes, adapters, deviceId } = services;
  if (await notes.getNote(deriveId(deviceId, 'sample', 0))) return;
  const now = adapters.clock.now();
  const samples = buildSamples(
    now,
    await createSamplePicture(adapters),
    await createSampleRecording(adapters),
  );
  await addNotes(
    services,
    samples.map((fields, index) => {
      const updatedAt = now - index * index * millisecondsInHour;
      return {
        id: deriveId(deviceId, 'sample', index),
        createdAt: updatedAt,
        updatedAt,
        ...fields,
      };
    }),
  );
}

function buildTags(userTagName: string, aiTagName: string, category: string): NoteTag[] {
  return [
    { name: userTagName, category: null, source: 'user', isDismissed: false },
    { name: aiTagName, category, source: 'ai', isDismissed: false },
  ];
}

function buildSamples(now: number, picture: Attachment, recording: Attachment): NoteFields[] {
  function buildReminder(
    dayOffset: number,
    hour: number,
    repeat: ReminderRepeat = 'none',
  ): Reminder {
    const fireAt = addDays(now, dayOffset).setHours(hour, 0, 0, 0);
    return createUserReminder(crypto.randomUUID(), { fireAt, repeat });
  }
  return [
    {
      title: 'Kitchen remodel',
      text: 'Call the joiner about the oak worktop and the tiles.',
      colour: 'red',
      shape: 'washiTape',
      pattern: 'blueprint',
      tagNames: ['home'],
      reminders: [buildReminder(1, 10)],
      isPinned: true,
    },
    {
      title: 'Groceries',
      items: ['Lemons', 'Sourdough', '[x] Oat milk', '[x] Basil', '[x] Coffee beans'],
      colour: 'yellow',
      shape: 'stickyNote',
    },
    {
      title: 'Cell biology 7',
      body: LECTURE_BODY,
      colour: 'purple',
      shape: 'spiralNotebook',
      tags: buildTags('study', 'biology', 'Education'),
      attachments: [recording],
    },
    {
      title: 'Dolomites in June',
      text: 'Hut to hut, four days',
      tagNames: ['travel'],
      attachments: [picture],
    },
    {
      title: 'Q1 planning',
      text: 'Ship onboarding first, then the pricing test.',
      colour: 'blue',
      shape: 'frostedGlass',
      tags: buildTags('work', 'planning', 'Work'),
      reminders: [buildReminder(1, 9, 'weekly')],
    },
    {
      title: 'Trail notes',
      text: 'North ridge is closed for the winter. Take the lake path and stop at the café by the jetty.',
      colour: 'teal',
      shape: 'perforatedPaper',
      pattern: 'topography',
      tagNames: ['travel'],
    },
    {
      title: 'Gift ideas',
      text: 'Film camera, pottery class, the green scarf',
      colour: 'pink',
      shape: 'foldedCorner',
      pattern: 'stars',
    },
    {
      title: 'Jazz at the Vortex',
      text: 'Row C, seats 11 and 12',
      colour: 'green',
      shape: 'ticket',
      reminders: [buildReminder(4, 19)],
    },
    {
      title: 'Lemon risotto',
      text: 'Toast the rice, add stock a ladle at a time, and finish with zest and parmesan.',
      colour: 'orange',
      shape: 'tornEdge',
      pattern: 'leaves',
      tagNames: ['home', 'recipes'],
    },
    {
      text: 'What if the first screen asked one question instead of five?',
      colour: 'blue',
      shape: 'speechBubble',
      tagNames: ['ideas', 'work'],
    },
    {
      title: 'Italian verbs',
      text: 'andare: to go\nvenire: to come\nrimanere: to stay',
      shape: 'indexCard',
      tagNames: ['study'],
    },
    {
      title: 'Postcard for Nan',
      text: 'Tell her about the marmots.',
      colour: 'orange',
      shape: 'postageStamp',
      pattern: 'mountains',
    },
    {
      title: 'Flat viewing',
      text: 'Bright kitchen, noisy street, good café downstairs.',
      colour: 'grey',
      shape: 'square',
      pattern: 'grid',
      tagNames: ['home'],
      state: 'archived',
    },
    {
      title: 'Lisbon packing',
      items: ['[x] Passport', '[x] Adapter', '[x] Sun cream'],
      colour: 'teal',
      pattern: 'waves',
      tagNames: ['travel'],
      state: 'archived',
    },
    {
      title: 'Old reading list',
      text: 'Middlemarch, Piranesi, The Overstory',
      colour: 'yellow',
      pattern: 'ruled',
      state: 'trashed',
      trashedAt: now - 2 * millisecondsInDay,
    },
    {
      title: 'Parking',
      text: 'Level 3, bay 42',
      state: 'trashed',
      trashedAt: now - 9 * millisecondsInDay,
    },
  ];
}
