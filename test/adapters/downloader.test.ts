import fs from 'node:fs';

import { downloader } from '@/platform/downloader';
import { files } from '@/platform/files';
import { network } from '@/platform/network';

import { blobUtilModule } from './support/blobUtilModule';
import { networkModule } from './support/mediaModules';

function fetchFile(signal = new AbortController().signal) {
  return downloader.fetchFile({
    url: 'https://127.0.0.1/file',
    destinationPath: 'downloads/item/file',
    headers: { Range: 'bytes=0-3' },
    signal,
    onProgress() {},
  });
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
  await expect(fetchFile(controller.signal)).rejects.toThrow('canceled');
  expect(blobUtilModule.cancelRequest).toHaveBeenCalledTimes(1);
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
