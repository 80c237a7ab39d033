import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { FilterChip } from '../../components/FilterChip';
import { getTagColour } from '../../theme/notePalettes';
import { spacing } from '../../theme/tokens';
import type { TagFilter } from './useTagFilter';

interface TagFilterRowProps {
  filter: TagFilter;
  leadingChip: ReactElement;
}

export function TagFilterRow({ filter, leadingChip }: TagFilterRowProps): ReactElement {
  const { tagNames, selectedName, selectTag } = filter;
  return (
    <FlatList
      horizontal
      data={tagNames}
      keyExtractor={(name) => name}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
      ListHeaderComponent={leadingChip}
      renderItem={({ item: name }) => (
        <View style={styles.chip}>
          <FilterChip
            label={name}
            swatch={getTagColour(name)}
            isSelected={name === selectedName}
            onPress={() => selectTag(name === selectedName ? null : name)}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
  chip: { marginLeft: spacing.sm },
});
