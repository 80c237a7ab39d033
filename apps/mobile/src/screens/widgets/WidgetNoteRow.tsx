import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { CircleCheckIcon, CircleIcon } from '../../components/icons';
import { getPreviewHeading, type NotePreview } from '../../domain/note/notePreview';
import { describeNoteContent } from '../../domain/reminder/reminderDisplay';
import { radii, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';

interface WidgetNoteRowProps {
  note: NotePreview;
  isSelected: boolean;
  onPress(): void;
}

export function WidgetNoteRow({ note, isSelected, onPress }: WidgetNoteRowProps): ReactElement {
  const { fill, foreground } = useAppTheme().notePalettes[note.colour];
  const detail = describeNoteContent(note);
  const Icon = isSelected ? CircleCheckIcon : CircleIcon;
  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, { backgroundColor: fill }]}
    >
      <View style={styles.text}>
        <AppText variant="cardTitle" numberOfLines={1}>
          {getPreviewHeading(note)}
        </AppText>
        {detail !== null && (
          <AppText variant="footnote" numberOfLines={1} style={{ color: foreground }}>
            {detail}
          </AppText>
        )}
      </View>
      <Icon size={22} color={foreground} strokeWidth={isSelected ? 2.5 : 1.5} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 62,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
  text: { flex: 1, gap: 2 },
});
