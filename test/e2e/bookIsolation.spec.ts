import { startLoopbackServer } from '@/dev/automation/staticServer';
import { findReaderFrame } from '@/dev/automation/visibleText';

import { createEpub } from '../support/books';
import { expect, test } from './fixtures';

const SCRIPT = "document.body.append('executed')";

test('the scripts of a book do not run', async ({ app }) => {
  const chapter = `<p>Static</p><script>${SCRIPT}</script><script src="book.js"/><img src="data:image/png," alt="" onerror="${SCRIPT}"/>`;
  await app.importFiles([await createEpub({ chapters: [chapter], files: { 'OEBPS/book.js': SCRIPT } })]);
  await app.openBook();
  expect(await app.getVisibleText()).toBe('Static');
});

test('the content security policy blocks a script that reaches a section frame', async ({ app, page }) => {
  await app.importFiles([await createEpub()]);
  await app.openBook();
  const hasExecuted = await findReaderFrame(page)
    .childFrames()[0]
    .evaluate(() => {
      document.documentElement.append(
        Object.assign(document.createElement('script'), { textContent: 'window.hasExecuted = true' }),
      );
      return 'hasExecuted' in window;
    });
  expect(hasExecuted).toBe(false);
});

test('a book makes no network request', async ({ app }) => {
  const requestedUrls = [];
  const { url, stopServer } = await startLoopbackServer((request, response) => {
    requestedUrls.push(request.url);
    response.end();
  });
  const head = `<link rel="stylesheet" href="${url}/a.css"/><style>@import "${url}/b.css"; p { background: image-set("${url}/c.png" 1x) }</style>`;
  await app.importFiles([
    await createEpub({
      head,
      chapters: [`<p>First</p><img src="${url}/d.png"/><iframe src="${url}"/>`, '<p>Second</p>'],
    }),
  ]);
  await app.openBook();
  await app.turnPages(1);
  stopServer();
  expect(requestedUrls).toEqual([]);
});
