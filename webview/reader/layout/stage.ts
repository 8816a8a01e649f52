import type { SectionView, Size, ViewLayout } from '../types';

/** WebKit has no `scrollend` event. */
const SCROLL_END_DELAY_MS = 150;

/** The only scroll container of the page. It scrolls the vertical layout and pans a zoomed page. */
export const viewport = Object.assign(document.createElement('main'), { className: 'viewport' });
/** The permanent parent of every view, because moving an iframe in the DOM reloads it. */
export const stage = Object.assign(document.createElement('div'), { className: 'stage' });
viewport.append(stage);
document.body.append(viewport);

let elementCount = 0;

export function createSectionElement(): HTMLElement {
  return stage.appendChild(
    Object.assign(document.createElement('div'), { className: 'section', id: `section-${elementCount++}` }),
  );
}

export function resizeElement({ style }: HTMLElement, { width, height }: Size): void {
  Object.assign(style, { width: `${width}px`, height: `${height}px` });
}

/** Horizontal drags pan content that is wider than its area, and otherwise turn pages. */
export function getTouchAction(contentSize: Size, layout: ViewLayout): string {
  return contentSize.width > layout.size.width ? 'pan-x pan-y' : 'pan-y';
}

export function resizeStage(size: Size, layout: ViewLayout): void {
  resizeElement(stage, size);
  viewport.style.touchAction = getTouchAction(size, layout);
}

export function showView({ element }: SectionView, left: number, top: number): void {
  Object.assign(element.style, { visibility: 'visible', left: `${left}px`, top: `${top}px` });
}

export function hideView({ element }: SectionView): void {
  Object.assign(element.style, { visibility: '', left: '', top: '' });
}

/** Gives screen readers the order of `views`, which differs from the DOM order of pooled frames. */
export function setReadingOrder(views: readonly SectionView[]): void {
  stage.setAttribute('aria-owns', views.map(({ element }) => element.id).join(' '));
}

/** Returns a function that removes `listener`. */
export function addScrollEndListener(listener: () => void): () => void {
  let timeout: number | undefined;
  function restartTimeout(): void {
    clearTimeout(timeout);
    timeout = window.setTimeout(listener, SCROLL_END_DELAY_MS);
  }
  viewport.addEventListener('scroll', restartTimeout);
  return () => {
    clearTimeout(timeout);
    viewport.removeEventListener('scroll', restartTimeout);
  };
}
