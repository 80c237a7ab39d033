import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { IconButtonFace } from '../../components/IconButtonFace';
import { CheckCheckIcon, EllipsisIcon, SparklesIcon, XIcon } from '../../components/icons';
import { TabScreenHeader } from '../../components/TabScreenHeader';
import { useNativeViews } from '../../hooks/useNativeViews';
import type { NoteSelection } from '../noteGrid/useNoteSelection';
import { SyncWarningButton } from './SyncWarningButton';

interface NoteListHeaderProps {
  selection: NoteSelection;
  onSelectAll(): void;
}

export function NoteListHeader({ selection, onSelectAll }: NoteListHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { ActionMenu } = useNativeViews();

  if (selection.isSelecting) {
    return (
      <TabScreenHeader title={String(selection.selectedIds.size)} titleSuffix="selected">
        <IconButton
          icon={CheckCheckIcon}
          label="Select all"
          variant="surface"
          onPress={onSelectAll}
        />
        <IconButton
          icon={XIcon}
          label="Cancel selection"
          variant="surface"
          onPress={selection.clearSelection}
        />
      </TabScreenHeader>
    );
  }
  return (
    <TabScreenHeader title="Notes">
      <SyncWarningButton />
      <IconButton
        icon={SparklesIcon}
        label="Ask your notes"
        variant="surface"
        onPress={() => navigation.navigate('AskNotes')}
      />
      <ActionMenu
        label="More"
        actions={[
          {
            title: 'Archive',
            symbolName: 'archivebox',
            onSelect: () => navigation.navigate('Archive', { tab: 'archive' }),
          },
          {
            title: 'Trash',
            symbolName: 'trash',
            onSelect: () => navigation.navigate('Archive', { tab: 'trash' }),
          },
          {
            title: 'Import & export',
            symbolName: 'square.and.arrow.down',
            onSelect: () => navigation.navigate('ImportExport'),
          },
        ]}
      >
        <IconButtonFace icon={EllipsisIcon} variant="surface" />
      </ActionMenu>
    </TabScreenHeader>
  );
}
