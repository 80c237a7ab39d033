import {
  drawStroke,
  openNewDrawing,
  sampleCurve,
  sampleLine,
  selectOptions,
  zoomIn,
} from '../support/canvasDriver';
import { expect, test } from '../support/fixtures';

const { sin, cos, PI } = Math;

async function drawLandscape(app) {
  await selectOptions(app, 'Marker', 'Orange');
  await drawStroke(
    app,
    sampleCurve((fraction) => [262 + 26 * cos(fraction * 6.5), 72 + 26 * sin(fraction * 6.5)], 24),
  );
  await selectOptions(app, 'Blue', 'Thin');
  await drawStroke(
    app,
    sampleCurve((fraction) => [40 + 270 * fraction, 238 + 7 * sin(fraction * 9 * PI)], 36),
  );
  await selectOptions(app, 'Pen', 'Thick');
  const peaks = [
    [26, 210],
    [112, 76],
    [172, 172],
    [212, 122],
    [318, 210],
  ];
  await drawStroke(
    app,
    peaks.slice(1).flatMap((peak, index) => sampleLine(peaks[index], peak)),
  );
  await selectOptions(app, 'Medium');
  await drawStroke(
    app,
    sampleCurve((fraction) => {
      const angle = fraction * 16 * PI;
      const loopHeight = 14 + 7 * sin(angle / 2.5);
      const pressure = 0.5 - 0.35 * sin(angle);
      return [44 + 250 * fraction + 11 * sin(angle), 330 - loopHeight * (1 - cos(angle)), pressure];
    }, 130),
  );
  await selectOptions(app, 'Red', 'Thick');
  await drawStroke(app, [[314, 328]]);
  await selectOptions(app, 'Highlighter', 'Green');
  await drawStroke(app, sampleLine([44, 200], [296, 201]));
  await selectOptions(app, 'Yellow');
  await drawStroke(app, sampleLine([140, 317], [300, 315]));
}

test('canvas', async ({ app, captureScreen }) => {
  const note = await openNewDrawing(app, { title: 'Lake sketch', colour: 'teal' });
  await captureScreen('canvas-empty');
  await drawLandscape(app);
  await captureScreen('canvas-drawing');
  await selectOptions(app, 'Eraser');
  await zoomIn(app);
  await captureScreen('canvas-eraser-zoomed');
  await app.pressButton('Close drawing');
  await captureScreen('canvas-discard');
  await app.pressButton('Keep drawing');
  await app.pressButton('Save');
  await expect(app.getButton('Edit drawing')).toBeVisible();
  await captureScreen('canvas-saved');

  const [{ strokesMediaId }] = (await app.getStoredNote(note.id)).attachments;
  await app.page.evaluate(
    (path) => window.inkfold.services.adapters.fileStore.writeBytes(path, new Uint8Array(1)),
    `media/${strokesMediaId}.json`,
  );
  await app.pressButton('Edit drawing');
  await expect(app.getText('Can’t open this drawing')).toBeVisible();
  await captureScreen('canvas-damaged');
});
