import type { ReactElement } from 'react';

import { ReminderScanResult } from '../reminders/ReminderScanResult';
import { AiTagsPanel } from './AiTagsPanel';
import { ImageAnswersPanel } from './ImageAnswersPanel';
import { KeySentencesPanel } from './KeySentencesPanel';
import type { MagicPanelProps } from './magicPanelProps';
import { TextResultPanel } from './TextResultPanel';

/** The output of the selected action. */
export function MagicPanel(props: MagicPanelProps): ReactElement | null {
  const { note, controller } = props;
  switch (controller.action) {
    case 'summary':
    case 'transcript':
      return <TextResultPanel note={note} controller={controller} />;
    case 'answer':
      return <ImageAnswersPanel {...props} />;
    case 'reminders':
      return <ReminderScanResult note={note} />;
    case 'keySentences':
      return <KeySentencesPanel sentences={controller.keySentences} />;
    case 'tags':
      return <AiTagsPanel note={note} run={controller.run} />;
    case null:
      return null;
  }
}
