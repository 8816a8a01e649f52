import runtimeManifest from '@/assets/generated/runtime.json';
import runtimeArchive from '@/assets/generated/runtime.zip';
import { RUNTIME_ROOT } from '@/books/storageLayout';
import { installBundledArchive } from '@/services/bundledArchives';
import { getAdapter } from '@/services/device';
import { createPageHtml } from '@/services/pages/pageHtml';
import { createSingleFlight } from '@/utils/singleFlight';

const RUNTIME_DIRECTORY = `${RUNTIME_ROOT}/${runtimeManifest.hash}`;

const runSingleFlight = createSingleFlight<void>();

async function installRuntimeAssets(): Promise<void> {
  const files = getAdapter('files');
  if (await files.hasPath(RUNTIME_DIRECTORY)) return;
  await installBundledArchive(runtimeArchive, async (extractedDirectory) => {
    for (const pageName of ['converter', 'reader'] as const) {
      // The nonce is generated on the device, so that the author of a book cannot know it.
      await files.writeFile(
        `${extractedDirectory}/${pageName}.html`,
        createPageHtml(pageName, getAdapter('random').createUuid()),
      );
    }
    await files.deletePath(RUNTIME_ROOT);
    await files.movePath(extractedDirectory, RUNTIME_DIRECTORY);
  });
}

/** Returns the storage path of `fileName` in the bundled runtime archive, extracting it if its hash changed. */
export async function getRuntimeAssetPath(fileName: string): Promise<string> {
  await runSingleFlight(RUNTIME_DIRECTORY, installRuntimeAssets);
  return `${RUNTIME_DIRECTORY}/${fileName}`;
}
