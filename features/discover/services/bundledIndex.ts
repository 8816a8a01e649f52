import type { CatalogueItem, Subject } from './catalogue';

/** Project Gutenberg's terms direct apps to a mirror for files and images. */
const MIRROR_URL = process.env.EXPO_PUBLIC_GUTENBERG_MIRROR_URL ?? 'https://gutenberg.pglaf.org';

type Description = [title: string, author: string, language: string, subjects: Subject[]];
/** `isTextOnly` selects the edition without images. */
type GutenbergRow = [bookNumber: number, ...Description, isTextOnly?: true];
type ArchiveRow = [identifier: string, ...Description, pdfFileName: string];

function parseDescription([, title, author, language, subjects]: GutenbergRow | ArchiveRow) {
  const allSubjects: Subject[] = subjects.includes('comics') ? subjects : [...subjects, 'classics'];
  return { title, author, language, subjects: allSubjects };
}

function parseGutenbergRow(row: GutenbergRow): CatalogueItem {
  const { 0: bookNumber, 5: isTextOnly } = row;
  const urlPrefix = `${MIRROR_URL}/cache/epub/${bookNumber}/pg${bookNumber}`;
  return {
    ...parseDescription(row),
    id: `pg-${bookNumber}`,
    format: 'epub',
    coverUrl: `${urlPrefix}.cover.medium.jpg`,
    fileUrl: `${urlPrefix}${isTextOnly ? '' : '-images'}.epub`,
    pageUrl: `https://www.gutenberg.org/ebooks/${bookNumber}`,
    publisher: 'Project Gutenberg',
  };
}

function parseArchiveRow(row: ArchiveRow): CatalogueItem {
  const { 0: identifier, 5: pdfFileName } = row;
  return {
    ...parseDescription(row),
    id: `ia-${identifier}`,
    format: 'pdf',
    coverUrl: `https://archive.org/services/img/${identifier}`,
    fileUrl: `https://archive.org/download/${identifier}/${pdfFileName}`,
    pageUrl: `https://archive.org/details/${identifier}`,
    publisher: 'Internet Archive',
  };
}

export function listBundledItems(): CatalogueItem[] {
  // Required here, so that the index is not evaluated at startup.
  const index: { gutenberg: GutenbergRow[]; archive: ArchiveRow[] } = require('../data/catalogue.json');
  return [...index.gutenberg.map(parseGutenbergRow), ...index.archive.map(parseArchiveRow)];
}
