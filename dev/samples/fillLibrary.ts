import { features } from '@/app/features';
import { importFiles } from '@/features/import/services/importSheet';
import { openLibraryDatabase } from '@/services/database';
import { installAdapters, type Device } from '@/services/device';
import { registerFeatures } from '@/services/features';

import { generateLibrary } from './generatedLibrary';

/** The output of buildSamples.ts. */
const SAMPLES_PATH = '/generated/samples';

/** Returns a query parameter and removes it from the address, so that a reload does not repeat its effect. */
function consumeQueryParameter(name: string): string | null {
  const url = new URL(location.href);
  const value = url.searchParams.get(name);
  if (value === null) return null;
  url.searchParams.delete(name);
  history.replaceState(history.state, '', url);
  return value;
}

/** Handles `?generate=N`. Call it before `startApp`. */
export async function generateRequestedBooks(device: Device): Promise<void> {
  const bookCount = Number(consumeQueryParameter('generate'));
  if (!bookCount) return;
  const status = document.createTextNode(`Generating ${bookCount} books…`);
  document.body.prepend(status);
  installAdapters(device);
  await openLibraryDatabase();
  await generateLibrary(bookCount);
  status.remove();
}

async function importSampleBooks(): Promise<void> {
  const fileNames: string[] = await (await fetch(`${SAMPLES_PATH}/index.json`)).json();
  await importFiles(
    fileNames.map((name, index) => ({
      uri: `${location.origin}${SAMPLES_PATH}/${index}.bin`,
      name,
      size: null,
    })),
  );
}

/** Handles `?samples`. Call it directly after `startApp`. */
export function importRequestedSamples(): void {
  if (consumeQueryParameter('samples') === null) return;
  registerFeatures([...features, { startupTasks: [importSampleBooks] }]);
}
