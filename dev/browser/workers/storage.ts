import { expose } from 'comlink';

import { createZipArchives } from '@/dev/shared/zipArchives';

import { openFile } from './opfs';
import { opfsFileStore } from './opfsFileStore';

const storageApi = { files: opfsFileStore, archives: createZipArchives(opfsFileStore, openFile) };

export type StorageApi = typeof storageApi;

expose(storageApi);
