import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { resolveDestination } from '@/books/pdf/pdfManifest';

import { setElementTarget } from '../input/targets';
import type { LinkTarget } from '../protocol';
import { convertRectToRegion, positionInPage, type PageRegion } from './pageRegion';

/** The fields of a pdf.js annotation that describe a link. */
interface Annotation {
  subtype: string;
  rect: number[];
  url?: string;
  dest?: string | unknown[];
}

function createLink(target: LinkTarget, label: string, region: PageRegion): HTMLElement {
  const link = Object.assign(document.createElement('a'), {
    className: 'pdf-link',
    href: '#',
    draggable: false,
  });
  link.setAttribute('aria-label', label);
  positionInPage(link, region);
  setElementTarget(link, target);
  return link;
}

/** Returns an element for each link of `page` that leads to a URL or to a page. */
export async function createLinkElements(pdf: PDFDocumentProxy, page: PDFPageProxy): Promise<HTMLElement[]> {
  const annotations: Annotation[] = await page.getAnnotations();
  const links = annotations
    .filter(({ subtype }) => subtype === 'Link')
    .map(async ({ rect, url, dest }) => {
      const region = convertRectToRegion(page, rect);
      if (url) return createLink({ type: 'external', url }, url, region);
      const sectionIndex = dest ? await resolveDestination(pdf, dest) : null;
      if (sectionIndex === null) return [];
      return createLink(
        { type: 'position', position: { sectionIndex, offset: 0 } },
        String(sectionIndex + 1),
        region,
      );
    });
  return (await Promise.all(links)).flat();
}
