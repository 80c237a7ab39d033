import { convertMarkdownToBlocks } from '../markdown/parseMarkdown';
import type { RichTextNode } from '../richText/richText';

/** Links lose their targets: text in a note can make a model put other note text into a URL. */
export function convertModelOutputToBlocks(markdown: string): RichTextNode[] {
  return convertMarkdownToBlocks(markdown).map(removeLinks);
}

function removeLinks({ marks = [], content, ...node }: RichTextNode): RichTextNode {
  const otherMarks = marks.filter((mark) => mark.type !== 'link');
  return {
    ...node,
    ...(otherMarks.length > 0 && { marks: otherMarks }),
    ...(content && { content: content.map(removeLinks) }),
  };
}
