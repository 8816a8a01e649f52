import type { OffsetRange } from '@/books/text/extractText';
import type { RpcClient } from '@/utils/rpc';

import type { DisplaySettings, readerHostMethods } from './protocol';

export type ReaderHost = RpcClient<typeof readerHostMethods>;

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface ViewLayout {
  readonly size: Size;
  readonly settings: DisplaySettings;
}

/** One rendered section: a reflowable EPUB section, a fixed-layout EPUB page or a PDF page. */
export interface SectionView {
  /** Fills the screen. The paginator controls its visibility and transform. */
  readonly element: HTMLElement;
  /** The number of screens that the section takes in the current layout. */
  readonly pageCount: number;
  applyLayout(layout: ViewLayout): Promise<void>;
  /** Omitted by a view with one page. `dragOffset` shifts the content horizontally during a swipe. */
  showPage?(pageIndex: number, dragOffset: number): void;
  findPageIndex?(textOffset: number): number;
  getVisibleOffsets(pageIndex: number): OffsetRange;
  disposeView(): void;
}

/** An open book of either format. */
export interface SectionSource {
  readonly sectionCount: number;
  readonly direction: 'ltr' | 'rtl';
  /** Returns a hidden view that has not been laid out. */
  createView(sectionIndex: number): Promise<SectionView>;
  disposeSource(): void;
}
