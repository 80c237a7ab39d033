import {
  drawStroke,
  getDrawingPage,
  getStrokePaths,
  openNewDrawing,
  sampleLine,
  selectOptions,
  zoomIn,
} from './support/canvasDriver';
import { expect, test } from './support/fixtures';

/** Decodes the attachment's PNG and returns the RGBA values at its centre. */
function readCentrePixel(app, attachment) {
  return app.page.evaluate(async ({ id, sizeBytes }) => {
    const bytes = await window.inkfold.services.adapters.fileStore.readBytes(
      `media/${id}.png`,
      0,
      sizeBytes,
    );
    const image = await createImageBitmap(new Blob([bytes]));
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
    context.drawImage(image, 0, 0);
    return [...context.getImageData(image.width / 2, image.height / 2, 1, 1).data];
  }, attachment);
}

function readStrokes(app, { strokesMediaId }) {
  return app.page.evaluate(async (path) => {
    const { fileStore } = window.inkfold.services.adapters;
    const bytes = await fileStore.readBytes(path, 0, await fileStore.getSize(path));
    return JSON.parse(new TextDecoder().decode(bytes)).strokes;
  }, `media/${strokesMediaId}.json`);
}

function listDrafts(app) {
  return app.page.evaluate(() =>
    window.inkfold.services.adapters.fileStore.listFiles('drawing-drafts'),
  );
}

test('a drawing is saved as a PNG and reopens for editing on a smaller screen', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 560, height: 1000 });
  const note = await openNewDrawing(app);
  await selectOptions(app, 'Red', 'Thick');
  await drawStroke(app, sampleLine([300, 700], [520, 700]));
  await drawStroke(app, [[50, 50]]);
  await expect(getStrokePaths(app)).toHaveCount(2);
  await app.pressButton('Undo');
  await app.pressButton('Save');
  await expect(app.getButton('Edit drawing')).toBeVisible();
  const [drawing] = (await app.getStoredNote(note.id)).attachments;
  expect(await readCentrePixel(app, drawing)).toEqual([0xd9, 0x2d, 0x20, 0xff]);

  await page.setViewportSize({ width: 360, height: 640 });
  await app.pressButton('Edit drawing');
  const strokeBox = await getStrokePaths(app).boundingBox();
  const pageBox = await getDrawingPage(app).boundingBox();
  expect(strokeBox.x + strokeBox.width).toBeLessThan(pageBox.x + pageBox.width);
  await selectOptions(app, 'Highlighter');
  await drawStroke(app, sampleLine([40, 100], [200, 100]));
  await app.pressButton('Save');
  await app.pressButton('Edit drawing');

  await expect(getStrokePaths(app)).toHaveCount(2);
  const { attachments } = await app.getStoredNote(note.id);
  expect(attachments).toMatchObject([{ kind: 'drawing' }]);
  expect(attachments[0].id).not.toBe(drawing.id);
});

test('a pinch zooms the page without drawing', async ({ app }) => {
  await openNewDrawing(app);
  await drawStroke(app, sampleLine([160, 300], [210, 300]));
  const measureStrokeLength = async () => (await getStrokePaths(app).boundingBox()).width;

  await zoomIn(app);

  await expect(app.getButton('Reset zoom')).toBeVisible();
  await expect(getStrokePaths(app)).toHaveCount(1);
  expect(await measureStrokeLength()).toBeGreaterThan(80);
  await app.pressButton('Reset zoom');
  await expect.poll(measureStrokeLength).toBeLessThan(60);
});

test('unsaved strokes survive a failed save, and leaving asks first', async ({ app }) => {
  const note = await openNewDrawing(app);
  await drawStroke(app, sampleLine([40, 100], [200, 160]));
  await app.setSwitch('diskFull');
  await app.pressButton('Save');
  await expect(app.page.getByText(/space|storage/i)).toBeVisible();
  await app.setSwitch('diskFull', false);

  await app.pressButton('Close drawing');
  await app.pressButton('Keep drawing');
  await expect(getStrokePaths(app)).toHaveCount(1);
  await app.pressButton('Close drawing');
  await app.pressButton('Discard');

  await expect(getDrawingPage(app)).toBeHidden();
  expect((await app.getStoredNote(note.id)).attachments).toEqual([]);
  await expect.poll(() => listDrafts(app)).toEqual([]);
});

test('an unsaved stylus stroke returns with its pressure after a crash', async ({ app }) => {
  const note = await openNewDrawing(app);
  await drawStroke(
    app,
    sampleLine([40, 100], [200, 160]).map((point) => [...point, 0.8]),
  );
  await expect.poll(() => listDrafts(app)).toHaveLength(1);

  await app.launch(`/note/${note.id}`);
  await app.pressButton('Draw');

  await expect(getStrokePaths(app)).toHaveCount(1);
  await app.pressButton('Save');
  await expect.poll(() => listDrafts(app)).toEqual([]);
  const [drawing] = (await app.getStoredNote(note.id)).attachments;
  expect(await readStrokes(app, drawing)).toMatchObject([{ hasPressure: true }]);
});

test('closing a covered private note does not reveal its unsaved drawing', async ({
  app,
  page,
}) => {
  const note = await openNewDrawing(app);
  await drawStroke(app, sampleLine([40, 100], [200, 160]));
  await page.evaluate((noteId) => {
    window.inkfold.services.privacy.store.setState({ unlockedNoteIds: [noteId], suspendedAt: 1 });
  }, note.id);

  await app.pressButton('Close note');

  await expect(page.getByRole('tab', { name: 'Notes' })).toBeVisible();
  await expect(getDrawingPage(app)).toBeHidden();
});
