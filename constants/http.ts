/** Byte ranges refer to the encoded body, so transparent compression would corrupt a resumed file. */
export const DOWNLOAD_HEADERS = { 'Accept-Encoding': 'identity', 'User-Agent': 'Leafkeep (ebook reader)' };
