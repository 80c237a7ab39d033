import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  appendToNote,
  convertToBody,
  convertToChecklist,
} from '../../domain/checklist/checklistConversion';
import { getNoteText } from '../../domain/note/note';
import type { NoteChange } from '../../domain/note/noteChange';
import { MAX_TITLE_LENGTH } from '../../domain/note/noteLimits';
import type { NoteSnapshot, NoteText } from '../../domain/note/noteSnapshot';
import { NoteLimitError, serializeNote } from '../../domain/note/noteValidation';
import { splitTitleInput } from '../../domain/note/splitTitleInput';
import { createDocumentFromText } from '../../domain/richText/richText';
import { getUserMessage } from '../../domain/userFacingError';
import { createCoalescedTask } from '../../domain/utils/coalescedTask';
import { combineSubscriptions } from '../../domain/utils/eventEmitter';
import { truncateText } from '../../domain/utils/text';
import type { CoreServices } from '../coreServices';
import { createAutosaveTimer } from './autosaveTimer';
import { writeDraft } from './writeDraft';

export interface EditorState {
  /** The stored note. A new note has version 0 until its first save. */
  note: NoteSnapshot;
  draft: NoteText;
  /** The typed part of the title that is past its limit. */
  titleOverflow: string;
  hasUnsavedInput: boolean;
  saveErrorMessage: string | null;
  /** True after the note was deleted forever, on this device or another. */
  isDeleted: boolean;
}

/** The draft of one open note, and its autosave. */
export interface EditorSession {
  store: StoreApi<EditorState>;
  setTitle(title: string): void;
  updateDraft(changes: Partial<NoteText>): void;
  toggleChecklist(): Promise<void>;
  /** Moves the part of the title that is past its limit to the end of the note. */
  moveTitleOverflow(): void;
  /** Resolves to false if the save failed. The draft is then kept. */
  saveNow(): Promise<boolean>;
  dispose(): void;
}

export type EditorDependencies = Pick<CoreServices, 'notes' | 'toasts' | 'adapters'>;

const SAVE_RETRY_DELAY_MS = 5000;
const SAVE_FAILURE_MESSAGE = 'Your text is still here. Free some storage, then try again.';

export function createEditorSession(
  initialNote: NoteSnapshot,
  { notes, toasts, adapters }: EditorDependencies,
): EditorSession {
  let baseText = getNoteText(initialNote);
  let hasHistoryVersion = false;
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;

  const store = createStore<EditorState>(() => ({
    note: initialNote,
    draft: baseText,
    titleOverflow: '',
    hasUnsavedInput: false,
    saveErrorMessage: null,
    isDeleted: false,
  }));
  const autosaveTimer = createAutosaveTimer(() => void saveNow());
  const requestSave = createCoalescedTask(() => saveDraft().catch(handleSaveFailure));

  function updateDraft(changes: Partial<NoteText>): void {
    store.setState(({ draft }) => ({ draft: { ...draft, ...changes }, hasUnsavedInput: true }));
    // The last keystroke can arrive in the background, where timers do not run.
    if (adapters.appLifecycle.getState() === 'background') void saveNow();
    else autosaveTimer.schedule();
  }

  function appendText(text: string): void {
    const { content } = createDocumentFromText(text);
    updateDraft(appendToNote(store.getState().draft, content, adapters.generateId));
  }

  async function saveNow(): Promise<boolean> {
    cancelTimers();
    await requestSave();
    return store.getState().saveErrorMessage === null;
  }

  async function saveDraft(): Promise<void> {
    const { note, draft, hasUnsavedInput } = store.getState();
    if (!hasUnsavedInput) return;
    // The next base must equal what is stored, or a replaced character would look like a conflict.
    const sanitizedDraft = getNoteText(serializeNote({ ...note, ...draft }).note);
    const result = await notes.runTransaction((transaction) =>
      writeDraft(transaction, {
        knownNote: note,
        baseText,
        draft: sanitizedDraft,
        hasHistoryVersion,
        now: adapters.clock.now(),
      }),
    );
    baseText = sanitizedDraft;
    hasHistoryVersion = result.hasHistoryVersion;
    store.setState((state) => ({ hasUnsavedInput: state.draft !== draft, saveErrorMessage: null }));
    showStoredText();
    if (result.hasConflictCopy) {
      toasts.showToast({
        message: 'This note also changed elsewhere. That version is kept as a conflict copy.',
        tone: 'info',
      });
    }
  }

  function handleSaveFailure(error: unknown): void {
    store.setState({ saveErrorMessage: getUserMessage(error, SAVE_FAILURE_MESSAGE) });
    if (error instanceof NoteLimitError) return;
    adapters.reportError(error);
    clearTimeout(retryTimeout);
    retryTimeout = setTimeout(() => void saveNow(), SAVE_RETRY_DELAY_MS);
  }

  /** Shows a change made outside the editor, unless that would take away what is being typed. */
  function showStoredText(): void {
    const { note, hasUnsavedInput } = store.getState();
    const storedText = getNoteText(note);
    if (hasUnsavedInput || isEqual(storedText, baseText)) return;
    baseText = storedText;
    store.setState({ draft: storedText });
  }

  function handleNoteChanges(changes: NoteChange[]): void {
    const change = changes.findLast(({ noteId }) => noteId === initialNote.id);
    if (!change) return;
    store.setState(({ note }) => ({ note: change.next ?? note, isDeleted: change.next === null }));
    showStoredText();
  }

  function moveTitleOverflow(): void {
    const { titleOverflow } = store.getState();
    if (titleOverflow.trim() === '') return;
    store.setState({ titleOverflow: '' });
    appendText(titleOverflow);
    toasts.showToast({
      message: 'The title was too long, so its end is now in the note’s text.',
      tone: 'info',
    });
  }

  function cancelTimers(): void {
    autosaveTimer.cancel();
    clearTimeout(retryTimeout);
  }

  return {
    store,
    updateDraft,
    saveNow,
    moveTitleOverflow,
    setTitle(input) {
      const { draft } = store.getState();
      const { titleLine, contentText } = splitTitleInput(input, draft);
      const title = truncateText(titleLine, MAX_TITLE_LENGTH);
      store.setState({ titleOverflow: titleLine.slice(title.length) });
      updateDraft({ title });
      if (contentText !== '') appendText(contentText);
    },
    async toggleChecklist() {
      // Saving first puts the text from just before the conversion in the history.
      await saveNow();
      const { draft } = store.getState();
      const convertNote = draft.isChecklist ? convertToBody : convertToChecklist;
      updateDraft(convertNote(draft, adapters.generateId));
      await saveNow();
    },
    dispose: combineSubscriptions([
      cancelTimers,
      notes.subscribe(handleNoteChanges),
      adapters.appLifecycle.subscribe((state) => {
        if (state !== 'background') return;
        moveTitleOverflow();
        void saveNow();
      }),
    ]),
  };
}
