import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CircleCheckIcon, CircleIcon } from '../../components/icons';
import { ProgressBar } from '../../components/ProgressBar';
import type { ChecklistPreview } from '../../domain/note/notePreview';
import type { NotePalette } from '../../theme/notePalettes';
import { spacing } from '../../theme/tokens';

const MAX_ITEM_COUNT = 4;

interface CardChecklistProps {
  checklist: ChecklistPreview;
  palette: NotePalette;
}

export function CardChecklistItems({ checklist, palette }: CardChecklistProps): ReactElement {
  // Unticked items come first, because a card has room for only a few.
  const items = [...checklist.items].sort(
    (first, second) => Number(first.done) - Number(second.done),
  );
  return (
    <View style={styles.items}>
      {items.slice(0, MAX_ITEM_COUNT).map(({ text, done }, index) => {
        const Icon = done ? CircleCheckIcon : CircleIcon;
        return (
          <View key={index} style={styles.row}>
            <Icon size={15} color={palette.foreground} />
            <AppText
              variant="footnote"
              numberOfLines={1}
              style={[styles.fill, done && [styles.doneText, { color: palette.foreground }]]}
            >
              {text}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

export function CardChecklistProgress({ checklist, palette }: CardChecklistProps): ReactElement {
  const { doneCount, totalCount } = checklist;
  return (
    <View style={styles.row}>
      <ProgressBar
        label="Items done"
        progress={doneCount / totalCount}
        barColour={palette.foreground}
        style={styles.fill}
      />
      <AppText
        variant="chip"
        style={{ color: palette.foreground }}
      >{`${doneCount}/${totalCount}`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  items: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: 7 },
  fill: { flex: 1 },
  doneText: { textDecorationLine: 'line-through' },
});
