import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Attachment, NoteSnapshot } from '../../domain/note/noteSnapshot';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useAttachmentTransfers } from '../../hooks/useAttachmentTransfers';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/tokens';
import { AttachmentDetailsSheet } from './AttachmentDetailsSheet';
import { AttachmentTile } from './AttachmentTile';
import { PlaybackBar } from './PlaybackBar';
import { useTilePalette } from './useTilePalette';

interface AttachmentStripProps {
  note: NoteSnapshot;
  isReadOnly: boolean;
}

export function AttachmentStrip(props: AttachmentStripProps): ReactElement | null {
  return props.note.attachments.length > 0 ? <AttachmentTiles {...props} /> : null;
}

function AttachmentTiles({ note, isReadOnly }: AttachmentStripProps): ReactElement {
  const { media, adapters } = useServices();
  const navigation = useNavigation();
  const runAction = useActionRunner();
  const palette = useTilePalette(note.colour);
  const transfers = useAttachmentTransfers(note.attachments);
  const playingId = useStore(media.playback.store, (state) => state.attachmentId);
  const [detailsId, setDetailsId] = useState<string | null>(null);
  const scrollRef = useRef<ScrollView>(null);
  const previousCount = useRef(transfers.length);
  const playingAttachment = note.attachments.find(({ id }) => id === playingId);
  const detailsTransfer = transfers.find(({ attachment }) => attachment.id === detailsId);

  function revealAddedTile(): void {
    if (transfers.length > previousCount.current) scrollRef.current?.scrollToEnd();
    previousCount.current = transfers.length;
  }

  function openTile(attachment: Attachment): void {
    const params = { noteId: note.id, attachmentId: attachment.id };
    if (attachment.kind === 'audio') runAction(() => media.playback.togglePlayback(attachment));
    else if (attachment.kind === 'file') setDetailsId(attachment.id);
    else if (attachment.kind === 'drawing' && !isReadOnly) navigation.navigate('Canvas', params);
    else navigation.navigate('MediaViewer', params);
  }

  return (
    <View>
      {playingAttachment && (
        <PlaybackBar
          attachment={playingAttachment}
          palette={palette}
          onShowDetails={() => setDetailsId(playingId)}
        />
      )}
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={revealAddedTile}
        contentContainerStyle={styles.tiles}
      >
        {transfers.map((transfer) => (
          <AttachmentTile
            key={transfer.attachment.id}
            transfer={transfer}
            palette={palette}
            onPress={() => openTile(transfer.attachment)}
            onShowDetails={() => {
              adapters.haptics.playImpact();
              setDetailsId(transfer.attachment.id);
            }}
          />
        ))}
      </ScrollView>
      {detailsTransfer && (
        <AttachmentDetailsSheet
          noteId={note.id}
          transfer={detailsTransfer}
          isReadOnly={isReadOnly}
          onClose={() => setDetailsId(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
