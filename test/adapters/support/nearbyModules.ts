import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import { DeviceEventEmitter } from 'react-native';

/** Imitates Android, where `end` discards the writes that are still queued. */
export const tcpSocketsModule = {
  queuedWrites: [],
  sentChunks: [],
  listen: jest.fn((id, { host }) => {
    const connection = { localAddress: host, localPort: 40_000, localFamily: 'IPv4' };
    setImmediate(() => DeviceEventEmitter.emit('listening', { id, connection }));
  }),
  write(id, base64, msgId) {
    const write = setImmediate(() => {
      tcpSocketsModule.sentChunks.push(Buffer.from(base64, 'base64'));
      DeviceEventEmitter.emit('written', { id, msgId });
    });
    tcpSocketsModule.queuedWrites.push(write);
  },
  end(id) {
    tcpSocketsModule.queuedWrites.splice(0).forEach(clearImmediate);
    DeviceEventEmitter.emit('close', { id });
  },
  destroy: jest.fn(),
  close: jest.fn(),
};

export const networkInterfacesModule = { listIpv4Addresses: async () => ['127.0.0.2'] };

export const cameraModule = {
  getCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
};

/** As in the native modules, `additionalData` arrives in base64. */
export const aesModule = {
  EncryptionKey: class {
    static generate = async () => ({ encoded: async (encoding) => randomBytes(32).toString(encoding) });
    static import = async (text, encoding) => Buffer.from(text, encoding);
  },
  SealedData: class {
    static fromCombined = (bytes) => Buffer.from(bytes);
  },
  async encryptAsync(plaintext, key, { additionalData }) {
    const nonce = randomBytes(12);
    const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(Buffer.from(additionalData, 'base64'));
    const bytes = Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
    return { combined: async (encoding) => bytes.toString(encoding) };
  },
  async decryptAsync(bytes, key, { additionalData }) {
    const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, 12));
    decipher.setAAD(Buffer.from(additionalData, 'base64')).setAuthTag(bytes.subarray(-16));
    return new Uint8Array([...decipher.update(bytes.subarray(12, -16)), ...decipher.final()]);
  },
};
