import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { get, type IncomingMessage } from 'node:http';
import { createServer } from 'node:net';
import path from 'node:path';

import { createNetSockets } from '@/platform/netSockets';
import type { Cipher, LocalAddresses, LocalTransfer } from '@/services/device/nearby';

const LOOPBACK_ADDRESS = '127.0.0.1';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export const nodeSockets = createNetSockets(createServer, LOOPBACK_ADDRESS);

export const loopbackAddresses: LocalAddresses = { listAddresses: async () => [LOOPBACK_ADDRESS] };

export const nodeCipher: Cipher = {
  generateKey: async () => randomBytes(32).toString('hex'),
  async encryptBytes(plaintext, key, additionalData) {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv('aes-256-gcm', Buffer.from(key, 'hex'), nonce);
    cipher.setAAD(Buffer.from(additionalData));
    const parts = [nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
    return Buffer.concat(parts).toString('base64');
  },
  async decryptBytes(sealedMessage, key, additionalData) {
    const nonce = sealedMessage.subarray(0, NONCE_BYTES);
    const decipher = createDecipheriv('aes-256-gcm', Buffer.from(key, 'hex'), nonce);
    decipher.setAAD(Buffer.from(additionalData)).setAuthTag(sealedMessage.subarray(-TAG_BYTES));
    const plaintext = decipher.update(sealedMessage.subarray(NONCE_BYTES, -TAG_BYTES));
    decipher.final();
    return plaintext;
  },
};

export function createNodeLocalTransfer(rootDirectory: string): LocalTransfer {
  return {
    async fetchFile({ url, destinationPath, signal }) {
      const filePath = path.join(rootDirectory, destinationPath);
      await mkdir(path.dirname(filePath), { recursive: true });
      const response = await new Promise<IncomingMessage>((resolve, reject) => {
        get(url, { signal }, resolve).on('error', reject);
      });
      await writeFile(filePath, Buffer.concat(await response.toArray()));
      return { status: response.statusCode ?? 0 };
    },
  };
}
