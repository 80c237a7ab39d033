import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppTextInput } from '../../components/AppTextInput';
import { IconButton } from '../../components/IconButton';
import { ArrowUpIcon, SquareIcon } from '../../components/icons';
import { MAX_QUESTION_LENGTH } from '../../services/ai/aiEngine';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { CONTROL_HEIGHT, spacing } from '../../theme/tokens';

interface QuestionComposerProps {
  placeholder: string;
  isAnswering: boolean;
  onSubmit(question: string): void;
  onStop(): void;
}

export function QuestionComposer({
  placeholder,
  isAnswering,
  onSubmit,
  onStop,
}: QuestionComposerProps): ReactElement {
  const styles = useStyles();
  const [text, setText] = useState('');
  const question = text.trim();

  function submitQuestion(): void {
    if (question === '' || isAnswering) return;
    setText('');
    onSubmit(question);
  }

  return (
    <View style={styles.composer}>
      <AppTextInput
        aria-label="Question"
        placeholder={placeholder}
        value={text}
        onChangeText={setText}
        maxLength={MAX_QUESTION_LENGTH}
        enterKeyHint="send"
        onSubmitEditing={submitQuestion}
        style={styles.input}
      />
      {isAnswering ? (
        <IconButton
          icon={SquareIcon}
          iconSize={16}
          label="Stop"
          variant="tinted"
          onPress={onStop}
        />
      ) : (
        <IconButton
          icon={ArrowUpIcon}
          label="Send"
          variant="filled"
          disabled={question === ''}
          onPress={submitQuestion}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  composer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: 18,
    paddingRight: 3,
    borderRadius: CONTROL_HEIGHT / 2 + 1,
    borderWidth: 1,
    borderColor: colours.separator,
    backgroundColor: colours.surface,
  },
  input: { flex: 1, minHeight: CONTROL_HEIGHT },
}));
