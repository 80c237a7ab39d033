import type { RichTextDocument } from '../domain/richText/richText';

/** Scripts for the editor's page. Tiptap exposes its instance as the `editor` of its element. */
const EDITOR_ELEMENT = `document.querySelector('.ProseMirror')`;

/** Below the autosave delay, so that a draft never looks saved while the page holds a change. */
const THROTTLE_MS = 300;
const MIN_THROTTLED_JSON_LENGTH = 50_000;

/** The page also sends tentap's other messages. */
export type PageMessage =
  | { type: 'editor-ready' | 'changes-flushed' }
  | { type: 'document-changed'; payload: RichTextDocument };

/**
 * The page sends each change itself, less often for a long note. tentap's `getJSON` needs a round
 * trip that a closing screen does not complete, and it retains every result in memory.
 */
export const SET_UP_PAGE_SCRIPT = `{
  const { editor } = ${EDITOR_ELEMENT};
  let hasUnsentChange = false;
  let throttleTimeout = null;

  window.sendChanges = () => {
    clearTimeout(throttleTimeout);
    throttleTimeout = null;
    if (!hasUnsentChange) return;
    hasUnsentChange = false;
    const json = JSON.stringify({ type: 'document-changed', payload: editor.getJSON() });
    ReactNativeWebView.postMessage(json);
    if (json.length >= ${MIN_THROTTLED_JSON_LENGTH}) {
      throttleTimeout = setTimeout(sendChanges, ${THROTTLE_MS});
    }
  };
  editor.on('update', ({ transaction }) => {
    if (transaction.docChanged) hasUnsentChange = true;
    if (throttleTimeout === null) sendChanges();
  });
  editor.on('blur', sendChanges);

  /* The keyboard shrinks the page after a tap has placed the caret. */
  addEventListener('resize', () => editor.isFocused && editor.commands.scrollIntoView());

  editor.setOptions({
    editorProps: {
      attributes: { role: 'textbox', 'aria-label': 'Note text', 'aria-multiline': 'true', dir: 'auto' },
      scrollMargin: 24,
      scrollThreshold: 24,
    },
  });
}
true;`;

export const FLUSH_CHANGES_SCRIPT = `
  window.sendChanges?.();
  ReactNativeWebView.postMessage(JSON.stringify({ type: 'changes-flushed' }));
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
