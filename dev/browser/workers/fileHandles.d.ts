// Worker-only and Chromium-only members, which TypeScript's DOM library does not declare.
interface FileSystemFileHandle {
  createSyncAccessHandle(): Promise<{
    write(bytes: Uint8Array, options: { at: number }): number;
    truncate(size: number): void;
    getSize(): number;
    close(): void;
  }>;
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
}
