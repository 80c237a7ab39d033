import type { ComponentType, ReactNode, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import type { RichTextEditorProps } from './richTextEditor';

export interface MenuAction {
  /** Unique within a menu. */
  title: string;
  /** An SF Symbol name, shown on iOS. */
  symbolName?: string;
  isDestructive?: boolean;
  isChecked?: boolean;
  onSelect(): void;
}

export interface ActionMenuProps {
  /** The accessible name of the button that opens the menu. */
  label: string;
  actions: MenuAction[];
  /** The button's appearance. It must not handle touches. */
  children: ReactNode;
}

/** Shows `value` as a compact control that opens the system's picker. */
export interface DateTimePickerProps {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  /** Receives `value` with only the date or only the time replaced. */
  onChange(value: Date): void;
}

/** Views that a browser lacks. Each entry point hands in its own. */
export interface NativeViews {
  RichTextEditor: ComponentType<RichTextEditorProps>;
  ActionMenu: ComponentType<ActionMenuProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  SheetTextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
}
