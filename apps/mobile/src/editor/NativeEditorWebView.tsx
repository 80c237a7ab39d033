import { RichText } from '@10play/tentap-editor';
import type { ReactElement } from 'react';

import type { EditorWebViewProps } from './createRichTextEditor';

export function NativeEditorWebView({
  editor,
  onMessage,
  onProcessTerminated,
}: EditorWebViewProps): ReactElement {
  return (
    <RichText
      editor={editor}
      exclusivelyUseCustomOnMessage={false}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={onProcessTerminated}
      onRenderProcessGone={onProcessTerminated}
      // The system opens every other address, so a link can never replace the editor's page.
      originWhitelist={['about:blank']}
      // `appearance.fontSize` already includes the system's font scale.
      textZoom={100}
    />
  );
}
