import type { BridgeState, EditorBridge } from '@10play/tentap-editor';

import type { EditorCommand, FormatState, TextFormat } from '../platform/richTextEditor';

export const EDITOR_COMMANDS: Record<EditorCommand, (editor: EditorBridge) => void> = {
  heading1: (editor) => editor.toggleHeading(1),
  heading2: (editor) => editor.toggleHeading(2),
  heading3: (editor) => editor.toggleHeading(3),
  bold: (editor) => editor.toggleBold(),
  italic: (editor) => editor.toggleItalic(),
  bulletList: (editor) => editor.toggleBulletList(),
  orderedList: (editor) => editor.toggleOrderedList(),
  undo: (editor) => editor.undo(),
  redo: (editor) => editor.redo(),
};

export function toFormatState(state: BridgeState): FormatState {
  const formatFlags: [TextFormat, boolean][] = [
    ['heading1', state.headingLevel === 1],
    ['heading2', state.headingLevel === 2],
    ['heading3', state.headingLevel === 3],
    ['bold', state.isBoldActive],
    ['italic', state.isItalicActive],
    ['bulletList', state.isBulletListActive],
    ['orderedList', state.isOrderedListActive],
  ];
  return {
    isFocused: state.isFocused,
    activeFormats: formatFlags.filter(([, isActive]) => isActive).map(([format]) => format),
    linkUrl: state.activeLink ?? null,
    canUndo: state.canUndo,
    canRedo: state.canRedo,
  };
}
