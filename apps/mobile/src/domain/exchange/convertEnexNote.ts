import { parseHtmlLines } from '../html/parseHtmlLines';
import { createTextLine } from '../html/textLines';
import type { Timestamp } from '../note/noteSnapshot';
import { isOpenableUrl } from '../richText/links';
import { type EnexFields, type EnexNote, type EnexResource, escapeHtml } from './enexParser';
import { MAX_NOTE_SOURCE_BYTES } from './importLimits';
import type { ParsedAttachment, ParsedNote } from './parsedNote';
import { getAttachmentName, SKIP_REASONS, type SkippedItem, SourceFileError } from './skipReasons';
import { getDefaultFileName, parseEmbeddedImage, parseTimestamp } from './sourceValues';

const TASK_GROUP_TAG = /<div[^<>]*--en-task-group:[^<>]*>/g;
/** Evernote's editor stores many ordinary spaces as non-breaking ones. */
const NON_BREAKING_SPACE = /&nbsp;|&#160;|\u00a0/g;

export function getEnexField(fields: EnexFields, name: string): string {
  return fields.get(name)?.trim() ?? '';
}

export function convertEnexNote(note: EnexNote): ParsedNote {
  const { fields } = note;
  const title = getEnexField(fields, 'title');
  const content = fields.get('content') ?? '';
  if (content.length > MAX_NOTE_SOURCE_BYTES) throw new SourceFileError('noteTooLarge');

  const attachments = note.resources.filter(({ isDamaged }) => !isDamaged).map(convertResource);
  const html = insertTasks(content, note.tasks).replace(NON_BREAKING_SPACE, ' ');
  const lines = parseHtmlLines(html, (reference) => {
    const image = parseEmbeddedImage(reference);
    if (image) attachments.push(image);
    return image !== null;
  });
  const sourceUrl = getEnexField(fields, 'source-url');
  if (isOpenableUrl(sourceUrl) && !content.includes(escapeHtml(sourceUrl)))
    lines.push(createTextLine(sourceUrl));

  return {
    title,
    lines,
    tagNames: note.tags.map((tag) => getEnexField(tag, 'tag')),
    createdAt: parseTimestamp(fields.get('created')),
    updatedAt: parseTimestamp(fields.get('updated')),
    attachments,
    reminderTimes: getOpenReminderTimes(note),
    skippedItems: listSkippedItems(note, title, content),
  };
}

function listSkippedItems({ resources }: EnexNote, title: string, content: string): SkippedItem[] {
  const items = resources
    .filter(({ isDamaged }) => isDamaged)
    .map((resource) => ({
      name: getAttachmentName(convertResource(resource).fields, title),
      reason: SKIP_REASONS.damagedAttachment,
    }));
  return content.includes('<en-crypt')
    ? [...items, { name: title, reason: SKIP_REASONS.encryptedText }]
    : items;
}

function convertResource({ resourceIndex, fields }: EnexResource): ParsedAttachment {
  const mime = getEnexField(fields, 'mime');
  const fileName = getEnexField(fields, 'file-name') || getDefaultFileName(mime);
  return { fields: { fileName, mime }, location: { resourceIndex } };
}

/** Evernote 10 stores tasks beside the content, which only marks the position of each group. */
function insertTasks(content: string, tasks: EnexFields[]): string {
  const htmlByGroupId = new Map<string, string>();
  const getSortKey = (task: EnexFields): string => getEnexField(task, 'sortWeight');
  const sortedTasks = [...tasks].sort(
    (first, second) =>
      Number(getSortKey(first) > getSortKey(second)) -
      Number(getSortKey(first) < getSortKey(second)),
  );
  for (const task of sortedTasks) {
    const groupId = getEnexField(task, 'taskGroupNoteLevelID');
    const taskHtml = `<div><en-todo checked="${isTaskDone(task)}"/>${escapeHtml(getEnexField(task, 'title'))}</div>`;
    htmlByGroupId.set(groupId, (htmlByGroupId.get(groupId) ?? '') + taskHtml);
  }

  const html = content.replace(TASK_GROUP_TAG, (tag) => {
    const groupId = /--en-id:\s*([\w-]+)/.exec(tag)?.[1] ?? '';
    const groupHtml = htmlByGroupId.get(groupId) ?? '';
    htmlByGroupId.delete(groupId);
    return groupHtml + tag;
  });
  return html + [...htmlByGroupId.values()].join('');
}

function isTaskDone(task: EnexFields): boolean {
  return getEnexField(task, 'taskStatus') === 'completed';
}

function getOpenReminderTimes({ fields, tasks }: EnexNote): Timestamp[] {
  const isNoteDone = parseTimestamp(fields.get('reminder-done-time')) !== null;
  const dates = [
    isNoteDone ? undefined : fields.get('reminder-time'),
    ...tasks.filter((task) => !isTaskDone(task)).map((task) => task.get('reminderDate')),
  ];
  return dates.flatMap((date) => parseTimestamp(date) ?? []);
}
