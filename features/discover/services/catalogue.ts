import type { Book } from '@/services/library/books';

/** In display order. Every item is in exactly one of `classics` and `comics`. */
export const SUBJECTS = [
  'classics',
  'comics',
  'adventure',
  'mystery',
  'romance',
  'science-fiction',
  'fantasy',
  'children',
  'africa',
  'poetry',
  'drama',
  'fiction',
  'philosophy',
  'history',
  'biography',
  'science',
  'essays',
] as const;

export type Subject = (typeof SUBJECTS)[number];

export interface CatalogueItem {
  id: string;
  title: string;
  author: string;
  language: string;
  /** The most specific subject is first. */
  subjects: readonly Subject[];
  format: Book['format'];
  coverUrl: string;
  fileUrl: string;
  /** The item's page on the site of `publisher`. */
  pageUrl: string;
  publisher: string;
}

export interface CatalogueSource {
  /** Returns every item, in descending order of popularity. */
  listItems(): Promise<readonly CatalogueItem[]>;
  /**
   * Resolves with whether `item` was added to the library. Progress, cancellation and the cause of a
   * failure belong to the download whose ID is `getDownloadId(item)`.
   */
  downloadItem(item: CatalogueItem): Promise<boolean>;
}

export function getDownloadId({ id }: CatalogueItem): string {
  return `discover-${id}`;
}
