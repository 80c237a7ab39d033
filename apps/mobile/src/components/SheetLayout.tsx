import { BottomSheetView } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, type Ref, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useNativeViews } from '../hooks/useNativeViews';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, spacing } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { XIcon } from './icons';
import { TextInputContext } from './textInputContext';
import { useKeyboardHeight } from './useKeyboardHeight';

export interface SheetLayoutProps {
  title: string;
  headerAccessory?: ReactNode;
  /** Stays above the scrolling content. */
  subheader?: ReactNode;
  /** Stays below the scrolling content, above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  onClose: () => void;
  children: ReactNode;
}

export function SheetLayout({
  title,
  headerAccessory,
  subheader,
  footer,
  scrollRef,
  onClose,
  children,
}: SheetLayoutProps): ReactElement {
  const { colours } = useAppTheme();
  const styles = useStyles();
  const { SheetTextInput } = useNativeViews();
  const textInput = useMemo(() => ({ Input: SheetTextInput }), [SheetTextInput]);
  const { height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const maxHeight = windowHeight - insets.top - keyboardHeight - spacing.sm;
  const bottomInset = keyboardHeight > 0 ? 0 : insets.bottom;
  const bottomPadding = { paddingBottom: bottomInset + spacing.lg };
  return (
    <BottomSheetView>
      <TextInputContext value={textInput}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={{ maxHeight }}
        >
          <View style={styles.handle} />
          <View style={styles.header}>
            <AppText role="heading" variant="sheetTitle" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            {headerAccessory}
            <IconButton
              icon={XIcon}
              label="Close"
              iconColour={colours.secondaryText}
              onPress={onClose}
            />
          </View>
          {subheader ? <View style={styles.subheader}>{subheader}</View> : null}
          <ScrollView
            ref={scrollRef}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, !footer && bottomPadding]}
          >
            {children}
          </ScrollView>
          {footer ? <View style={[styles.footer, bottomPadding]}>{footer}</View> : null}
        </View>
      </TextInputContext>
    </BottomSheetView>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colours.secondaryText,
    opacity: 0.35,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: 6,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1, marginRight: spacing.sm },
  subheader: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
}));
