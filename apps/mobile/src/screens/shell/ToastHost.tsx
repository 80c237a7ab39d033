import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { CircleAlertIcon, CircleCheckIcon, InfoIcon } from '../../components/icons';
import { ToastView } from '../../components/ToastView';
import { useKeyboardHeight } from '../../components/useKeyboardHeight';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';
import { spacing, TAB_BAR_HEIGHT } from '../../theme/tokens';

const TOAST_DURATION_MS = 5000;
const TONE_ICONS = { success: CircleCheckIcon, info: InfoIcon, error: CircleAlertIcon };

export function ToastHost(): ReactElement | null {
  const { toasts, media } = useServices();
  const isRecording = useStore(media.recorder.store, (state) => state.recording !== null);
  const runAction = useActionRunner();
  const toast = useStore(toasts.store, (state) => state.toast);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => toasts.dismissToast(toast.id), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, toasts]);

  if (!toast) return null;
  const { id, message, tone = 'success', action } = toast;
  // The toast clears the tab bar or editor toolbar, and the recording bar of the same height.
  const barHeight = TAB_BAR_HEIGHT * (isRecording ? 2 : 1);
  const bottom = Math.max(insets.bottom, keyboardHeight) + barHeight + spacing.lg;
  return (
    <Animated.View
      key={id}
      entering={FadeIn.duration(160)}
      style={[styles.host, { bottom }, !action && styles.passive]}
    >
      <ToastView
        message={message}
        icon={TONE_ICONS[tone]}
        action={
          action && {
            label: action.label,
            onPress() {
              toasts.dismissToast(id);
              runAction(async () => action.run());
            },
          }
        }
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'box-none' },
  passive: { pointerEvents: 'none' },
});
