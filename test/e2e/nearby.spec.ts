import { AppDriver } from '@/dev/automation/appDriver';

import { createEpub } from '../support/books';
import { expect, test } from './fixtures';
import { expectAccessibleScreen } from './support/accessibility';

async function openShareScreen(app) {
  await app.importFiles([await createEpub()]);
  await app.getButton('Details of Test Book').click();
  await app.getButton('Share').click();
}

async function showCode(app) {
  await openShareScreen(app);
  await app.page.getByRole('checkbox', { name: 'I’m allowed to share this book' }).click();
  await app.getButton('Show the code').click();
  await app.page.getByRole('timer').waitFor();
}

async function pasteCode(app, text) {
  await app.getButton('Receive a book').click();
  await app.getButton('Paste a code').click();
  await app.page.getByRole('textbox', { name: 'Sender’s code' }).fill(text);
  await app.getButton('Connect').click();
}

/** Runs in the page. Replaces the camera with a video of the PNG image `base64`. */
function installFakeCamera(base64) {
  navigator.mediaDevices.getUserMedia = async () => {
    const image = Object.assign(new Image(), { src: `data:image/png;base64,${base64}` });
    await image.decode();
    const canvas = Object.assign(document.createElement('canvas'), {
      width: image.width,
      height: image.height,
    });
    setInterval(() => canvas.getContext('2d').drawImage(image, 0, 0), 100);
    return canvas.captureStream();
  };
}

test('@check-11 a second profile scans the sender’s screen and receives the book', async ({
  app,
  page,
  browser,
  appUrl,
}) => {
  await showCode(app);
  const receiverPage = await browser.newPage();
  await receiverPage.addInitScript(installFakeCamera, (await page.screenshot()).toString('base64'));
  await receiverPage.goto(appUrl);
  const receiver = new AppDriver(receiverPage);

  await receiver.getButton('Receive a book').click();
  await expect(receiverPage.getByRole('dialog', { name: 'Receive this book?' })).toContainText(
    /Test Book.*kB/,
  );
  await receiver.getButton('Add to my library').click();
  await expect(page.getByRole('heading', { name: 'Book sent' })).toBeVisible();
  await receiver.getButton('Read').click();
  await expect.poll(() => receiver.getVisibleText()).toContain('Chapter 1');
  await receiver.closeBook();
  await receiver.getButton('Details of Test Book').click();
  await expect(receiverPage.getByRole('dialog')).toContainText('A nearby phone');
  await receiverPage.close();
});

test('leaving the Share screen makes the sender unreachable', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await showCode(app);
  await app.getButton('Copy code').click();
  await page.getByText('Code copied').waitFor();
  await app.getButton('Back').click();
  await pasteCode(app, await page.evaluate(() => navigator.clipboard.readText()));
  await expect(page.getByRole('dialog')).toContainText('Connect both devices to the same network');
});

test('an expired code can be replaced', async ({ app, page }) => {
  await showCode(app);
  await page.clock.setFixedTime(Date.now() + 10 * 60_000);
  await page.getByRole('heading', { name: 'This code has expired' }).waitFor();
  await app.getButton('New code').click();
  await expect(page.getByRole('timer')).toHaveText('Expires in 10:00');
  await expectAccessibleScreen(page, 'Share');
});

test('without the camera permission, a pasted code is validated', async ({ app, page }) => {
  await pasteCode(app, 'not a code');
  await expect(page.getByText('Leafkeep can’t use the camera')).toBeAttached();
  await expect(page.getByRole('alert')).toHaveText('That isn’t a Leafkeep code.');
  await expectAccessibleScreen(page, 'Receive');
});

test('the system share sheet receives a file named after the book', async ({ app, page }) => {
  await openShareScreen(app);
  const download = page.waitForEvent('download');
  await app.getButton('Share with another app').click();
  expect((await download).suggestedFilename()).toBe('Test Book.epub');
});
