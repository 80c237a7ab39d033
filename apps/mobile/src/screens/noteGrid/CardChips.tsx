import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import {
  ArchiveIcon,
  ClockIcon,
  CloudOffIcon,
  GitForkIcon,
  PaperclipIcon,
  SparklesIcon,
} from '../../components/icons';
import { TagChip, type TagChipProps } from '../../components/TagChip';
import { getDaysUntilPurge } from '../../domain/note/note';
import type { NotePreview } from '../../domain/note/notePreview';
import { formatCount } from '../../domain/utils/text';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { ReminderChip } from '../reminders/ReminderChip';

const MAX_TAG_COUNT = 3;

interface CardChipsProps {
  note: NotePreview;
  isMarkedArchived: boolean;
}

export function CardChips({ note, isMarkedArchived }: CardChipsProps): ReactElement | null {
  const { colours, notePalettes } = useAppTheme();
  const { adapters, sync } = useServices();
  const isUnsynced = useStore(sync.store, (state) => state.rejectedNoteIds.includes(note.id));
  const palette = notePalettes[note.colour];
  const warningPalette = { fill: colours.warningTint, foreground: colours.warning };
  // A trashed note keeps its reminders, but they do not fire.
  const reminders = note.state === 'trashed' ? [] : note.reminders;
  const hiddenTagCount = note.tags.length - MAX_TAG_COUNT;
  const shownAttachmentCount = [note.cover, note.recording].filter(Boolean).length;

  const chips: TagChipProps[] = [
    isUnsynced && { label: 'Not synced', icon: CloudOffIcon, palette: warningPalette },
    note.isConflictCopy && { label: 'Conflict copy', icon: GitForkIcon, palette: warningPalette },
    note.trashedAt !== null && {
      label: formatDaysLeft(getDaysUntilPurge(note.trashedAt, adapters.clock.now())),
      icon: ClockIcon,
      palette,
    },
    isMarkedArchived && { label: 'Archived', icon: ArchiveIcon, palette },
    ...note.tags.slice(0, MAX_TAG_COUNT).map(({ name, source }) => ({
      label: name,
      icon: source === 'ai' ? SparklesIcon : undefined,
      palette,
    })),
    hiddenTagCount > 0 && {
      label: `+${hiddenTagCount}`,
      accessibleName: formatCount(hiddenTagCount, 'more tag'),
      palette,
    },
    note.attachmentCount > shownAttachmentCount && {
      label: String(note.attachmentCount),
      accessibleName: formatCount(note.attachmentCount, 'attachment'),
      icon: PaperclipIcon,
      palette,
    },
  ].filter((chip) => chip !== false);

  if (chips.length === 0 && reminders.length === 0) return null;
  return (
    <View style={styles.chips}>
      <ReminderChip reminders={reminders} palette={palette} />
      {chips.map((chip, index) => (
        <TagChip key={index} {...chip} />
      ))}
    </View>
  );
}

function formatDaysLeft(dayCount: number): string {
  return dayCount === 0 ? 'Deleting soon' : `${formatCount(dayCount, 'day')} left`;
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: 2 },
});
