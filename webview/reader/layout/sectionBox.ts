import type { Size, ViewLayout } from '../types';

/** A full-screen scroll container that centers one section and pans it when it is zoomed. */
export class SectionBox {
  readonly element = Object.assign(document.createElement('div'), { className: 'section' });
  readonly content = Object.assign(document.createElement('div'), { className: 'section-content' });

  constructor() {
    this.element.append(this.content);
    document.body.append(this.element);
  }

  /** Sizes the content. Horizontal drags pan content that is wider than the screen and otherwise turn pages. */
  resizeContent({ width, height }: Size, layout: ViewLayout): void {
    Object.assign(this.content.style, { width: `${Math.floor(width)}px`, height: `${Math.floor(height)}px` });
    this.element.style.touchAction = Math.floor(width) > layout.size.width ? 'pan-x pan-y' : 'pan-y';
  }

  /** Fits a page of `pageSize` to the screen, applies the zoom, and returns the resulting scale. */
  fitPage(pageSize: Size, layout: ViewLayout): number {
    const fitScale = Math.min(layout.size.width / pageSize.width, layout.size.height / pageSize.height);
    const scale = (fitScale * layout.settings.zoom) / 100;
    this.resizeContent({ width: pageSize.width * scale, height: pageSize.height * scale }, layout);
    return scale;
  }
}
