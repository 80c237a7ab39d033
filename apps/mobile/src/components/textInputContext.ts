import { createContext, type ComponentType, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A sheet follows the keyboard only for its own text input, which it provides here. */
export const TextInputContext = createContext<{ Input: ComponentType<AppTextInputProps> }>({
  Input: TextInput,
});
