import { mergeNoteSnapshots } from '../../src/domain/merge/mergeNoteSnapshots';
import { createDocumentFromText } from '../../src/domain/richText/richText';
import { buildNote } from './builders';

/** Occurs in the title and the body of both notes. */
export const PRIVATE_TEXT = 'xylophone';

/** Stores a private note and the conflict copy that a real merge makes of it. */
export async function addPrivateNoteWithConflictCopy(device, fields = {}) {
  const base = buildNote(
    { title: `Secret ${PRIVATE_TEXT}`, ...fields },
    device.adapters.clock.now(),
  );
  const { merged, conflictCopy } = mergeNoteSnapshots(
    base,
    {
      ...base,
      isPrivate: true,
      body: createDocumentFromText(`The ${PRIVATE_TEXT} is in the attic.`),
    },
    { ...base, body: createDocumentFromText(`The ${PRIVATE_TEXT} is in the cellar.`) },
  );
  const storedNotes = await device.addNotes([merged, conflictCopy]);
  return { note: storedNotes[0], conflictCopy: storedNotes[1] };
}
