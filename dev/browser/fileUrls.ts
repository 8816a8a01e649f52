import { encodePath } from '@/utils/paths';

/** The service worker serves the storage root under this URL path. */
export const FILES_URL_PREFIX = '/files/';

export function getFileUrl(path: string): string {
  return `${location.origin}${FILES_URL_PREFIX}${encodePath(path)}`;
}
