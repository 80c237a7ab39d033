import type { AiResult, Attachment, NoteSnapshot } from '../note/noteSnapshot';

const MAX_ANSWER_COUNT = 30;

/** Returns the results of one kind about one attachment, or about the whole note, oldest first. */
export function listResults(
  note: NoteSnapshot,
  kind: AiResult['kind'],
  attachmentId: string | null,
): AiResult[] {
  return listCurrentResults(note).filter(
    (result) => result.kind === kind && result.attachmentId === attachmentId,
  );
}

/** Leaves out the results of removed attachments. A merge can store results in any order. */
export function listCurrentResults({ aiResults, attachments }: NoteSnapshot): AiResult[] {
  return aiResults
    .filter(
      ({ attachmentId }) =>
        attachmentId === null || attachments.some(({ id }) => id === attachmentId),
    )
    .sort((first, second) => first.createdAt - second.createdAt);
}

/** A note keeps one summary, one transcript per recording and its latest answers. */
export function addResult(note: NoteSnapshot, result: AiResult): NoteSnapshot {
  const currentResults = listCurrentResults(note);
  const replacedResults =
    result.kind === 'answer'
      ? currentResults.filter(({ kind }) => kind === 'answer').slice(0, 1 - MAX_ANSWER_COUNT)
      : listResults(note, result.kind, result.attachmentId);
  const aiResults = [...currentResults.filter((other) => !replacedResults.includes(other)), result];
  return result.kind === 'transcript'
    ? setAttachmentText({ ...note, aiResults }, result.attachmentId, { transcript: result.text })
    : { ...note, aiResults };
}

export function setAttachmentText(
  note: NoteSnapshot,
  attachmentId: string | null,
  texts: Partial<Pick<Attachment, 'transcript' | 'recognizedText'>>,
): NoteSnapshot {
  const attachments = note.attachments.map((attachment) =>
    attachment.id === attachmentId ? { ...attachment, ...texts } : attachment,
  );
  return { ...note, attachments };
}
