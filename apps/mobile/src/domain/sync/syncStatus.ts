import type { Timestamp } from '../note/noteSnapshot';

export const SYNC_STATUS_LABELS = {
  signedOut: 'Signed out',
  upToDate: 'Up to date',
  syncing: 'Syncing…',
  offline: 'Offline',
  error: 'Couldn’t sync',
  updateRequired: 'Update to sync',
};

export type SyncStatus = keyof typeof SYNC_STATUS_LABELS;

export interface SyncState {
  status: SyncStatus;
  /** The text to show for the statuses `error` and `updateRequired`. */
  errorMessage: string | null;
  /** The number of notes whose changes wait for the server, excluding `rejectedNoteIds`. */
  pendingOps: number;
  rejectedNoteIds: string[];
  lastPulledAt: Timestamp | null;
  cursor: number;
}
