// The native module of react-native-blob-util. It does not percent-decode paths.
import { createHash } from 'node:crypto';
import fs from 'node:fs';

import { cacheDirectory, documentDirectory } from './sandbox';

export const blobUtilModule = {
  getConstants: () => ({ CacheDir: cacheDirectory, DocumentDir: documentDirectory }),
  // The library logs a warning at import when these two are missing.
  fetchBlob: jest.fn(),
  fetchBlobForm: jest.fn(),
  cancelRequest: jest.fn(),
  enableProgressReport: jest.fn(),
  async writeFile(filePath, encoding, data, _transformFile, append) {
    fs.writeFileSync(filePath, encoding === 'uri' ? fs.readFileSync(data) : data, {
      flag: append ? 'a' : 'w',
    });
  },
  excludeFromBackupKey: jest.fn(async () => undefined),
  hash: async (filePath, algorithm) => createHash(algorithm).update(fs.readFileSync(filePath)).digest('hex'),
  stat: (filePath, callback) => callback(null, { size: fs.statSync(filePath).size }),
  async slice(sourcePath, destinationPath, startOffset, endOffset) {
    fs.writeFileSync(destinationPath, fs.readFileSync(sourcePath).subarray(startOffset, endOffset));
    return destinationPath;
  },
};
