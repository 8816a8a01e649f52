import { sqlite } from '@/platform/sqlite';

async function openNotesDatabase() {
  const connection = await sqlite.openConnection('notes.db');
  await connection.executeScript(`
    CREATE TABLE notes (id INTEGER PRIMARY KEY, text TEXT);
    INSERT INTO notes VALUES (1, 'first'), (2, NULL);
  `);
  return connection;
}

test('queryRows returns rows as objects', async () => {
  const connection = await openNotesDatabase();

  expect(await connection.queryRows('SELECT * FROM notes')).toEqual([
    { id: 1, text: 'first' },
    { id: 2, text: null },
  ]);
});

test('queryRows binds positional parameters', async () => {
  const connection = await openNotesDatabase();

  const rows = await connection.queryRows('SELECT ? AS text, ? AS number, ? AS absent', ["it's", 1.5, null]);

  expect(rows).toEqual([{ text: "it's", number: 1.5, absent: null }]);
});

test('queryRows rejects a constraint violation', async () => {
  const connection = await openNotesDatabase();

  await expect(connection.queryRows('INSERT INTO notes (id) VALUES (1)')).rejects.toThrow('UNIQUE');
});

test('a write persists after the connection is closed', async () => {
  const connection = await openNotesDatabase();
  await connection.queryRows('DELETE FROM notes WHERE id = ?', [2]);
  await connection.closeConnection();

  const newConnection = await sqlite.openConnection('notes.db');

  expect(await newConnection.queryRows('SELECT id FROM notes')).toEqual([{ id: 1 }]);
});
