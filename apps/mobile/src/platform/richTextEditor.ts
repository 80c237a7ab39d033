import type { Ref } from 'react';

import type { RichTextDocument } from '../domain/richText/richText';

export type TextFormat =
  'heading1' | 'heading2' | 'heading3' | 'bold' | 'italic' | 'bulletList' | 'orderedList';
export type EditorCommand = TextFormat | 'undo' | 'redo';

/** Describes the current selection. */
export interface FormatState {
  isFocused: boolean;
  activeFormats: TextFormat[];
  linkUrl: string | null;
  canUndo: boolean;
  canRedo: boolean;
}

export interface RichTextEditorHandle {
  runCommand(command: EditorCommand): void;
  /** Links the selection to `url`, or inserts `url` if nothing is selected. Null removes a link. */
  setLink(url: string | null): void;
  focus(): void;
  blur(): void;
  /** Resolves once `onChange` has received every keystroke made so far. */
  flushChanges(): Promise<void>;
}

export interface EditorAppearance {
  textColour: string;
  secondaryColour: string;
  accentColour: string;
  fontSize: number;
  horizontalPadding: number;
}

export interface RichTextEditorProps {
  ref?: Ref<RichTextEditorHandle>;
  /** The editor replaces its content when this is not the object that it last passed to `onChange`. */
  document: RichTextDocument;
  isEditable: boolean;
  appearance: EditorAppearance;
  /** Memoize it: a new function renders the editor's web view again. */
  onChange(document: RichTextDocument): void;
  onFormatStateChange(state: FormatState): void;
}
