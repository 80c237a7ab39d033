import type { NoteStyle } from '../../domain/note/noteStyle';

/** Turns a value such as `washiTape` into "Washi tape". */
export function formatStyleName(value: NoteStyle[keyof NoteStyle]): string {
  const words = value.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return words.charAt(0).toUpperCase() + words.slice(1);
}
