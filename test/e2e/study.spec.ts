import { readFile } from 'node:fs/promises';

import { imageMeta } from 'image-meta';

import { readMarkedText, selectWords } from '@/dev/automation/selection';

import { getValidKey, startAiServer } from '../support/aiServer';
import { createEpub, createPdf } from '../support/books';
import { expect, test as baseTest } from './fixtures';
import { expectAccessibleScreen } from './support/accessibility';

const PAGES = ['The keeper Adaeze went down to the harbour.', 'Later Adaeze found the compass.'];
const BOOK_FACTORIES = {
  EPUB: () => createEpub({ chapters: PAGES.map((text) => `<p>${text}</p>`) }),
  PDF: () => createPdf({ pages: PAGES }),
};

const test = baseTest.extend({
  aiServer: async ({ app, appUrl }, provideFixture) => {
    const server = await startAiServer();
    await app.page.goto(`${appUrl}?aiPort=${new URL(server.url).port}`);
    await provideFixture(server);
    server.stopServer();
  },
});

async function openTestBook(app, format = 'EPUB') {
  await app.importFiles([await BOOK_FACTORIES[format]()]);
  await app.openBook();
  await expect.poll(() => app.getVisibleText()).toContain('keeper');
}

async function selectProvider(app, providerName, apiKey) {
  await app.getButton(/^Who answers/).click();
  await app.page.getByRole('radio', { name: providerName }).click();
  await app.page.getByLabel('API key', { exact: true }).fill(apiKey);
  await app.getButton('Save').click();
}

for (const format of Object.keys(BOOK_FACTORIES)) {
  test(`Define shows the entry of an irregular form (${format})`, async ({ app, page }) => {
    await openTestBook(app, format);

    await selectWords(page, 'went', 'went');
    await app.getButton('Define').click();

    await expect(page.getByRole('heading', { name: 'go', exact: true })).toBeVisible({ timeout: 30_000 });
    await expectAccessibleScreen(page, 'Dictionary');
  });
}

test('a mention opens at its passage', async ({ app, page }) => {
  await openTestBook(app);
  await app.turnPages(1);

  await selectWords(page, 'Adaeze', 'Adaeze');
  await app.getButton('Mentions').click();
  await page.getByTestId('search-match').first().click();

  await expect.poll(() => app.getVisibleText()).toContain('keeper');
});

test('a shared quote card is a 1080×1350 PNG', async ({ app, page }) => {
  await openTestBook(app);
  await selectWords(page, 'keeper', 'harbour');
  await app.getButton('Quote').click();
  await expectAccessibleScreen(page, 'Quote card');

  const [download] = await Promise.all([page.waitForEvent('download'), app.getButton('Share').click()]);

  expect(imageMeta(await readFile(await download.path()))).toMatchObject({
    type: 'png',
    width: 1080,
    height: 1350,
  });
});

test('a result of the library search opens at its passage', async ({ app, page }) => {
  await app.importFiles([await BOOK_FACTORIES.EPUB()]);

  await page.getByRole('searchbox').fill('compass');
  await page.getByTestId('search-match').click();

  await expect.poll(() => app.getVisibleText()).toContain('compass');
  await expect.poll(() => readMarkedText(page, 'passage')).toBe('compass');
});

test('@check-10 each provider rejects an invalid key', async ({ app, page, aiServer }) => {
  await app.importFiles([await BOOK_FACTORIES.EPUB()]);
  await app.getBookItems().click({ delay: 900 });
  await app.getButton('Ask AI').click();

  for (const [index, providerName] of ['Gemini', 'OpenAI', 'Anthropic', 'DeepSeek'].entries()) {
    await selectProvider(app, providerName, 'invalid-test-key');
    await app.getButton('Summarise whole book').click();
    await app.getButton('Send').click();

    await expect(page.getByText('Key rejected')).toHaveCount(index + 1);
    expect(aiServer.requests[index].providerId).toBe(providerName.toLowerCase());
  }
});

test('an answer is drawn as text, and its citation opens the book', async ({ app, page, aiServer }) => {
  aiServer.answerText = '<b>Bold</b> <img src="missing.png"> [1]';
  await openTestBook(app);
  await app.turnPages(1);
  await selectWords(page, 'compass', 'compass');
  await app.getButton('Ask AI').click();
  await selectProvider(app, 'OpenAI', getValidKey('openai'));

  await page.getByRole('textbox', { name: 'Your question' }).fill('Which keeper went to the harbour?');
  await app.getButton('Ask').click();
  await app.getButton('Send').click();

  await expect(page.getByTestId('answer')).toHaveText(aiServer.answerText);
  await expectAccessibleScreen(page, 'AI Assistant');
  await page.getByTestId('citation').click();
  await expect.poll(() => app.getVisibleText()).toContain('keeper');
});
