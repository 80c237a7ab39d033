import { expect, test } from './support/fixtures';

const getItemInput = (page, number) =>
  page.getByRole('textbox', { name: `Item ${number}`, exact: true });
const getItemTexts = (page) =>
  page
    .getByRole('textbox', { name: /^Item \d+$/ })
    .evaluateAll((inputs) => inputs.map((input) => input.value));

test('acceptance 5: ticking one of three lines shows 1/3 on the card', async ({ app, page }) => {
  await app.pressButton('New note');
  await app.typeBody('Lemons\nSourdough\nOat milk');

  await app.pressButton('Checklist');
  await page.getByRole('checkbox', { name: 'Sourdough' }).click();
  await app.closeEditor();

  await expect(app.getText('1/3')).toBeVisible();
});

test('Enter adds an item below', async ({ app, page }) => {
  await app.addAndOpenNote({ items: ['Eggs', 'Tea'] });

  await getItemInput(page, 1).press('End');
  await page.keyboard.type('\nFlour');

  expect(await getItemTexts(page)).toEqual(['Eggs', 'Flour', 'Tea']);
});

test('Enter at the end of a long list adds an item that stays in view', async ({ app, page }) => {
  await app.addAndOpenNote({ items: Array.from({ length: 45 }, (_, index) => `Box ${index}`) });

  await getItemInput(page, 45).press('End');
  await page.keyboard.type('\nTape');
  // The keyboard shrinks the list in the same way.
  await page.setViewportSize({ width: 390, height: 480 });

  await expect(getItemInput(page, 46)).toHaveValue('Tape');
  await expect(getItemInput(page, 46)).toBeInViewport({ ratio: 0.9 });
});

test('Enter in the title starts an empty list', async ({ app, page }) => {
  await app.pressButton('New note');
  await app.pressButton('Checklist');
  await expect(app.getButton('Add item')).toBeVisible();

  await app.titleInput.pressSequentially('Shop\nEggs');

  expect(await getItemTexts(page)).toEqual(['Eggs']);
});

test('Backspace removes an empty item and continues at the end of the previous one', async ({
  app,
  page,
}) => {
  await app.addAndOpenNote({ items: ['Egg', '', 'Tea'] });

  await getItemInput(page, 2).press('Backspace');
  await page.keyboard.type('s');

  expect(await getItemTexts(page)).toEqual(['Eggs', 'Tea']);
});

test('dragging an item reorders the list', async ({ app, page }) => {
  await app.addAndOpenNote({ items: ['Eggs', 'Flour', 'Tea'] });
  const target = await app.getButton('Reorder Tea').boundingBox();

  await app.getButton('Reorder Eggs').hover();
  await page.mouse.down();
  await expect(getItemInput(page, 1).locator('..')).not.toHaveCSS('box-shadow', 'none');
  await page.mouse.move(target.x + target.width / 2, target.y + target.height, { steps: 20 });
  await page.mouse.up();

  await expect.poll(() => getItemTexts(page)).toEqual(['Flour', 'Tea', 'Eggs']);
});
