import { Marked, type TokenizerExtension } from 'marked';

import { type FileReferenceHandler, parseHtmlLines } from '../html/parseHtmlLines';
import { convertLinesToBlocks, type TextLine } from '../html/textLines';
import type { RichTextNode } from '../richText/richText';
import { BoundedTokenizer } from './boundedTokenizer';

const FORMATTING_TAG_NAMES = `a aside b blockquote br center code del details div em figcaption
  figure font h[1-6] hr i img input ins kbd li mark ol p pre s small span strike strong sub summary
  sup table tbody td tfoot th thead tr u ul`.split(/\s+/);

/** Matches the "<" of text such as `List<String>`, which an HTML parser would drop as a tag. */
const LITERAL_ANGLE_BRACKET = new RegExp(
  `<(?!!--|/?(?:${FORMATTING_TAG_NAMES.join('|')})[\\s/>])`,
  'gi',
);

/** Obsidian's `![[photo.png|300]]` and `[[report.pdf]]`. */
const wikiLinkExtension: TokenizerExtension = {
  name: 'wikiLink',
  level: 'inline',
  tokenizer(source) {
    const match = /^!?\[\[([^\]|#\n]{1,255})(?:[|#][^\]\n]{0,255})?\]\](?!\()/.exec(source);
    if (!match) return undefined;
    const [raw, href] = match;
    const type = raw.startsWith('!') ? 'image' : 'link';
    return { type, raw, href, text: raw, tokens: [{ type: 'text', raw, text: raw }] };
  },
};

const markdownParser = new Marked({
  // Notes apps show a single line end as a line break.
  breaks: true,
  extensions: [wikiLinkExtension],
  renderer: { html: ({ text }) => text.replace(LITERAL_ANGLE_BRACKET, '&lt;') },
});

export function parseMarkdownLines(
  markdown: string,
  attachFile?: FileReferenceHandler,
): TextLine[] {
  return parseHtmlLines(
    markdownParser.parse(markdown, { async: false, tokenizer: new BoundedTokenizer() }),
    attachFile,
  );
}

/** Returns only nodes and marks that the editor supports. Anything else keeps its text. */
export function convertMarkdownToBlocks(markdown: string): RichTextNode[] {
  return convertLinesToBlocks(parseMarkdownLines(markdown));
}
