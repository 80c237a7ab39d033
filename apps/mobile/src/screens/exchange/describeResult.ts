import { formatCount } from '../../domain/utils/text';
import type { ExchangeResult, ImportResult } from '../../services/exchange/exchangeState';
import type { ExportReport } from '../../services/exchange/export/writeExportFile';

interface ResultDescription {
  tone: 'info' | 'success' | 'warning' | 'error';
  title: string;
  message: string;
}

export function describeResult(result: ExchangeResult): ResultDescription {
  switch (result.type) {
    case 'import':
      return describeImport(result);
    case 'export':
      return describeExport(result.report);
    case 'exportLocked':
      return { tone: 'warning', title: 'You have private notes', message: result.message };
    case 'exportFailed':
      return {
        tone: 'error',
        title: 'Export failed',
        message: 'Check that this device has free space, then try again.',
      };
  }
}

function describeImport({ outcome, report }: ImportResult): ResultDescription {
  const { noteCounts, attachmentCount, duplicateCount, outdatedCount, skippedItems } = report;
  const noteCount = noteCounts.active + noteCounts.archived + noteCounts.trashed;
  const importedText =
    noteCount === 0 ? 'No notes imported' : `Imported ${formatCount(noteCount, 'note')}`;
  if (outcome === 'cancelled') {
    return {
      tone: 'info',
      title: 'Import cancelled',
      message: `${importedText}. Import the same files again to add the rest.`,
    };
  }
  if (outcome === 'failed') {
    const message = `${importedText}. Check that this device has free space, then import the same files again.`;
    return { tone: 'error', title: 'Import stopped', message };
  }

  const message = joinSentences([
    attachmentCount > 0 && `With ${formatCount(attachmentCount, 'attachment')}.`,
    noteCounts.archived > 0 && `${formatCount(noteCounts.archived, 'is', 'are')} in Archive.`,
    noteCounts.trashed > 0 && `${formatCount(noteCounts.trashed, 'is', 'are')} in Trash.`,
    outdatedCount > 0 &&
      `${formatCount(outdatedCount, 'outdated copy', 'outdated copies')} from an earlier import moved to Trash.`,
    duplicateCount > 0 && `${formatCount(duplicateCount, 'note was', 'notes were')} already here.`,
    skippedItems.length > 0 && 'See below for what was skipped.',
  ]);
  if (noteCount > 0)
    return { tone: 'success', title: importedText, message: message || 'Nothing was skipped.' };
  if (duplicateCount > 0) return { tone: 'info', title: 'No new notes', message };
  return {
    tone: 'warning',
    title: importedText,
    message: message || 'These files hold no notes.',
  };
}

function describeExport({
  noteCount,
  attachmentCount,
  omittedPrivateCount,
  skippedItems,
}: ExportReport): ResultDescription {
  return {
    tone: skippedItems.length > 0 ? 'warning' : 'success',
    title: `Exported ${formatCount(noteCount, 'note')}`,
    message: joinSentences([
      attachmentCount > 0 && `With ${formatCount(attachmentCount, 'attachment')}.`,
      omittedPrivateCount > 0 &&
        `${formatCount(omittedPrivateCount, 'private note was', 'private notes were')} left out.`,
      'Export again if you didn’t save the ZIP.',
    ]),
  };
}

function joinSentences(sentences: (string | false)[]): string {
  return sentences.filter(Boolean).join(' ');
}
