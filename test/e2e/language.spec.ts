import en from '@/locales/en.json';
import fr from '@/locales/fr.json';
import ig from '@/locales/ig.json';

import { createEpub } from '../support/books';
import { expect, test } from './fixtures';

function listStrings(tree) {
  return Object.values(tree).flatMap((value) => (typeof value === 'string' ? [value] : listStrings(value)));
}

const igboStrings = new Set(listStrings(ig));
const englishStrings = new Set(listStrings(en).filter((text) => !igboStrings.has(text)));

/**
 * Returns each text and label of the interface, visible or not, that equals an English string.
 * Book titles in the catalogue are excluded, because one of them is also a subject label.
 */
async function findEnglishStrings(page) {
  const texts = await page
    .locator('#root :not([data-testid="catalogue-item"] *)')
    .evaluateAll((elements) => elements.flatMap((element) => [element.textContent, element.ariaLabel]));
  return [...new Set(texts)].filter((text) => englishStrings.has(text));
}

test('@check-12 selecting Igbo translates every tab and the reader', async ({ app, page }) => {
  await app.importFiles([await createEpub()]);
  await page.getByRole('tab', { name: en.settings.tab }).click();
  await app.getButton(/^Language/).click();
  expect(await findEnglishStrings(page)).toContain(en.library.tab);
  await page.getByRole('radio', { name: 'Igbo' }).click();

  await page.getByRole('tab', { name: ig.settings.tab }).waitFor();
  for (const tab of (await page.getByRole('tab').all()).reverse()) {
    await tab.click();
    await expect(tab).toHaveAttribute('aria-selected', 'true');
    await expect.poll(() => findEnglishStrings(page)).toEqual([]);
  }

  await app.openBook();
  const appearanceButton = app.getButton(ig.reader.appearance);
  if (!(await appearanceButton.isVisible())) await app.getButton(ig.reader.toggleBars).click();
  await appearanceButton.click();
  await page.getByRole('dialog').waitFor();
  expect(await findEnglishStrings(page)).toEqual([]);
});

test.describe('on a French device', () => {
  test.use({ locale: 'fr-CA' });

  test('the interface starts in French', async ({ app }) => {
    await expect(app.getButton(fr.import.action)).toBeVisible();
  });
});
