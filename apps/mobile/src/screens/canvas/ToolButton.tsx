import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppPressable } from '../../components/AppPressable';
import type { DrawingTool } from '../../domain/canvas/stroke';
import { MIN_TOUCH_TARGET } from '../../theme/tokens';
import { TOOL_ILLUSTRATION_HEIGHT, ToolIllustration } from './ToolIllustration';

interface ToolButtonProps {
  tool: DrawingTool;
  inkColour: string;
  isSelected: boolean;
  onPress(): void;
}

const TOOL_LABELS: Record<DrawingTool, string> = {
  pen: 'Pen',
  marker: 'Marker',
  highlighter: 'Highlighter',
  eraser: 'Eraser',
};

const UNSELECTED_OFFSET = 18;
const SELECTION_DURATION_MS = 140;

export function ToolButton({
  tool,
  inkColour,
  isSelected,
  onPress,
}: ToolButtonProps): ReactElement {
  const offset = isSelected ? 0 : UNSELECTED_OFFSET;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(offset, { duration: SELECTION_DURATION_MS }) }],
  }));
  return (
    <AppPressable
      role="radio"
      aria-label={TOOL_LABELS[tool]}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.button}
    >
      <Animated.View style={animatedStyle}>
        <ToolIllustration tool={tool} inkColour={inkColour} />
      </Animated.View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: TOOL_ILLUSTRATION_HEIGHT,
    alignItems: 'center',
    overflow: 'hidden',
  },
});
