import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
} from '@gorhom/bottom-sheet';
import {
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useLayoutEffect,
  useRef,
} from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/createThemedStyles';
import { MAX_SHEET_WIDTH, radii } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import { SheetLayout, type SheetLayoutProps } from './SheetLayout';
import { SheetRegistryContext } from './sheetRegistryContext';
import { useHardwareBack } from './useHardwareBack';

/** Exceeds a scroll view's touch slop (iOS 10, Android 8), so scrollable content gets the gesture. */
const DRAG_THRESHOLD = 20;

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
  const registerSheet = useContext(SheetRegistryContext);

  useHardwareBack(true, onClose);
  useLayoutEffect(() => registerSheet?.(), [registerSheet]);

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
      enableBlurKeyboardOnGesture
      activeOffsetY={[-DRAG_THRESHOLD, DRAG_THRESHOLD]}
      // Over-dragging pads the sheet past the screen's edge, into which focus could scroll it.
      overDragResistanceFactor={0}
      handleComponent={null}
      backgroundComponent={SheetBackground}
      backdropComponent={SheetScrim}
      containerComponent={SheetContainer}
      onDismiss={handleDismiss}
      style={{ marginHorizontal: Math.max(0, (windowWidth - MAX_SHEET_WIDTH) / 2) }}
    >
      <SheetLayout {...layoutProps} />
    </BottomSheetModal>
  );
}

/** VoiceOver ignores the siblings of a modal view, and only this view is the navigator's sibling. */
function SheetContainer({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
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

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

const useStyles = createThemedStyles(({ scheme, colours }) => ({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    // In the dark scheme the scrim alone does not separate the sheet from the screen.
    borderWidth: scheme === 'dark' ? 1 : 0,
    borderColor: colours.separator,
    backgroundColor: colours.sheetBackground,
    pointerEvents: 'none',
  },
}));
