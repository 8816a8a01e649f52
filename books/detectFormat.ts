import type { ArchiveEntry } from './archive';
import { BookError } from './errors';

export type SourceFormat = 'epub' | 'pdf';

export interface FormatProbe {
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  listEntries(): Promise<ArchiveEntry[]>;
}

/** PDF readers accept up to 1024 bytes before the `%PDF-` signature. */
const HEADER_LENGTH = 1024;

async function detectArchiveFormat(probe: FormatProbe): Promise<SourceFormat> {
  const entries = await probe.listEntries().catch((error: unknown) => {
    throw new BookError('damagedArchive', `Cannot read the ZIP central directory: ${String(error)}`);
  });
  if (entries.some((entry) => entry.isEncrypted))
    throw new BookError('protected', 'The ZIP has encrypted entries');
  if (entries.some(({ path }) => /(^|\/)META-INF\/container\.xml$|\.opf$/i.test(path))) return 'epub';
  throw new BookError('unknownFormat', 'The ZIP has no EPUB package document');
}

/** Identifies a file by its content. The file name is not consulted. */
export async function detectFormat(probe: FormatProbe): Promise<SourceFormat> {
  const header = String.fromCharCode(...(await probe.readBytes(0, HEADER_LENGTH)));
  if (header === '') throw new BookError('emptyFile', 'The file has 0 bytes');
  if (header.startsWith('PK\x03\x04')) return detectArchiveFormat(probe);
  if (/%PDF-\d\.\d/.test(header)) return 'pdf';
  throw new BookError('unknownFormat', 'The file header matches no supported signature');
}
