import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyListView } from '../../components/EmptyListView';
import { GroupedSection } from '../../components/GroupedSection';
import { MessageCircleIcon, SparklesIcon } from '../../components/icons';
import { SettingsRow } from '../../components/SettingsRow';
import { useNoteQuery } from '../../hooks/useNoteQuery';
import { useServices } from '../../hooks/useServices';

const RECENT_NOTES_RANGE = { offset: 0, limit: 20 };
const SUGGESTION_COUNT = 3;
const MAX_SUGGESTED_TITLE_LENGTH = 40;

/** The empty conversation, with questions about recent notes to start from. */
export function AskNotesIntro({ onAsk }: { onAsk(question: string): void }): ReactElement {
  const { notes } = useServices();
  const { data: previews = [] } = useNoteQuery(
    useCallback(() => notes.listNotes({ state: 'active' }, RECENT_NOTES_RANGE), [notes]),
  );
  const titles = previews
    .filter(
      ({ isPrivate, title }) =>
        !isPrivate && title !== '' && title.length <= MAX_SUGGESTED_TITLE_LENGTH,
    )
    .map(({ title }) => title);
  const questions = [...new Set(titles)]
    .slice(0, SUGGESTION_COUNT)
    .map((title) => `What’s in “${title}”?`);

  return (
    <View style={styles.container}>
      <EmptyListView
        icon={SparklesIcon}
        swatch="blue"
        title="What would you like to know?"
        message="Answers come from your notes, transcripts and the words in your photos. Private notes are left out."
      />
      {questions.length > 0 && (
        <GroupedSection heading="Try asking">
          {questions.map((question) => (
            <SettingsRow
              key={question}
              icon={MessageCircleIcon}
              title={question}
              onPress={() => onAsk(question)}
            />
          ))}
        </GroupedSection>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
