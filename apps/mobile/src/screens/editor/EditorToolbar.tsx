import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import {
  BellIcon,
  type IconComponent,
  MicIcon,
  PaletteIcon,
  PaperclipIcon,
  PenLineIcon,
  SparklesIcon,
  TagIcon,
} from '../../components/icons';
import { MAX_SHEET_WIDTH, MIN_TOUCH_TARGET, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import type { EditorSheetName } from './EditorSheets';

export type EditorTool = EditorSheetName | 'draw';

const TOOLS: { tool: EditorTool; label: string; icon: IconComponent }[] = [
  { tool: 'attach', label: 'Attach', icon: PaperclipIcon },
  { tool: 'record', label: 'Record', icon: MicIcon },
  { tool: 'draw', label: 'Draw', icon: PenLineIcon },
  { tool: 'magic', label: 'Magic', icon: SparklesIcon },
  { tool: 'reminder', label: 'Reminder', icon: BellIcon },
  { tool: 'tags', label: 'Tags', icon: TagIcon },
  { tool: 'style', label: 'Style', icon: PaletteIcon },
];

export function EditorToolbar({
  onSelectTool,
}: {
  onSelectTool(tool: EditorTool): void;
}): ReactElement {
  const { colours } = useAppTheme();
  return (
    <View role="toolbar" aria-label="Note tools" style={styles.toolbar}>
      {TOOLS.map(({ tool, label, icon: Icon }) => {
        const colour = tool === 'magic' ? 'accent' : 'secondaryText';
        return (
          <AppPressable
            key={tool}
            aria-label={label}
            style={styles.button}
            onPress={() => onSelectTool(tool)}
          >
            <Icon size={22} color={colours[colour]} />
            <AppText
              variant="chip"
              colour={colour}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
  },
  button: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_TARGET,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  label: { fontSize: 11, fontWeight: '500' },
});
