import { type EditorBridge, editorHtml } from '@10play/tentap-editor';
// tentap's own start-up scripts, so that the preview passes content the way a phone does.
import {
  getInjectedJS,
  getInjectedJSBeforeContentLoad,
} from '@10play/tentap-editor/lib/module/RichText/utils';
import { type ReactElement, useEffect, useImperativeHandle, useRef, useState } from 'react';
import type { WebView } from 'react-native-webview';

import type { EditorWebViewProps } from '../../src/editor/createRichTextEditor';

type ScriptableWindow = Window & { eval(script: string): void };

/** Runs tentap's real page in an iframe. */
export function IframeEditorWebView({ editor, onMessage }: EditorWebViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [html] = useState(() => buildPageHtml(editor));

  useImperativeHandle(
    editor.webviewRef,
    () => {
      const getFrameWindow = (): ScriptableWindow | undefined =>
        frameRef.current?.contentWindow as ScriptableWindow | undefined;
      return {
        postMessage: (message: string) => getFrameWindow()?.postMessage(message, '*'),
        injectJavaScript: (script: string) => getFrameWindow()?.eval(script),
        requestFocus: () => getFrameWindow()?.focus(),
      } as WebView;
    },
    [],
  );

  useEffect(() => {
    function forwardMessage({ source, data }: MessageEvent<unknown>): void {
      if (source !== frameRef.current?.contentWindow || typeof data !== 'string') return;
      onMessage(data);
      const message: unknown = JSON.parse(data);
      editor.bridgeExtensions?.forEach((extension) => extension.onEditorMessage?.(message, editor));
    }
    window.addEventListener('message', forwardMessage);
    return () => window.removeEventListener('message', forwardMessage);
  }, [editor, onMessage]);

  return (
    <iframe
      ref={frameRef}
      title="Note body"
      srcDoc={html}
      style={{ flex: 1, minHeight: 0, border: 0 }}
    />
  );
}

function buildPageHtml(editor: EditorBridge): string {
  const script = `
    window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') };
    ${getInjectedJSBeforeContentLoad(editor)}
    ${getInjectedJS(editor.bridgeExtensions ?? [])}`;
  // A WebView evaluates the script outside the page, where "</script>" in a note is plain text.
  const headElements = `<link rel="stylesheet" href="/preview.css"><script>eval(decodeURIComponent("${encodeURIComponent(script)}"))</script>`;
  return (editorHtml as string).replace('<head>', () => `<head>${headElements}`);
}
