import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { expose, proxy } from 'comlink';

import { DATABASE_FILE_SUFFIXES, type SqlConnection, type SqlValue } from '@/services/device/sqlite';

import { openFile } from './opfs';

/** Each database needs slots for its file, its write-ahead log and a journal. */
const POOL_CAPACITY = 24;

const poolPromise = initializeSqlite().then((sqlite) =>
  sqlite.installOpfsSAHPoolVfs({ initialCapacity: POOL_CAPACITY }),
);

const sqliteApi = {
  async installDatabase(sourcePath: string, fileName: string): Promise<void> {
    const content = await (await openFile(sourcePath)).arrayBuffer();
    await (await poolPromise).importDb(`/${fileName}`, content);
  },
  async openConnection(fileName: string): Promise<SqlConnection> {
    const database = new (await poolPromise).OpfsSAHPoolDb(`/${fileName}`);
    // This VFS has no shared memory, so WAL mode requires exclusive locking.
    database.exec('PRAGMA locking_mode = EXCLUSIVE');
    return proxy({
      executeScript: async (sql: string) => void database.exec(sql),
      queryRows: async <Row>(sql: string, params?: SqlValue[]) =>
        database.selectObjects(sql, params?.length ? params : undefined) as Row[],
      closeConnection: async () => database.close(),
    });
  },
  async deleteDatabase(fileName: string): Promise<void> {
    const pool = await poolPromise;
    for (const suffix of DATABASE_FILE_SUFFIXES) pool.unlink(`/${fileName}${suffix}`);
  },
};

expose(sqliteApi);
