// Renders the images of Android's widget picker in assets/widgets/ from the gallery of a running preview.
import path from 'node:path';

import { chromium } from '@playwright/test';
import { addDays } from 'date-fns/addDays';

import { findChromium } from '../e2e/support/findChromium';
import extensionPlugins from '../extensions.config.json';

const PREVIEW_URL = 'http://localhost:8082';
/** The sample reminders start on the day after this one, which the images show. */
const SAMPLE_TIME = new Date(2027, 0, 11, 8);
const TRANSPARENT_PAGE_CSS = ':has(main), main { background: none !important; }';

async function renderPreviews(): Promise<void> {
  const browser = await chromium.launch({ executablePath: String(findChromium()) });
  const page = await browser.newPage({ deviceScaleFactor: 2, locale: 'en-GB' });
  await page.clock.install({ time: SAMPLE_TIME });
  await page.goto(`${PREVIEW_URL}/?gallery&samples`);
  await page.getByRole('button', { name: 'Configure' }).click();
  await page.getByRole('radio', { name: /^Groceries/ }).click();
  await page.getByRole('main').waitFor();
  await page.clock.setSystemTime(addDays(SAMPLE_TIME, 1));
  await page.goto(`${PREVIEW_URL}/?gallery`);
  await page.getByRole('group', { name: 'RemindersDay Android 2x2' }).getByText('09:00').waitFor();
  for (const widget of extensionPlugins['react-native-android-widget'].widgets) {
    const name = `${widget.name} Android ${widget.targetCellWidth}x${widget.targetCellHeight}`;
    await page.getByRole('group', { name }).screenshot({
      path: path.join(__dirname, '..', widget.previewImage),
      omitBackground: true,
      style: TRANSPARENT_PAGE_CSS,
    });
  }
  await browser.close();
}

void renderPreviews();
