import { expect } from '@playwright/test';

export function getCards(app, text = undefined) {
  return app.page
    .getByRole('button')
    .and(app.page.getByTestId('note-card'))
    .filter({ hasText: text });
}

export function getChip(app, name) {
  return app.page.getByRole('checkbox', { name, exact: true });
}

export function selectOption(app, name) {
  return app.page.getByRole('radio', { name, exact: true }).click();
}

export function searchNotes(app, text) {
  return app.page.getByRole('searchbox', { name: 'Search notes' }).fill(text);
}

export async function longPressCard(app, text) {
  const card = getCards(app, text);
  await card.hover();
  await app.page.mouse.down();
  await expect(card).toHaveAttribute('aria-selected', 'true');
  await app.page.mouse.up();
}

/** In reading order, which differs from the document order once the list has recycled cards. */
export function listCardTitles(app) {
  return getCards(app).evaluateAll((cards) =>
    cards
      .map((card) => ({ title: card.innerText.split('\n')[0], box: card.getBoundingClientRect() }))
      .sort((first, second) => first.box.top - second.box.top || first.box.left - second.box.left)
      .map(({ title }) => title),
  );
}

export async function closeSheet(app) {
  const sheet = app.page.getByRole('dialog');
  await sheet.getByRole('button', { name: 'Close', exact: true }).click();
  await expect(sheet).toBeHidden();
}
