import type { ExtractedText } from '@/books/text/extractText';

import { extractDomText } from '../text/domText';
import type { Size } from '../types';
import type { Frame, FramePool } from './framePool';
import type { LoadedSection } from './sectionLoader';

function waitForImage(image: HTMLImageElement): Promise<unknown> {
  return new Promise((resolve) => {
    if (image.complete) resolve(null);
    for (const type of ['load', 'error']) image.addEventListener(type, resolve, { once: true });
  });
}

/** The part of an EPUB view that owns a frame and the section inside it. */
export abstract class FrameView {
  readonly element: HTMLElement;
  protected readonly sectionText: ExtractedText<Node>;

  constructor(
    protected readonly frame: Frame,
    private readonly section: LoadedSection,
    private readonly pool: FramePool,
  ) {
    this.element = frame.box.element;
    frame.document.documentElement.replaceWith(section.root);
    this.sectionText = extractDomText(frame.document.body);
  }

  disposeView(): void {
    this.pool.releaseFrame(this.frame);
    this.section.releaseResources();
  }

  protected resizeFrame({ width, height }: Size): void {
    Object.assign(this.frame.iframe.style, { width: `${width}px`, height: `${height}px` });
  }

  protected async waitForImages(): Promise<void> {
    await Promise.all([...this.frame.document.images].map(waitForImage));
  }
}
