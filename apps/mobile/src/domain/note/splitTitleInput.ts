import { getContentText } from './note';
import type { NoteText } from './noteSnapshot';

/**
 * A new note starts with its title focused, so that is where a whole text gets pasted. Its later
 * lines become the content of a note that has none. Otherwise the lines are joined.
 */
export function splitTitleInput(
  input: string,
  note: NoteText,
): { titleLine: string; contentText: string } {
  const [firstLine = '', ...otherLines] = input.trim().split(/\r\n|\r|\n/);
  return otherLines.length > 0 && getContentText(note).trim() === ''
    ? { titleLine: firstLine, contentText: otherLines.join('\n').trim() }
    : { titleLine: input.replace(/[\r\n]+/g, ' '), contentText: '' };
}
