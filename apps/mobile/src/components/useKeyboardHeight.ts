import { useKeyboardState } from 'react-native-keyboard-controller';

/** The height from the window's bottom edge, so it includes the bottom safe-area inset. */
export function useKeyboardHeight(): number {
  return useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
}
