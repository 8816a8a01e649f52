import { pathToFileURL } from 'node:url';

import { openDatabase, type Database } from '@/services/database/connection';
import { getAdapter } from '@/services/device';

/** Installs and opens the built English dictionary without Metro's asset system. */
export async function openBuiltWordnet(): Promise<Database> {
  await getAdapter('files').copyFromUri(pathToFileURL('assets/generated/wordnet.zip').href, 'wordnet.zip');
  await getAdapter('archives').extractEntries('wordnet.zip', 'wordnet');
  await getAdapter('sqlite').installDatabase('wordnet/wordnet.db', 'wordnet.db');
  return openDatabase('wordnet.db');
}
