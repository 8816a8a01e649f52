import { BOOK_ERROR_CODES } from '@/books/errors';
import { CodedError, isStorageFullError } from '@/utils/codedError';

const RETRYABLE_CODES = ['storageFull', 'unreadableFile', 'timeout', 'internal'] as const;

export interface ImportFailure {
  /** The last segment of the `import.errors.*` translation key. */
  readonly code: (typeof BOOK_ERROR_CODES | typeof RETRYABLE_CODES)[number];
  readonly isRetryable: boolean;
}

export function classifyImportError(error: unknown): ImportFailure {
  const errorCode = error instanceof CodedError ? error.code : undefined;
  const bookErrorCode = BOOK_ERROR_CODES.find((code) => code === errorCode);
  if (bookErrorCode) return { code: bookErrorCode, isRetryable: false };
  if (isStorageFullError(error)) return { code: 'storageFull', isRetryable: true };
  return { code: RETRYABLE_CODES.find((code) => code === errorCode) ?? 'internal', isRetryable: true };
}
