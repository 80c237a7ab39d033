import type { ReactElement } from 'react';

import { AppPressable } from '../../components/AppPressable';
import { PlusIcon } from '../../components/icons';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, shadows } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';

interface NewNoteButtonProps {
  onPress(): void;
}

export function NewNoteButton({ onPress }: NewNoteButtonProps): ReactElement {
  const { colours } = useAppTheme();
  const styles = useStyles();
  return (
    <AppPressable
      aria-label="New note"
      onPress={onPress}
      style={styles.button}
      pressedStyle={styles.pressed}
    >
      <PlusIcon size={28} strokeWidth={2.4} color={colours.onAccent} />
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  button: {
    alignSelf: 'flex-end',
    width: 58,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colours.accent,
    boxShadow: shadows.floating,
  },
  pressed: { transform: [{ scale: 0.92 }] },
}));
