import { isOpenableUrl } from '../richText/links';
import type { RichTextMark } from '../richText/richText';

export type Attributes = Record<string, string | undefined>;

/** In the order in which a text node lists its marks. */
const MARK_RULES = [
  { type: 'bold', tagNames: ['b', 'strong'], style: /font-weight:\s*(bold|[6-9]00)/i },
  { type: 'italic', tagNames: ['i', 'em'], style: /font-style:\s*italic/i },
  { type: 'underline', tagNames: ['u', 'ins'], style: /text-decoration[^;]{0,60}underline/i },
  {
    type: 'strike',
    tagNames: ['s', 'strike', 'del'],
    style: /text-decoration[^;]{0,60}line-through/i,
  },
];
const CODE_TAG_NAMES = ['code', 'kbd', 'pre', 'tt'];
const EVERNOTE_CODE_BLOCK_STYLE = /-en-codeblock:\s*true/;

const HIDDEN_TAG_NAMES = ['en-crypt', 'head', 'script', 'style', 'svg', 'title'];
/** Evernote's task group holds only a "Content not supported" notice. */
const HIDDEN_STYLE = /display:\s*none|--en-task-group:\s*true/;

export function isHiddenElement(tagName: string, { style = '' }: Attributes): boolean {
  return HIDDEN_TAG_NAMES.includes(tagName) || HIDDEN_STYLE.test(style);
}

/** Returns the marks of the text inside an element whose parent has `parentMarks`. */
export function getElementMarks(
  tagName: string,
  { href = '', style = '' }: Attributes,
  parentMarks: RichTextMark[],
): RichTextMark[] {
  const findParentMark = (type: string): RichTextMark | undefined =>
    parentMarks.find((mark) => mark.type === type);
  const link =
    tagName === 'a' && isOpenableUrl(href)
      ? { type: 'link', attrs: { href } }
      : findParentMark('link');
  const isCode =
    findParentMark('code') ??
    (CODE_TAG_NAMES.includes(tagName) || EVERNOTE_CODE_BLOCK_STYLE.test(style));
  // The editor's code mark excludes every other mark; a link matters more than the typeface.
  if (isCode && !link) return [{ type: 'code' }];

  const marks = MARK_RULES.filter(
    (rule) =>
      findParentMark(rule.type) ?? (rule.tagNames.includes(tagName) || rule.style.test(style)),
  ).map(({ type }) => ({ type }));
  return link ? [link, ...marks] : marks;
}

/** Returns whether the element is a checked checkbox, or null if it is not a checkbox. */
export function getCheckboxState(tagName: string, attributes: Attributes): boolean | null {
  if (tagName === 'en-todo') return attributes.checked?.toLowerCase() === 'true';
  if (tagName === 'input' && attributes.type === 'checkbox')
    return attributes.checked !== undefined;
  const evernoteState = /--en-checked:\s*(true|false)/.exec(attributes.style ?? '')?.[1];
  return evernoteState === undefined ? null : evernoteState === 'true';
}

/** The editor has three heading levels. */
export function getHeadingLevel(tagName: string): number | null {
  return /^h[1-6]$/.test(tagName) ? Math.min(3, Number(tagName[1])) : null;
}
