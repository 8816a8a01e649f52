import type { Viewport } from '@/books/manifest';
import type { BookMetadata } from '@/books/metadata';
import type { MarkupElement } from '@/books/xml/markupTree';

/** Bytes of a stored file. `path` is relative to the storage root. */
export interface FileRange {
  readonly path: string;
  readonly offset: number;
  readonly length: number;
}

export interface ImageSource {
  readBytes(): Promise<Uint8Array>;
  /** Where the same bytes are stored. The output copies them from there. */
  readonly range?: FileRange;
}

export interface DocumentChapter {
  /** A `<body>` with HTML content. It need not be valid: the writer repairs it. */
  readonly body: MarkupElement;
  /** The source text of each stylesheet. Defaults to the stylesheet for converted books. */
  readonly stylesheets?: readonly string[];
}

export interface DocumentTocEntry {
  readonly label: string;
  readonly depth: number;
  readonly targetId: string;
}

/** What every format reader produces. IDs are unique in the whole book, and an internal link is `#id`. */
export interface BookDocument {
  readonly metadata: BookMetadata;
  readonly chapters: readonly DocumentChapter[];
  /** When missing or empty, the headings form the table of contents. */
  readonly toc?: readonly DocumentTocEntry[];
  /** Keyed by the `src` of an `<img>` or the `url()` of a stylesheet. */
  readonly images?: ReadonlyMap<string, ImageSource>;
  /** A key of `images`. */
  readonly coverKey?: string;
  readonly direction?: 'ltr' | 'rtl';
  /** Makes each chapter one page. With a null `viewport`, a page has the size of its first image. */
  readonly fixedLayout?: { readonly viewport: Viewport | null };
}
