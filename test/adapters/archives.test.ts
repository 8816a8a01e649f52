import JSZip from 'jszip';

import { archives } from '@/platform/archives';
import { files } from '@/platform/files';

const ARCHIVE_PATH = 'staging/100% book.zip';

async function writeArchive(contentsByPath) {
  const zip = new JSZip();
  for (const [path, content] of Object.entries(contentsByPath)) zip.file(path, content);
  await files.writeFile(ARCHIVE_PATH, await zip.generateAsync({ type: 'uint8array' }));
}

test('listEntries returns files and omits directories', async () => {
  await writeArchive({ 'text/chapter.xhtml': 'abc' });

  expect(await archives.listEntries(ARCHIVE_PATH)).toEqual([
    { path: 'text/chapter.xhtml', size: 3, isEncrypted: false },
  ]);
});

test('listEntries rejects a file that is not an archive', async () => {
  await files.writeFile(ARCHIVE_PATH, 'plain text');

  await expect(archives.listEntries(ARCHIVE_PATH)).rejects.toThrow();
});

test.each(['a b.xhtml', '100%.css', 'a%20b.png', 'notes#1.xhtml', 'image[1].png', '文本/第一章.xhtml'])(
  'the FileStore reads the extracted entry "%s" at the same path',
  async (entryPath) => {
    await writeArchive({ [entryPath]: 'content' });

    await archives.extractEntries(ARCHIVE_PATH, 'output #1');

    expect(await files.readText(`output #1/${entryPath}`)).toBe('content');
  },
);

test.each([
  [['first'], ['first']],
  [['first', 'missing'], ['first']],
  [['missing'], []],
  [[], []],
])('extractEntries with entryPaths %j extracts %j', async (entryPaths, expectedNames) => {
  await writeArchive({ first: '1', second: '2' });

  await archives.extractEntries(ARCHIVE_PATH, 'output', entryPaths);

  expect((await files.listDirectory('output')).map(({ name }) => name)).toEqual(expectedNames);
});

test('extractEntries propagates the rejection of a path that escapes outputDirectory', async () => {
  await writeArchive({ '../outside': 'content' });

  await expect(archives.extractEntries(ARCHIVE_PATH, 'output')).rejects.toThrow('ERR_UNSAFE_PATH');
});
