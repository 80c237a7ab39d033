import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { PenLineIcon } from '../../components/icons';
import type { DrawingSession } from '../../services/canvas/drawingSession';
import { DEFAULT_COLOURS } from '../../theme/themeColours';
import { spacing } from '../../theme/tokens';

/** The page is white in both themes. */
const HINT_COLOUR = DEFAULT_COLOURS.light.secondaryText;

export function EmptyPageHint({ session }: { session: DrawingSession }): ReactElement | null {
  const isEmpty = useStore(
    session.store,
    ({ shapes, activeStroke }) => shapes.length === 0 && activeStroke === null,
  );
  if (!isEmpty) return null;
  return (
    <View style={styles.hint}>
      <PenLineIcon size={32} strokeWidth={1.5} color={HINT_COLOUR} />
      <AppText variant="callout" style={styles.text}>
        Draw with a finger or a stylus.{'\n'}Pinch to zoom.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    pointerEvents: 'none',
  },
  text: { textAlign: 'center', color: HINT_COLOUR },
});
