import type { BookManifest } from '@/books/manifest';
import { getAdapter } from '@/services/device';
import { createExportPath } from '@/services/exportPaths';
import { i18n } from '@/services/i18n';
import type { Book } from '@/services/library/books';
import { collapseWhitespace } from '@/utils/strings';

import type { AnnotationEntry } from '../store';
import { formatEntryCaption, groupEntries } from './annotationList';

/** Escapes inline syntax anywhere, and list and heading syntax at the start of `text`. */
function escapeLine(text: string): string {
  return collapseWhitespace(text)
    .replace(/[\\`*_[\]<>&#|~$]|^[-+=]/g, '\\$&')
    .replace(/^(\d+)([.)])/, '$1\\$2');
}

function splitParagraphs(text: string | null): string[] {
  return (text ?? '')
    .split('\n')
    .map(escapeLine)
    .filter((line) => line !== '');
}

function createEntryBlocks(manifest: BookManifest, entry: AnnotationEntry): string[] {
  const { selectedText, noteText, draftText } = entry.annotation;
  return [
    splitParagraphs(selectedText)
      .map((line) => `> ${line}`)
      .join('\n>\n'),
    ...splitParagraphs(noteText),
    ...splitParagraphs(draftText && `${i18n.t('annotations.draft')}: ${draftText}`),
    `*${escapeLine(formatEntryCaption(manifest, entry))}*`,
  ];
}

export function createMarkdown(
  book: Book,
  manifest: BookManifest,
  entries: readonly AnnotationEntry[],
): string {
  const blocks = [
    `# ${escapeLine(book.title)}`,
    escapeLine(book.author),
    ...groupEntries(manifest, entries).flatMap(({ label, items }) => [
      label && `## ${escapeLine(label)}`,
      ...items.flatMap((entry) => createEntryBlocks(manifest, entry)),
    ]),
  ];
  return `${blocks.filter((block) => block !== '').join('\n\n')}\n`;
}

export async function exportMarkdown(
  book: Book,
  manifest: BookManifest,
  entries: readonly AnnotationEntry[],
): Promise<void> {
  const path = createExportPath(book.title, 'md');
  await getAdapter('files').writeFile(path, createMarkdown(book, manifest, entries));
  await getAdapter('sharing').shareFile(path, {
    mimeType: 'text/markdown',
    title: i18n.t('annotations.export'),
  });
}
