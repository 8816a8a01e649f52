import type { ComponentType } from 'react';

export interface SocketConnection {
  addDataListener(listener: (text: string) => void): void;
  /** Resolves when the system has accepted all of `data`. Rejects when the connection closes first. */
  writeData(data: string, encoding: 'ascii' | 'base64'): Promise<void>;
  closeConnection(): void;
}

export interface SocketServer {
  port: number;
  /** Also closes every open connection. */
  stopServer(): void;
}

export interface Sockets {
  /** Listens for TCP connections on a free port. */
  startServer(onConnection: (connection: SocketConnection) => void): Promise<SocketServer>;
}

export interface LocalAddresses {
  /** Returns the IPv4 address of each active network interface, including a hotspot's. */
  listAddresses(): Promise<string[]>;
}

/** AES-256-GCM. A key is hexadecimal. A sealed message is a 12-byte nonce, the ciphertext and a 16-byte tag. */
export interface Cipher {
  generateKey(): Promise<string>;
  /** Returns the sealed message in base64, which is the form that the native socket takes. */
  encryptBytes(plaintext: Uint8Array, key: string, additionalData: string): Promise<string>;
  /** Rejects unless `sealedMessage` was sealed with `key` and `additionalData`. */
  decryptBytes(sealedMessage: Uint8Array, key: string, additionalData: string): Promise<Uint8Array>;
}

export interface LocalRequest {
  url: string;
  /** The FileStore path that receives the response body. */
  destinationPath: string;
  /** Android routes around a Wi-Fi network without internet access unless the request is bound to it. */
  isWifiOnly: boolean;
  signal: AbortSignal;
}

/** The only adapter that sends cleartext HTTP. */
export interface LocalTransfer {
  /** Sends a GET request and does not follow redirects. Rejects when the connection fails or `signal` aborts. */
  fetchFile(request: LocalRequest): Promise<{ status: number }>;
}

export interface ViewfinderProps {
  /** Called repeatedly while a QR code is in view. */
  onScan(text: string): void;
}

export interface QrScanner {
  hasPermission(): Promise<boolean>;
  /** Resolves with whether the app may use the camera. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Fills its parent with the camera preview. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
