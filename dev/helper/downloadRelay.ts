import type { IncomingMessage, ServerResponse } from 'node:http';
import { pipeline } from 'node:stream/promises';

import { DOWNLOAD_HEADERS } from '@/constants/http';

export interface RelayOptions {
  /** A redirect from one of these origins may lead anywhere. */
  allowedOrigins: ReadonlySet<string>;
  fetchUpstream(url: URL, options: RequestInit): Promise<Response>;
}

const RELAYED_HEADER_NAMES = ['content-length', 'content-range', 'etag', 'last-modified'];

export async function relayDownload(
  url: URL,
  { headers: { range } }: IncomingMessage,
  response: ServerResponse,
  relay: RelayOptions | undefined,
): Promise<void> {
  if (!relay?.allowedOrigins.has(url.origin)) return void response.writeHead(403).end();
  const controller = new AbortController();
  response.on('close', () => controller.abort());
  const upstream = await relay.fetchUpstream(url, {
    headers: { ...DOWNLOAD_HEADERS, ...(range && { range }) },
    signal: controller.signal,
  });
  const headers = [...upstream.headers].filter(([name]) => RELAYED_HEADER_NAMES.includes(name));
  response.writeHead(upstream.status, Object.fromEntries(headers));
  await pipeline((upstream.body as AsyncIterable<Uint8Array> | null) ?? [], response);
}
