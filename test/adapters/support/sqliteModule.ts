// The native module of expo-sqlite, on a WebAssembly build of SQLite.
import fs from 'node:fs';
import path from 'node:path';

import { Database } from 'node-sqlite3-wasm';

import { documentDirectory } from './sandbox';

class NativeDatabase {
  constructor(databasePath) {
    this.connection = new Database(databasePath);
  }

  async initAsync() {
    // This VFS requires exclusive locking for WAL mode. Foreign keys start disabled on a phone.
    this.connection.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA foreign_keys = OFF');
  }

  async execAsync(sql) {
    this.connection.exec(sql);
  }

  async prepareAsync(nativeStatement, sql) {
    nativeStatement.sql = sql;
  }

  async closeAsync() {
    this.connection.close();
  }
}

class NativeStatement {
  async runAsync({ connection }, paramsByIndex) {
    this.rows = connection.all(this.sql, Object.values(paramsByIndex));
    return { firstRowValues: Object.values(this.rows[0] ?? {}) };
  }

  async getColumnNamesAsync() {
    return Object.keys(this.rows[0] ?? {});
  }

  async getAllAsync() {
    return this.rows.slice(1).map((row) => Object.values(row));
  }

  async finalizeAsync() {}
}

export const sqliteModule = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: path.join(documentDirectory, 'SQLite'),
  ensureDatabasePathExistsAsync: async (databasePath) =>
    fs.mkdirSync(path.dirname(databasePath), { recursive: true }),
};
