import type { OffsetRange } from '@/books/text/extractText';

import { findWholePageOffsets, fitPage } from '../layout/fixedPages';
import { getTouchAction } from '../layout/stage';
import { publishSection } from '../text/renderedSections';
import type { SectionView, Size, ViewLayout } from '../types';
import type { Frame, FramePool } from './framePool';
import { FrameView } from './frameView';
import type { LoadedSection } from './sectionLoader';

const PAGE_CSS = `
html { overflow: hidden !important; -webkit-text-size-adjust: none; }
:where(html, body) { height: 100%; margin: 0; }
:where(body > img:only-child, body > svg:only-child) { display: block; width: 100%; height: 100%; object-fit: contain; }
`;

export class FixedLayoutView extends FrameView implements SectionView {
  readonly pageCount = 1;

  constructor(
    frame: Frame,
    section: LoadedSection,
    pool: FramePool,
    private readonly viewport: Size | null,
  ) {
    super(frame, section, pool);
    frame.document.head.prepend(
      Object.assign(frame.document.createElement('style'), { textContent: PAGE_CSS }),
    );
    frame.iframe.style.background = 'white';
  }

  async applyLayout(layout: ViewLayout): Promise<void> {
    await this.applyTranslation(layout);
    await this.loadImages();
    const [image] = this.frame.document.images;
    const pageSize =
      this.viewport ??
      (image?.naturalWidth ? { width: image.naturalWidth, height: image.naturalHeight } : layout.size);
    this.resizeView(layout, fitPage(pageSize, layout), pageSize);
    this.section.root.style.touchAction = getTouchAction(this.size, layout);
    publishSection(this.renderedSection);
  }

  getPageOffsets(): OffsetRange {
    return { start: 0, end: this.sectionText.text.length };
  }

  getLineTop(): number {
    return 0;
  }

  findOffsetsBetween(top: number): OffsetRange | null {
    return findWholePageOffsets(top, this.size, this.sectionText.text.length);
  }
}
