import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_SHEET_WIDTH } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import { SheetLayout, type SheetLayoutProps } from './SheetLayout';
import { useHardwareBack } from './useHardwareBack';

interface AppSheetProps extends SheetLayoutProps {
  isOpen: boolean;
}

/** `onClose` is called when the user closes the sheet, and must set `isOpen` to false. */
export function AppSheet({ isOpen, ...layoutProps }: AppSheetProps): ReactElement {
  const { onClose } = layoutProps;
  const { width: windowWidth } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useHardwareBack(isOpen, onClose);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen]);

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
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
