import { createElement, parseMarkup } from '@/books/xml/markupTree';
import { concatBytes } from '@/utils/bytes';

import type { PackageMetadata } from './packageFiles';
import { streamEpub } from './streamEpub';

interface EpubChapter {
  readonly title: string;
  /** HTML for the inside of `<body>`. */
  readonly bodyMarkup: string;
}

interface EpubContent extends PackageMetadata {
  readonly css: string;
  readonly chapters: readonly EpubChapter[];
  /** Keyed by the `src` that the chapters use. */
  readonly images?: Readonly<Record<string, Uint8Array>>;
  /** A key of `images`. */
  readonly coverKey?: string;
}

/** Builds an EPUB in memory from chapters of markup. */
export async function writeEpub({
  css,
  chapters,
  images = {},
  coverKey,
  ...metadata
}: EpubContent): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  await streamEpub(
    {
      metadata,
      coverKey,
      images: new Map(Object.entries(images).map(([key, bytes]) => [key, { readBytes: async () => bytes }])),
      toc: chapters.map(({ title }, index) => ({ label: title, depth: 0, targetId: `chapter:${index}` })),
      chapters: chapters.map(({ bodyMarkup }, index) => ({
        body: createElement('body', { id: `chapter:${index}` }, parseMarkup(bodyMarkup, 'html')),
        stylesheets: [css],
      })),
    },
    async (bytes) => void chunks.push(bytes),
  );
  return concatBytes(chunks);
}
