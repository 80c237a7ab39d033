import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScrollView } from 'react-native-gesture-handler';

import { AppSheet } from '../../components/AppSheet';
import { AiError } from '../../domain/ai/aiError';
import { spacing } from '../../theme/tokens';
import type { NoteSheetProps } from '../editor/noteSheetProps';
import { AiFailureBanner } from './AiFailureBanner';
import { AttachmentPicker } from './AttachmentPicker';
import { EngineBadge } from './EngineBadge';
import { MagicActionGrid } from './MagicActionGrid';
import { listActionAttachments, listAvailableActions } from './magicActions';
import { MagicFooter } from './MagicFooter';
import { MagicPanel } from './MagicPanel';
import { useMagicController } from './useMagicController';

export function MagicSheet(props: NoteSheetProps): ReactElement | null {
  // The selection starts anew at each opening, and a closed sheet does no work while the user types.
  return props.isOpen ? <OpenMagicSheet {...props} /> : null;
}

function OpenMagicSheet({ note, onClose }: NoteSheetProps): ReactElement {
  const controller = useMagicController(note);
  const scrollRef = useRef<ScrollView>(null);
  const { action, attachment, run, engineSelection } = controller;
  const attachments = listActionAttachments(note, action);
  const panelProps = { note, controller, onClose };

  function scrollToLatestOutput(): void {
    if (run || action === 'answer') scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <AppSheet
      isOpen
      title="Magic"
      onClose={onClose}
      scrollRef={scrollRef}
      headerAccessory={<EngineBadge {...engineSelection} />}
      footer={action && <MagicFooter {...panelProps} />}
    >
      <View style={styles.content} onLayout={scrollToLatestOutput}>
        <MagicActionGrid
          actions={listAvailableActions(note)}
          selectedAction={action}
          onSelect={controller.selectAction}
        />
        {attachment && (action === 'answer' || attachments.length > 1) && (
          <AttachmentPicker
            attachments={attachments}
            selectedId={attachment.id}
            isDisabled={run?.status === 'running'}
            onSelect={controller.selectAttachment}
          />
        )}
        <MagicPanel {...panelProps} />
        {run?.failure && (
          <AiFailureBanner
            failure={run.failure}
            onRetry={controller.retryRun}
            onNavigate={onClose}
          />
        )}
        {engineSelection.isCloudOffline && run?.failure?.reason !== 'offline' && (
          <AiFailureBanner failure={new AiError('offline')} />
        )}
      </View>
    </AppSheet>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
