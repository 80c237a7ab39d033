export const DRAWING_TOOLS = ['pen', 'marker', 'highlighter', 'eraser'] as const;
export type DrawingTool = (typeof DRAWING_TOOLS)[number];

/** Positions and widths are integers in these units, which keeps files and path strings short. */
export const UNITS_PER_POINT = 20;

/** The page is opaque in both themes, so the eraser paints with this colour. */
export const PAGE_COLOUR = '#FFFFFF';

export const MAX_STROKE_COUNT = 20_000;
/** The outline of the active stroke is rebuilt on every move, so a longer one is split. */
export const MAX_STROKE_POINT_COUNT = 600;

export type StrokePoint = [x: number, y: number, pressure: number];

export interface Stroke {
  tool: DrawingTool;
  /** `#RRGGBB`. */
  colour: string;
  width: number;
  /** False for a finger, whose pressure is simulated from its speed. */
  hasPressure: boolean;
  points: StrokePoint[];
}

export interface Position {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rectangle = Position & Size;
