import { Asset } from 'expo-asset';

import dataVersion from '@/assets/generated/espeakData.json';
import dataArchive from '@/assets/generated/espeakData.zip';
import { MODELS_ROOT, STAGING_ROOT } from '@/books/storageLayout';
import { getAdapter } from '@/services/device';
import { createSingleFlight } from '@/utils/singleFlight';

const DATA_ROOT = `${MODELS_ROOT}/espeak`;
const DATA_DIRECTORY = `${DATA_ROOT}/${dataVersion.hash}`;
const WORKING_DIRECTORY = `${STAGING_ROOT}/espeak`;

const runSingleFlight = createSingleFlight<void>();

async function extractDataArchive(): Promise<void> {
  const files = getAdapter('files');
  if (await files.hasPath(DATA_DIRECTORY)) return;
  const { localUri, uri } = await Asset.fromModule(dataArchive).downloadAsync();
  try {
    await files.copyFromUri(localUri ?? uri, `${WORKING_DIRECTORY}/data.zip`);
    await getAdapter('archives').extractEntries(`${WORKING_DIRECTORY}/data.zip`, `${WORKING_DIRECTORY}/data`);
    await files.deletePath(DATA_ROOT);
    await files.movePath(`${WORKING_DIRECTORY}/data`, DATA_DIRECTORY);
  } finally {
    await files.deletePath(WORKING_DIRECTORY);
  }
}

/** The archive is separate from the runtime archive, so that only users of a natural voice extract it. */
export async function readPhonemizerFile(name: string): Promise<Uint8Array> {
  await runSingleFlight(DATA_DIRECTORY, extractDataArchive);
  const files = getAdapter('files');
  const path = `${DATA_DIRECTORY}/${name}`;
  return files.readBytes(path, 0, await files.getSize(path));
}
