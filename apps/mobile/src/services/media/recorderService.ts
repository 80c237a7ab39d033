import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  insertPendingRecording,
  type PendingRecording,
  selectPendingRecordings,
} from '../../database/media/pendingRecordings';
import { ATTACHMENT_COUNT_LIMIT_TEXT, hasMaxAttachments } from '../../domain/media/attachment';
import { MAX_RECORDING_DURATION_MS } from '../../domain/media/recording';
import { convertDecibelsToLevel } from '../../domain/media/waveform';
import { UserFacingError } from '../../domain/userFacingError';
import type { Unsubscribe } from '../../domain/utils/eventEmitter';
import { createTaskQueue } from '../../domain/utils/taskQueue';
import type { RecordingSession } from '../../platform/media/audioRecorder';
import type { CoreServices } from '../coreServices';
import { requirePermission } from './mediaPermissions';
import { discardPendingRecording, savePendingRecording } from './recordingStorage';

export const STATUS_POLL_INTERVAL_MS = 100;
/** Enough bars for the live waveform in the widest sheet. */
const LIVE_LEVEL_COUNT = 110;

export interface RecordingState {
  noteId: string;
  phase: 'recording' | 'paused' | 'saving';
  durationMs: number;
  /** The latest input levels, from 0 to 1, oldest first. */
  levels: number[];
  canRecordInBackground: boolean;
}

/** One recording at a time, independent of any screen. */
export interface RecorderService {
  store: StoreApi<{ recording: RecordingState | null }>;
  /** Does nothing during a recording. */
  startRecording(noteId: string): Promise<void>;
  setPaused(isPaused: boolean): Promise<void>;
  /** Attaches the recording to its note. */
  stopRecording(): Promise<void>;
  discardRecording(): Promise<void>;
  start(): Unsubscribe;
}

interface ActiveRecording {
  session: RecordingSession;
  pending: PendingRecording;
  isPausedByUser: boolean;
}

export function createRecorderService(
  services: CoreServices,
  stopPlayback: () => void,
): RecorderService {
  const { database, notes, toasts, noteOpener, adapters } = services;
  const store = createStore<{ recording: RecordingState | null }>(() => ({ recording: null }));
  const enqueueTask = createTaskQueue();
  let active: ActiveRecording | null = null;
  let pollTimer: ReturnType<typeof setTimeout> | undefined;

  function pollStatus(): void {
    clearTimeout(pollTimer);
    if (!active) return;
    const { session, pending, isPausedByUser } = active;
    const status = session.getStatus();
    // The platform resumes every paused recorder after a call or on return to the foreground.
    if (status.isRecording && isPausedByUser) session.pause();
    const isRecording = status.isRecording && !isPausedByUser;
    const levels =
      store.getState().recording?.levels ?? new Array<number>(LIVE_LEVEL_COUNT).fill(0);
    store.setState({
      recording: {
        noteId: pending.noteId,
        phase: isRecording ? 'recording' : 'paused',
        durationMs: status.durationMs,
        levels: isRecording
          ? [...levels.slice(1), convertDecibelsToLevel(status.decibels)]
          : levels,
        canRecordInBackground: session.canRecordInBackground,
      },
    });
    if (status.durationMs >= MAX_RECORDING_DURATION_MS) {
      void stopRecording('Recording stopped at 60 minutes and was saved.');
    } else {
      pollTimer = setTimeout(pollStatus, STATUS_POLL_INTERVAL_MS);
    }
  }

  async function openRecording(noteId: string): Promise<void> {
    if (active) return;
    const note = await notes.getNote(noteId);
    if (hasMaxAttachments(note)) throw new UserFacingError(ATTACHMENT_COUNT_LIMIT_TEXT);
    await requirePermission(adapters.media, 'microphone');
    stopPlayback();
    const session = await adapters.media.recorder.openSession(
      () => void stopRecording('Recording stopped and was saved.'),
    );
    const pending = {
      attachmentId: adapters.generateId(),
      noteId,
      isPrivate: note?.isPrivate ?? false,
      capturePath: session.capturePath,
      startedAt: adapters.clock.now(),
    };
    try {
      await database.write((connection) => insertPendingRecording(connection, pending));
      session.record();
    } catch (error) {
      await session.stop();
      throw error;
    }
    active = { session, pending, isPausedByUser: false };
    pollStatus();
  }

  function closeRecording(
    handleCapture: (pending: PendingRecording) => Promise<void>,
  ): Promise<void> {
    return enqueueTask(async () => {
      if (!active) return;
      const { session, pending } = active;
      active = null;
      clearTimeout(pollTimer);
      store.setState(({ recording }) => ({
        recording: recording && { ...recording, phase: 'saving' },
      }));
      // The capture is usable even if the platform fails to close it.
      await session.stop().catch(adapters.reportError);
      await handleCapture(pending).finally(() => store.setState({ recording: null }));
    });
  }

  function stopRecording(savedMessage: string | null = null): Promise<void> {
    return closeRecording((pending) => saveRecording(pending, savedMessage)).catch(showSaveFailure);
  }

  async function saveRecording(
    pending: PendingRecording,
    savedMessage: string | null,
  ): Promise<void> {
    const noteId = await savePendingRecording(services, pending);
    if (noteId === null) {
      toasts.showToast({ message: 'Nothing was recorded.', tone: 'info' });
      return;
    }
    const message = noteId === pending.noteId ? savedMessage : 'Recording saved in a new note.';
    if (message === null) return;
    toasts.showToast({
      message,
      action: { label: 'Open', run: () => noteOpener.openNote(noteId) },
    });
  }

  function showSaveFailure(error: unknown): void {
    adapters.reportError(error);
    toasts.showToast({
      message: 'Your recording is safe. Free some space on this device to add it to the note.',
      tone: 'error',
      action: { label: 'Retry', run: () => recoverRecordings(showSaveFailure) },
    });
  }

  /** Saves the recordings that a crash or a full disk left pending. */
  function recoverRecordings(onFailure = adapters.reportError): void {
    enqueueTask(async () => {
      for (const pending of await database.read(selectPendingRecordings)) {
        if (pending.attachmentId === active?.pending.attachmentId) continue;
        await saveRecording(pending, 'An interrupted recording was saved.').catch(onFailure);
      }
    }).catch(onFailure);
  }

  return {
    store,
    startRecording: (noteId) => enqueueTask(() => openRecording(noteId)),
    setPaused: (isPaused) =>
      enqueueTask(async () => {
        if (!active) return;
        active.isPausedByUser = isPaused;
        if (!isPaused && !active.session.getStatus().isRecording) active.session.record();
        pollStatus();
      }),
    stopRecording: () => stopRecording(),
    discardRecording: () => closeRecording((pending) => discardPendingRecording(services, pending)),
    start() {
      pollStatus();
      recoverRecordings();
      const unsubscribe = adapters.appLifecycle.subscribe((state) => {
        if (state === 'foreground') recoverRecordings();
      });
      return () => {
        unsubscribe();
        clearTimeout(pollTimer);
      };
    },
  };
}
