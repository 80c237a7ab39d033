import { UserFacingError } from '../userFacingError';
import type { RichTextNode } from './richText';

const OPENABLE_URL = /^(https?:\/\/|mailto:|tel:)\S+$/i;
const EMAIL_ADDRESS = /^[^\s@/:]+@[^\s@/]+\.[^\s@/]+$/;
const HOST_AND_PATH = /^[^\s/:]+\.[^\s/:]+(:\d+)?(\/\S*)?$/;

export function isOpenableUrl(url: string): boolean {
  return OPENABLE_URL.test(url);
}

/** Adds the scheme to a typed web or email address. */
export function parseLinkUrl(input: string): string {
  const address = input.trim();
  if (isOpenableUrl(address)) return address;
  if (EMAIL_ADDRESS.test(address)) return `mailto:${address}`;
  if (HOST_AND_PATH.test(address)) return `https://${address}`;
  throw new UserFacingError('Enter a web or email address, such as example.com.');
}

/** Writes each link's address after its text, for conversions that cannot keep the link. */
export function spellOutLinks(node: RichTextNode): RichTextNode {
  if (!node.content) return node;
  const content = node.content.map((child, index, siblings) => {
    const url = getLinkUrl(child);
    const text = child.text ?? '';
    const isEndOfLink = url !== undefined && url !== getLinkUrl(siblings[index + 1]);
    const needsAddress = isEndOfLink && !text.includes(url.replace(/^\w+:\/*|\/$/g, ''));
    return needsAddress ? { ...child, text: `${text} (${url})` } : spellOutLinks(child);
  });
  return { ...node, content };
}

function getLinkUrl(node: RichTextNode | undefined): string | undefined {
  const href = node?.marks?.find((mark) => mark.type === 'link')?.attrs?.href;
  return typeof href === 'string' ? href : undefined;
}
