import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { CHUNK_BYTES } from '@/features/nearby/services/protocol';
import { receiveBook } from '@/features/nearby/services/receiveBook';
import { findSender } from '@/features/nearby/services/receiver';
import { startSending } from '@/features/nearby/services/sender';
import { getAdapter } from '@/services/device';
import { findBook, useBookStore } from '@/services/library/books';

import { createEpub } from '../../support/books';
import { importBook, setUpTemporaryLibrary } from '../../support/library';

// The feature's index also exports components, which Node cannot load.
vi.mock('@/features/import', () => import('@/features/import/services/importFile'));

setUpTemporaryLibrary();
afterEach(() => vi.useRealTimers());

const { signal } = new AbortController();
const epub = await createEpub({ files: { 'OEBPS/padding.bin': randomBytes(6.5 * CHUNK_BYTES) } });
const SHARED_BOOK = {
  title: 'Edited Title',
  author: 'Edited Author',
  language: 'ig',
  format: 'epub',
  filePath: 'sender/book.epub',
  coverPath: 'sender/cover.jpg',
  thumbnailPath: 'sender/thumbnail.jpg',
  isDrmFree: true,
  progress: 0.5,
  location: 'epubcfi(/6/4)',
};

async function startSender(bookOverrides = {}) {
  const files = getAdapter('files');
  await files.writeFile(SHARED_BOOK.filePath, epub.buffer);
  await files.writeFile(SHARED_BOOK.coverPath, 'edited cover');
  await files.writeFile(SHARED_BOOK.thumbnailPath, 'edited thumbnail');
  const states = [];
  const session = await startSending({ ...SHARED_BOOK, ...bookOverrides }, (state) => states.push(state));
  onTestFinished(session.stopSending);
  return { ...session, states };
}

async function receiveFromCode(code, onProgress = () => undefined) {
  const { book } = await receiveBook(await findSender(code, signal), { signal, onProgress });
  return findBook(book.id);
}

/** Forwards TCP traffic to the sender, records it, and drops every connection after `byteLimit` bytes. */
async function startProxy(code, byteLimit = Infinity) {
  const packets = [];
  let byteCount = 0;
  const proxy = createServer((client) => {
    const upstream = connect(code.port, '127.0.0.1');
    for (const socket of [client, upstream]) {
      socket.on('error', () => undefined);
      socket.on('data', (packet) => {
        packets.push(packet);
        byteCount += packet.length;
        if (byteCount > byteLimit) client.destroy();
      });
    }
    client.pipe(upstream).pipe(client);
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  onTestFinished(() => void proxy.close());
  return { proxyCode: { ...code, port: proxy.address().port }, packets };
}

describe('a complete transfer', () => {
  test('imports the identical file with the source nearby', async () => {
    const { code } = await startSender();
    expect(await receiveFromCode(code)).toMatchObject({ source: 'nearby', contentHash: code.sha256 });
  });

  test('applies the edited details', async () => {
    const book = await receiveFromCode((await startSender()).code);
    expect(book).toMatchObject({ title: 'Edited Title', author: 'Edited Author', language: 'ig' });
  });

  test('applies the edited cover', async () => {
    const book = await receiveFromCode((await startSender()).code);
    expect(await getAdapter('files').readText(book.coverPath)).toBe('edited cover');
    expect(await getAdapter('files').readText(book.thumbnailPath)).toBe('edited thumbnail');
  });

  test('offers no reading state', async () => {
    const decryptBytes = vi.spyOn(getAdapter('cipher'), 'decryptBytes');
    await findSender((await startSender()).code, signal);
    const json = new TextDecoder().decode(await decryptBytes.mock.results[0].value);
    expect(Object.keys(JSON.parse(json))).toEqual([
      'title',
      'author',
      'language',
      'format',
      'fileSizes',
      'receiptResource',
    ]);
  });

  test('reports progress on both sides', async () => {
    const { code, states } = await startSender();
    const fractions = [];
    await receiveFromCode(code, (fraction) => fractions.push(fraction));
    expect(fractions).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9].map((chunkCount) => chunkCount / 9));
    expect(states.map(({ status }) => status)).toEqual([...Array(9).fill('sending'), 'sent']);
  });

  test('keeps the details of a book that the library already has', async () => {
    const existingBook = await importBook(epub);
    expect(await receiveFromCode((await startSender()).code)).toEqual(existingBook);
  });

  test('succeeds when only one address of the code is reachable', async () => {
    const { code } = await startSender();
    const book = await receiveFromCode({ ...code, addresses: ['127.0.0.2', '127.0.0.1'] });
    expect(book.contentHash).toBe(code.sha256);
  });

  test('exposes no content, details, hash or key on the wire', async () => {
    const { code } = await startSender();
    const { proxyCode, packets } = await startProxy(code);
    await receiveFromCode(proxyCode);
    const traffic = Buffer.concat(packets);
    const secrets = ['Edited Title', 'edited cover', 'OEBPS/', code.sha256, code.key];
    expect(traffic.length).toBeGreaterThan(epub.buffer.length);
    expect(secrets.filter((secret) => traffic.includes(secret))).toEqual([]);
  });
});

describe('the sender', () => {
  test('refuses a book that is not DRM-free', async () => {
    await expect(startSender({ isDrmFree: false })).rejects.toMatchObject({ code: 'protected' });
  });

  test('does not start without a local address', async () => {
    vi.spyOn(getAdapter('localAddresses'), 'listAddresses').mockResolvedValue([]);
    await expect(startSender()).rejects.toMatchObject({ code: 'noNetwork' });
  });

  test.each([
    ['a wrong token', () => `/${randomUUID()}/offer`],
    ['the root path', () => '/'],
    ['a chunk past the end', (token) => `/${token}/book-7`],
    ['a file path', (token) => `/${token}/sender/book.epub`],
    ['a guessed receipt', (token) => `/${token}/${randomUUID()}`],
  ])('returns an empty 404 response for %s', async (_description, createPath) => {
    const { code } = await startSender();
    const response = await fetch(`http://127.0.0.1:${code.port}${createPath(code.token)}`);
    expect([response.status, await response.text()]).toEqual([404, '']);
  });

  test.each([
    ['a POST request', { method: 'POST' }],
    ['an oversized request head', { headers: { 'X-Padding': 'x'.repeat(5000) } }],
  ])('refuses %s', async (_description, options) => {
    const { code } = await startSender();
    expect((await fetch(`http://127.0.0.1:${code.port}/${code.token}/offer`, options)).status).toBe(404);
  });

  test('refuses a spent token', async () => {
    const { code } = await startSender();
    await receiveFromCode(code);
    await expect(findSender(code, signal)).rejects.toMatchObject({ code: 'expired' });
  });

  test('refuses the offer after ten minutes', async () => {
    const { code } = await startSender();
    vi.setSystemTime(Date.now() + 10 * 60_000);
    await expect(findSender(code, signal)).rejects.toMatchObject({ code: 'expired' });
  });

  test('refuses a transfer that is confirmed after the code expires', async () => {
    const { code } = await startSender();
    const sender = await findSender(code, signal);
    vi.setSystemTime(code.expiresAt);
    await expect(receiveBook(sender, { signal, onProgress() {} })).rejects.toMatchObject({ code: 'expired' });
  });

  test('finishes a transfer that is running when the code expires', async () => {
    const { code } = await startSender();
    vi.setSystemTime(code.expiresAt - 1000);
    const book = await receiveFromCode(code, () => vi.setSystemTime(code.expiresAt + 1000));
    expect(book.contentHash).toBe(code.sha256);
  });

  test('is unreachable after it stops', async () => {
    const { code, stopSending } = await startSender();
    stopSending();
    await expect(findSender(code, signal)).rejects.toMatchObject({ code: 'unreachable' });
  });
});

describe('the receiver', () => {
  test.each(['key', 'sha256'])('imports nothing when the %s of the code does not match', async (field) => {
    const { code } = await startSender();
    await expect(receiveFromCode({ ...code, [field]: '0'.repeat(64) })).rejects.toMatchObject({
      code: 'corrupt',
    });
    expect(useBookStore.getState().books).toEqual([]);
  });

  test('refuses a book that does not fit', async () => {
    const { code } = await startSender();
    vi.spyOn(getAdapter('files'), 'getFreeBytes').mockResolvedValue(CHUNK_BYTES);
    await expect(receiveFromCode(code)).rejects.toMatchObject({ code: 'lowStorage' });
  });

  test('imports nothing after a cancellation', async () => {
    const sender = await findSender((await startSender()).code, signal);
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(receiveBook(sender, options)).rejects.toThrow();
    expect(useBookStore.getState().books).toEqual([]);
  });
});

describe('a connection that is cut midway', () => {
  async function interruptTransfer() {
    const { code } = await startSender();
    const { proxyCode } = await startProxy(code, 5 * CHUNK_BYTES);
    await expect(receiveFromCode(proxyCode)).rejects.toMatchObject({ code: 'interrupted' });
    return code;
  }

  test('leaves no partial file', async () => {
    await interruptTransfer();
    await expect.poll(() => getAdapter('files').listDirectory('staging/nearby')).toEqual([]);
  });

  test('can be retried with the same code', async () => {
    const code = await interruptTransfer();
    expect((await receiveFromCode(code)).contentHash).toBe(code.sha256);
  });
});
