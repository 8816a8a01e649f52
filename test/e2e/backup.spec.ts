import { readFile } from 'node:fs/promises';

import JSZip from 'jszip';

import { AppDriver } from '@/dev/automation/appDriver';
import { PHONE_CONTEXT_OPTIONS } from '@/dev/automation/chromium';
import { selectWords } from '@/dev/automation/selection';

import { createEpub, createPdf } from '../support/books';
import { expect, test } from './fixtures';
import { expectAccessibleScreen } from './support/accessibility';

async function openBackupScreen(app) {
  await app.page.getByRole('tab', { name: 'Settings' }).click();
  await app.getButton(/^Back up and restore/).click();
}

async function exportBackupFile(app) {
  const download = app.page.waitForEvent('download');
  await app.getButton(/^Export a backup file/).click();
  return (await download).path();
}

async function readBackupContent(path) {
  const zip = await JSZip.loadAsync(await readFile(path));
  const readJson = async (name) => JSON.parse(await zip.file(name).async('string'));
  return { records: await readJson('records.json'), files: new Set(await readJson('files.json')) };
}

test('@check-9 a backup restored into a fresh profile has the same records and files', async ({
  app,
  page,
  browser,
  appUrl,
}) => {
  await app.importFiles([await createEpub(), await createPdf()]);
  await app.openBook('Test Book');
  await selectWords(page, 'c1p0w1', 'c1p0w2');
  await page.getByRole('radio', { name: 'Yellow' }).click();
  await app.turnPages(2);
  const expectedText = await app.getVisibleText();
  await app.closeBook();
  await openBackupScreen(app);
  const backupPath = await exportBackupFile(app);

  const freshApp = new AppDriver(await browser.newPage(PHONE_CONTEXT_OPTIONS));
  await freshApp.page.goto(appUrl);
  await openBackupScreen(freshApp);
  const fileChooser = freshApp.page.waitForEvent('filechooser');
  await freshApp.getButton(/^Restore from a file/).click();
  await (await fileChooser).setFiles(backupPath);
  await expect(freshApp.page.getByText(/^2 books · 1 note/)).toBeVisible();
  await freshApp.getButton('Merge into my library').click();
  await freshApp.getButton('Done').click();

  expect(await readBackupContent(await exportBackupFile(freshApp))).toEqual(
    await readBackupContent(backupPath),
  );
  await freshApp.page.reload();
  await freshApp.openBook('Test Book');
  await expect.poll(() => freshApp.getVisibleText()).toBe(expectedText);
  await freshApp.page.close();
});

test('Replace from the cloud drive names a later book and then removes it', async ({ app, page }) => {
  await app.importFiles([await createEpub({ title: 'Earlier' })]);
  await openBackupScreen(app);
  await app.getButton(/^Back up to your drive/).click();
  await page.getByText('Backup saved').waitFor();
  await page.reload();
  await app.importFiles([await createEpub({ title: 'Later' })]);
  await openBackupScreen(app);
  await app.getButton('Restore from your drive').click();
  await page.getByRole('radio', { name: /^Replace/ }).click();
  await expect(page.getByRole('alert')).toContainText('Later');
  await expectAccessibleScreen(page, 'Restore');
  await app.getButton('Replace my library').click();
  await app.getButton('Done').click();
  await page.reload();
  await expect(app.getBookItems()).toHaveText([/Earlier/]);
});
