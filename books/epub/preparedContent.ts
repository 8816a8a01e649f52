import type { FontObfuscation } from './encryption';

/** An image, font or media file of the archive that prepared content refers to. */
export interface ResourceReference {
  readonly id: number;
  /** Relative to the book's `archiveDirectory`. */
  readonly path: string;
  readonly mediaType: string;
  readonly obfuscation?: FontObfuscation;
}

/** The content of a stylesheet file. */
export interface PreparedStylesheet {
  readonly css: string;
  readonly resources: readonly ResourceReference[];
}

export interface PreparedSection {
  /**
   * Well-formed XHTML without scripts or remote URLs. Resources and `<link>` stylesheets use resource
   * URLs. A hyperlink has `ANCHOR_KEY_ATTRIBUTE` or `EXTERNAL_URL_ATTRIBUTE`, and `href="#"`.
   */
  readonly markup: string;
  readonly stylesheetIds: readonly number[];
  readonly resources: readonly ResourceReference[];
}

/** The content of a section file. */
export interface SectionFile extends PreparedSection {
  /** Copies of its small stylesheets by resource ID, so that most sections load with one file read. */
  readonly embeddedStylesheets: Readonly<Record<number, PreparedStylesheet | undefined>>;
}

/** The content of the anchors file: the text range of each link target, by anchor key. */
export type AnchorIndex = Record<string, readonly [sectionIndex: number, start: number, end: number]>;

export const ANCHOR_KEY_ATTRIBUTE = 'data-anchor-key';
export const EXTERNAL_URL_ATTRIBUTE = 'data-external-url';

/** Custom properties that prepared CSS reads in place of fixed values. Each falls back to the original. */
export const CSS_VARIABLES = {
  leftAlignment: '--reader-left-alignment',
  justifiedAlignment: '--reader-justified-alignment',
  /** In the vertical layout a frame is as high as its content, so `vh` would grow without bound. */
  viewportHeightUnit: '--reader-vh',
};

/** The only URL schemes that a link in a book may open. */
export const EXTERNAL_URL_PATTERN = /^(https?|mailto):/i;

/** Matches a resource URL and captures its resource ID. The reader page substitutes a blob URL. */
export const RESOURCE_URL_PATTERN = /about:resource\/(\d+)/g;

export function formatResourceUrl(resourceId: number): string {
  return `about:resource/${resourceId}`;
}

/** An empty `fragment` denotes the start of the spine item. */
export function formatAnchorKey(spineIndex: number, fragment: string): string {
  return `${spineIndex}#${fragment}`;
}
