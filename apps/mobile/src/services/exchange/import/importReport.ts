import {
  SKIP_REASONS,
  type SkippedItem,
  type SkipReason,
  SourceFileError,
} from '../../../domain/exchange/skipReasons';
import type { NoteLifecycleState } from '../../../domain/note/noteSnapshot';

/** Filled in while an import runs, so it is also correct after a cancellation or a failure. */
export interface ImportReport {
  noteCounts: Record<NoteLifecycleState, number>;
  attachmentCount: number;
  /** Notes that this device already had. */
  duplicateCount: number;
  /** Notes of an earlier import that moved to the trash, because a later revision arrived. */
  outdatedCount: number;
  skippedItems: SkippedItem[];
}

export function createImportReport(): ImportReport {
  return {
    noteCounts: { active: 0, archived: 0, trashed: 0 },
    attachmentCount: 0,
    duplicateCount: 0,
    outdatedCount: 0,
    skippedItems: [],
  };
}

export function recordSkip(report: ImportReport, name: string, reason: SkipReason): void {
  report.skippedItems.push({ name, reason: SKIP_REASONS[reason] });
}

/** Rethrows an error that is not a fault of the source, such as a full disk, to end the import. */
export function recordSourceError(report: ImportReport, name: string, error: unknown): void {
  if (!(error instanceof SourceFileError)) throw error;
  report.skippedItems.push({ name, reason: error.message });
}
