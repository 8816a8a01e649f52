import { openLibraryDatabase } from '@/services/database';
import { installAdapters, type Device } from '@/services/device';

import { generateLibrary } from './generatedLibrary';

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
