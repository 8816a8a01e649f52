import type { OffsetRange } from '@/books/text/extractText';

import type { SectionView, Size, ViewLayout } from '../types';
import { findWholePageOffsets } from './fixedPages';
import { createSectionElement, resizeElement } from './stage';

/** Replaces a section that cannot be loaded, so that the user can retry or continue past it. */
export class FailedView implements SectionView {
  readonly element = createSectionElement();
  readonly pageCount = 1;
  size: Size = { width: 0, height: 0 };
  private readonly message = document.createElement('p');
  private readonly retryButton = document.createElement('button');

  constructor(onRetry: () => void) {
    this.element.classList.add('failed-section');
    this.element.append(this.message, this.retryButton);
    this.retryButton.addEventListener('click', onRetry);
  }

  async applyLayout({ size, settings: { colors, labels } }: ViewLayout): Promise<void> {
    this.size = size;
    resizeElement(this.element, size);
    this.message.textContent = labels.sectionFailed;
    this.message.style.color = colors.text;
    this.retryButton.textContent = labels.retry;
    this.retryButton.style.color = colors.link;
  }

  getPageOffsets(): OffsetRange {
    return { start: 0, end: 0 };
  }

  getLineTop(): number {
    return 0;
  }

  findOffsetsBetween(top: number): OffsetRange | null {
    return findWholePageOffsets(top, this.size, 0);
  }

  disposeView(): void {
    this.element.remove();
  }
}
