import type { ReactElement } from 'react';

import { AppButton } from '../../components/AppButton';
import { AudioLinesIcon, SquareIcon, TextQuoteIcon } from '../../components/icons';
import { convertModelOutputToBlocks } from '../../domain/ai/modelOutput';
import { createParagraph, type RichTextNode } from '../../domain/richText/richText';
import type { MagicPanelProps } from './magicPanelProps';
import { OutputButtons } from './OutputButtons';
import { QuestionComposer } from './QuestionComposer';
import { getVisibleText } from './TextResultPanel';

/** The main control of the selected action. */
export function MagicFooter({ note, controller, onClose }: MagicPanelProps): ReactElement | null {
  const { action, attachment, run, results, keySentences, startTask, stopRun } = controller;
  const isRunning = run?.status === 'running';

  if (action === 'answer' && attachment) {
    return (
      <QuestionComposer
        placeholder={results.length > 0 ? 'Ask a follow-up' : 'Ask about this image'}
        isAnswering={isRunning}
        onSubmit={(question) => startTask({ kind: 'answer', attachment, question })}
        onStop={stopRun}
      />
    );
  }
  if (isRunning)
    return <AppButton label="Stop" icon={SquareIcon} variant="secondary" onPress={stopRun} />;

  const text = action === 'keySentences' ? keySentences.join('\n') : getVisibleText(controller);
  if (text !== '') {
    const getBlocks = (): RichTextNode[] =>
      action === 'summary'
        ? convertModelOutputToBlocks(text)
        : text.split(/\n+/).map(createParagraph);
    return <OutputButtons note={note} getBlocks={getBlocks} onInserted={onClose} />;
  }
  if (action === 'summary' && run?.failure) {
    return (
      <AppButton
        label="Show key sentences"
        icon={TextQuoteIcon}
        variant="secondary"
        onPress={() => controller.selectAction('keySentences')}
      />
    );
  }
  // The banner of a denied permission opens the system's settings, so this button is its retry.
  if (!attachment || (run?.failure && run.failure.reason !== 'microphoneDenied')) return null;
  return (
    <AppButton
      label="Transcribe recording"
      icon={AudioLinesIcon}
      onPress={() => startTask({ kind: 'transcript', attachment })}
    />
  );
}
