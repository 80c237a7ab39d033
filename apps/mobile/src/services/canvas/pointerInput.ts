import type { Position } from '../../domain/canvas/stroke';
import type { DrawingSession } from './drawingSession';

/** A finger or stylus on the page. Its position is in drawing units. */
export interface Pointer extends Position {
  id: number;
}

/** Turns the first pointer into a stroke, and keeps a resting palm out of it. */
export interface PointerInput {
  handleDown(pointers: Pointer[], details: { pointerCount: number; isStylus: boolean }): void;
  handleMove(pointers: Pointer[]): void;
  handleUp(pointers: Pointer[]): void;
  /** The system cancels a touch that it recognises as a palm or as one of its own gestures. */
  handleCancel(pointers: Pointer[]): void;
  /** Applies to the following moves of a stylus. */
  setPressure(pressure: number | undefined): void;
  isStylusDown(): boolean;
}

export function createPointerInput(session: DrawingSession): PointerInput {
  let drawingPointerId: number | undefined;
  let isStylusDown = false;
  let stylusPressure: number | null = null;

  function findDrawingPointer(pointers: Pointer[]): Pointer | undefined {
    return pointers.find(({ id }) => id === drawingPointerId);
  }

  return {
    handleDown([pointer], { pointerCount, isStylus }) {
      if (pointer && pointerCount === 1) {
        drawingPointerId = pointer.id;
        isStylusDown = isStylus;
        session.beginStroke(pointer);
      } else if (!isStylusDown) {
        session.interruptStroke();
      }
    },
    handleMove(pointers) {
      const pointer = findDrawingPointer(pointers);
      // On Android, a finger's events carry the pressure of the last stylus.
      if (pointer) session.extendStroke(pointer, isStylusDown ? stylusPressure : null);
    },
    handleUp(pointers) {
      if (!findDrawingPointer(pointers)) return;
      session.endStroke();
      isStylusDown = false;
    },
    handleCancel(pointers) {
      if (!findDrawingPointer(pointers)) return;
      if (isStylusDown) session.endStroke();
      else session.discardStroke();
      isStylusDown = false;
    },
    setPressure(pressure) {
      // A stylus without a pressure sensor reports 0, or NaN on iOS.
      stylusPressure = pressure !== undefined && pressure > 0 ? pressure : null;
    },
    isStylusDown: () => isStylusDown,
  };
}
