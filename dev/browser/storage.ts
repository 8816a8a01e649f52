import { wrap } from 'comlink';

import type { Device } from '@/services/device';
import type { FileStore } from '@/services/device/files';
import type { Sqlite } from '@/services/device/sqlite';

import { getFileUrl } from './fileUrls';
import type { StorageApi } from './workers/storage';

export async function startFileServer(): Promise<void> {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) return;
  const controllerChange = new Promise((resolve) =>
    serviceWorker.addEventListener('controllerchange', resolve),
  );
  await serviceWorker.register('/file-server.js', { type: 'module' });
  (await serviceWorker.ready).active?.postMessage('claim');
  await controllerChange;
}

function connectWorker<Api>(name: string): Api {
  return wrap(new Worker(`/generated/${name}.js`, { type: 'module' })) as Api;
}

export function createStorageAdapters(): Pick<Device, 'files' | 'archives' | 'sqlite'> {
  const { files, archives } = connectWorker<StorageApi>('storage');
  return {
    // `getUri` is synchronous, so it cannot be forwarded to the worker.
    files: new Proxy(files, {
      get: (target, name: keyof FileStore) => (name === 'getUri' ? getFileUrl : target[name]),
    }),
    archives,
    sqlite: connectWorker<Sqlite>('sqlite'),
  };
}
