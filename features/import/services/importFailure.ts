import type { TFunction } from 'i18next';

import { BOOK_ERROR_CODES } from '@/books/errors';
import { MEGABYTE } from '@/books/limits';
import { i18n } from '@/services/i18n';
import { CodedError, isStorageFullError } from '@/utils/codedError';

const RETRYABLE_CODES = ['storageFull', 'unreadableFile', 'timeout', 'internal'] as const;

export interface ImportFailure {
  /** The last segment of the `import.errors.*` translation key. */
  readonly code: (typeof BOOK_ERROR_CODES | typeof RETRYABLE_CODES)[number];
  /** The name of an unsupported format, or the value of an exceeded limit. */
  readonly detail?: string;
  readonly isRetryable: boolean;
}

export function classifyImportError(error: unknown): ImportFailure {
  const codedError = error instanceof CodedError ? error : undefined;
  const bookErrorCode = BOOK_ERROR_CODES.find((code) => code === codedError?.code);
  if (bookErrorCode) return { code: bookErrorCode, detail: codedError?.detail, isRetryable: false };
  if (isStorageFullError(error)) return { code: 'storageFull', isRetryable: true };
  return { code: RETRYABLE_CODES.find((code) => code === codedError?.code) ?? 'internal', isRetryable: true };
}

/** Returns the message that the user sees for a failure. */
export function formatImportFailure({ code, detail }: ImportFailure, t: TFunction): string {
  return t(`import.errors.${code}`, {
    formatName: detail,
    limit: Number(detail),
    megabytes: Number(detail) / MEGABYTE,
  });
}

export function describeImportError(error: unknown): string {
  return formatImportFailure(classifyImportError(error), i18n.t);
}
