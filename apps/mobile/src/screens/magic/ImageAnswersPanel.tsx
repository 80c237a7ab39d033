import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { convertModelOutputToBlocks } from '../../domain/ai/modelOutput';
import type { MagicPanelProps } from './magicPanelProps';
import { ModelMarkdown } from './ModelMarkdown';
import { OutputButtons } from './OutputButtons';
import { OutputCard, ResultFooter } from './OutputCard';
import { RunProgress } from './RunProgress';

const ENGINE_HINTS = {
  device: 'On this device, answers come from the words in the image, not from the picture itself.',
  cloud: 'Cloud AI sees the picture. It’s sent when you ask.',
};

export function ImageAnswersPanel({ note, controller, onClose }: MagicPanelProps): ReactElement {
  const { results, run, engineSelection } = controller;
  return (
    <>
      <AppText variant="footnote" colour="secondaryText">
        {ENGINE_HINTS[engineSelection.engine]}
      </AppText>
      {results.map((result) => (
        <OutputCard key={result.id} title={result.caption}>
          <ModelMarkdown text={result.text} />
          <ResultFooter result={result}>
            <OutputButtons
              isCompact
              note={note}
              getBlocks={() => convertModelOutputToBlocks(result.text)}
              onInserted={onClose}
            />
          </ResultFooter>
        </OutputCard>
      ))}
      {run?.task.kind === 'answer' && (
        <OutputCard title={run.task.question}>
          <ModelMarkdown text={run.text} />
          <RunProgress run={run} />
        </OutputCard>
      )}
    </>
  );
}
