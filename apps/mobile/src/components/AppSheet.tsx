import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
} from '@gorhom/bottom-sheet';
import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_SHEET_WIDTH } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import { SheetLayout, type SheetLayoutProps } from './SheetLayout';
import { useHardwareBack } from './useHardwareBack';

interface AppSheetProps extends SheetLayoutProps {
  isOpen: boolean;
}

/** `onClose` is called when the user closes the sheet, and must set `isOpen` to false. */
export function AppSheet({ isOpen, ...layoutProps }: AppSheetProps): ReactElement | null {
  // Each opening has its own modal, because one that is still closing cannot be presented again.
  return isOpen ? <PresentedSheet {...layoutProps} /> : null;
}

function PresentedSheet(layoutProps: SheetLayoutProps): ReactElement {
  const { onClose } = layoutProps;
  const { width: windowWidth } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useHardwareBack(true, onClose);

  useLayoutEffect(() => {
    const modal = modalRef.current;
    // React Native's `Keyboard.dismiss` ignores a keyboard that the editor's WebView opened.
    void KeyboardController.dismiss();
    modal?.present();
    // The content stays in the portal until the closing animation ends.
    return () => modal?.dismiss();
  }, []);

  function handleDismiss(): void {
    const isMounted = modalRef.current !== null;
    if (isMounted) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      activeOffsetY={[-8, 8]}
      handleComponent={null}
      backgroundComponent={null}
      backdropComponent={SheetScrim}
      onDismiss={handleDismiss}
      style={{ marginHorizontal: Math.max(0, (windowWidth - MAX_SHEET_WIDTH) / 2) }}
    >
      <SheetLayout {...layoutProps} />
    </BottomSheetModal>
  );
}

function SheetScrim({ style, ...backdropProps }: BottomSheetBackdropProps): ReactElement {
  const { colours } = useAppTheme();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, { backgroundColor: colours.scrim }]}
    />
  );
}
