import type { ArchiveEntry } from './archive';
import { BookError } from './errors';
import { assertSafeArchive } from './limits';

export const CONVERTED_FORMATS = ['mobi', 'azw3', 'fb2', 'docx', 'odt', 'rtf', 'txt', 'cbz'] as const;

export type ConvertedFormat = (typeof CONVERTED_FORMATS)[number];
export type SourceFormat = 'epub' | 'pdf' | ConvertedFormat;

interface FormatProbe {
  fileName: string;
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  listEntries(): Promise<ArchiveEntry[]>;
}

export interface DetectedFormat {
  readonly format: SourceFormat;
  /** Null unless the file is a ZIP. */
  readonly entries: readonly ArchiveEntry[] | null;
}

const HEADER_LENGTH = 4096;
const OLE_SIGNATURE = '\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1';
const OLE_HEADER_LENGTH = 512;
const MAX_CONTROL_CHARACTER_RATIO = 0.02;

const UNSUPPORTED_SIGNATURES = {
  KFX: /^CONT[\x01\x02]\0/,
  Topaz: /^TPZ\d/,
  'CBR (RAR)': /^Rar!\x1a/,
  'CB7 (7z)': /^7z\xbc\xaf/,
  GZIP: /^\x1f\x8b/,
  DjVu: /^AT&TFORM/,
  LIT: /^ITOLITLS/,
  CHM: /^ITSF\x03/,
  LRF: /^L\0R\0F\0\0\0/,
  PDB: /^.{60}(PNRdPPrs|DataPlkr|zTXTGPlm)/s,
  'UTF-32': /^(\xff\xfe\0\0|\0\0\xfe\xff)/,
  HTML: /^(\xef\xbb\xbf)?\s*(<\?xml[^>]*>\s*)?<(!doctype )?html/i,
};

const UNSUPPORTED_ENTRY_PATHS = {
  KFX: /\.(kfx|kdf)$/i,
  XLSX: /^xl\/workbook/,
  PPTX: /^ppt\/presentation/,
  Pages: /^Index\/Document\.iwa$/,
  XPS: /\.fdseq$/i,
};

/** Excludes the metadata files that macOS adds to a ZIP. */
function isContentEntry({ path }: ArchiveEntry): boolean {
  return !/(^|\/)(\.[^/]|__MACOSX\/)/.test(path);
}

export function isImageEntry(entry: ArchiveEntry): boolean {
  return isContentEntry(entry) && /\.(jpe?g|jfif|png|gif|webp|bmp|avif)$/i.test(entry.path);
}

export function isFb2Entry(entry: ArchiveEntry): boolean {
  return isContentEntry(entry) && /\.fb2$/i.test(entry.path);
}

/** Selects the files of a directory that are worth importing. The content decides their format. */
export function hasBookExtension(fileName: string): boolean {
  return /\.(epub|pdf|mobi|prc|azw3?|kfx|fb2|fb2\.zip|fbz|docx|odt|rtf|txt|cbz|cbr)$/i.test(fileName);
}

export function createUnsupportedError(formatName: string): BookError {
  return new BookError('unsupportedFormat', `${formatName} has no reader`, formatName);
}

function detectArchiveFormat(header: string, entries: readonly ArchiveEntry[]): SourceFormat {
  const hasEntry = (pattern: RegExp) => entries.some(({ path }) => pattern.test(path));
  if (hasEntry(/(^|\/)META-INF\/container\.xml$/i)) return 'epub';
  if (hasEntry(/^word\/document\d*\.xml$/)) return 'docx';
  if (hasEntry(/^content\.xml$/)) {
    const otherType = /opendocument\.(spreadsheet|presentation|graphics)/.exec(header)?.[1];
    if (otherType) throw createUnsupportedError(`OD${otherType.charAt(0).toUpperCase()}`);
    return 'odt';
  }
  if (entries.filter(isFb2Entry).length === 1) return 'fb2';
  for (const [formatName, pattern] of Object.entries(UNSUPPORTED_ENTRY_PATHS)) {
    if (hasEntry(pattern)) throw createUnsupportedError(formatName);
  }
  const hasDocuments = hasEntry(/\.(x?html?|epub|pdf|mobi|azw3|fb2|docx)$/i);
  if (hasEntry(/\.opf$/i) && (hasDocuments || !entries.some(isImageEntry))) return 'epub';
  const imageCount = entries.filter(isImageEntry).length;
  if (imageCount > (hasDocuments ? entries.length * 0.8 : 0)) return 'cbz';
  throw new BookError('unknownFormat', 'The ZIP entries match no supported format');
}

async function listArchiveEntries(probe: FormatProbe): Promise<ArchiveEntry[]> {
  const entries = await probe.listEntries().catch((error: unknown) => {
    throw new BookError('damagedArchive', `Cannot read the ZIP central directory: ${String(error)}`);
  });
  if (entries.some((entry) => entry.isEncrypted))
    throw new BookError('protected', 'The ZIP has encrypted entries');
  assertSafeArchive(entries);
  return entries;
}

async function readBinaryString(probe: FormatProbe, offset: number): Promise<string> {
  return String.fromCharCode(...(await probe.readBytes(offset, HEADER_LENGTH)));
}

function parseBigEndian(bytes: Iterable<string>): number {
  return [...bytes].reduce((value, byte) => value * 256 + byte.charCodeAt(0), 0);
}

/** A password-protected DOCX is an OLE compound file, like a DOC. Its stream names tell them apart. */
async function createOleError(probe: FormatProbe, header: string): Promise<BookError> {
  if (header.length < OLE_HEADER_LENGTH) return new BookError('damagedBook', 'The OLE header is truncated');
  const sectorLength = header.charCodeAt(30) === 12 ? 4096 : 512;
  const directorySector = parseBigEndian([...header.slice(48, 52)].reverse());
  const directory = await readBinaryString(probe, (directorySector + 1) * sectorLength);
  return /EncryptedPackage|EncryptionInfo|DataSpaces/.test(directory.replaceAll('\0', ''))
    ? new BookError('protected', 'The OLE file holds an encrypted package')
    : createUnsupportedError('DOC');
}

async function detectMobiFormat(probe: FormatProbe, header: string): Promise<SourceFormat> {
  const firstRecord = await readBinaryString(probe, parseBigEndian(header.slice(78, 82)));
  const isKf8 = firstRecord.startsWith('MOBI', 16) && parseBigEndian(firstRecord.slice(36, 40)) >= 8;
  return isKf8 ? 'azw3' : 'mobi';
}

/** Text has no signature. The extension keeps source code, data and server error messages out of the library. */
function isPlainText(header: string, fileName: string): boolean {
  if (/\.(?!(txt|text|md|utf8)$)[a-z][a-z0-9]{1,4}$/i.test(fileName)) return false;
  if (/^(\xff\xfe|\xfe\xff)/.test(header)) return true;
  const controlCount = header.match(/[\x01-\x08\x0e-\x19\x1c-\x1f]|\0\0\0/g)?.length ?? 0;
  const hasUtf16LineBreaks = /\r\0\n\0|\n\0\n\0/.test(header) && !header.includes('\0\0\0');
  return hasUtf16LineBreaks || controlCount <= header.length * MAX_CONTROL_CHARACTER_RATIO;
}

async function detectFileFormat(probe: FormatProbe, header: string): Promise<SourceFormat> {
  if (/^.{60}(BOOKMOBI|TEXtREAd)/s.test(header)) return detectMobiFormat(probe, header);
  if (/^(\xef\xbb\xbf)?\s*\{\\rtf/.test(header)) return 'rtf';
  if (header.startsWith(OLE_SIGNATURE)) throw await createOleError(probe, header);
  if (header.startsWith('\xeaDRMION\xee')) throw new BookError('protected', 'The file is a KFX with DRM');
  for (const [formatName, signature] of Object.entries(UNSUPPORTED_SIGNATURES)) {
    if (signature.test(header)) throw createUnsupportedError(formatName);
  }
  // PDF readers accept up to 1024 bytes before the signature.
  if (/%PDF-\d\.\d/.test(header.slice(0, 1024))) return 'pdf';
  // Removing NUL bytes makes UTF-16 markup match.
  if (/^[^<\w]*(<.*)?<(\w+:)?FictionBook\b/s.test(header.replaceAll('\0', ''))) return 'fb2';
  if (isPlainText(header, probe.fileName)) return 'txt';
  throw new BookError('unknownFormat', 'The file header matches no supported signature');
}

/** Identifies a file by its content. Throws a BookError for a ZIP that is unsafe to extract. */
export async function detectFormat(probe: FormatProbe): Promise<DetectedFormat> {
  const header = await readBinaryString(probe, 0);
  if (header === '') throw new BookError('emptyFile', 'The file has 0 bytes');
  if (!header.startsWith('PK\x03\x04'))
    return { format: await detectFileFormat(probe, header), entries: null };
  const entries = await listArchiveEntries(probe);
  return { format: detectArchiveFormat(header, entries), entries };
}
