import { selectIdsByCreationTime } from '../../../database/exchange/selectIdsByCreationTime';
import { setNoteState } from '../../../domain/note/note';
import type { NoteSnapshot } from '../../../domain/note/noteSnapshot';
import type { CoreServices } from '../../coreServices';

/** A note of the imported files that is now on the device. */
export type ImportedRevision = Pick<
  NoteSnapshot,
  'id' | 'title' | 'createdAt' | 'updatedAt' | 'attachments'
>;

/**
 * Trashes each note of an earlier import that `revisions` hold a later revision of, unless the user
 * has changed it. Keep and Evernote export no id, so the title and creation time identify a note.
 * Resolves to the number of trashed notes.
 */
export async function trashOutdatedNotes(
  { adapters: { clock }, database, notes }: CoreServices,
  revisions: ImportedRevision[],
): Promise<number> {
  const importedIds = new Set(revisions.map(({ id }) => id));
  const revisionsByKey = new Map(revisions.map((revision) => [getSourceKey(revision), revision]));
  const creationTimes = revisions.map(({ createdAt }) => createdAt);
  const noteIds = await database.read((connection) =>
    selectIdsByCreationTime(connection, creationTimes),
  );

  let trashedCount = 0;
  const candidateIds = noteIds.filter((id) => !importedIds.has(id));
  await notes.updateNotes(candidateIds, 'organisation', (note) => {
    const revision = revisionsByKey.get(getSourceKey(note));
    if (!revision || !isOutdated(note, revision)) return note;
    trashedCount += 1;
    return setNoteState(note, 'trashed', clock.now());
  });
  return trashedCount;
}

/** The import's save sets `version` to 1, and every later change raises it. */
export function isUnchangedImport({ version }: NoteSnapshot): boolean {
  return version <= 1;
}

/** Either import can lack attachments, because their files were not chosen. */
function isOutdated(note: NoteSnapshot, revision: ImportedRevision): boolean {
  if (!isUnchangedImport(note) || note.state === 'trashed') return false;
  const addedCount = revision.attachments.length - note.attachments.length;
  if (note.updatedAt === revision.updatedAt) return addedCount > 0;
  return note.updatedAt < revision.updatedAt && addedCount >= 0;
}

function getSourceKey({ createdAt, title }: ImportedRevision): string {
  return `${createdAt} ${title}`;
}
