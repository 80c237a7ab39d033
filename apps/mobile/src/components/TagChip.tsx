import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getChipColour, type NotePalette } from '../theme/notePalettes';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import type { IconComponent } from './icons';

export interface TagChipProps {
  label: string;
  /** Replaces `label` for screen readers, when it is only a number. */
  accessibleName?: string;
  /** The palette of the note or surface behind the chip. */
  palette: NotePalette;
  icon?: IconComponent;
}

export function TagChip({
  label,
  accessibleName,
  palette,
  icon: Icon,
}: TagChipProps): ReactElement {
  return (
    <View style={[styles.chip, { backgroundColor: getChipColour(palette) }]}>
      {Icon && (
        <View>
          <Icon size={12} strokeWidth={2.4} color={palette.foreground} />
        </View>
      )}
      <AppText
        variant="chip"
        aria-label={accessibleName}
        numberOfLines={1}
        style={[styles.label, { color: palette.foreground }]}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: 8,
  },
  label: { flexShrink: 1 },
});
