import fs from 'node:fs';

import { createNodeFileStore } from '@/dev/node/nodeFileStore';
import { files as phoneFiles } from '@/platform/files';

import { convertUriToPath, createCachedFile, documentDirectory } from './support/sandbox';

// Unit tests run on the Node implementation, so one contract holds both.
describe.each([
  ['phone', phoneFiles],
  ['Node', createNodeFileStore(documentDirectory)],
])('the %s FileStore', (_name, files) => {
  test('writeFile creates missing parent directories', async () => {
    await files.writeFile('a/b/c.txt', 'akwụkwọ');

    expect(await files.readText('a/b/c.txt')).toBe('akwụkwọ');
  });

  test('writeFile replaces an existing file', async () => {
    await files.writeFile('file', 'long content');
    await files.writeFile('file', new Uint8Array([104, 105]));

    expect(await files.readText('file')).toBe('hi');
  });

  test('writeFile appends decoded base64', async () => {
    await files.writeFile('file', 'ab');
    await files.writeFile('file', 'Y2Q=', { encoding: 'base64', append: true });

    expect(await files.readText('file')).toBe('abcd');
  });

  test.each(['a b', '100%', 'a%20b', 'a#b', 'a?b', 'a[1]|b', '第一章'])(
    'preserves the name "%s"',
    async (name) => {
      await files.writeFile(`${name}/${name}`, 'content');

      expect(await files.listDirectory(name)).toEqual([{ name, isDirectory: false }]);
    },
  );

  test('getUri percent-encodes the path', async () => {
    await files.writeFile('a b/100% #1 é.txt', 'content');

    expect(fs.readFileSync(convertUriToPath(files.getUri('a b/100% #1 é.txt')), 'utf8')).toBe('content');
  });

  test('getUri ends with a slash for the root', () => {
    expect(files.getUri('')).toMatch(/^file:\/\/\/.+\/$/);
  });

  test('readBytes returns the requested range', async () => {
    await files.writeFile('file', new Uint8Array([0, 1, 2, 3]));

    expect([...(await files.readBytes('file', 1, 2))]).toEqual([1, 2]);
  });

  test('readBytes stops at the end of the file', async () => {
    await files.writeFile('file', new Uint8Array([0, 1, 2, 3]));

    expect([...(await files.readBytes('file', 3, 10))]).toEqual([3]);
  });

  test.each([
    ['directory/file', true],
    ['directory', true],
    ['missing', false],
  ])('hasPath("%s") is %s', async (path, expected) => {
    await files.writeFile('directory/file', '');

    expect(await files.hasPath(path)).toBe(expected);
  });

  test.each([
    ['directory/first', 3],
    ['directory', 5],
    ['missing', 0],
  ])('getSize("%s") is %d', async (path, expectedSize) => {
    await files.writeFile('directory/first', 'abc');
    await files.writeFile('directory/nested/second', 'de');

    expect(await files.getSize(path)).toBe(expectedSize);
  });

  test('getFreeBytes returns a positive byte count', async () => {
    expect(await files.getFreeBytes()).toBeGreaterThan(0);
  });

  test('listDirectory identifies a subdirectory', async () => {
    await files.writeFile('directory/nested/file', '');

    expect(await files.listDirectory('directory')).toEqual([{ name: 'nested', isDirectory: true }]);
  });

  test('listDirectory returns no entries for a missing directory', async () => {
    expect(await files.listDirectory('missing')).toEqual([]);
  });

  test.each(['copyFile', 'movePath'])('%s replaces an existing file', async (method) => {
    await files.writeFile('source', 'new');
    await files.writeFile('destination', 'old');

    await files[method]('source', 'destination');

    expect(await files.readText('destination')).toBe('new');
  });

  test.each([
    [0, 2, '01'],
    [2, 3, '234'],
    [4, 10, '45'],
  ])('copyRange at offset %d with length %d copies "%s"', async (offset, length, expectedText) => {
    await files.writeFile('100% source', '012345');

    await files.copyRange('100% source', 'ranges/range #1', offset, length);

    expect(await files.readText('ranges/range #1')).toBe(expectedText);
  });

  test('copyFromUri copies a file from outside the storage root', async () => {
    await files.copyFromUri(createCachedFile('My book #1.epub', 'content'), 'staging/source');

    expect(await files.readText('staging/source')).toBe('content');
  });

  test('movePath renames a directory into a missing parent', async () => {
    await files.writeFile('staging/id/book', 'content');

    await files.movePath('staging/id', 'books/id');

    expect(await files.readText('books/id/book')).toBe('content');
    expect(await files.hasPath('staging/id')).toBe(false);
  });

  test('movePath rejects an existing destination directory', async () => {
    await files.writeFile('source/file', '');
    await files.writeFile('destination/file', '');

    await expect(files.movePath('source', 'destination')).rejects.toThrow();
  });

  test('movePath rejects a missing source', async () => {
    await expect(files.movePath('missing', 'destination')).rejects.toThrow();
  });

  test('deletePath deletes a directory tree', async () => {
    await files.writeFile('directory/nested/file', '');

    await files.deletePath('directory');

    expect(await files.hasPath('directory')).toBe(false);
  });

  test('deletePath accepts a missing path', async () => {
    await expect(files.deletePath('missing')).resolves.toBeUndefined();
  });

  test('hashFile returns the SHA-256 digest in hexadecimal', async () => {
    await files.writeFile('file', 'abc');

    expect(await files.hashFile('file')).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });
});
