import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NoteChange } from '../../domain/note/noteChange';
import { buildNotePreview, getPreviewHeading } from '../../domain/note/notePreview';
import type { NoteSnapshot } from '../../domain/note/noteSnapshot';
import { combineSubscriptions, type Unsubscribe } from '../../domain/utils/eventEmitter';
import type { SyncDependencies } from './syncRunner';

/** How long after its last edit on another device a note is offered. */
export const HANDOFF_DURATION_MS = 10 * 60_000;
const UNKNOWN_DEVICE_NAME = 'another device';

export interface HandoffOffer {
  noteId: string;
  heading: string;
  deviceName: string;
}

/** Offers to continue the note that was just edited on another device. */
export interface HandoffService {
  store: StoreApi<{ offer: HandoffOffer | null }>;
  /** Hides the offer until another note is edited, or the edits of this one pause. */
  dismissOffer(): void;
  start(): Unsubscribe;
}

export function createHandoffService({
  account,
  adapters,
  deviceId,
  notes,
}: SyncDependencies): HandoffService {
  const store = createStore<{ offer: HandoffOffer | null }>(() => ({ offer: null }));
  let candidate: { note: NoteSnapshot; deviceName: string | null; isDismissed: boolean } | null =
    null;
  let expiryTimeout: ReturnType<typeof setTimeout> | undefined;

  function setCandidate(nextCandidate: typeof candidate): void {
    candidate = nextCandidate;
    store.setState({ offer: buildOffer() });
  }

  function buildOffer(): HandoffOffer | null {
    if (!candidate?.deviceName || candidate.isDismissed) return null;
    const { note, deviceName } = candidate;
    return { noteId: note.id, heading: getPreviewHeading(buildNotePreview(note)), deviceName };
  }

  function getRemainingDuration(note: NoteSnapshot): number {
    // The other device's clock can be ahead.
    return HANDOFF_DURATION_MS - Math.abs(adapters.clock.now() - note.updatedAt);
  }

  function getRemoteEdit({ previous, next, origin }: NoteChange): NoteSnapshot | null {
    if (origin !== 'sync' || next?.state !== 'active' || next.deviceId === deviceId) return null;
    return next.updatedAt !== previous?.updatedAt && getRemainingDuration(next) > 0 ? next : null;
  }

  async function offerNote(note: NoteSnapshot): Promise<void> {
    clearTimeout(expiryTimeout);
    expiryTimeout = setTimeout(() => setCandidate(null), getRemainingDuration(note));
    const isDismissed = candidate?.note.id === note.id && candidate.isDismissed;
    if (candidate?.note.deviceId === note.deviceId) {
      setCandidate({ ...candidate, note, isDismissed });
      return;
    }
    setCandidate({ note, isDismissed, deviceName: null });
    const deviceName = await fetchDeviceName(note.deviceId);
    if (candidate?.note.deviceId === note.deviceId) setCandidate({ ...candidate, deviceName });
  }

  async function fetchDeviceName(id: string): Promise<string> {
    // The offer is still useful without a name.
    const sessions = await account.listDeviceSessions().catch(() => []);
    return sessions.find(({ device }) => device.id === id)?.device.name ?? UNKNOWN_DEVICE_NAME;
  }

  /** Withdraws the offer once its note is edited here or leaves the list, and follows its privacy. */
  function followOfferedNote({ noteId, next, origin }: NoteChange): void {
    if (noteId !== candidate?.note.id) return;
    if (next?.state !== 'active' || origin === 'editor') setCandidate(null);
    else setCandidate({ ...candidate, note: { ...next, deviceId: candidate.note.deviceId } });
  }

  function handleChanges(changes: NoteChange[]): void {
    changes.forEach(followOfferedNote);
    const [latestEdit] = changes
      .flatMap((change) => getRemoteEdit(change) ?? [])
      .sort((first, second) => second.updatedAt - first.updatedAt);
    if (latestEdit) void offerNote(latestEdit);
  }

  return {
    store,
    dismissOffer: () => setCandidate(candidate && { ...candidate, isDismissed: true }),
    start: () =>
      combineSubscriptions([notes.subscribe(handleChanges), () => clearTimeout(expiryTimeout)]),
  };
}
