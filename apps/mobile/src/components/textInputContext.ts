import { type ComponentType, createContext, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

export const DEFAULT_TEXT_INPUT: { Input: ComponentType<AppTextInputProps> } = { Input: TextInput };

/** A sheet follows the keyboard only for its own text input, which it provides here. */
export const TextInputContext = createContext(DEFAULT_TEXT_INPUT);
