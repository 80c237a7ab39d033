import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ArrowUpDownIcon } from '../../components/icons';
import type { SearchSort } from '../../database/notes/searchQueries';
import { useNativeViews } from '../../hooks/useNativeViews';
import { MIN_TOUCH_TARGET } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';

const SORTS: SearchSort[] = ['modified', 'title', 'colour'];
const SORT_LABELS: Record<SearchSort, string> = {
  modified: 'Date modified',
  title: 'Title',
  colour: 'Colour',
};

interface SearchSortMenuProps {
  value: SearchSort;
  onChange(sort: SearchSort): void;
}

export function SearchSortMenu({ value, onChange }: SearchSortMenuProps): ReactElement {
  const { ActionMenu } = useNativeViews();
  const { colours } = useAppTheme();
  return (
    <ActionMenu
      label={`Sort by: ${SORT_LABELS[value]}`}
      actions={SORTS.map((sort) => ({
        title: SORT_LABELS[sort],
        isChecked: sort === value,
        onSelect: () => onChange(sort),
      }))}
    >
      <View style={styles.anchor}>
        <ArrowUpDownIcon size={16} color={colours.accent} />
        <AppText variant="calloutStrong" colour="accent">
          {SORT_LABELS[value]}
        </AppText>
      </View>
    </ActionMenu>
  );
}

const styles = StyleSheet.create({
  anchor: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: MIN_TOUCH_TARGET },
});
