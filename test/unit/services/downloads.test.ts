import { createHash, randomBytes } from 'node:crypto';

import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { getAdapter } from '@/services/device';
import { cancelDownload, loadInterruptedDownloads, startDownload, useDownloads } from '@/services/downloads';
import { CHUNK_BYTES } from '@/services/downloads/downloadFile';

import { sendRange, startFileMirror } from '../../support/fileMirror';
import { setUpTemporaryLibrary } from '../../support/library';

setUpTemporaryLibrary();

const computeSha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');
const CONTENT = randomBytes(CHUNK_BYTES + 1000);
const SECOND_RANGE = `bytes=${CHUNK_BYTES}-${2 * CHUNK_BYTES - 1}`;

let mirror;
let handleRequest;

const serveContent = (request, response) => sendRange(request, response, CONTENT);
const getState = () => useDownloads.getState().item;
const getInstalledHash = () => getAdapter('files').hashFile('installed');

function createRequest(fileOverrides = {}) {
  return {
    id: 'item',
    sizeBytes: CONTENT.length,
    files: [{ url: `${mirror.url}/file`, name: 'file', sha256: computeSha256(CONTENT), ...fileOverrides }],
    installFiles: (directory) => getAdapter('files').movePath(`${directory}/file`, 'installed'),
  };
}

async function downloadFirstChunkOnly() {
  handleRequest = (request, response) =>
    request.headers.range === SECOND_RANGE ? response.destroy() : serveContent(request, response);
  await startDownload(createRequest());
  handleRequest = serveContent;
  mirror.requestedRanges.length = 0;
}

beforeEach(async () => {
  vi.spyOn(console, 'warn').mockImplementation(() => undefined);
  handleRequest = serveContent;
  mirror = await startFileMirror((request, response) => handleRequest(request, response));
});

afterEach(() => {
  vi.useRealTimers();
  mirror.stopServer();
});

test('installs a file that spans several chunks', async () => {
  expect(await startDownload(createRequest())).toBe(true);
  expect(await getInstalledHash()).toBe(computeSha256(CONTENT));
});

test('reports progress, then installation, then no state', async () => {
  const states = [];
  const unsubscribe = useDownloads.subscribe(() => states.push(getState()));
  await startDownload(createRequest());
  unsubscribe();
  expect(states.slice(-3)).toEqual([
    { status: 'downloading', fraction: 0.99 },
    { status: 'installing' },
    undefined,
  ]);
});

test('reports the progress of a file of unknown size that fits in one chunk', async () => {
  handleRequest = (_request, response) =>
    response.writeHead(206, { 'Content-Length': 4, 'Content-Range': 'bytes 0-3/4' }).write('ab');
  void startDownload({ ...createRequest(), sizeBytes: undefined });
  await expect.poll(getState).toEqual({ status: 'downloading', fraction: 0.5 });
  await cancelDownload('item');
});

test('follows a redirect', async () => {
  handleRequest = (request, response) =>
    request.url === '/file'
      ? response.writeHead(302, { Location: '/moved' }).end()
      : serveContent(request, response);
  expect(await startDownload(createRequest())).toBe(true);
});

test('resumes after a dropped connection without repeating the stored chunk', async () => {
  await downloadFirstChunkOnly();
  expect(await startDownload(createRequest())).toBe(true);
  expect(mirror.requestedRanges).toEqual([SECOND_RANGE]);
});

test('marks a partial download as interrupted after a restart', async () => {
  await downloadFirstChunkOnly();
  useDownloads.setState({}, true);
  await loadInterruptedDownloads();
  expect(getState()).toEqual({ status: 'failed', reason: 'interrupted' });
});

test('replaces the partial file when the server ignores Range', async () => {
  await downloadFirstChunkOnly();
  handleRequest = (_, response) => response.end(CONTENT);
  expect(await startDownload(createRequest())).toBe(true);
});

test('restarts when the remote file changed since the stored chunk', async () => {
  await downloadFirstChunkOnly();
  const newContent = randomBytes(CONTENT.length);
  handleRequest = (request, response) => sendRange(request, response, newContent);
  await startDownload(createRequest({ sha256: undefined }));
  expect(await getInstalledHash()).toBe(computeSha256(newContent));
});

test('does not install a file with the wrong checksum', async () => {
  await startDownload(createRequest({ sha256: computeSha256('other') }));
  expect(getState()).toEqual({ status: 'failed', reason: 'corrupt' });
  expect(await getAdapter('files').hasPath('installed')).toBe(false);
});

test('fails as refused on an error status', async () => {
  handleRequest = (_, response) => response.writeHead(403).end('Forbidden');
  await startDownload(createRequest());
  expect(getState()).toEqual({ status: 'failed', reason: 'refused' });
});

test('fails as interrupted when the server stalls', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  handleRequest = () => vi.advanceTimersByTime(30_000);
  await startDownload(createRequest());
  expect(getState()).toEqual({ status: 'failed', reason: 'interrupted' });
});

test('sends no request when free space is below twice the size', async () => {
  vi.spyOn(getAdapter('files'), 'getFreeBytes').mockResolvedValue(2 * CONTENT.length - 1);
  await startDownload(createRequest());
  expect(getState()).toEqual({ status: 'failed', reason: 'lowStorage' });
  expect(mirror.requestedRanges).toEqual([]);
});

test('fails as offline without a connection', async () => {
  vi.spyOn(getAdapter('network'), 'isOnline').mockResolvedValue(false);
  await startDownload(createRequest());
  expect(getState()).toEqual({ status: 'failed', reason: 'offline' });
});

test('deletes the partial files of a canceled download', async () => {
  handleRequest = (request, response) =>
    request.headers.range !== SECOND_RANGE && serveContent(request, response);
  void startDownload(createRequest());
  await vi.waitUntil(() => mirror.requestedRanges.includes(SECOND_RANGE), { timeout: 10_000 });
  await cancelDownload('item');
  expect(getState()).toBeUndefined();
  expect(await getAdapter('files').getSize('downloads')).toBe(0);
});
