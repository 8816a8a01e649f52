import type { TextRun } from '@/books/text/textBuilder';

/** A section that is laid out, either on screen or as a hidden neighbor. */
export interface RenderedSection {
  readonly sectionIndex: number;
  /** Maps the offsets of the text layer to DOM nodes. Replaced when a translation is shown or hidden. */
  runs: readonly TextRun<Node>[];
  /** The document of a frame for an EPUB. All pages of a PDF share the top-level document. */
  readonly document: Document;
  /**
   * An absolutely positioned element of `document` that moves with the content and ignores pointer events.
   * A client rectangle minus the client rectangle of the container is a position inside it.
   */
  readonly markContainer: HTMLElement;
}

export interface SectionListener {
  /** Called after each layout, with the same object for as long as the section stays rendered. */
  onLayout(section: RenderedSection): void;
  onDispose?(section: RenderedSection): void;
}

const sections = new Set<RenderedSection>();
const listeners = new Set<SectionListener>();

export function createMarkContainer(ownerDocument: Document): HTMLElement {
  const container = ownerDocument.createElement('reader-marks');
  container.setAttribute('aria-hidden', 'true');
  container.style.cssText = 'position: absolute; top: 0; left: 0; direction: ltr; pointer-events: none';
  return container;
}

export function listRenderedSections(): RenderedSection[] {
  return [...sections];
}

/** Returns a function that removes `listener`. */
export function subscribeToSections(listener: SectionListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function publishSection(section: RenderedSection): void {
  sections.add(section);
  for (const listener of listeners) listener.onLayout(section);
}

export function unpublishSection(section: RenderedSection): void {
  if (!sections.delete(section)) return;
  for (const listener of listeners) listener.onDispose?.(section);
}
