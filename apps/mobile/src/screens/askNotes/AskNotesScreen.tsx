import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { SquarePenIcon } from '../../components/icons';
import { AiError } from '../../domain/ai/aiError';
import { useEngineSelection } from '../../hooks/useEngineSelection';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/routes';
import type { ChatTurn } from '../../services/ai/askNotesService';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_TARGET, spacing } from '../../theme/tokens';
import { AiFailureBanner } from '../magic/AiFailureBanner';
import { EngineBadge } from '../magic/EngineBadge';
import { QuestionComposer } from '../magic/QuestionComposer';
import { AskNotesIntro } from './AskNotesIntro';
import { ChatTurnView } from './ChatTurnView';

const ENGINE_HINTS = {
  device: 'Nothing leaves this device',
  cloud: 'Sends your question and matching passages',
};

export function AskNotesScreen({ navigation }: RootScreenProps<'AskNotes'>): ReactElement {
  const { askNotes } = useServices().ai;
  const turns = useStore(askNotes.store, (state) => state.runs);
  const latestTurn = turns.at(-1);
  const hasTurns = latestTurn !== undefined;
  const engineSelection = useEngineSelection('device', false);
  const scrollRef = useRef<ScrollView>(null);
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: hasTurns
        ? () => <IconButton icon={SquarePenIcon} label="New chat" onPress={askNotes.clearTurns} />
        : undefined,
    });
  }, [navigation, askNotes, hasTurns]);

  function askQuestion(question: string): void {
    void askNotes.askQuestion(question, engineSelection.engine);
  }

  function retryTurn(turn: ChatTurn, engine = engineSelection.engine): void {
    engineSelection.selectEngine(engine);
    void askNotes.retryTurn(turn, engine);
  }

  function scrollToLatestTurn(): void {
    if (hasTurns) scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.screen}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={scrollToLatestTurn}
        onLayout={scrollToLatestTurn}
        contentContainerStyle={[styles.column, styles.turns]}
      >
        {!hasTurns && <AskNotesIntro onAsk={askQuestion} />}
        {turns.map((turn) => (
          <ChatTurnView
            key={turn.id}
            turn={turn}
            isLatest={turn === latestTurn}
            onRetry={(engine) => retryTurn(turn, engine)}
            // The tablet's editor pane is behind this screen, so the editor opens as a screen of its own.
            onOpenNote={(noteId) => navigation.navigate('Editor', { noteId })}
          />
        ))}
      </ScrollView>
      <View
        style={[
          styles.column,
          { paddingBottom: spacing.sm + (isKeyboardVisible ? 0 : insets.bottom) },
        ]}
      >
        {engineSelection.isCloudOffline && latestTurn?.failure?.reason !== 'offline' && (
          <AiFailureBanner failure={new AiError('offline')} />
        )}
        <View style={styles.engineRow}>
          <EngineBadge {...engineSelection} />
          <AppText variant="footnote" colour="secondaryText" style={styles.engineHint}>
            {ENGINE_HINTS[engineSelection.engine]}
          </AppText>
        </View>
        <QuestionComposer
          placeholder="Ask a question"
          isAnswering={latestTurn?.status === 'running'}
          onSubmit={askQuestion}
          onStop={() => latestTurn && askNotes.stopRun(latestTurn.id)}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: spacing.lg,
  },
  turns: { flexGrow: 1, gap: spacing.xl, paddingVertical: spacing.md },
  engineRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET,
  },
  engineHint: { flex: 1 },
});
