import { Asset } from 'expo-asset';

import { STAGING_ROOT } from '@/books/storageLayout';

import { getAdapter } from './device';

/** Extracts the bundled ZIP `assetId` into a temporary directory, from which `install` moves what it needs. */
export async function installBundledArchive(
  assetId: number,
  install: (extractedDirectory: string) => Promise<void>,
): Promise<void> {
  const files = getAdapter('files');
  const workingDirectory = `${STAGING_ROOT}/${getAdapter('random').createUuid()}`;
  const archivePath = `${workingDirectory}/archive.zip`;
  const extractedDirectory = `${workingDirectory}/content`;
  const { localUri, uri } = await Asset.fromModule(assetId).downloadAsync();
  try {
    await files.copyFromUri(localUri ?? uri, archivePath);
    await getAdapter('archives').extractEntries(archivePath, extractedDirectory);
    await install(extractedDirectory);
  } finally {
    await files.deletePath(workingDirectory);
  }
}
