import { RichText } from '@10play/tentap-editor';
import { type ReactElement, useEffect, useImperativeHandle, useRef } from 'react';
import type { WebView } from 'react-native-webview';

import type { EditorWebViewProps } from '../../src/editor/createRichTextEditor';

/** The props that tentap passes to its WebView. */
interface PageProps {
  source: { html: string };
  injectedJavaScriptBeforeContentLoaded: string;
  injectedJavaScript: string;
  onMessage(event: { nativeEvent: { data: string } }): void;
}

const MESSAGE_BRIDGE_SCRIPT = `window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, '*') };`;
const FONT_STYLESHEET = '<link rel="stylesheet" href="/preview.css">';

/** Runs tentap's real page and start-up scripts in an iframe. */
export function IframeEditorWebView({ editor, onMessage }: EditorWebViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const page = usePageProps(editor);

  useImperativeHandle(
    editor.webviewRef,
    () =>
      ({
        postMessage: (data: string) => frameRef.current?.contentWindow?.postMessage(data, '*'),
        injectJavaScript: (script: string) => evaluateScript(frameRef.current, script),
        requestFocus: () => frameRef.current?.contentWindow?.focus(),
      }) as WebView,
    [],
  );

  useEffect(() => {
    function forwardMessage({ source, data }: MessageEvent<unknown>): void {
      if (source !== frameRef.current?.contentWindow || typeof data !== 'string') return;
      onMessage(data);
      page.onMessage({ nativeEvent: { data } });
    }
    window.addEventListener('message', forwardMessage);
    return () => window.removeEventListener('message', forwardMessage);
  }, [page, onMessage]);

  const startUpScript =
    MESSAGE_BRIDGE_SCRIPT + page.injectedJavaScriptBeforeContentLoaded + page.injectedJavaScript;

  return (
    <iframe
      ref={frameRef}
      title="Note body"
      srcDoc={page.source.html + FONT_STYLESHEET}
      style={{ flex: 1, minHeight: 0, border: 0 }}
      // Android can run the start-up scripts as late as this.
      onLoad={({ currentTarget }) => evaluateScript(currentTarget, startUpScript)}
    />
  );
}

/** Calls tentap's view as a function, because a browser cannot mount the WebView that it returns. */
function usePageProps(editor: EditorWebViewProps['editor']): PageProps {
  const fragment = RichText({ editor }) as ReactElement<{
    children: [hiddenInput: unknown, webView: ReactElement<PageProps>];
  }>;
  return fragment.props.children[1].props;
}

function evaluateScript(frame: HTMLIFrameElement | null, script: string): void {
  (frame?.contentWindow as typeof window | undefined)?.eval(script);
}
