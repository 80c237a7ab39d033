import type { RichTextMark, RichTextNode } from '../richText/richText';

const MARK_SYNTAX: Record<string, { tagName: string; delimiter?: string } | undefined> = {
  bold: { tagName: 'strong', delimiter: '**' },
  italic: { tagName: 'em', delimiter: '*' },
  strike: { tagName: 's', delimiter: '~~' },
  underline: { tagName: 'u' },
  code: { tagName: 'code' },
};

/** Includes what starts an automatic link, inside which a backslash would be literal. */
const INLINE_SYNTAX = /[\\`*_[\]<~|@]|&(?=#?\w+;)|:(?=\/\/)|[!#]$/g;
const BLOCK_SYNTAX = /^(?:[#>+=:-]|\d+[.)](?=\s|$))/;

export function escapeMarkdown(text: string): string {
  return text
    .replace(INLINE_SYNTAX, '\\$&')
    .replace(/(www)\./gi, '$1\\.')
    .replace(/[\t\r\n\u2028\u2029]/g, encodeCharacter);
}

export function formatInlineNodes(nodes: RichTextNode[], blockType: string): string {
  return nodes
    .map((node, index) => {
      const previous = nodes[index - 1];
      const next = nodes[index + 1];
      if (node.type !== 'hardBreak') return formatTextNode(node, previous, next);
      if (blockType === 'paragraph' && previous?.text && next?.text) return '  \n';
      // HTML does not display the last break of a block.
      return next ? '<br>' : '<br><br>';
    })
    .join('');
}

function formatTextNode(
  { text = '', marks = [] }: RichTextNode,
  previous?: RichTextNode,
  next?: RichTextNode,
): string {
  if (marks.length === 1 && marks[0]?.type === 'code' && /^[^`\s](?:[^`\t]*[^`\s])?$/.test(text))
    return `\`${text}\``;

  let markdown = escapeMarkdown(text);
  if (!previous?.text) {
    markdown = markdown
      .replace(BLOCK_SYNTAX, (match) => `${match.slice(0, -1)}\\${match.slice(-1)}`)
      .replace(/^\s/, encodeCharacter);
  }
  if (!next?.text) markdown = markdown.replace(/\s$/, encodeCharacter);

  const canUseDelimiters =
    isDelimiterBoundary(text.slice(0, 1), previous, -1, marks) &&
    isDelimiterBoundary(text.slice(-1), next, 0, marks);
  return marks.reduceRight(
    (content, mark) => applyMark(content, mark, text, canUseDelimiters),
    markdown,
  );
}

/** Whether `**` is certain to parse between `edgeCharacter` and `neighbour`; an HTML tag always does. */
function isDelimiterBoundary(
  edgeCharacter: string,
  neighbour: RichTextNode | undefined,
  neighbourIndex: 0 | -1,
  marks: RichTextMark[],
): boolean {
  if (/[\s*~_\\]/.test(edgeCharacter) || neighbour?.marks?.length) return false;
  if (neighbour?.text === undefined) return true;
  const character = neighbour.text.at(neighbourIndex) ?? '';
  // A lone space can be at the edge of a line, where it is written as an entity.
  if (character === ' ' && neighbour.text.length > 1) return true;
  return marks.length === 1 && /\w/.test(edgeCharacter) && /[ .,;:?()]/.test(character);
}

function applyMark(
  content: string,
  mark: RichTextMark,
  text: string,
  canUseDelimiters: boolean,
): string {
  if (mark.type === 'link') {
    const url = String(mark.attrs?.href).replace(/[\s<>\\]/g, encodeURIComponent);
    return url === text && content === escapeMarkdown(text) ? `<${url}>` : `[${content}](<${url}>)`;
  }
  const syntax = MARK_SYNTAX[mark.type];
  if (!syntax) return content;
  return canUseDelimiters && syntax.delimiter
    ? syntax.delimiter + content + syntax.delimiter
    : `<${syntax.tagName}>${content}</${syntax.tagName}>`;
}

function encodeCharacter(character: string): string {
  return `&#${character.charCodeAt(0)};`;
}
