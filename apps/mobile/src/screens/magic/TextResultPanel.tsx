import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { RotateCwIcon } from '../../components/icons';
import type { NoteSnapshot } from '../../domain/note/noteSnapshot';
import type { RunState } from '../../services/ai/runList';
import { useAppTheme } from '../../theme/useAppTheme';
import { ModelMarkdown } from './ModelMarkdown';
import { OutputCard, ResultFooter } from './OutputCard';
import { RunProgress } from './RunProgress';
import type { MagicController } from './useMagicController';

interface TextResultPanelProps {
  note: NoteSnapshot;
  controller: MagicController;
}

/** Returns the summary or transcript that the sheet shows. A copy of a note has transcripts without results. */
export function getVisibleText({ run, results, attachment }: MagicController): string {
  if (run && isRunVisible(run)) return run.text;
  return results.at(-1)?.text ?? attachment?.transcript ?? '';
}

/** A run that ended without output leaves the stored result in view. */
function isRunVisible({ status, text }: RunState): boolean {
  return status === 'running' || text !== '';
}

/** A summary or a transcript, while it streams and once it is stored. */
export function TextResultPanel({ note, controller }: TextResultPanelProps): ReactElement | null {
  const { colours } = useAppTheme();
  const { attachment, run, results, startTask } = controller;
  const text = getVisibleText(controller);
  const content =
    text !== '' &&
    (attachment ? <AppText selectable>{text}</AppText> : <ModelMarkdown text={text} />);

  if (run && isRunVisible(run)) {
    return (
      <OutputCard>
        {content}
        <RunProgress run={run} />
      </OutputCard>
    );
  }
  if (!content) return null;

  const result = results.at(-1);
  const isOutdated = result?.kind === 'summary' && result.createdAt < note.updatedAt;
  return (
    <OutputCard
      caption={isOutdated ? `${result.caption}. The note has changed since.` : result?.caption}
    >
      {content}
      {result && (
        <ResultFooter result={result}>
          <IconButton
            icon={RotateCwIcon}
            iconSize={18}
            iconColour={colours.accent}
            label={attachment ? 'Transcribe again' : 'Summarise again'}
            onPress={() =>
              startTask(attachment ? { kind: 'transcript', attachment } : { kind: 'summary' })
            }
          />
        </ResultFooter>
      )}
    </OutputCard>
  );
}
