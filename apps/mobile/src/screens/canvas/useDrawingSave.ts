import { useState } from 'react';
import { releaseCapture } from 'react-native-view-shot';

import { serializeDrawing } from '../../domain/canvas/drawingFormat';
import { getImageBounds } from '../../domain/canvas/viewport';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';
import type { DrawingTarget } from '../../services/canvas/drawingDraft';
import type { DrawingSession } from '../../services/canvas/drawingSession';
import type { CaptureRequest } from './DrawingCapture';

interface DrawingSave {
  /** Set during a save. The caller renders a `DrawingCapture` for it. */
  captureRequest: CaptureRequest | null;
  isSaved: boolean;
  /** After a failure, shows a toast and keeps the drawing open. */
  saveDrawing(): void;
}

export function useDrawingSave(
  session: DrawingSession,
  { noteId, replacedAttachmentId }: DrawingTarget,
): DrawingSave {
  const { media } = useServices();
  const runAction = useActionRunner();
  const [captureRequest, setCaptureRequest] = useState<CaptureRequest | null>(null);
  const [isSaved, setIsSaved] = useState(false);

  async function storeDrawing(): Promise<void> {
    const { shapes } = session.store.getState();
    const bounds = getImageBounds(shapes);
    if (!bounds) return;
    const capture = await new Promise<string>((resolve) =>
      setCaptureRequest({ shapes, bounds, resolve }),
    );
    // On iOS the capture is a path, not a URI.
    const pngUri = capture.startsWith('/') ? `file://${capture}` : capture;
    const strokesJson = serializeDrawing(shapes.map((shape) => shape.stroke));
    await media
      .saveDrawing(noteId, { pngUri, strokesJson, replacedAttachmentId })
      .finally(() => releaseCapture(capture));
    setIsSaved(true);
  }

  return {
    captureRequest,
    isSaved,
    saveDrawing: () =>
      runAction(
        () => storeDrawing().finally(() => setCaptureRequest(null)),
        'Couldn’t save the drawing. Please try again.',
      ),
  };
}
