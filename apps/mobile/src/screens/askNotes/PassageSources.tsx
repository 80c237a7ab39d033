import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { FilterChip } from '../../components/FilterChip';
import { ChevronRightIcon, NotebookTextIcon } from '../../components/icons';
import { getPassageExcerpt, listCitations } from '../../domain/retrieval/citations';
import type { ChatTurn } from '../../services/ai/askNotesService';
import { radii, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';

const PASSAGE_CARD_COUNT = 3;

interface SourcesProps {
  turn: ChatTurn;
  onOpenNote(noteId: string): void;
}

export function CitationChips({ turn, onOpenNote }: SourcesProps): ReactElement {
  return (
    <View style={styles.chips}>
      {listCitations(turn.text, turn.passages).map(({ passage, numbers }) => (
        <View key={passage.noteId} style={styles.chip}>
          <FilterChip
            icon={NotebookTextIcon}
            swatch={passage.noteColour}
            label={`${numbers.join(', ')} · ${passage.noteTitle}`}
            aria-label={`Open ${passage.noteTitle}, source ${numbers.join(', ')}`}
            onPress={() => onOpenNote(passage.noteId)}
          />
        </View>
      ))}
    </View>
  );
}

/** Shown in place of an answer when no engine gave one. */
export function PassageCards({ turn, onOpenNote }: SourcesProps): ReactElement {
  const { notePalettes } = useAppTheme();
  return (
    <>
      <AppText variant="footnote" colour="secondaryText">
        Best matches in your notes
      </AppText>
      {turn.passages.slice(0, PASSAGE_CARD_COUNT).map((passage, index) => {
        const { fill, foreground } = notePalettes[passage.noteColour];
        return (
          <AppPressable
            key={index}
            onPress={() => onOpenNote(passage.noteId)}
            style={[styles.card, { backgroundColor: fill }]}
          >
            <View style={styles.cardText}>
              <AppText variant="cardTitle" numberOfLines={2}>
                {passage.noteTitle}
              </AppText>
              {passage.text !== '' && (
                <AppText variant="callout" numberOfLines={4}>
                  {getPassageExcerpt(passage, turn.question)}
                </AppText>
              )}
            </View>
            <ChevronRightIcon size={18} color={foreground} />
          </AppPressable>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: -spacing.sm },
  chip: { maxWidth: '100%' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.lg,
  },
  cardText: { flex: 1, gap: 2 },
});
