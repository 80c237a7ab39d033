import type { Database } from '../../database/database';
import { selectTagName, selectTags, type TagSummary } from '../../database/notes/tagQueries';
import { addUserTag, dismissTag, parseTagName, renameNoteTag } from '../../domain/tag/noteTags';
import type { NoteRepository } from './noteRepository';

/** An invalid name rejects with a `UserFacingError`. */
export interface TagService {
  listTags(): Promise<TagSummary[]>;
  /** Uses the existing spelling if a tag with this name exists in another letter case. */
  addTag(noteId: string, name: string): Promise<void>;
  removeTag(noteId: string, name: string): Promise<void>;
  /** Renames the tag on every note. Renaming to an existing name merges the two tags. */
  renameTag(oldName: string, newName: string): Promise<void>;
  /** Removes the tag from every note, and resolves to the function that adds it back. */
  deleteTag(name: string): Promise<() => Promise<void>>;
}

export function createTagService(database: Database, notes: NoteRepository): TagService {
  return {
    listTags: () => database.read(selectTags),
    async addTag(noteId, input) {
      const name = parseTagName(input);
      const existingName = await database.read((connection) => selectTagName(connection, name));
      await notes.editNote(noteId, (note) => addUserTag(note, existingName ?? name));
    },
    removeTag: (noteId, name) => notes.editNote(noteId, (note) => dismissTag(note, name)),
    async renameTag(oldName, input) {
      const newName = parseTagName(input);
      const noteIds = await notes.listNoteIds({ tagName: oldName });
      await notes.updateNotes(noteIds, 'organisation', (note) =>
        renameNoteTag(note, oldName, newName),
      );
    },
    async deleteTag(name) {
      const noteIds = await notes.listNoteIds({ tagName: name });
      await notes.updateNotes(noteIds, 'organisation', (note) => dismissTag(note, name));
      return () => notes.updateNotes(noteIds, 'organisation', (note) => addUserTag(note, name));
    },
  };
}
