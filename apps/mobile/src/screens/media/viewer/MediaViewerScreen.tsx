import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useCallback, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { ShareIcon, Trash2Icon, XIcon } from '../../../components/icons';
import { useLayoutSize } from '../../../components/useLayoutSize';
import type { Attachment, NoteSnapshot } from '../../../domain/note/noteSnapshot';
import { formatByteCount } from '../../../domain/quantityFormat';
import { clampNumber } from '../../../domain/utils/clampNumber';
import { useAttachmentTransfers } from '../../../hooks/useAttachmentTransfers';
import { useNoteQuery } from '../../../hooks/useNoteQuery';
import { useServices } from '../../../hooks/useServices';
import type { RootScreenProps } from '../../../navigation/routes';
import { AppThemeProvider } from '../../../theme/AppThemeProvider';
import { buildAppTheme } from '../../../theme/buildAppTheme';
import { spacing } from '../../../theme/tokens';
import { useAttachmentCommands } from '../useAttachmentCommands';
import { ViewerPager } from './ViewerPager';
import { ViewerThumbnails } from './ViewerThumbnails';

/** Pictures are shown on black in both colour schemes. */
export const VIEWER_THEME = buildAppTheme({ scheme: 'dark', dynamicPalette: null });

export function MediaViewerScreen({
  route,
  navigation,
}: RootScreenProps<'MediaViewer'>): ReactElement {
  const { noteId, attachmentId } = route.params;
  const { notes } = useServices();
  const { data: note, hasFailed } = useNoteQuery(
    useCallback(() => notes.getNote(noteId), [notes, noteId]),
  );
  const attachments = useMemo(
    () => note?.attachments.filter(({ kind }) => kind !== 'audio' && kind !== 'file') ?? [],
    [note],
  );
  const shouldClose = attachments.length === 0 && (hasFailed || note !== undefined);

  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [shouldClose, navigation]);

  return (
    <AppThemeProvider theme={VIEWER_THEME}>
      <StatusBar style="light" />
      {note && (
        <MediaViewer
          note={note}
          attachments={attachments}
          initialId={attachmentId}
          onClose={() => navigation.goBack()}
        />
      )}
    </AppThemeProvider>
  );
}

interface MediaViewerProps {
  note: NoteSnapshot;
  attachments: Attachment[];
  initialId: string;
  onClose(): void;
}

function MediaViewer({
  note,
  attachments,
  initialId,
  onClose,
}: MediaViewerProps): ReactElement | null {
  const { shareAttachment, removeAttachment } = useAttachmentCommands();
  const transfers = useAttachmentTransfers(attachments);
  const { size: pageSize, onLayout } = useLayoutSize();
  const [selectedIndex, setSelectedIndex] = useState(() =>
    attachments.findIndex(({ id }) => id === initialId),
  );
  const currentIndex = clampNumber(selectedIndex, 0, attachments.length - 1);
  const attachment = attachments[currentIndex];
  if (!attachment) return null;
  const hasSeveral = attachments.length > 1;

  return (
    <SafeAreaView style={styles.fill}>
      <View style={styles.header}>
        <IconButton icon={XIcon} label="Close viewer" onPress={onClose} />
        <View style={styles.fill}>
          <AppText role="heading" variant="header" numberOfLines={1} ellipsizeMode="middle">
            {attachment.fileName}
          </AppText>
          <AppText variant="footnote" colour="secondaryText">
            {hasSeveral ? `${currentIndex + 1} of ${attachments.length} · ` : ''}
            {formatByteCount(attachment.sizeBytes)}
          </AppText>
        </View>
        <IconButton icon={ShareIcon} label="Share" onPress={() => shareAttachment(attachment)} />
        {note.state !== 'trashed' && (
          <IconButton
            icon={Trash2Icon}
            label="Remove from note"
            onPress={() => removeAttachment(note.id, attachment)}
          />
        )}
      </View>
      <View onLayout={onLayout} style={styles.fill}>
        {pageSize && (
          <ViewerPager
            // After a rotation, the old scroll offset would fall between two pages.
            key={pageSize.width}
            transfers={transfers}
            currentIndex={currentIndex}
            pageSize={pageSize}
            onIndexChange={setSelectedIndex}
          />
        )}
      </View>
      {hasSeveral && (
        <ViewerThumbnails
          attachments={attachments}
          currentIndex={currentIndex}
          onSelect={setSelectedIndex}
        />
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.xs },
});
