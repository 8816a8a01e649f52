import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import path from 'node:path';

import { fetchDownloader } from '@/dev/shared/fetchDownloader';
import { createZipArchives } from '@/dev/shared/zipArchives';
import { installAdapters } from '@/services/device';

import { createNodeArchiveWriter } from './nodeArchiveWriter';
import { connectNodeConverter } from './nodeConverter';
import { createNodeFileStore } from './nodeFileStore';
import { createNodeInference } from './nodeInference';
import { createNodeLocalTransfer, loopbackAddresses, nodeCipher, nodeSockets } from './nodeNearby';
import { createNodeSqlite } from './nodeSqlite';

connectNodeConverter();

/** Installs the adapters that storage and import need, with `rootDirectory` as the storage root. */
export function installNodeAdapters(rootDirectory: string): void {
  const files = createNodeFileStore(rootDirectory);
  installAdapters({
    files,
    analytics: null,
    archives: createZipArchives(files, (storagePath) => openAsBlob(path.join(rootDirectory, storagePath))),
    archiveWriter: createNodeArchiveWriter(rootDirectory),
    sqlite: createNodeSqlite(path.join(rootDirectory, 'SQLite')),
    cipher: nodeCipher,
    localAddresses: loopbackAddresses,
    localTransfer: createNodeLocalTransfer(rootDirectory),
    sockets: nodeSockets,
    downloader: fetchDownloader,
    inference: createNodeInference(files),
    network: { isOnline: async () => true, addListener: () => () => undefined },
    random: { createUuid: randomUUID },
    lifecycle: { isForeground: () => true, addListener: () => () => undefined },
  });
}
