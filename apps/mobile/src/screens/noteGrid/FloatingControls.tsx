import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { spacing, TAB_BAR_HEIGHT } from '../../theme/tokens';

/** The height of a two-line toast, and a gap. */
const TOAST_CLEARANCE = 78;

interface FloatingControlsProps {
  isAboveTabBar: boolean;
  children: ReactNode;
}

/** Floats its children at the bottom of a screen, and above a toast while one is visible. */
export function FloatingControls({ isAboveTabBar, children }: FloatingControlsProps): ReactElement {
  const hasToast = useStore(useServices().toasts.store, (state) => state.toast !== null);
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const toastOffset = TOAST_CLEARANCE * fontScale + (isAboveTabBar ? 0 : TAB_BAR_HEIGHT);
  const bottom = spacing.lg + (isAboveTabBar ? 0 : insets.bottom) + (hasToast ? toastOffset : 0);
  return <View style={[styles.controls, { bottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'box-none',
  },
});
