import type { SocketConnection, Sockets } from '@/services/device/nearby';

/** The subset of the API that react-native-tcp-socket and Node's `net` have in common. */
interface NetSocket {
  on(event: 'data' | 'error' | 'close', listener: (value: unknown) => void): unknown;
  write(data: string, encoding: 'ascii' | 'base64', callback: (error?: Error | null) => void): unknown;
  end(): unknown;
  destroy(): unknown;
}

interface NetServer {
  on(event: 'error', listener: (error: Error) => void): unknown;
  listen(options: { port: number; host: string }, callback: () => void): unknown;
  address(): { port: number } | string | null;
  close(): unknown;
}

function createConnection(socket: NetSocket): SocketConnection {
  let isClosed = false;
  let rejectPendingWrite: ((error: Error) => void) | undefined;

  // The callback of a pending write is never called after the socket closes.
  function handleClose(): void {
    isClosed = true;
    rejectPendingWrite?.(new Error('The socket is closed'));
  }
  socket.on('close', handleClose);
  socket.on('error', handleClose);

  return {
    addDataListener: (listener) => void socket.on('data', (data) => listener(String(data))),
    // Android's `end` discards queued writes, so a write resolves only with its callback.
    writeData: (data, encoding) =>
      new Promise((resolve, reject) => {
        rejectPendingWrite = reject;
        if (isClosed) return handleClose();
        socket.write(data, encoding, (error) => (error ? reject(error) : resolve()));
      }),
    closeConnection() {
      if (!isClosed) socket.end();
    },
  };
}

export function createNetSockets(
  createServer: (onSocket: (socket: NetSocket) => void) => NetServer,
  host: string,
): Sockets {
  return {
    async startServer(onConnection) {
      const openSockets = new Set<NetSocket>();
      const server = createServer((socket) => {
        openSockets.add(socket);
        socket.on('close', () => openSockets.delete(socket));
        onConnection(createConnection(socket));
      });
      await new Promise<void>((resolve, reject) => {
        server.on('error', reject);
        server.listen({ port: 0, host }, resolve);
      });
      return {
        port: (server.address() as { port: number }).port,
        stopServer() {
          server.close();
          for (const socket of openSockets) socket.destroy();
        },
      };
    },
  };
}
