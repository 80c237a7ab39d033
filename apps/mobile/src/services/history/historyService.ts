import { millisecondsInDay } from 'date-fns/constants';

import type { Database } from '../../database/database';
import {
  deleteVersionsBefore,
  insertVersions,
  selectVersion,
  selectVersionSummaries,
} from '../../database/history/versionQueries';
import {
  getVersionReason,
  HISTORY_RETENTION_DAYS,
  type NoteVersion,
  type NoteVersionSummary,
} from '../../domain/history/noteVersion';
import type { Clock } from '../../platform/clock';
import type { CoreAdapters } from '../../platform/coreAdapters';
import type { NoteRepository } from '../notes/noteRepository';
import type { NoteWriteHook } from '../notes/noteTransaction';

export interface HistoryService {
  listVersions(noteId: string): Promise<NoteVersionSummary[]>;
  getVersion(versionId: number): Promise<NoteVersion>;
  /** Keeps the current text as a version, so restoring is reversible. */
  restoreVersion(noteId: string, version: NoteVersion): Promise<void>;
  purgeExpiredVersions(): Promise<void>;
}

/** Keeps the text that a sync, a restore or a checklist conversion replaces. */
export function createHistoryHook(clock: Clock): NoteWriteHook {
  return (connection, changes) => {
    const replacedNotes = changes.flatMap((change) => {
      const reason = getVersionReason(change);
      return reason && change.previous ? [{ note: change.previous, reason }] : [];
    });
    return insertVersions(connection, replacedNotes, clock.now());
  };
}

export function createHistoryService(
  database: Database,
  notes: NoteRepository,
  { clock, generateId }: Pick<CoreAdapters, 'clock' | 'generateId'>,
): HistoryService {
  return {
    listVersions: (noteId) =>
      database.read((connection) => selectVersionSummaries(connection, noteId)),
    getVersion: (versionId) => database.read((connection) => selectVersion(connection, versionId)),
    restoreVersion: (noteId, version) =>
      notes.runTransaction(async (transaction) => {
        const note = (await transaction.getNotes([noteId])).get(noteId);
        if (!note) throw new Error(`note ${noteId} does not exist`);
        await insertVersions(transaction.connection, [{ note, reason: 'restore' }], clock.now());
        // A new `conversionId` makes the restored content merge as one field.
        await transaction.putNotes(
          [{ ...note, ...version.text, conversionId: generateId() }],
          'user',
        );
      }),
    purgeExpiredVersions: () =>
      database.write((connection) =>
        deleteVersionsBefore(connection, clock.now() - HISTORY_RETENTION_DAYS * millisecondsInDay),
      ),
  };
}
