import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { EmptyListView } from '../../components/EmptyListView';
import { ErrorView } from '../../components/ErrorView';
import { GroupedSection } from '../../components/GroupedSection';
import { ChevronRightIcon, HistoryIcon } from '../../components/icons';
import { LoadingView } from '../../components/LoadingView';
import { HISTORY_RETENTION_DAYS } from '../../domain/history/noteVersion';
import { useNoteQuery } from '../../hooks/useNoteQuery';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { VersionHeading } from './VersionHeading';

interface VersionListProps {
  noteId: string;
  onSelect(versionId: number): void;
}

const RETENTION_NOTICE = `Earlier versions of this note’s text are kept on this device for ${HISTORY_RETENTION_DAYS} days.`;

export function VersionList({ noteId, onSelect }: VersionListProps): ReactElement {
  const { history } = useServices();
  const { colours } = useAppTheme();
  const {
    data: versions,
    hasFailed,
    reload,
  } = useNoteQuery(useCallback(() => history.listVersions(noteId), [history, noteId]));

  if (hasFailed) return <ErrorView message="Couldn’t load this note’s history." onRetry={reload} />;
  if (!versions) return <LoadingView />;
  if (versions.length === 0)
    return (
      <EmptyListView
        icon={HistoryIcon}
        swatch="teal"
        title="No earlier versions"
        message={RETENTION_NOTICE}
      />
    );

  return (
    <GroupedSection footer={RETENTION_NOTICE}>
      {versions.map((version) => (
        <AppPressable key={version.id} style={styles.row} onPress={() => onSelect(version.id)}>
          <View style={styles.text}>
            <VersionHeading version={version} />
            <AppText variant="callout" colour="secondaryText" numberOfLines={2}>
              {version.excerpt}
            </AppText>
          </View>
          <ChevronRightIcon size={18} color={colours.secondaryText} />
        </AppPressable>
      ))}
    </GroupedSection>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
