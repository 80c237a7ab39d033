import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AppButton } from '../../components/AppButton';
import type { NoteSnapshot } from '../../domain/note/noteSnapshot';
import { getActiveReminders } from '../../domain/reminder/activeReminders';
import { isUpcoming } from '../../domain/reminder/occurrences';
import { listSuggestions } from '../../domain/reminder/reminderDisplay';
import { formatCount } from '../../domain/utils/text';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, shadows, spacing } from '../../theme/tokens';
import { NotificationsOffBanner, useAreNotificationsDenied } from './NotificationsOffBanner';
import { SuggestionRow } from './SuggestionRow';

interface ReminderBannerProps {
  note: NoteSnapshot;
  onOpenSheet(): void;
}

/** The editor's banner: the newest suggestion, or else the warning that reminders cannot alert. */
export function ReminderBanner({ note, onOpenSheet }: ReminderBannerProps): ReactElement | null {
  const styles = useStyles();
  const now = useCurrentMinute();
  const areNotificationsDenied = useAreNotificationsDenied();
  // Above the keyboard there is room for one row only.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const suggestions = note.reminders.flatMap((reminder) => listSuggestions([reminder], now));
  const newestSuggestion = suggestions.at(-1);

  if (newestSuggestion) {
    return (
      <View role="status" aria-live="polite" style={[styles.container, styles.card]}>
        <SuggestionRow
          noteId={note.id}
          timing={newestSuggestion}
          detailLineCount={isKeyboardVisible ? 1 : 2}
          onPress={onOpenSheet}
        />
        {suggestions.length > 1 && !isKeyboardVisible && (
          <AppButton
            variant="plain"
            size="small"
            label={formatCount(suggestions.length - 1, 'more suggestion')}
            onPress={onOpenSheet}
            style={styles.moreButton}
          />
        )}
      </View>
    );
  }

  const hasUpcomingReminder = getActiveReminders(note).some((reminder) =>
    isUpcoming(reminder, now),
  );
  if (!areNotificationsDenied || !hasUpcomingReminder || isKeyboardVisible) return null;
  return (
    <View style={styles.container}>
      <NotificationsOffBanner />
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  container: { marginHorizontal: spacing.md, marginVertical: spacing.sm },
  card: {
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colours.separator,
    borderRadius: radii.lg,
    backgroundColor: colours.surface,
    boxShadow: shadows.raised,
  },
  moreButton: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colours.separator },
}));
