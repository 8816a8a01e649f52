import type { IncomingMessage, ServerResponse } from 'node:http';
import { text as readStreamText } from 'node:stream/consumers';

import { startLoopbackServer } from '@/dev/node/loopbackServer';
import type { SocketConnection } from '@/services/device/nearby';

import { relayDownload, type RelayOptions } from './downloadRelay';
import { streamSocketEvents } from './socketBridge';

/** Starts the server that gives the page at `pageOrigins` TCP sockets and, with `relay`, cross-origin downloads. */
export function startHelper(pageOrigins: readonly string[], relay?: RelayOptions) {
  const connections = new Map<string, SocketConnection>();

  async function routeRequest(request: IncomingMessage, response: ServerResponse): Promise<unknown> {
    const { origin = '' } = request.headers;
    if (!pageOrigins.includes(origin)) return response.writeHead(403).end();
    response.setHeader('Access-Control-Allow-Origin', origin);
    response.setHeader('Access-Control-Expose-Headers', '*');

    const { pathname, searchParams } = new URL(request.url ?? '', origin);
    if (pathname === '/listen') return streamSocketEvents(response, connections);
    if (pathname === '/download') {
      return relayDownload(new URL(searchParams.get('url') ?? ''), request, response, relay);
    }

    const connectionId = searchParams.get('connectionId') ?? '';
    const connection = connections.get(connectionId);
    if (connection && pathname === '/write') {
      const encoding = searchParams.get('encoding') === 'base64' ? 'base64' : 'ascii';
      await connection.writeData(await readStreamText(request), encoding);
      return response.end();
    }
    if (connection && pathname === '/close') {
      connection.closeConnection();
      connections.delete(connectionId);
      return response.end();
    }
    return response.writeHead(404).end();
  }

  // The page sees a failure of the socket or of the upstream host as a failed connection.
  return startLoopbackServer((request, response) =>
    routeRequest(request, response).catch(() => response.destroy()),
  );
}
