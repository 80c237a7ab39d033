import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import {
  AudioLinesIcon,
  BellRingIcon,
  type IconComponent,
  ImageIcon,
  TagsIcon,
  TextAlignStartIcon,
  TextQuoteIcon,
} from '../../components/icons';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import type { MagicAction } from './magicActions';

const TILES: Record<MagicAction, { label: string; Icon: IconComponent }> = {
  summary: { label: 'Summarise', Icon: TextAlignStartIcon },
  answer: { label: 'Ask about image', Icon: ImageIcon },
  transcript: { label: 'Transcribe', Icon: AudioLinesIcon },
  reminders: { label: 'Detect reminders', Icon: BellRingIcon },
  keySentences: { label: 'Key sentences', Icon: TextQuoteIcon },
  tags: { label: 'Add tags', Icon: TagsIcon },
};
/** Above this, a label no longer fits half of a phone's width. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.4;

interface MagicActionGridProps {
  actions: MagicAction[];
  selectedAction: MagicAction | null;
  onSelect(action: MagicAction): void;
}

export function MagicActionGrid({
  actions,
  selectedAction,
  onSelect,
}: MagicActionGridProps): ReactElement {
  const { colours } = useAppTheme();
  const styles = useStyles();
  const hasOneColumn = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE;
  return (
    <View style={styles.grid}>
      {actions.map((action) => {
        const { label, Icon } = TILES[action];
        const isSelected = action === selectedAction;
        return (
          <AppPressable
            key={action}
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(action)}
            style={[
              styles.tile,
              hasOneColumn && styles.wideTile,
              isSelected && styles.selectedTile,
            ]}
          >
            <Icon size={18} color={colours.accent} />
            <AppText variant="label" colour={isSelected ? 'accent' : 'text'} style={styles.label}>
              {label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingLeft: 10,
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: colours.surface,
    backgroundColor: colours.surface,
  },
  wideTile: { flexBasis: '100%' },
  selectedTile: { borderColor: colours.accent, backgroundColor: colours.accentTint },
  label: { flex: 1, paddingRight: spacing.xs },
}));
