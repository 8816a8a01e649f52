import fs from 'node:fs';

import { downloader } from '@/platform/downloader';
import { files } from '@/platform/files';
import { network } from '@/platform/network';

import { blobUtilModule } from './support/blobUtilModule';
import { networkModule } from './support/mediaModules';

function fetchFile(overrides = {}) {
  return downloader.fetchFile({
    url: 'https://127.0.0.1/file',
    destinationPath: 'downloads/item/file',
    headers: { Range: 'bytes=0-3' },
    signal: new AbortController().signal,
    onProgress() {},
    ...overrides,
  });
}

/** Redirects each URL that is a key of `locationsByUrl`, and answers any other with status 206. */
function mockRedirects(locationsByUrl) {
  blobUtilModule.fetchBlob.mockImplementation(
    ({ path }, _taskId, _method, url, _headers, _body, callback) => {
      const location = locationsByUrl[url];
      const info = location ? { status: 302, headers: { Location: location } } : { status: 206, headers: {} };
      setImmediate(() => callback(null, 'path', path, info));
    },
  );
}

function listRequests() {
  return blobUtilModule.fetchBlob.mock.calls.map(([config, , , url, headers]) => ({ config, url, headers }));
}

test('downloader stores the body and returns lower-case header names', async () => {
  blobUtilModule.fetchBlob.mockImplementationOnce(
    ({ path }, _taskId, _method, _url, _headers, _body, callback) => {
      fs.writeFileSync(path, 'body');
      setImmediate(() =>
        callback(null, 'path', path, { status: 206, headers: { 'Content-Range': 'bytes 0-3/9' } }),
      );
    },
  );
  expect(await fetchFile()).toEqual({ status: 206, headers: { 'content-range': 'bytes 0-3/9' } });
  expect(await files.readText('downloads/item/file')).toBe('body');
});

test('downloader cancels the native request when the signal aborts', async () => {
  const controller = new AbortController();
  blobUtilModule.fetchBlob.mockImplementationOnce(() => setImmediate(() => controller.abort()));
  await expect(fetchFile({ signal: controller.signal })).rejects.toThrow('canceled');
  expect(blobUtilModule.cancelRequest).toHaveBeenCalledTimes(1);
});

test('downloader sends no cleartext request', async () => {
  await expect(fetchFile({ url: 'http://127.0.0.1/file' })).rejects.toThrow('is not HTTPS');
  expect(listRequests()).toEqual([]);
});

test('downloader does not request the cleartext target of a redirect', async () => {
  mockRedirects({ 'https://127.0.0.1/file': 'http://127.0.0.1/file' });
  await expect(fetchFile()).rejects.toThrow('is not HTTPS');
  expect(listRequests()).toMatchObject([
    { url: 'https://127.0.0.1/file', config: { followRedirect: false } },
  ]);
});

test('downloader follows absolute and relative HTTPS redirects with the same headers', async () => {
  mockRedirects({ 'https://127.0.0.1/file': 'https://127.0.0.2/a/b', 'https://127.0.0.2/a/b': 'c?d=%2F' });
  expect((await fetchFile()).status).toBe(206);
  expect(listRequests().at(-1)).toMatchObject({
    url: 'https://127.0.0.2/a/c?d=%2F',
    headers: { Range: 'bytes=0-3' },
  });
});

test('downloader rejects a redirect loop', async () => {
  mockRedirects({ 'https://127.0.0.1/file': '/file' });
  await expect(fetchFile()).rejects.toThrow('more than 10 redirects');
});

test('downloader appends one file to another', async () => {
  await files.writeFile('partial', 'first ');
  await files.writeFile('chunk', 'second');
  await downloader.appendFile('chunk', 'partial');
  expect(await files.readText('partial')).toBe('first second');
});

test('network is online while Android has not yet validated the connection', async () => {
  networkModule.getNetworkStateAsync.mockResolvedValueOnce({ isConnected: true, isInternetReachable: false });
  expect(await network.isOnline()).toBe(true);
});

test('network reports a lost connection', () => {
  const listener = jest.fn();
  network.addListener(listener);
  networkModule.emit('onNetworkStateChanged', { isConnected: false });
  expect(listener).toHaveBeenCalledWith(false);
});
