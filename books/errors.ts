import { CodedError } from '@/utils/codedError';

export const BOOK_ERROR_CODES = [
  'protected',
  'emptyFile',
  'unknownFormat',
  'unsupportedFormat',
  'damagedArchive',
  'damagedBook',
  'invalidPackage',
  'missingContent',
  'noContent',
  'damagedPdf',
  'unsafePath',
  'fileTooLarge',
  'textTooLarge',
  'unpackedTooLarge',
  'tooManyEntries',
  'nestingTooDeep',
] as const;

export type BookErrorCode = (typeof BOOK_ERROR_CODES)[number];

/** A failure caused by the content of a book file. Retrying cannot fix it. */
export class BookError extends CodedError<BookErrorCode> {}
