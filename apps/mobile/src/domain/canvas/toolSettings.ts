import { type DrawingTool, PAGE_COLOUR } from './stroke';

export interface InkColour {
  name: string;
  hex: string;
}

export interface ToolSetting {
  colour: string;
  /** In points. */
  width: number;
}

export type EraserMode = 'area' | 'stroke';

/** Ink is part of the drawing, so it does not follow the theme. */
const INK = {
  Black: '#000000',
  Blue: '#0060CA',
  Red: '#D92D20',
  Green: '#15873B',
  Orange: '#F27A0C',
  Purple: '#7A3FD1',
  Yellow: '#F5C400',
  Pink: '#E5479B',
  Teal: '#0B9AA3',
  Brown: '#8A5A2B',
  Grey: '#85858D',
};

const FLUORESCENT_INK = {
  Yellow: '#FFDD00',
  Green: '#3FE05A',
  Pink: '#FF5FB0',
  Blue: '#35BFFF',
  Orange: '#FF9F1C',
  Purple: '#A97BFF',
};

/** Thin, medium and thick, in points. */
export const TOOL_WIDTHS = {
  pen: [2, 3.5, 6],
  marker: [5, 9, 16],
  highlighter: [12, 20, 32],
  eraser: [10, 24, 48],
} as const satisfies Record<DrawingTool, number[]>;

export const DEFAULT_TOOL_SETTINGS: Record<DrawingTool, ToolSetting> = {
  pen: { colour: INK.Black, width: TOOL_WIDTHS.pen[1] },
  marker: { colour: INK.Blue, width: TOOL_WIDTHS.marker[1] },
  highlighter: { colour: FLUORESCENT_INK.Yellow, width: TOOL_WIDTHS.highlighter[1] },
  eraser: { colour: PAGE_COLOUR, width: TOOL_WIDTHS.eraser[1] },
};

export function getInkColours(tool: DrawingTool): InkColour[] {
  const colours = tool === 'highlighter' ? FLUORESCENT_INK : INK;
  return Object.entries(colours).map(([name, hex]) => ({ name, hex }));
}
