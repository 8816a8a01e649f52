import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { ServerResponse } from 'node:http';

import { nodeSockets } from '@/dev/node/nodeNearby';
import type { SocketConnection } from '@/services/device/nearby';

import type { SocketEvent } from './protocol';

/** Runs a loopback TCP server for a page, and streams its events to `response` until the page disconnects. */
export async function streamSocketEvents(
  response: ServerResponse,
  connections: Map<string, SocketConnection>,
): Promise<void> {
  const disconnection = once(response, 'close');
  const sendEvent = (event: SocketEvent) => response.write(`data: ${JSON.stringify(event)}\n\n`);
  const { port, stopServer } = await nodeSockets.startServer((connection) => {
    const connectionId = randomUUID();
    connections.set(connectionId, connection);
    sendEvent({ type: 'connection', connectionId });
    connection.addDataListener((text) => sendEvent({ type: 'data', connectionId, text }));
  });
  response.writeHead(200, { 'Content-Type': 'text/event-stream' });
  sendEvent({ type: 'listening', port });
  await disconnection;
  stopServer();
}
