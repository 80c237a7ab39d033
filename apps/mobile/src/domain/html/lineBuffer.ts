import type { RichTextMark, RichTextNode } from '../richText/richText';
import { appendText, type TextLine } from './textLines';

/** In ascending priority: of several separators in a row, only the highest is written. */
const SEPARATORS = ['', ' ', '\n', ' | '] as const;
type Separator = (typeof SEPARATORS)[number];

/** Collects the inline content of the line that is being parsed. */
export class LineBuffer {
  isChecked: boolean | null = null;
  hasText = false;
  private nodes: RichTextNode[] = [];
  private separator: Separator = '';

  get isEmpty(): boolean {
    return this.nodes.length === 0;
  }

  /** The separator is written only if text precedes and follows it on the line. */
  requestSeparator(separator: Separator): void {
    if (SEPARATORS.indexOf(separator) > SEPARATORS.indexOf(this.separator)) {
      this.separator = separator;
    }
  }

  addText(text: string, marks: RichTextMark[]): void {
    const isBlank = text.trim() === '';
    if (isBlank && this.separator !== '' && this.hasText) return;
    if (this.hasText && this.nodes.at(-1)?.type === 'text') {
      if (this.separator === '\n') this.addBreak();
      else appendText(this.nodes, this.separator, this.separator === ' ' ? marks : []);
    }
    const followsCheckbox = this.isChecked !== null && !this.hasText;
    appendText(this.nodes, followsCheckbox ? text.trimStart() : text, marks);
    this.separator = '';
    this.hasText ||= !isBlank;
  }

  addBreak(): void {
    this.nodes.push({ type: 'hardBreak' });
  }

  /** Returns the line's content and empties the buffer. A trailing break is not displayed in HTML. */
  takeContent(): Pick<TextLine, 'inlineNodes' | 'isChecked'> {
    if (this.nodes.at(-1)?.type === 'hardBreak') this.nodes.pop();
    const content = { inlineNodes: this.hasText ? this.nodes : [], isChecked: this.isChecked };
    this.discardWhiteSpace();
    this.hasText = false;
    this.isChecked = null;
    return content;
  }

  discardWhiteSpace(): void {
    this.nodes = [];
    this.separator = '';
  }
}
