import { strFromU8, unzipSync } from 'fflate';

import { detectFormat } from '@/books/detectFormat';
import { readDocument } from '@/books/formats/readDocument';
import { streamEpub } from '@/books/writer/streamEpub';
import { getPlainText, listElements, parseMarkup } from '@/books/xml/markupTree';

function readTocItems(list, depth) {
  return list.children.flatMap(({ children: [link, sublist] }) => [
    `${'  '.repeat(depth)}${getPlainText(link)}`,
    ...(sublist ? readTocItems(sublist, depth + 1) : []),
  ]);
}

/** Returns the parts of an EPUB from the writer. A label in `toc` is indented by two spaces per level. */
export function readWrittenEpub(bytes) {
  const files = unzipSync(bytes);
  const readText = (fileName) => strFromU8(files[`EPUB/${fileName}`]);
  const packageDocument = readText('package.opf');
  const readField = (name) => getPlainText(listElements(parseMarkup(packageDocument, 'xml'), name)[0]);
  const chapters = [...packageDocument.matchAll(/idref="(.*?)"/g)].map(
    ([, fileName]) => /<body[^>]*>(.*)<\/body>/s.exec(readText(fileName))?.[1],
  );
  return {
    files,
    readText,
    packageDocument,
    chapters,
    markup: chapters.join(''),
    metadata: {
      title: readField('dc:title'),
      author: readField('dc:creator'),
      language: readField('dc:language'),
    },
    toc: readTocItems(listElements(parseMarkup(readText('nav.xhtml'), 'xml'), 'ol')[0], 0),
  };
}

/** Detects and converts a file in memory. */
export async function convertBook(inputFile) {
  const { name, buffer } = await inputFile;
  const bytes = new Uint8Array(buffer);
  const contentsByPath = { source: bytes };
  const { format, entries } = await detectFormat({
    fileName: name,
    readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
    listEntries: async () =>
      Object.entries(unzipSync(bytes)).map(([path, content]) => {
        contentsByPath[`source/${path}`] = content;
        return { path, size: content.length, isEncrypted: false };
      }),
  });
  const source = { path: 'source', entries: entries ?? [], readFile: async (path) => contentsByPath[path] };
  const chunks = [];
  const book = await readDocument(format, source, { fileName: name, identifier: 'urn:test' });
  await streamEpub(book, async (chunk) => void chunks.push(chunk));
  return readWrittenEpub(Buffer.concat(chunks));
}
