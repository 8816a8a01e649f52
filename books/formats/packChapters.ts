import { hasVisibleContent } from '@/books/writer/contentModel';
import type { DocumentChapter } from '@/books/writer/document';
import { createElement, getTextLength } from '@/books/xml/markupTree';

/** Above this count, extracting and preparing a file costs more than processing its text. */
const MAX_UNPACKED_CHAPTER_COUNT = 500;
/** In characters. A file of this length is one section of the usual size. */
const MAX_PACKED_LENGTH = 32_000;

/** A chapter loses its `<body>` in a shared file, so neither may have attributes. */
function canShareFile(first: DocumentChapter, second: DocumentChapter): boolean {
  return (
    [first, second].every(({ body }) => Object.keys(body.attributes).length === 0) &&
    first.stylesheets?.join() === second.stylesheets?.join()
  );
}

/** Makes the short chapters of a book with very many share files. Each chapter still starts a page. */
export function packChapters(chapters: readonly DocumentChapter[]): readonly DocumentChapter[] {
  if (chapters.length <= MAX_UNPACKED_CHAPTER_COUNT) return chapters;
  const files: DocumentChapter[] = [];
  let fileLength = 0;
  for (const chapter of chapters) {
    const file = files.at(-1);
    const chapterLength = getTextLength(chapter.body);
    if (file && fileLength + chapterLength <= MAX_PACKED_LENGTH && canShareFile(file, chapter)) {
      // Reading systems lay out pages as columns.
      const startsPage = hasVisibleContent(file.body) && hasVisibleContent(chapter.body);
      const style = startsPage ? 'break-before:column' : undefined;
      file.body.children.push(createElement('section', { style }, chapter.body.children));
      fileLength += chapterLength;
    } else {
      files.push(chapter);
      fileLength = chapterLength;
    }
  }
  return files;
}
