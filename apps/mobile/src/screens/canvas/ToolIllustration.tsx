import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { DrawingTool } from '../../domain/canvas/stroke';
import { NOTE_PALETTES } from '../../theme/notePalettes';
import { DEFAULT_COLOURS } from '../../theme/themeColours';

interface ToolIllustrationProps {
  tool: DrawingTool;
  inkColour: string;
}

interface ToolPaths {
  tip: string;
  barrel: string;
  band: string;
  shade: string;
}

export const TOOL_ILLUSTRATION_HEIGHT = 68;
const ILLUSTRATION_WIDTH = 32;

const TOOL_PATHS: Record<DrawingTool, ToolPaths> = {
  pen: {
    tip: 'M12.6 14L15.1 3.2Q16 1 16.9 3.2L19.4 14Z',
    barrel: 'M7 70V36Q7 33 7.8 30L12.6 13H19.4L24.2 30Q25 33 25 36V70Z',
    band: 'M7 40H25V43H7Z',
    shade: 'M20 70V34L17.5 13H19.4L24.2 30Q25 33 25 36V70Z',
  },
  marker: {
    tip: 'M12 15V9Q12 2.5 16 2.5T20 9V15Z',
    barrel: 'M5 70V33Q5 29 8.5 28L10 14H22L23.5 28Q27 29 27 33V70Z',
    band: 'M5 38H27V45H5Z',
    shade: 'M21 70V29L19 14H22L23.5 28Q27 29 27 33V70Z',
  },
  highlighter: {
    tip: 'M10 17V9Q10 7.5 11.5 7L20.5 2.5Q22 2 22 3.5V17Z',
    barrel: 'M3 70V35Q3 31 5.5 28T8 20V16H24V20Q24 25 26.5 28T29 35V70Z',
    band: 'M3 37H29V47H3Z',
    shade: 'M23 70V33L21 16H24V20Q24 25 26.5 28T29 35V70Z',
  },
  eraser: {
    tip: 'M5 25V11Q5 4 12 4H20Q27 4 27 11V25Z',
    barrel: 'M4 70V24H28V70Z',
    band: 'M4 40H28V43H4Z',
    shade: 'M22 70V4.2Q27 5 27 11V24H28V70Z',
  },
};

/** A tool is light in both themes, so that dark ink shows on it. */
const { surface, separator, text } = DEFAULT_COLOURS.light;
const ERASER_COLOUR = NOTE_PALETTES.dark.red.foreground;

export function ToolIllustration({ tool, inkColour }: ToolIllustrationProps): ReactElement {
  const { tip, barrel, band, shade } = TOOL_PATHS[tool];
  const isEraser = tool === 'eraser';
  const outline = { stroke: DEFAULT_COLOURS.dark.secondaryText, strokeWidth: 0.75 };
  return (
    <Svg width={ILLUSTRATION_WIDTH} height={TOOL_ILLUSTRATION_HEIGHT}>
      <Path d={tip} fill={isEraser ? ERASER_COLOUR : inkColour} {...outline} />
      <Path d={barrel} fill={surface} {...outline} />
      <Path d={band} fill={isEraser ? separator : inkColour} />
      <Path d={shade} fill={text} fillOpacity={0.08} />
    </Svg>
  );
}
