import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { NoteSurface } from '../../components/noteSurface/NoteSurface';
import type { NotePattern, NoteShape, NoteStyle } from '../../domain/note/noteStyle';
import { MAX_SHEET_WIDTH, spacing } from '../../theme/tokens';
import { formatStyleName } from './formatStyleName';

const MIN_OPTION_WIDTH = 72;
/** A thumbnail is drawn at this size and scaled down, so its decoration keeps its proportions. */
const ARTWORK_SIZE = { width: 100, height: 84 };

interface StyleOptionGridProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  getThumbnailStyle(option: Value): NoteStyle;
  onChange(option: Value): void;
}

export function StyleOptionGrid<Value extends NoteShape | NotePattern>({
  label,
  options,
  value,
  getThumbnailStyle,
  onChange,
}: StyleOptionGridProps<Value>): ReactElement {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const gridWidth = Math.min(windowWidth, MAX_SHEET_WIDTH) - spacing.md * 2;
  const optionWidth = Math.floor(
    gridWidth / Math.floor(gridWidth / (MIN_OPTION_WIDTH * fontScale)),
  );
  const scale = Math.min(1, (optionWidth - 10) / ARTWORK_SIZE.width);
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isSelected = option === value;
        return (
          <AppPressable
            key={option}
            role="radio"
            aria-label={formatStyleName(option)}
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            style={[styles.option, { width: optionWidth }]}
          >
            <View style={[styles.thumbnail, { height: ARTWORK_SIZE.height * scale }]}>
              <NoteSurface
                {...getThumbnailStyle(option)}
                isThumbnail
                isOutlined={isSelected}
                style={[ARTWORK_SIZE, { transform: [{ scale }] }]}
              />
            </View>
            <AppText
              variant="chip"
              colour={isSelected ? 'accent' : 'secondaryText'}
              style={styles.name}
            >
              {formatStyleName(option)}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -spacing.xs,
  },
  option: { gap: 5, paddingHorizontal: 3 },
  thumbnail: { alignItems: 'center', justifyContent: 'center' },
  name: { fontSize: 11, lineHeight: 13, fontWeight: '500', textAlign: 'center' },
});
