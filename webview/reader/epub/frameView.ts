import type { ExtractedText } from '@/books/text/extractText';

import { resizeElement } from '../layout/stage';
import { extractDomText } from '../text/domText';
import { createMarkContainer, unpublishSection, type RenderedSection } from '../text/renderedSections';
import { SectionTranslation } from '../translation/sectionTranslation';
import type { Size, ViewLayout } from '../types';
import { isDeferred } from './deferredContent';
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
  size: Size = { width: 0, height: 0 };
  protected sectionText: ExtractedText<Node>;
  protected readonly renderedSection: RenderedSection;
  private readonly translation: SectionTranslation;

  constructor(
    protected readonly frame: Frame,
    protected readonly section: LoadedSection,
    private readonly pool: FramePool,
  ) {
    this.element = frame.element;
    frame.document.documentElement.replaceWith(section.root);
    this.sectionText = extractDomText(frame.document.body);
    this.translation = new SectionTranslation(frame.document, section.sectionIndex);
    this.renderedSection = {
      sectionIndex: section.sectionIndex,
      runs: this.sectionText.runs,
      document: frame.document,
      markContainer: section.root.appendChild(createMarkContainer(frame.document)),
    };
  }

  disposeView(): void {
    unpublishSection(this.renderedSection);
    this.pool.releaseFrame(this.frame);
    this.section.releaseResources();
  }

  /** Shows, updates or hides the translation. Returns whether the content changed. */
  protected async applyTranslation({ settings }: ViewLayout): Promise<boolean> {
    const translatedRuns = await this.translation.applyDisplay(settings.translation);
    if (!translatedRuns) return false;
    this.sectionText = { ...this.sectionText, runs: translatedRuns.positionRuns };
    this.renderedSection.runs = translatedRuns.runs;
    return true;
  }

  /** Lays the document out at `documentSize` and scales it to `size`. */
  protected resizeView(layout: ViewLayout, size: Size, documentSize = size): void {
    const { element, iframe } = this.frame;
    this.size = size;
    resizeElement(element, size);
    resizeElement(iframe, documentSize);
    iframe.style.transform = size === documentSize ? '' : `scale(${size.width / documentSize.width})`;
    iframe.setAttribute('aria-label', layout.settings.labels.page);
  }

  /** Loads every image that takes part in the layout. */
  protected async loadImages(): Promise<void> {
    const images = [...this.frame.document.images].filter((image) => !isDeferred(image));
    await this.section.loadImageSources?.(images);
    await Promise.all(images.map(waitForImage));
  }
}
