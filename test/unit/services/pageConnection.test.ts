import { expect, test, vi } from 'vitest';

import { PageConnection } from '@/services/pages/pageConnection';
import { converterHostMethods, converterMethods } from '@/webview/converter/protocol';
import { PAGE_READY_MESSAGE } from '@/webview/shared/protocol';

const BOOK_ID = crypto.randomUUID();

function createReadyConnection(handlers = {}) {
  const connection = new PageConnection('converter', converterMethods, converterHostMethods, handlers);
  connection.receiveMessage(PAGE_READY_MESSAGE, vi.fn());
  return connection;
}

test.each(['books/id/book.epub', 'cache/../SQLite/library.db', '/cache/file'])(
  'a page cannot write to %s',
  (path) => {
    const writeFileChunk = vi.fn();
    const params = { path, writeId: 0, content: '', encoding: 'utf8', isFirst: true, isLast: true };
    createReadyConnection({ writeFileChunk }).receiveMessage(
      JSON.stringify({ type: 'call', id: 0, method: 'writeFileChunk', params }),
    );
    expect(writeFileChunk).not.toHaveBeenCalled();
  },
);

test('a result that violates its schema rejects the call', async () => {
  const connection = createReadyConnection();
  const call = connection.client.prepareEpub({ bookId: BOOK_ID });
  connection.receiveMessage(JSON.stringify({ type: 'result', id: 0, value: { pageCount: 'many' } }));
  await expect(call).rejects.toThrow('pageCount');
});

test('resetting the page rejects a pending call', async () => {
  const connection = createReadyConnection();
  const call = connection.client.prepareEpub({ bookId: BOOK_ID });
  connection.resetPage();
  await expect(call).rejects.toMatchObject({ code: 'pageTerminated' });
});
