import { resolve } from 'node:path';

import { expect, test as baseTest } from '@playwright/test';

import { AppDriver } from './appDriver';

const SCREENSHOT_DIRECTORY = resolve(__dirname, '../../../../screenshots');
const SAFE_AREA_INSETS = {
  small: { top: 24, bottom: 16 },
  phone: { top: 47, bottom: 34 },
  tablet: { top: 24, bottom: 20 },
  largeText: { top: 47, bottom: 34 },
};
/** Longer than a sheet's opening animation. */
const ANIMATION_FRAME_COUNT = 30;

/** A line of an ARIA snapshot whose control role is not followed by a name. */
const UNNAMED_CONTROL =
  /^ *- (button|checkbox|link|menuitem|radio|searchbox|slider|switch|tab|textbox)(:.*| \[.*)?$/gm;

export { expect };

export const test = baseTest.extend({
  /** A fresh install, open at the notes list. An uncaught error in the page fails the test. */
  async app({ page }, provideFixture, testInfo) {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    const insets = SAFE_AREA_INSETS[testInfo.project.name];
    if (insets) {
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    }
    const app = new AppDriver(page);
    await app.launch(testInfo.project.name === 'largeText' ? '/?fontScale=2' : '/');
    await provideFixture(app);
    expect(pageErrors).toEqual([]);
  },

  /**
   * Saves the current screen as screenshots/<project>/<name>.light.png and <name>.dark.png.
   * A control without an accessible name fails the test.
   */
  async captureScreen({ page }, provideFixture, testInfo) {
    await provideFixture(async (name) => {
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        await page.evaluate(async (frameCount) => {
          for (let index = 0; index < frameCount; index += 1)
            await new Promise(requestAnimationFrame);
        }, ANIMATION_FRAME_COUNT);
        await page.screenshot({
          path: `${SCREENSHOT_DIRECTORY}/${testInfo.project.name}/${name}.${colorScheme}.png`,
        });
      }
      const ariaSnapshot = await page.locator('body').ariaSnapshot();
      expect.soft(ariaSnapshot.match(UNNAMED_CONTROL), `unnamed controls in ${name}`).toBeNull();
    });
  },
});
