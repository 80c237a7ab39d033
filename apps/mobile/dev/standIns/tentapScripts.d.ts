declare module '@10play/tentap-editor/lib/module/RichText/utils' {
  import type { BridgeExtension, EditorBridge } from '@10play/tentap-editor';

  export function getInjectedJS(extensions: BridgeExtension[]): string;
  export function getInjectedJSBeforeContentLoad(editor: EditorBridge): string;
}
