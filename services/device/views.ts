import type { Ref } from 'react';

export interface WebViewHandle {
  postMessage(message: string): void;
}

/** A WebView that fills its parent, may read the storage root, and never navigates away from `uri`. */
export interface WebViewProps {
  ref: Ref<WebViewHandle>;
  uri: string;
  accessibilityLabel: string;
  onMessage(message: string): void;
  /** Called when the operating system kills the web content process. */
  onTerminated(): void;
}

export interface NativePdfViewHandle {
  goToPage(pageIndex: number): void;
}

/** Android reloads the document on every prop change, so only the callbacks may change after mount. */
export interface NativePdfViewProps {
  ref: Ref<NativePdfViewHandle>;
  uri: string;
  initialPageIndex: number;
  layout: 'paged' | 'vertical';
  /** 1 fits the page in the paged layout and the width in the vertical layout. */
  scale: number;
  backgroundColor: string;
  onLoad(): void;
  onPageChange(pageIndex: number): void;
  /** `x` is in density-independent pixels from the left edge of the view. */
  onTap(x: number): void;
  onLinkPress(url: string): void;
  onError(error: Error): void;
}
