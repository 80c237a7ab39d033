import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type DrawingTool,
  MAX_STROKE_COUNT,
  MAX_STROKE_POINT_COUNT,
  type Position,
  type Size,
  type Stroke,
  type StrokePoint,
  UNITS_PER_POINT,
} from '../../domain/canvas/stroke';
import { eraseTouchedStrokes } from '../../domain/canvas/strokeEraser';
import { createStrokeShape, type StrokeShape } from '../../domain/canvas/strokeShape';
import {
  DEFAULT_TOOL_SETTINGS,
  type EraserMode,
  type ToolSetting,
} from '../../domain/canvas/toolSettings';
import { getInitialExtent, growExtent } from '../../domain/canvas/viewport';

export interface DrawingState {
  shapes: StrokeShape[];
  /** The stroke under the finger. It is separate from `shapes`, so a move redraws nothing else. */
  activeStroke: Stroke | null;
  undoStack: StrokeShape[][];
  redoStack: StrokeShape[][];
  /** Never shrinks, so erasing does not rescale the page. */
  extent: Size;
  tool: DrawingTool;
  toolSettings: Record<DrawingTool, ToolSetting>;
  eraserMode: EraserMode;
}

/** One drawing that is open for editing. Positions are in drawing units. */
export interface DrawingSession {
  store: StoreApi<DrawingState>;
  initialShapes: StrokeShape[];
  beginStroke(position: Position): void;
  /** `pressure` is null unless the pointer is a stylus. */
  extendStroke(position: Position, pressure: number | null): void;
  endStroke(): void;
  discardStroke(): void;
  /** A second finger has landed. Discards a stroke so short that it was the start of a pinch. */
  interruptStroke(): void;
  undoEdit(): void;
  redoEdit(): void;
  replaceStrokes(strokes: Stroke[]): void;
  selectTool(tool: DrawingTool): void;
  updateToolSetting(changes: Partial<ToolSetting>): void;
  setEraserMode(eraserMode: EraserMode): void;
}

const MAX_UNDO_COUNT = 200;
const DEFAULT_PRESSURE = 0.5;
const MAX_PINCH_START_POINT_COUNT = 12;

export function createDrawingSession(strokes: Stroke[]): DrawingSession {
  let lastShapeId = 0;
  const initialShapes = strokes.map(createShape);
  const store = createStore<DrawingState>(() => ({
    shapes: initialShapes,
    activeStroke: null,
    undoStack: [],
    redoStack: [],
    extent: getInitialExtent(initialShapes),
    tool: 'pen',
    toolSettings: DEFAULT_TOOL_SETTINGS,
    eraserMode: 'area',
  }));
  const { getState, setState } = store;
  let shapesBeforeStroke = initialShapes;

  function createShape(stroke: Stroke): StrokeShape {
    lastShapeId += 1;
    return createStrokeShape(stroke, lastShapeId);
  }

  function isErasingStrokes(stroke: Stroke): boolean {
    return stroke.tool === 'eraser' && getState().eraserMode === 'stroke';
  }

  function recordEdit(previousShapes: StrokeShape[]): void {
    const { shapes, undoStack } = getState();
    if (shapes === previousShapes) return;
    setState({
      undoStack: [...undoStack.slice(1 - MAX_UNDO_COUNT), previousShapes],
      redoStack: [],
    });
  }

  function commitStroke(stroke: Stroke): void {
    const { shapes, extent } = getState();
    if (isErasingStrokes(stroke)) {
      setState({ shapes: eraseTouchedStrokes(shapes, stroke) });
    } else if (
      shapes.length < MAX_STROKE_COUNT &&
      (stroke.tool !== 'eraser' || shapes.length > 0)
    ) {
      const shape = createShape(stroke);
      setState({ shapes: shapes.concat(shape), extent: growExtent(extent, [shape]) });
    }
  }

  function endStroke(): void {
    const { activeStroke } = getState();
    if (!activeStroke) return;
    commitStroke(activeStroke);
    setState({ activeStroke: null });
    recordEdit(shapesBeforeStroke);
  }

  function discardStroke(): void {
    if (getState().activeStroke) setState({ activeStroke: null, shapes: shapesBeforeStroke });
  }

  return {
    store,
    initialShapes,
    beginStroke({ x, y }) {
      endStroke();
      const { tool, toolSettings, shapes } = getState();
      const { colour, width } = toolSettings[tool];
      const points: StrokePoint[] = [[x, y, DEFAULT_PRESSURE]];
      shapesBeforeStroke = shapes;
      setState({
        activeStroke: { tool, colour, width: width * UNITS_PER_POINT, hasPressure: false, points },
      });
    },
    extendStroke(position, pressure) {
      const { activeStroke } = getState();
      if (!activeStroke) return;
      const stroke = appendPoint(activeStroke, position, pressure);
      if (isErasingStrokes(stroke) || stroke.points.length === MAX_STROKE_POINT_COUNT) {
        commitStroke(stroke);
        setState({ activeStroke: { ...stroke, points: stroke.points.slice(-1) } });
      } else {
        setState({ activeStroke: stroke });
      }
    },
    endStroke,
    discardStroke,
    interruptStroke() {
      const { activeStroke } = getState();
      if (!activeStroke) return;
      const wasSplit = getState().shapes.length > shapesBeforeStroke.length;
      if (wasSplit || activeStroke.points.length > MAX_PINCH_START_POINT_COUNT) endStroke();
      else discardStroke();
    },
    undoEdit() {
      endStroke();
      const { shapes, undoStack, redoStack } = getState();
      const previousShapes = undoStack.at(-1);
      if (!previousShapes) return;
      setState({
        shapes: previousShapes,
        undoStack: undoStack.slice(0, -1),
        redoStack: [...redoStack, shapes],
      });
    },
    redoEdit() {
      endStroke();
      const { shapes, undoStack, redoStack } = getState();
      const nextShapes = redoStack.at(-1);
      if (!nextShapes) return;
      setState({
        shapes: nextShapes,
        undoStack: [...undoStack, shapes],
        redoStack: redoStack.slice(0, -1),
      });
    },
    replaceStrokes(newStrokes) {
      endStroke();
      const { shapes, extent } = getState();
      const newShapes = newStrokes.map(createShape);
      setState({ shapes: newShapes, extent: growExtent(extent, newShapes) });
      recordEdit(shapes);
    },
    selectTool: (tool) => setState({ tool }),
    updateToolSetting: (changes) =>
      setState(({ tool, toolSettings }) => ({
        toolSettings: { ...toolSettings, [tool]: { ...toolSettings[tool], ...changes } },
      })),
    setEraserMode: (eraserMode) => setState({ eraserMode }),
  };
}

function appendPoint(stroke: Stroke, { x, y }: Position, pressure: number | null): Stroke {
  if (pressure === null) {
    const lastPressure = stroke.points.at(-1)?.[2] ?? DEFAULT_PRESSURE;
    return { ...stroke, points: [...stroke.points, [x, y, lastPressure]] };
  }
  // Android can report a pressure above 1.
  const storedPressure = Math.round(Math.min(1, pressure) * 100) / 100;
  // A touch-down has no pressure, so the first point takes that of the first move.
  const points = stroke.hasPressure
    ? stroke.points
    : stroke.points.map((point): StrokePoint => [point[0], point[1], storedPressure]);
  return { ...stroke, hasPressure: true, points: [...points, [x, y, storedPressure]] };
}
