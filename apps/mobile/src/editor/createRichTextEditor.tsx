import {
  CoreBridge,
  CoreEditorActionType,
  type EditorBridge,
  useEditorBridge,
} from '@10play/tentap-editor';
import isEqual from 'fast-deep-equal';
import {
  type ComponentType,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';

import type { RichTextDocument } from '../domain/richText/richText';
import type { RichTextEditorProps } from '../platform/richTextEditor';
import { EDITOR_COMMANDS, toFormatState } from './editorCommands';
import { buildEditorCss, createEditorExtensions } from './editorExtensions';
import {
  buildInsertLinkScript,
  buildReplaceContentScript,
  LABEL_EDITOR_SCRIPT,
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
/** `getJSON` never settles if the page has gone, and leaving the editor must not wait for that. */
const FLUSH_TIMEOUT_MS = 1000;

export function createRichTextEditor(
  EditorWebView: ComponentType<EditorWebViewProps>,
): ComponentType<RichTextEditorProps> {
  return function RichTextEditor({
    ref,
    document,
    isEditable,
    appearance,
    onChange,
    onFormatStateChange,
  }): ReactElement {
    const [initialDocument] = useState(document);
    const [bridgeExtensions] = useState(() => createEditorExtensions(appearance));
    const [webViewKey, setWebViewKey] = useState(0);
    const [pageLoadCount, setPageLoadCount] = useState(0);
    const displayedDocument = useRef(initialDocument);
    const pendingRead = useRef<Promise<void>>(undefined);

    const editor = useEditorBridge({
      bridgeExtensions,
      initialContent: initialDocument,
      editable: isEditable,
      theme: TRANSPARENT_THEME,
      onChange() {
        pendingRead.current = readDocument();
      },
    });

    async function readDocument(): Promise<void> {
      const editedDocument = (await editor.getJSON()) as RichTextDocument;
      // tentap also reports updates that change nothing, such as `setEditable`.
      if (isEqual(editedDocument, displayedDocument.current)) return;
      displayedDocument.current = editedDocument;
      onChange(editedDocument);
    }

    function handleMessage(data: string): void {
      if (data !== JSON.stringify({ type: CoreEditorActionType.EditorReady })) return;
      // Every page load, including the second one on iOS, starts from the initial document.
      displayedDocument.current = initialDocument;
      editor.injectJS(LABEL_EDITOR_SCRIPT);
      setPageLoadCount((count) => count + 1);
    }

    const showDocument = useEffectEvent(() => {
      if (isEqual(document, displayedDocument.current)) return;
      displayedDocument.current = document;
      editor.injectJS(buildReplaceContentScript(document));
    });
    useEffect(() => {
      if (pageLoadCount > 0) showDocument();
    }, [document, pageLoadCount]);

    const css = buildEditorCss(appearance);
    const applyCss = useEffectEvent(() => editor.injectCSS(css, CoreBridge.name));
    useEffect(() => {
      if (pageLoadCount > 0) applyCss();
    }, [css, pageLoadCount]);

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
      async flushChanges() {
        await Promise.race([
          pendingRead.current,
          new Promise((resolve) => setTimeout(resolve, FLUSH_TIMEOUT_MS)),
        ]);
      },
    }));

    return (
      <EditorWebView
        key={webViewKey}
        editor={editor}
        onMessage={handleMessage}
        onProcessTerminated={() => setWebViewKey((key) => key + 1)}
      />
    );
  };
}
