import { STAGING_ROOT } from '@/books/storageLayout';
import { getAdapter } from '@/services/device';
import { i18n } from '@/services/i18n';

/** File systems allow 255 bytes, and a code point takes up to four. */
const MAX_NAME_LENGTH = 60;
const UNSAFE_CHARACTERS = /[\s\p{Cc}./\\:*?"<>|%#]+/gu;

/**
 * Returns a new storage path for a file to share, named after `title`. The receiving app may read the
 * file after the share sheet has closed, so it is deleted only at the next start.
 */
export function createExportPath(title: string, extension: string): string {
  const name = [...title.replace(UNSAFE_CHARACTERS, ' ')].slice(0, MAX_NAME_LENGTH).join('').trim();
  const directory = `${STAGING_ROOT}/exports/${getAdapter('random').createUuid()}`;
  return `${directory}/${name || i18n.t('common.appName')}.${extension}`;
}
