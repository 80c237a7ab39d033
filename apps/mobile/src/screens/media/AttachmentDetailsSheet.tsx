import type { ReactElement } from 'react';

import { AppSheet } from '../../components/AppSheet';
import { GroupedSection } from '../../components/GroupedSection';
import { ExternalLinkIcon, ShareIcon, Trash2Icon } from '../../components/icons';
import { SettingsRow } from '../../components/SettingsRow';
import { describeAttachment } from '../../domain/media/attachment';
import type { AttachmentTransfer } from '../../domain/media/transferDescription';
import type { AttachmentKind } from '../../domain/note/noteSnapshot';
import { TransferRow } from './TransferRow';
import { useAttachmentCommands } from './useAttachmentCommands';

const TITLES: Record<AttachmentKind, string> = {
  image: 'Photo',
  video: 'Video',
  file: 'File',
  audio: 'Recording',
  drawing: 'Drawing',
};

interface AttachmentDetailsSheetProps {
  noteId: string;
  transfer: AttachmentTransfer;
  isReadOnly: boolean;
  onClose(): void;
}

export function AttachmentDetailsSheet({
  noteId,
  transfer,
  isReadOnly,
  onClose,
}: AttachmentDetailsSheetProps): ReactElement {
  const { openAttachment, shareAttachment, removeAttachment } = useAttachmentCommands();
  const { attachment } = transfer;
  return (
    <AppSheet isOpen title={TITLES[attachment.kind]} onClose={onClose}>
      <GroupedSection>
        <TransferRow transfer={transfer} subtitle={describeAttachment(attachment)} />
      </GroupedSection>
      <GroupedSection>
        <SettingsRow
          variant="action"
          icon={ExternalLinkIcon}
          title="Open in another app"
          onPress={() => openAttachment(attachment)}
        />
        <SettingsRow
          variant="action"
          icon={ShareIcon}
          title="Share"
          onPress={() => shareAttachment(attachment)}
        />
        {!isReadOnly && (
          <SettingsRow
            variant="destructive"
            icon={Trash2Icon}
            title="Remove from note"
            onPress={() => {
              onClose();
              removeAttachment(noteId, attachment);
            }}
          />
        )}
      </GroupedSection>
    </AppSheet>
  );
}
