import lcid from 'lcid';
import { decodeHTMLStrict } from 'entities';

import { BookError } from '@/books/errors';
import { decodeText } from '@/books/formats/txt/decodeText';
import { normalizeLanguageTag, normalizeMetadataValue, type BookMetadata } from '@/books/metadata';
import { getItemAt } from '@/utils/arrays';
import { createDataView, hasSignature } from '@/utils/bytes';

/** Offsets of 32-bit fields from the start of the header record. */
const FIELD_OFFSETS = {
  codePage: 28,
  version: 36,
  fullNameOffset: 84,
  fullNameLength: 88,
  locale: 92,
  firstResourceRecord: 108,
  huffmanRecord: 112,
  huffmanRecordCount: 116,
  flowRecord: 192,
  trailingEntryFlags: 240,
  tocRecord: 244,
  fragmentRecord: 248,
  skeletonRecord: 252,
};

const EXTH_TYPES = {
  author: 100,
  kf8HeaderRecord: 121,
  fixedLayout: 122,
  originalResolution: 126,
  coverResourceIndex: 201,
  title: 503,
  language: 524,
  pageDirection: 527,
};

const PALMDOC_HEADER_LENGTH = 16;
const ENCRYPTION_OFFSET = 12;
const NULL_VALUE = 0xffffffff;
const UTF8_CODE_PAGE = 65001;
const PRIMARY_LANGUAGE_MASK = 0x3ff;

function readExthRecords(exth: Uint8Array): Map<number, Uint8Array> {
  const valuesByType = new Map<number, Uint8Array>();
  if (!hasSignature(exth, 'EXTH')) return valuesByType;
  const view = createDataView(exth);
  let offset = 12;
  for (let index = 0; index < view.getUint32(8) && offset + 8 <= exth.length; index++) {
    const type = view.getUint32(offset);
    const end = offset + Math.max(view.getUint32(offset + 4), 8);
    if (!valuesByType.has(type)) valuesByType.set(type, exth.subarray(offset + 8, end));
    offset = end;
  }
  return valuesByType;
}

/** The PalmDOC, MOBI and EXTH headers in `records[0]`. Every record number is an index into `records`. */
export class MobiHeader {
  readonly compression: number;
  readonly textRecordCount: number;
  /** False for a plain PalmDOC, which has no MOBI header. */
  readonly isMobi: boolean;
  readonly encoding: string;
  private readonly record: Uint8Array;
  private readonly headerEnd: number;
  private readonly exthValuesByType: Map<number, Uint8Array>;

  constructor(readonly records: readonly Uint8Array[]) {
    this.record = getItemAt(records, 0);
    const view = createDataView(this.record);
    this.isMobi = hasSignature(this.record, 'MOBI', PALMDOC_HEADER_LENGTH);
    // A plain PalmDOC can store a reading position in the same field.
    const encryption = view.getUint16(ENCRYPTION_OFFSET);
    if (encryption !== 0 && (this.isMobi || encryption <= 2)) {
      throw new BookError('protected', `The text has encryption type ${encryption}`);
    }
    this.compression = view.getUint16(0);
    this.textRecordCount = view.getUint16(8);
    this.headerEnd = PALMDOC_HEADER_LENGTH + (this.isMobi ? view.getUint32(20) : 0);
    this.exthValuesByType = readExthRecords(this.record.subarray(this.headerEnd));
    this.encoding = this.getField('codePage') === UTF8_CODE_PAGE ? 'utf-8' : 'windows-1252';
  }

  /** Returns null when the field is unset, or beyond the header of an older version. */
  getField(name: keyof typeof FIELD_OFFSETS): number | null {
    if (FIELD_OFFSETS[name] + 4 > Math.min(this.headerEnd, this.record.length)) return null;
    const value = createDataView(this.record).getUint32(FIELD_OFFSETS[name]);
    return value === NULL_VALUE ? null : value;
  }

  getExthNumber(name: keyof typeof EXTH_TYPES): number | null {
    const bytes = this.exthValuesByType.get(EXTH_TYPES[name]);
    const value = bytes?.length === 4 ? createDataView(bytes).getUint32(0) : NULL_VALUE;
    return value === NULL_VALUE ? null : value;
  }

  getExthText(name: keyof typeof EXTH_TYPES): string | null {
    const bytes = this.exthValuesByType.get(EXTH_TYPES[name]);
    return bytes ? this.decodeLabel(bytes) : null;
  }

  decodeLabel(bytes: Uint8Array): string | null {
    return normalizeMetadataValue(decodeHTMLStrict(decodeText(bytes, this.encoding)));
  }

  readMetadata(): BookMetadata {
    const nameOffset = this.getField('fullNameOffset') ?? 0;
    const fullName = this.record.subarray(nameOffset, nameOffset + (this.getField('fullNameLength') ?? 0));
    const languageId = (this.getField('locale') ?? 0) & PRIMARY_LANGUAGE_MASK;
    return {
      title: this.getExthText('title') ?? this.decodeLabel(fullName),
      author: this.getExthText('author'),
      language:
        normalizeLanguageTag(this.getExthText('language')) ??
        normalizeLanguageTag(lcid.from(languageId)?.split('_')[0]),
    };
  }
}
