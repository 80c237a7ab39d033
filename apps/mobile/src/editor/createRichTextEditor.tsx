import { CoreBridge, type EditorBridge, useEditorBridge } from '@10play/tentap-editor';
import isEqual from 'fast-deep-equal';
import {
  type ComponentType,
  memo,
  type ReactElement,
  useCallback,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';

import type { RichTextEditorProps } from '../platform/richTextEditor';
import { EDITOR_COMMANDS, toFormatState } from './editorCommands';
import { buildEditorCss, buildEditorHtml, createEditorExtensions } from './editorExtensions';
import {
  buildInsertLinkScript,
  buildReplaceContentScript,
  FLUSH_CHANGES_SCRIPT,
  type PageMessage,
  SET_UP_PAGE_SCRIPT,
} from './editorScripts';

/** The view that hosts tentap's page. */
export interface EditorWebViewProps {
  editor: EditorBridge;
  /** Receives each message of the page, in addition to tentap's own handling. */
  onMessage(data: string): void;
  /** The system ended the page's process, for example to free memory. */
  onProcessTerminated(): void;
}

const TRANSPARENT_THEME = { webview: { backgroundColor: 'transparent' } };
/** A page whose process has ended never answers, and leaving the editor must not wait for it. */
const FLUSH_TIMEOUT_MS = 1000;

export function createRichTextEditor(
  WebViewComponent: ComponentType<EditorWebViewProps>,
): ComponentType<RichTextEditorProps> {
  // Each render of tentap's view serializes the initial document and, on Android, resets the page's
  // options, so typing must not render it.
  const EditorWebView = memo(WebViewComponent);

  return function RichTextEditor({
    ref,
    document,
    isEditable,
    appearance,
    onChange,
    onFormatStateChange,
  }): ReactElement {
    const [initialOptions] = useState(() => {
      const bridgeExtensions = createEditorExtensions(appearance);
      const customSource = buildEditorHtml(bridgeExtensions);
      return { bridgeExtensions, customSource, initialContent: document, theme: TRANSPARENT_THEME };
    });
    // The hook returns a new object on every render. All of them share their state through refs.
    const [editor] = useState(useEditorBridge({ ...initialOptions, editable: isEditable }));
    const [webViewKey, setWebViewKey] = useState(0);
    const [pageLoadCount, setPageLoadCount] = useState(0);
    const displayedDocument = useRef(document);
    const flushResolvers = useRef<(() => void)[]>([]);

    const handleMessage = useCallback(
      (data: string) => {
        const message = JSON.parse(data) as PageMessage;
        if (message.type === 'document-changed') {
          displayedDocument.current = message.payload;
          onChange(message.payload);
        }
        if (message.type === 'changes-flushed') {
          for (const resolve of flushResolvers.current.splice(0)) resolve();
        }
        if (message.type === 'editor-ready') {
          // Every page load, including the second one on iOS, starts from the initial options.
          displayedDocument.current = initialOptions.initialContent;
          editor.injectJS(SET_UP_PAGE_SCRIPT);
          setPageLoadCount((count) => count + 1);
        }
      },
      [editor, initialOptions, onChange],
    );
    const reloadPage = useCallback(() => setWebViewKey((key) => key + 1), []);

    useEffect(() => {
      if (pageLoadCount > 0) editor.setEditable(isEditable);
    }, [editor, isEditable, pageLoadCount]);

    // A passive effect could run after the next keystroke's message, and replace that keystroke.
    useLayoutEffect(() => {
      if (pageLoadCount === 0 || isEqual(document, displayedDocument.current)) return;
      displayedDocument.current = document;
      editor.injectJS(buildReplaceContentScript(document));
    }, [editor, document, pageLoadCount]);

    const css = buildEditorCss(appearance);
    useEffect(() => {
      if (pageLoadCount > 0) editor.injectCSS(css, CoreBridge.name);
    }, [editor, css, pageLoadCount]);

    useEffect(
      () =>
        editor._subscribeToEditorStateUpdate((state) => onFormatStateChange(toFormatState(state))),
      [editor, onFormatStateChange],
    );

    useImperativeHandle(ref, () => ({
      runCommand: (command) => EDITOR_COMMANDS[command](editor),
      setLink(url) {
        const { canSetLink, isLinkActive } = editor.getEditorState();
        if (url === null || canSetLink || isLinkActive) editor.setLink(url ?? '');
        else editor.injectJS(buildInsertLinkScript(url));
      },
      focus: () => editor.focus('end'),
      blur: () => editor.blur(),
      flushChanges: () =>
        new Promise((resolve) => {
          if (pageLoadCount === 0) return resolve();
          flushResolvers.current.push(resolve);
          setTimeout(resolve, FLUSH_TIMEOUT_MS);
          editor.injectJS(FLUSH_CHANGES_SCRIPT);
        }),
    }));

    return (
      <EditorWebView
        key={webViewKey}
        editor={editor}
        onMessage={handleMessage}
        onProcessTerminated={reloadPage}
      />
    );
  };
}
