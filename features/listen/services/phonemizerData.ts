import dataVersion from '@/assets/generated/espeakData.json';
import dataArchive from '@/assets/generated/espeakData.zip';
import { MODELS_ROOT } from '@/books/storageLayout';
import { installBundledArchive } from '@/services/bundledArchives';
import { getAdapter } from '@/services/device';
import { readFileBytes } from '@/services/readFileBytes';
import { createSingleFlight } from '@/utils/singleFlight';

const DATA_ROOT = `${MODELS_ROOT}/espeak`;
const DATA_DIRECTORY = `${DATA_ROOT}/${dataVersion.hash}`;

const runSingleFlight = createSingleFlight<void>();

async function extractDataArchive(): Promise<void> {
  const files = getAdapter('files');
  if (await files.hasPath(DATA_DIRECTORY)) return;
  await installBundledArchive(dataArchive, async (extractedDirectory) => {
    await files.deletePath(DATA_ROOT);
    await files.movePath(extractedDirectory, DATA_DIRECTORY);
  });
}

/** The archive is separate from the runtime archive, so that only users of a natural voice extract it. */
export async function readPhonemizerFile(name: string): Promise<Uint8Array> {
  await runSingleFlight(DATA_DIRECTORY, extractDataArchive);
  return readFileBytes(`${DATA_DIRECTORY}/${name}`);
}
