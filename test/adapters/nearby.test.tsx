import { randomBytes } from 'node:crypto';

import { render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { cipher } from '@/platform/cipher';
import { localAddresses } from '@/platform/localAddresses';
import { localTransfer } from '@/platform/localTransfer';
import { qrScanner } from '@/platform/qrScanner';
import { sockets } from '@/platform/sockets';

import { blobUtilModule } from './support/blobUtilModule';
import { cameraModule, tcpSocketsModule } from './support/nearbyModules';

const PLAINTEXT = new Uint8Array([1, 2, 3]);
const REQUEST = {
  url: 'http://127.0.0.1:40000/file',
  destinationPath: 'staging/file',
  headers: {},
  signal: new AbortController().signal,
  onProgress() {},
};

async function acceptConnection() {
  const onConnection = jest.fn();
  const server = await sockets.startServer(onConnection);
  const [serverId] = tcpSocketsModule.listen.mock.lastCall;
  const socketId = 5000 + serverId;
  DeviceEventEmitter.emit('connection', { id: serverId, info: { id: socketId, connection: {} } });
  return { server, socketId, connection: onConnection.mock.lastCall[0] };
}

function mockResponse(info) {
  blobUtilModule.fetchBlob.mockImplementationOnce(({ path }, ...parameters) =>
    setImmediate(() => parameters.at(-1)(null, 'path', path, { headers: {}, ...info })),
  );
}

test('sockets listens on a free port of every interface', async () => {
  const { server } = await acceptConnection();
  expect(tcpSocketsModule.listen.mock.lastCall[1]).toEqual({ host: '0.0.0.0', port: 0 });
  expect(server.port).toBe(40_000);
});

test('sockets delivers received data as text', async () => {
  const { connection, socketId } = await acceptConnection();
  const listener = jest.fn();
  connection.addDataListener(listener);
  DeviceEventEmitter.emit('data', { id: socketId, data: btoa('GET /') });
  expect(listener).toHaveBeenCalledWith('GET /');
});

test('sockets sends every byte before the connection closes', async () => {
  const { connection } = await acceptConnection();
  const base64 = randomBytes(200_000).toString('base64');
  await connection.writeData(base64, 'base64');
  connection.closeConnection();
  expect(Buffer.concat(tcpSocketsModule.sentChunks).toString('base64')).toBe(base64);
});

test('sockets rejects a pending write when the peer disconnects', async () => {
  const { connection, socketId } = await acceptConnection();
  const write = connection.writeData('text', 'ascii');
  tcpSocketsModule.end(socketId);
  await expect(write).rejects.toThrow('closed');
});

test('sockets destroys open connections when the server stops', async () => {
  const { server, socketId } = await acceptConnection();
  server.stopServer();
  expect(tcpSocketsModule.close).toHaveBeenCalledTimes(1);
  expect(tcpSocketsModule.destroy).toHaveBeenCalledWith(socketId);
});

test('localAddresses returns the addresses of the native module', async () => {
  expect(await localAddresses.listAddresses()).toEqual(['127.0.0.2']);
});

test('cipher decrypts its own message', async () => {
  const key = await cipher.generateKey();
  const message = Buffer.from(await cipher.encryptBytes(PLAINTEXT, key, 'book-0'), 'base64');
  expect(await cipher.decryptBytes(message, key, 'book-0')).toEqual(PLAINTEXT);
});

test('cipher rejects a message with different additional data', async () => {
  const key = await cipher.generateKey();
  const message = Buffer.from(await cipher.encryptBytes(PLAINTEXT, key, 'book-0'), 'base64');
  await expect(cipher.decryptBytes(message, key, 'book-1')).rejects.toThrow('authenticate');
});

test('localTransfer binds to Wi-Fi and disables redirects', async () => {
  mockResponse({ status: 200 });
  await localTransfer.fetchFile({ ...REQUEST, isWifiOnly: true });
  expect(blobUtilModule.fetchBlob.mock.lastCall[0]).toMatchObject({ wifiOnly: true, followRedirect: false });
});

test('qrScanner reports a denied permission', async () => {
  cameraModule.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await qrScanner.requestPermission()).toBe(false);
});

test('qrScanner passes on the text of a scanned code', () => {
  const onScan = jest.fn();
  render(<qrScanner.Viewfinder onScan={onScan} />);
  screen.root.props.onBarcodeScanned({ nativeEvent: { type: 'qr', data: 'text' } });
  expect(onScan).toHaveBeenCalledWith('text');
});
