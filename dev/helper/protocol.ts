/** The page's own server answers this path with the helper's origin, as a JSON string. */
export const HELPER_URL_PATH = '/helper.json';

/** A server-sent event of `/listen`. */
export type SocketEvent =
  | { type: 'listening'; port: number }
  | { type: 'connection'; connectionId: string }
  | { type: 'data'; connectionId: string; text: string };
