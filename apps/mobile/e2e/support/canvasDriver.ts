import { expect } from '@playwright/test';

export function getDrawingPage(app) {
  return app.page.getByRole('img', { name: 'Drawing page' });
}

export function getStrokePaths(app) {
  return getDrawingPage(app).locator('path[fill-opacity]');
}

export async function openNewDrawing(app, noteFields = { title: 'Sketch' }) {
  const note = await app.addAndOpenNote(noteFields);
  await app.pressButton('Draw');
  await expect(getDrawingPage(app)).toBeVisible();
  return note;
}

/** Selects tools, colours, widths and eraser modes by name. */
export async function selectOptions(app, ...names) {
  for (const name of names) await app.page.getByRole('radio', { name, exact: true }).click();
}

/** Each point is `[x, y]` in points from the page's corner. A third value is a stylus's pressure. */
export async function drawStroke(app, points, pageOrigin) {
  const origin = pageOrigin ?? (await getDrawingPage(app).boundingBox());
  const session = await app.page.context().newCDPSession(app.page);
  const dispatchEvent = (type, [x, y, force]) =>
    session.send('Input.dispatchMouseEvent', {
      type,
      x: origin.x + x,
      y: origin.y + y,
      button: 'left',
      buttons: type === 'mouseReleased' ? 0 : 1,
      clickCount: 1,
      ...(force !== undefined && { pointerType: 'pen', force }),
    });
  await dispatchEvent('mousePressed', points[0]);
  for (const point of points.slice(1)) await dispatchEvent('mouseMoved', point);
  await dispatchEvent('mouseReleased', points.at(-1));
  await session.detach();
}

/** Spreads two fingers around the page's centre. */
export async function zoomIn(app) {
  const { x, y, width, height } = await getDrawingPage(app).boundingBox();
  const session = await app.page.context().newCDPSession(app.page);
  for (let distance = 40; distance <= 140; distance += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 40 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((side, id) => ({
        id,
        x: x + width / 2 + side * distance,
        y: y + height / 2,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Samples `getPoint` at evenly spaced fractions from 0 to 1. */
export function sampleCurve(getPoint, segmentCount = 8) {
  return Array.from({ length: segmentCount + 1 }, (_, index) => getPoint(index / segmentCount));
}

export function sampleLine([startX, startY], [endX, endY]) {
  return sampleCurve((fraction) => [
    startX + (endX - startX) * fraction,
    startY + (endY - startY) * fraction,
  ]);
}
