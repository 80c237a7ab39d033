import { z } from 'zod';

import { drawingSchema } from './drawingFormat';
import type { Stroke } from './stroke';
import type { StrokeShape } from './strokeShape';

/** The arguments of one `splice` of the stroke list. */
const entrySchema = drawingSchema.extend({ index: z.int(), deleteCount: z.int() });

type JournalEntry = z.infer<typeof entrySchema>;

/** Holds only the strokes that differ, so its length does not grow with the drawing. */
export function serializeJournalEntry(previous: StrokeShape[], next: StrokeShape[]): string {
  const maxCommonCount = Math.min(previous.length, next.length);
  let prefixCount = 0;
  while (prefixCount < maxCommonCount && previous[prefixCount] === next[prefixCount]) {
    prefixCount += 1;
  }
  let suffixCount = 0;
  while (
    prefixCount + suffixCount < maxCommonCount &&
    previous.at(-1 - suffixCount) === next.at(-1 - suffixCount)
  ) {
    suffixCount += 1;
  }
  const entry: JournalEntry = {
    index: prefixCount,
    deleteCount: previous.length - prefixCount - suffixCount,
    strokes: next.slice(prefixCount, next.length - suffixCount).map((shape) => shape.stroke),
  };
  // The line break comes first, so a partly written entry does not corrupt the next one.
  return `\n${JSON.stringify(entry)}`;
}

export function applyJournal(initialStrokes: Stroke[], journal: string): Stroke[] {
  const strokes = [...initialStrokes];
  for (const entry of journal.split('\n').map(parseJournalEntry)) {
    if (entry) strokes.splice(entry.index, entry.deleteCount, ...entry.strokes);
  }
  return strokes;
}

/** Returns null for an entry that a crash or a full disk truncated. */
function parseJournalEntry(line: string): JournalEntry | null {
  try {
    return entrySchema.parse(JSON.parse(line));
  } catch {
    return null;
  }
}
