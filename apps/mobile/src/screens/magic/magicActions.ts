import { isImage, isRecording } from '../../domain/ai/noteSources';
import type { Attachment, NoteSnapshot } from '../../domain/note/noteSnapshot';

const MAGIC_ACTIONS = [
  'summary',
  'answer',
  'transcript',
  'reminders',
  'keySentences',
  'tags',
] as const;

export type MagicAction = (typeof MAGIC_ACTIONS)[number];

const ATTACHMENT_FILTERS: Partial<Record<MagicAction, (attachment: Attachment) => boolean>> = {
  answer: isImage,
  transcript: isRecording,
};

export function listAvailableActions(note: NoteSnapshot): MagicAction[] {
  return MAGIC_ACTIONS.filter(
    (action) => !(action in ATTACHMENT_FILTERS) || listActionAttachments(note, action).length > 0,
  );
}

/** Returns the attachments that `action` can work on. */
export function listActionAttachments(
  note: NoteSnapshot,
  action: MagicAction | null,
): Attachment[] {
  const isMatch = action && ATTACHMENT_FILTERS[action];
  return isMatch ? note.attachments.filter(isMatch) : [];
}
