import { createSectionElement } from '../layout/stage';
import { installBundledFonts } from './bundledFonts';

/** One for the visible section and one for each neighbor. */
const WARM_FRAME_COUNT = 3;
const BLANK_MARKUP = '<html xmlns="http://www.w3.org/1999/xhtml"><head/><body/></html>';

export interface Frame {
  readonly element: HTMLElement;
  readonly iframe: HTMLIFrameElement;
  readonly window: typeof window;
  readonly document: Document;
}

/** Keeps loaded, blank XHTML frames, so that showing a section replaces a root element and navigates nothing. */
export class FramePool {
  /** A blob URL inherits the content security policy of the page; a file URL would not. */
  private readonly blankUrl = URL.createObjectURL(
    new Blob([BLANK_MARKUP], { type: 'application/xhtml+xml' }),
  );
  private readonly idleFrames: Promise<Frame>[];

  constructor(private readonly onFrameCreated: (frameDocument: Document) => void) {
    this.idleFrames = Array.from({ length: WARM_FRAME_COUNT }, () => this.createFrame());
  }

  acquireFrame(): Promise<Frame> {
    return this.idleFrames.pop() ?? this.createFrame();
  }

  releaseFrame(frame: Frame): void {
    frame.document.documentElement.replaceChildren();
    for (const element of [frame.element, frame.iframe]) element.removeAttribute('style');
    this.idleFrames.push(Promise.resolve(frame));
  }

  private async createFrame(): Promise<Frame> {
    const element = createSectionElement();
    const iframe = document.createElement('iframe');
    // WebKit runs no event listener in a frame without `allow-scripts`. The policy blocks book scripts.
    iframe.setAttribute('sandbox', 'allow-same-origin allow-scripts');
    iframe.src = this.blankUrl;
    element.append(iframe);
    await new Promise((resolve) => iframe.addEventListener('load', resolve, { once: true }));
    const frameWindow = iframe.contentWindow as typeof window;
    await installBundledFonts(frameWindow);
    this.onFrameCreated(frameWindow.document);
    return { element, iframe, window: frameWindow, document: frameWindow.document };
  }
}
