import { expect, onTestFinished, test, vi } from 'vitest';

import { listManifestOrigins } from '@/dev/helper/manifestOrigins';
import { startHelper } from '@/dev/helper/startHelper';

const PAGE_ORIGIN = 'http://localhost:8081';
const MANIFEST_URL = 'https://gutenberg.pglaf.org/cache/epub/84/pg84-images.epub';

/** The upstream transport is a fake, so no request leaves the process. */
async function requestRelay(url, headers = { Origin: PAGE_ORIGIN }) {
  const fetchUpstream = vi.fn(async () => new Response('body'));
  const helper = await startHelper([PAGE_ORIGIN], { allowedOrigins: listManifestOrigins(), fetchUpstream });
  onTestFinished(helper.stopServer);
  const response = await fetch(`${helper.url}/download?${new URLSearchParams({ url })}`, { headers });
  return {
    status: response.status,
    body: await response.text(),
    fetchCount: fetchUpstream.mock.calls.length,
  };
}

test('the helper relays a URL of a manifest', async () => {
  expect(await requestRelay(MANIFEST_URL)).toEqual({ status: 200, body: 'body', fetchCount: 1 });
});

test.each(['https://example.com/book.epub', MANIFEST_URL.replace('https', 'http')])(
  'the helper refuses to relay %s',
  async (url) => {
    expect(await requestRelay(url)).toEqual({ status: 403, body: '', fetchCount: 0 });
  },
);

test.each([{}, { Origin: 'http://localhost:9000' }])(
  'the helper refuses a request with the headers %j',
  async (headers) => {
    expect(await requestRelay(MANIFEST_URL, headers)).toEqual({ status: 403, body: '', fetchCount: 0 });
  },
);
