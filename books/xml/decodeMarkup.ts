import { TextDecoder } from '@exodus/bytes/encoding-browser.js';
import { getEncoding } from 'encoding-sniffer/sniffer';

/** Decodes XML, XHTML or CSS bytes and normalizes line endings, as an XML processor does. */
export function decodeMarkup(bytes: Uint8Array): string {
  return new TextDecoder(getEncoding(bytes, { defaultEncoding: 'utf-8' }))
    .decode(bytes)
    .replace(/\r\n?/g, '\n');
}
