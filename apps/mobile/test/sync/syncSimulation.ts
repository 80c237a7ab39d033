import { randomUUID } from 'node:crypto';

import { setAttachmentText } from '../../src/domain/ai/aiResults';
import {
  appendToNote,
  convertToBody,
  convertToChecklist,
} from '../../src/domain/checklist/checklistConversion';
import { getContentText } from '../../src/domain/note/note';
import { createParagraph } from '../../src/domain/richText/richText';
import { addUserTag } from '../../src/domain/tag/noteTags';
import { tagNote } from '../../src/services/ai/noteTagging';
import { buildAttachment } from '../support/builders';
import { syncDevices } from '../support/signedInDevices';
import { getAllNotes } from '../support/storedData';
import { createSharedNote, dropRequest, dropResponse } from './syncSupport';

const TOKEN_PATTERN = /<\d+>/g;
/** Gives auto-tagging a topic and reminder detection a time. */
const MEETING_TEXT = 'Project meeting with the client tomorrow at 10 AM';

const appendLine = (note, text) => appendToNote(note, [createParagraph(text)], randomUUID);

function updateFirstItem({ checklistItems }, getFields) {
  return {
    checklistItems: checklistItems.map((item, index) =>
      index === 0 ? { ...item, ...getFields(item) } : item,
    ),
  };
}

/** Each returns the fields to change. `typeToken` returns a unique text that must survive. */
const NOTE_EDITS = {
  appendLine: (note, typeToken) => appendLine(note, typeToken()),
  appendMeeting: (note, typeToken) => appendLine(note, `${MEETING_TEXT} ${typeToken()}`),
  addDrawing: ({ attachments }, typeToken) => ({
    attachments: [...attachments, buildAttachment({ kind: 'drawing', fileName: typeToken() })],
  }),
  addTag: (note) => addUserTag(note, 'work'),
  editTitle: (note, typeToken) => ({
    title: typeToken() + note.title.replaceAll(' (conflict copy)', ''),
  }),
  editItem: (note, typeToken) =>
    updateFirstItem(note, (item) => ({ text: item.text + typeToken() })),
  tickItem: (note) => updateFirstItem(note, (item) => ({ done: !item.done })),
  convert: (note) => (note.isChecklist ? convertToBody : convertToChecklist)(note, randomUUID),
  togglePin: (note) => ({ isPinned: !note.isPinned }),
  toggleTrash: (note) =>
    note.state === 'trashed'
      ? { state: 'active', trashedAt: null }
      : { state: 'trashed', trashedAt: 1 },
};

export function findTokens(note) {
  const fileNames = note.attachments.map(({ fileName }) => fileName);
  return `${note.title} ${getContentText(note)} ${fileNames}`.match(TOKEN_PATTERN) ?? [];
}

/** Three devices of one account that share a text note and a checklist, and execute commands. */
export async function createSimulation(server) {
  const { devices } = await createSharedNote(
    server,
    { text: MEETING_TEXT, attachments: [buildAttachment()] },
    3,
  );
  await devices[0].addNote({ title: 'List', items: ['Item'] });
  await syncDevices(...devices);
  // Device ids break ties, so their order must be the same in every run of a seed.
  devices.sort((first, second) => (first.deviceId < second.deviceId ? -1 : 1));

  const editorSessions = devices.map(() => null);
  const expectedTokens = new Set();
  let tokenCount = 0;

  function typeToken() {
    tokenCount += 1;
    expectedTokens.add(`<${tokenCount}>`);
    return `<${tokenCount}>`;
  }

  /** Sorts by content, because note ids differ between runs of a seed. */
  async function selectNote({ deviceIndex, noteIndex }) {
    const getSortKey = (note) => `${note.title} ${getContentText(note)}`;
    const notes = await getAllNotes(devices[deviceIndex]);
    notes.sort((first, second) => getSortKey(first).localeCompare(getSortKey(second)));
    return notes[noteIndex % notes.length] ?? devices[deviceIndex].addNote({ text: typeToken() });
  }

  async function editNote(command) {
    const { id } = await selectNote(command);
    await devices[command.deviceIndex].notes.editNote(id, (note) => ({
      ...note,
      ...NOTE_EDITS[command.editName](note, typeToken),
    }));
  }

  async function closeEditor({ deviceIndex }) {
    if (editorSessions[deviceIndex])
      await devices[deviceIndex].editor.closeSession(editorSessions[deviceIndex]);
    editorSessions[deviceIndex] = null;
  }

  const commandHandlers = {
    editNote,
    closeEditor,
    async typeInEditor(command) {
      const { deviceIndex } = command;
      editorSessions[deviceIndex] ??= await devices[deviceIndex].editor.openSession(
        (await selectNote(command)).id,
      );
      const session = editorSessions[deviceIndex];
      await session.saveNow();
      session.updateDraft(appendLine(session.store.getState().draft, typeToken()));
    },
    async runAutomation(command) {
      const device = devices[command.deviceIndex];
      const note = await selectNote(command);
      await tagNote(device, note, async () => [], new AbortController().signal);
      await device.reminders.scanNote(note.id);
      await device.notes.updateNotes([note.id], 'automation', (storedNote) =>
        setAttachmentText(storedNote, note.attachments.at(-1)?.id, {
          recognizedText: `Read by device ${command.deviceIndex}`,
        }),
      );
    },
    async deleteNote(command) {
      const note = await selectNote(command);
      // Only text that the deleting user could see may disappear.
      for (const token of findTokens(note)) expectedTokens.delete(token);
      await devices[command.deviceIndex].noteActions.deleteForever([note.id]);
    },
    async sync({ deviceIndex, requestFaults }) {
      const { adapters, sync } = devices[deviceIndex];
      const remainingFaults = [...requestFaults];
      adapters.sync.interceptRequest = async (config, forward) => {
        const { loss, concurrentEdit } = remainingFaults.shift() ?? {};
        if (concurrentEdit) await editNote(concurrentEdit);
        if (loss === 'request') return dropRequest();
        return loss === 'response' ? dropResponse(config, forward) : forward(config);
      };
      await sync.syncNow();
      remainingFaults.length = 0;
    },
    async restart(command) {
      await closeEditor(command);
      devices[command.deviceIndex] = await devices[command.deviceIndex].restart();
    },
    skewClock: ({ deviceIndex, offsetMs }) =>
      devices[deviceIndex].adapters.clock.advanceTime(offsetMs),
  };

  /** Executes `commands`, syncs without faults, and resolves to the final state. */
  return async function runCommands(commands) {
    for (const command of commands) await commandHandlers[command.type](command);
    for (const deviceIndex of devices.keys()) await closeEditor({ deviceIndex });
    await syncDevices(...devices, ...devices);
    return {
      notesByDevice: await Promise.all(devices.map(getAllNotes)),
      expectedTokens: [...expectedTokens],
      reportedErrors: devices.flatMap(({ adapters }) => adapters.outputs.reportedErrors),
    };
  };
}
