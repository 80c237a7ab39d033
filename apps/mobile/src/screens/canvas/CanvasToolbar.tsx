import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { SegmentedControl, type SegmentOption } from '../../components/SegmentedControl';
import { DRAWING_TOOLS } from '../../domain/canvas/stroke';
import {
  type EraserMode,
  getInkColours,
  TOOL_WIDTHS,
  type ToolSetting,
} from '../../domain/canvas/toolSettings';
import { useServices } from '../../hooks/useServices';
import type { DrawingSession } from '../../services/canvas/drawingSession';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { InkColourPicker } from './InkColourPicker';
import { StrokeWidthPicker } from './StrokeWidthPicker';
import { ToolButton } from './ToolButton';

const SINGLE_ROW_MIN_WIDTH = 620;

const ERASER_MODES: SegmentOption<EraserMode>[] = [
  { value: 'area', label: 'Area' },
  { value: 'stroke', label: 'Whole strokes' },
];

export function CanvasToolbar({ session }: { session: DrawingSession }): ReactElement {
  const { haptics } = useServices().adapters;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isSingleRow = useWindowDimensions().width >= SINGLE_ROW_MIN_WIDTH;
  const selectedTool = useStore(session.store, (state) => state.tool);
  const toolSettings = useStore(session.store, (state) => state.toolSettings);
  const eraserMode = useStore(session.store, (state) => state.eraserMode);

  function updateToolSetting(changes: Partial<ToolSetting>): void {
    haptics.playSelection();
    session.updateToolSetting(changes);
  }

  return (
    <View style={[styles.toolbar, isSingleRow && styles.row, { paddingBottom: insets.bottom }]}>
      <View style={[styles.toolRow, styles.separated]}>
        <View role="radiogroup" aria-label="Tool" style={styles.tools}>
          {DRAWING_TOOLS.map((tool) => (
            <ToolButton
              key={tool}
              tool={tool}
              inkColour={toolSettings[tool].colour}
              isSelected={tool === selectedTool}
              onPress={() => {
                haptics.playSelection();
                session.selectTool(tool);
              }}
            />
          ))}
        </View>
        <StrokeWidthPicker
          widths={TOOL_WIDTHS[selectedTool]}
          value={toolSettings[selectedTool].width}
          onChange={(width) => updateToolSetting({ width })}
        />
      </View>
      <View style={[styles.options, isSingleRow && [styles.growing, styles.separated]]}>
        {selectedTool === 'eraser' ? (
          <View style={styles.eraserModes}>
            <SegmentedControl
              label="What the eraser removes"
              options={ERASER_MODES}
              value={eraserMode}
              onChange={session.setEraserMode}
            />
          </View>
        ) : (
          <InkColourPicker
            inkColours={getInkColours(selectedTool)}
            value={toolSettings[selectedTool].colour}
            onChange={(colour) => updateToolSetting({ colour })}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  toolbar: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colours.surface,
  },
  row: { flexDirection: 'row' },
  toolRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  separated: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colours.separator },
  tools: { flexDirection: 'row', paddingTop: spacing.sm },
  options: { justifyContent: 'center', paddingVertical: 6 },
  growing: { flex: 1 },
  eraserModes: { paddingHorizontal: spacing.lg },
}));
