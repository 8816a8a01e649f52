import { createEpub } from '../support/books';
import { test as baseTest, expect } from './fixtures';
import { expectAccessibleScreen } from './support/accessibility';
import { startAppWithVoiceMirror } from './support/voiceMirror';

const test = baseTest.extend({
  appUrl: [
    async ({ browserName: _browserName }, provideFixture) => {
      const { url, stopServer } = await startAppWithVoiceMirror();
      await provideFixture(url);
      stopServer();
    },
    { scope: 'worker' },
  ],
  context: async ({ context }, provideFixture) => {
    // Records the handlers that the system's media controls call.
    await context.addInitScript(() => {
      window.mediaActions = {};
      navigator.mediaSession.setActionHandler = (action, handler) => (window.mediaActions[action] = handler);
    });
    await provideFixture(context);
  },
});

const PLAYBACK_TIMEOUT = { timeout: 40_000 };
const CHAPTERS = [
  '<p>The ferry was late. The keeper waited.</p>',
  '<p>The fog lifted.</p>',
  `<p>The village woke.</p><p>${'The tide came in over the sand and went out again. '.repeat(200)}</p>`,
];

function setPageHidden(page, isHidden) {
  return page.evaluate((hidden) => {
    Object.defineProperty(document, 'visibilityState', {
      value: hidden ? 'hidden' : 'visible',
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, isHidden);
}

async function openVoicesScreen(app) {
  await app.page.getByRole('tab', { name: 'Settings' }).click();
  await app.getButton(/^Voices Natural/).click();
}

async function installVoice(app) {
  await openVoicesScreen(app);
  await app.getButton('Download Kathleen').click();
  await app.getButton('Delete Kathleen').waitFor(PLAYBACK_TIMEOUT);
}

test('reads aloud offline and hidden, pauses from the media session and catches up @check-6', async ({
  app,
  page,
  context,
}) => {
  await app.importFiles([await createEpub({ chapters: CHAPTERS })]);
  await installVoice(app);
  await app.getButton('Back').click();
  await page.getByRole('tab', { name: 'Library' }).click();
  await context.setOffline(true);
  await app.openBook();
  await app.pressReaderButton('Listen');
  await setPageHidden(page, true);
  await expect
    .poll(() => page.evaluate(() => navigator.mediaSession.metadata?.artist), PLAYBACK_TIMEOUT)
    .toBe('Chapter 3');
  await page.evaluate(() => window.mediaActions.pause());
  await expect(app.getButton('Play')).toBeVisible();
  expect(await app.getVisibleText()).toContain('The ferry was late.');
  await setPageHidden(page, false);
  await expect.poll(() => app.getVisibleText()).toContain('The village woke.');
});

test('returns to the spoken sentence after the user turns away from it', async ({ app }) => {
  await app.importFiles([await createEpub()]);
  await app.openBook();
  await app.pressReaderButton('Listen');
  await app.getButton('Download Kathleen').click();
  await app.getButton('Pause').click(PLAYBACK_TIMEOUT);
  await expectAccessibleScreen(app.page, 'Read-aloud bar');
  await app.turnPages(2);
  await app.getButton('Back to the voice').click();
  await expect.poll(() => app.getVisibleText()).toContain('c1p0w0');
});

test('offers Retry for a voice archive with the wrong checksum', async ({ app }) => {
  await openVoicesScreen(app);
  await app.getButton('Download LibriTTS').click();
  await expect(app.getButton('Retry downloading LibriTTS')).toBeVisible(PLAYBACK_TIMEOUT);
});

test('disables voice downloads while offline', async ({ app, page, context }) => {
  await openVoicesScreen(app);
  await context.setOffline(true);
  await expect(page.getByText('Downloading a voice needs a connection.')).toBeVisible();
  await expect(app.getButton('Download Kathleen')).toBeDisabled();
  await expectAccessibleScreen(page, 'Voices');
});
