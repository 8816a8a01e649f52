import { escapeUTF8 as escapeXml } from 'entities';

import type { SampleBook } from '../sampleBooks';

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';

/** Returns one element named `tagName` for each of `texts`. */
export function formatElements(tagName: string, ...texts: readonly string[]): string {
  return texts.map((text) => `<${tagName}>${escapeXml(text)}</${tagName}>`).join('');
}

export function formatChapterHtml({ title, paragraphs }: SampleBook['chapters'][number]): string {
  return formatElements('h1', title) + formatElements('p', ...paragraphs);
}
