import type { PageSpread } from '@/books/manifest';
import type { OffsetRange } from '@/books/text/extractText';
import type { TextPosition } from '@/books/text/types';
import type { RpcClient } from '@/utils/rpc';

import type { DisplaySettings, LocationReport, readerHostMethods, TurnStep } from './protocol';

export type ReaderHost = RpcClient<typeof readerHostMethods>;

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface ViewLayout {
  /** The area for one view: the window, or half of it in a spread of fixed-size pages. */
  readonly size: Size;
  readonly settings: DisplaySettings;
}

/** One rendered section: a reflowable EPUB section, a fixed-layout EPUB page or a PDF page. */
export interface SectionView {
  /** A child of the stage. The navigator controls its position and visibility. */
  readonly element: HTMLElement;
  /** The size of `element` in the current layout. */
  readonly size: Size;
  /** The number of screens that the section takes in the paged layout. */
  readonly pageCount: number;
  /** True when only the start of the section is laid out, and `pageCount` is therefore too low. */
  readonly isPartial?: boolean;
  /** Called when the browser scrolls to another page by itself, as it does for a screen reader. */
  onPageRequest?: (pageIndex: number) => void;
  /** With `requiredOffset`, the layout may end shortly after the page that contains that text offset. */
  applyLayout(layout: ViewLayout, requiredOffset?: number): Promise<void>;
  /** Omitted by a view with one page. `dragOffset` shifts the content horizontally during a swipe. */
  showPage?(pageIndex: number, dragOffset: number): void;
  findPageIndex?(textOffset: number): number;
  getPageOffsets(pageIndex: number): OffsetRange;
  /** Returns the reading position for a page that starts at `startOffset`. */
  getReadingOffset?(startOffset: number): number;
  /** Returns the distance from the top of `element` to the line that contains `textOffset`. */
  getLineTop(textOffset: number): number;
  /** Returns the text between two distances from the top of `element`, or null when all of it is above. */
  findOffsetsBetween(top: number, bottom: number): OffsetRange | null;
  disposeView(): void;
}

/** What is known about a section before it is loaded. */
export type SectionShape =
  | { readonly type: 'reflowable'; readonly characterCount: number }
  | { readonly type: 'fixed'; readonly aspectRatio: number; readonly pageSpread: PageSpread | null };

/** An open book of either format. */
export interface SectionSource {
  readonly sectionCount: number;
  readonly direction: 'ltr' | 'rtl';
  getSectionShape(sectionIndex: number): SectionShape;
  /** Returns a hidden view that has not been laid out. */
  /** Reads what `createView` needs, without changing the DOM. Never rejects. */
  prefetchSection?(sectionIndex: number): Promise<void>;
  createView(sectionIndex: number): Promise<SectionView>;
  disposeSource(): void;
}

/** Arranges views on the stage. The caller must not run two asynchronous methods concurrently. */
export interface SectionNavigator {
  readonly layout: ViewLayout;
  /** Changed only by a turn, a scroll or a jump, so that repeated relayouts cannot drift. */
  readonly position: TextPosition;
  goToPosition(position: TextPosition, cause: LocationReport['cause']): Promise<void>;
  applyLayout(layout: ViewLayout): Promise<void>;
  turnPage(step: TurnStep): Promise<void>;
  disposeNavigator(): void;
}
