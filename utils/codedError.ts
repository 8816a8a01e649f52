/** An error whose `code` and `detail` are preserved across the WebView bridge. */
export class CodedError<Code extends string = string> extends Error {
  constructor(
    readonly code: Code,
    message: string,
    /** A short value for the user-facing message, such as the name of an unsupported format. */
    readonly detail?: string,
  ) {
    super(message);
  }
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** The native modules and SQLite report a full disk only in the text of their error messages. */
export function isStorageFullError(error: unknown): boolean {
  return /ENOSPC|no space left|enough space|out of space|disk is full|quota/i.test(getErrorMessage(error));
}
