import type { RichTextDocument } from '../domain/richText/richText';

/** Scripts for the editor's page. Tiptap exposes its instance as the `editor` of its element. */
const EDITOR_ELEMENT = `document.querySelector('.ProseMirror')`;

export const LABEL_EDITOR_SCRIPT = `
  ${EDITOR_ELEMENT}.editor.setOptions({
    editorProps: {
      attributes: { role: 'textbox', 'aria-label': 'Note text', 'aria-multiline': 'true', dir: 'auto' },
      scrollMargin: 24,
      scrollThreshold: 24,
    },
  });
  true;`;

/**
 * Unlike tentap's `setContent`, this emits no update, keeps the caret and stays out of the undo
 * history, so Undo never removes text that another device wrote.
 */
export function buildReplaceContentScript(document: RichTextDocument): string {
  return `{
    const { editor } = ${EDITOR_ELEMENT};
    const caretPosition = editor.state.selection.from;
    editor
      .chain()
      .setMeta('addToHistory', false)
      .setContent(${JSON.stringify(document)}, { emitUpdate: false })
      .setTextSelection(caretPosition)
      .run();
  }
  true;`;
}

export function buildInsertLinkScript(url: string): string {
  const linkNode = { type: 'text', text: url, marks: [{ type: 'link', attrs: { href: url } }] };
  return `${EDITOR_ELEMENT}.editor.chain().focus().insertContent(${JSON.stringify(linkNode)}).run(); true;`;
}
