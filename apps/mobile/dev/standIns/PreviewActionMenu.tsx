import { type ReactElement, useRef, useState } from 'react';
import { Modal, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppPressable } from '../../src/components/AppPressable';
import { AppText } from '../../src/components/AppText';
import { CheckIcon } from '../../src/components/icons';
import type { ActionMenuProps } from '../../src/platform/nativeViews';
import { createThemedStyles } from '../../src/theme/createThemedStyles';
import { MIN_TOUCH_TARGET, radii, shadows, spacing } from '../../src/theme/tokens';
import { useAppTheme } from '../../src/theme/useAppTheme';

const MENU_WIDTH = 240;

export function PreviewActionMenu({ label, actions, children }: ActionMenuProps): ReactElement {
  const styles = useStyles();
  const { colours } = useAppTheme();
  const windowSize = useWindowDimensions();
  const anchorRef = useRef<View>(null);
  const [position, setPosition] = useState<{ top: number; left: number } | null>(null);

  function openMenu(): void {
    anchorRef.current?.measureInWindow((x, y, width, height) => {
      const maxTop = windowSize.height - actions.length * MIN_TOUCH_TARGET - spacing.lg;
      setPosition({
        top: Math.min(y + height + spacing.xs, maxTop),
        left: Math.max(spacing.sm, x + width - MENU_WIDTH),
      });
    });
  }

  return (
    <View ref={anchorRef}>
      <AppPressable aria-label={label} onPress={openMenu}>
        {children}
      </AppPressable>
      <Modal transparent visible={position !== null} onRequestClose={() => setPosition(null)}>
        <Pressable
          aria-label="Close menu"
          style={StyleSheet.absoluteFill}
          onPress={() => setPosition(null)}
        />
        <View role="menu" style={[styles.menu, position]}>
          {actions.map((action) => (
            <AppPressable
              key={action.title}
              role="menuitem"
              style={styles.item}
              onPress={() => {
                setPosition(null);
                action.onSelect();
              }}
            >
              <AppText colour={action.isDestructive ? 'danger' : 'text'}>{action.title}</AppText>
              {action.isChecked && <CheckIcon size={18} color={colours.accent} />}
            </AppPressable>
          ))}
        </View>
      </Modal>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  menu: {
    position: 'absolute',
    width: MENU_WIDTH,
    gap: StyleSheet.hairlineWidth,
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colours.separator,
    boxShadow: shadows.floating,
  },
  item: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    backgroundColor: colours.surface,
  },
}));
