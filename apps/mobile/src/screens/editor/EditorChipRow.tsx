import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import { LockIcon, PlusIcon, SparklesIcon } from '../../components/icons';
import { TagChip } from '../../components/TagChip';
import type { NoteSnapshot } from '../../domain/note/noteSnapshot';
import { getVisibleTags } from '../../domain/tag/noteTags';
import { MIN_TOUCH_TARGET } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { EditorReminderChip } from '../reminders/EditorReminderChip';
import { EDITOR_TEXT_INSET } from './editorLayout';
import type { EditorSheetName } from './EditorSheets';

interface EditorChipRowProps {
  note: NoteSnapshot;
  onOpenSheet(name: EditorSheetName): void;
}

export function EditorChipRow({ note, onOpenSheet }: EditorChipRowProps): ReactElement {
  const palette = useAppTheme().notePalettes[note.colour];
  const tags = getVisibleTags(note);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {note.isPrivate && (
        <View style={styles.chip}>
          <TagChip label="Private" icon={LockIcon} palette={palette} />
        </View>
      )}
      <EditorReminderChip note={note} onPress={() => onOpenSheet('reminder')} />
      {tags.map((tag) => (
        <AppPressable
          key={tag.name}
          aria-label={`Tag ${tag.name}`}
          style={styles.chip}
          onPress={() => onOpenSheet('tags')}
        >
          <TagChip
            label={tag.name}
            icon={tag.source === 'ai' ? SparklesIcon : undefined}
            palette={palette}
          />
        </AppPressable>
      ))}
      {/* Without it, the first automatic tag would add the row and move the text being typed. */}
      {tags.length === 0 && (
        <AppPressable style={styles.chip} onPress={() => onOpenSheet('tags')}>
          <TagChip label="Add a tag" icon={PlusIcon} palette={palette} />
        </AppPressable>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { alignItems: 'center', gap: 6, paddingHorizontal: EDITOR_TEXT_INSET },
  chip: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
});
