import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { EngineKind } from '../../domain/ai/engineChoice';
import { formatCitationMarkers } from '../../domain/retrieval/citations';
import type { ChatTurn } from '../../services/ai/askNotesService';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { AiFailureBanner } from '../magic/AiFailureBanner';
import { ModelMarkdown } from '../magic/ModelMarkdown';
import { RunProgress } from '../magic/RunProgress';
import { CitationChips, PassageCards } from './PassageSources';

const NO_MATCH_ANSWER =
  'I couldn’t find anything about that in your notes. Try a word or name that the note would contain.';

interface ChatTurnViewProps {
  turn: ChatTurn;
  /** Only the latest turn explains its failure, which would otherwise repeat down the screen. */
  isLatest: boolean;
  onRetry(engine?: EngineKind): void;
  onOpenNote(noteId: string): void;
}

export function ChatTurnView({
  turn,
  isLatest,
  onRetry,
  onOpenNote,
}: ChatTurnViewProps): ReactElement {
  const styles = useStyles();
  const { question, status, text, passages, failure } = turn;
  const hasPassages = passages.length > 0;
  const Sources = text === '' ? PassageCards : CitationChips;
  return (
    <View style={styles.turn}>
      <View style={[styles.bubble, styles.questionBubble]}>
        <AppText selectable colour="onAccent">
          {question}
        </AppText>
      </View>
      {(status !== 'failed' || text !== '') && (
        <View style={[styles.bubble, styles.answerBubble, text !== '' && styles.fullWidthBubble]}>
          <ModelMarkdown
            text={status === 'done' && !hasPassages ? NO_MATCH_ANSWER : formatCitationMarkers(text)}
          />
          <RunProgress run={turn} />
        </View>
      )}
      {status !== 'running' && hasPassages && <Sources turn={turn} onOpenNote={onOpenNote} />}
      {isLatest && failure && <AiFailureBanner failure={failure} onRetry={onRetry} />}
    </View>
  );
}

const MAX_BUBBLE_WIDTH = '82%';

const useStyles = createThemedStyles(({ colours }) => ({
  turn: { gap: 10 },
  bubble: { maxWidth: MAX_BUBBLE_WIDTH, paddingHorizontal: 14, borderRadius: radii.xl },
  questionBubble: {
    alignSelf: 'flex-end',
    paddingVertical: 10,
    borderBottomRightRadius: radii.xs,
    backgroundColor: colours.accent,
  },
  answerBubble: {
    alignSelf: 'flex-start',
    paddingVertical: spacing.sm,
    borderBottomLeftRadius: radii.xs,
    backgroundColor: colours.surface,
  },
  // List items take their width from their container.
  fullWidthBubble: { width: MAX_BUBBLE_WIDTH },
}));
