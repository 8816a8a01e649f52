import { selectWords } from '@/dev/automation/selection';

import { createEpub, createPdf } from '../../support/books';

/** Imports, reads, annotates, searches, opens Stats and backs up. Calls `onScreen` on each screen and sheet. */
export async function visitOfflineScreens(app, onScreen) {
  const { page } = app;

  async function visitSheet(name, openSheet) {
    await openSheet();
    await page.getByRole('dialog').waitFor();
    await onScreen(name);
    await app.closeSheet();
    await page.getByRole('dialog', { includeHidden: true }).waitFor({ state: 'detached' });
  }

  await app.getButton('Import').waitFor();
  await onScreen('Empty library');
  await app.pickFiles([await createEpub(), await createPdf()]);
  await visitSheet('Import', () => app.getButton('Done').waitFor());

  await app.openBook('Test PDF');
  await app.closeBook();
  await app.openBook('Test Book');
  await selectWords(page, 'c1p0w1', 'c1p0w2');
  await onScreen('Selection');
  await page.getByRole('radio', { name: 'Yellow' }).click();
  await app.showReaderBars();
  await onScreen('Reader');
  for (const name of ['Contents', 'Notes', 'Appearance'])
    await visitSheet(name, () => app.pressReaderButton(name));
  await visitSheet('Search', async () => {
    await app.pressReaderButton(/^Search/);
    await page.getByRole('dialog').locator('input').fill('c2p3w4');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /c2p3w4/ })
      .waitFor();
  });
  await app.closeBook();
  await onScreen('Library');

  for (const name of ['Stats', 'Settings']) {
    await page.getByRole('tab', { name }).click();
    await onScreen(name);
  }
  await app.getButton(/^Back up and restore/).click();
  await app.getButton(/^Back up to your drive/).click();
  await page.getByText('Backup saved').waitFor();
  await onScreen('Backup');
}
