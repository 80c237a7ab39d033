import { type ReactElement, useCallback, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppButton } from '../../components/AppButton';
import { EmptyListView } from '../../components/EmptyListView';
import { GroupedSection } from '../../components/GroupedSection';
import {
  FileArchiveIcon,
  FileTextIcon,
  FolderOpenIcon,
  LightbulbIcon,
  NotebookTextIcon,
  UploadIcon,
} from '../../components/icons';
import { ProgressRow } from '../../components/ProgressRow';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SettingsRow } from '../../components/SettingsRow';
import { MAX_IMPORT_FILE_BYTES } from '../../domain/exchange/importLimits';
import { formatByteCount } from '../../domain/quantityFormat';
import { formatCount } from '../../domain/utils/text';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useNoteQuery } from '../../hooks/useNoteQuery';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/tokens';
import { ExchangeResultView } from './ExchangeResultView';

const IMPORT_SOURCES = [
  {
    icon: LightbulbIcon,
    title: 'Google Keep',
    subtitle: 'The ZIP from takeout.google.com, or its JSON files.',
  },
  {
    icon: NotebookTextIcon,
    title: 'Evernote',
    subtitle: 'Notebooks exported as ENEX from the desktop app.',
  },
  {
    icon: FileTextIcon,
    title: 'Markdown and text',
    subtitle: 'Single files, a ZIP of them, or an Inkfold export.',
  },
];

export function ImportExportScreen(): ReactElement {
  const { exchange } = useServices();
  const { status, result } = useStore(exchange.store);
  useEffect(() => exchange.dismissResult, [exchange]);

  // Separate keys reset the scroll position, so that the result is in view when a task ends.
  return status ? (
    <ScrollScreen key="progress" contentStyle={styles.progressContent}>
      <EmptyListView
        icon={FileArchiveIcon}
        swatch="blue"
        title="Working on your notes"
        message="Keep Inkfold open. You can go on using it in the meantime."
      />
      <ProgressRow {...status} onCancel={exchange.cancelTask} />
    </ScrollScreen>
  ) : (
    <ScrollScreen key="actions">
      {result && <ExchangeResultView result={result} />}
      <ImportSection />
      <ExportSection />
    </ScrollScreen>
  );
}

function ImportSection(): ReactElement {
  const { exchange } = useServices();
  const runAction = useActionRunner();
  const chooseFiles = (): void =>
    runAction(exchange.importNotes, 'Couldn’t open those files. Please try again.');
  return (
    <GroupedSection
      heading="Import"
      footer={`Notes that you already have are not added twice. A file can be up to ${formatByteCount(MAX_IMPORT_FILE_BYTES)}.`}
    >
      {IMPORT_SOURCES.map((source) => (
        <SettingsRow key={source.title} {...source} onPress={chooseFiles} />
      ))}
      <AppButton
        label="Choose files"
        icon={FolderOpenIcon}
        onPress={chooseFiles}
        style={styles.chooseButton}
      />
    </GroupedSection>
  );
}

function ExportSection(): ReactElement {
  const { exchange, notes } = useServices();
  const runAction = useActionRunner();
  const { data: noteCount } = useNoteQuery(useCallback(() => notes.countNotes({}), [notes]));
  return (
    <GroupedSection
      heading="Export"
      footer="A ZIP of Markdown files and attachments that other apps can open. It includes Archive and Trash, and is not encrypted."
    >
      <SettingsRow
        icon={UploadIcon}
        title="Export all notes"
        value={noteCount === undefined ? undefined : formatCount(noteCount, 'note')}
        variant="action"
        disabled={noteCount === 0}
        onPress={() =>
          runAction(exchange.exportNotes, 'Couldn’t export your notes. Please try again.')
        }
      />
    </GroupedSection>
  );
}

const styles = StyleSheet.create({
  progressContent: { flexGrow: 0, paddingTop: spacing.xxl },
  chooseButton: { margin: spacing.lg },
});
