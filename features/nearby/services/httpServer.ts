import { getAdapter } from '@/services/device';
import type { SocketConnection, SocketServer } from '@/services/device/nearby';
import { logError } from '@/utils/logging';

const MAX_HEAD_LENGTH = 4096;
const HEAD_TIMEOUT_MS = 10_000;

/** Returns the response body in base64, or null for an empty 404 response. */
type RequestHandler = (path: string) => Promise<string | null>;

/** Resolves with null for anything other than a timely GET request of at most `MAX_HEAD_LENGTH`. */
function readRequestPath(connection: SocketConnection): Promise<string | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), HEAD_TIMEOUT_MS);
    let head = '';
    connection.addDataListener((text) => {
      head = (head + text).slice(0, MAX_HEAD_LENGTH);
      const isComplete = head.includes('\r\n\r\n');
      if (!isComplete && head.length < MAX_HEAD_LENGTH) return;
      clearTimeout(timer);
      const [, path = null] = /^GET (\S+) HTTP\/1\.[01]\r\n/.exec(head) ?? [];
      resolve(isComplete ? path : null);
    });
  });
}

function getDecodedLength(base64: string): number {
  const paddingLength = Number(base64.endsWith('=')) + Number(base64.endsWith('=='));
  return (base64.length / 4) * 3 - paddingLength;
}

function formatResponseHead(body: string | null): string {
  const lines = [
    `HTTP/1.1 ${body === null ? '404 Not Found' : '200 OK'}`,
    `Content-Length: ${getDecodedLength(body ?? '')}`,
    'Content-Type: application/octet-stream',
    'Cache-Control: no-store',
    'Connection: close',
  ];
  return `${lines.join('\r\n')}\r\n\r\n`;
}

async function serveConnection(connection: SocketConnection, handleRequest: RequestHandler): Promise<void> {
  try {
    const path = await readRequestPath(connection);
    const body = path === null ? null : await handleRequest(path);
    await connection.writeData(formatResponseHead(body), 'ascii');
    if (body) await connection.writeData(body, 'base64');
  } catch (error) {
    logError('serveConnection', error);
  } finally {
    connection.closeConnection();
  }
}

/** Starts a server that answers one GET request per connection. */
export function startHttpServer(handleRequest: RequestHandler): Promise<SocketServer> {
  return getAdapter('sockets').startServer((connection) => void serveConnection(connection, handleRequest));
}
