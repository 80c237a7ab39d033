import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/createThemedStyles';
import { MAX_CONTENT_WIDTH, spacing } from '../theme/tokens';

/** Keeps a field's error and the next control visible above the keyboard. */
const KEYBOARD_OFFSET = 96;

interface ScrollScreenProps {
  /** A tab screen's `TabScreenHeader`. A stack screen has the navigator's header instead. */
  header?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ScrollScreen({ header, contentStyle, children }: ScrollScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View style={styles.column}>{header}</View>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <View
          style={[
            styles.column,
            styles.content,
            { paddingBottom: insets.bottom + spacing.xl },
            contentStyle,
          ]}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  screen: { flex: 1, backgroundColor: colours.background },
  scrollContent: { flexGrow: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { flexGrow: 1, gap: spacing.xl, padding: spacing.lg },
}));
