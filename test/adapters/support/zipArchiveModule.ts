// The native module of react-native-zip-archive. It does not percent-decode paths.
import fs from 'node:fs';
import path from 'node:path';

import { DeviceEventEmitter, Platform } from 'react-native';

async function readEntries(archivePath) {
  // Loaded on demand, because every test file runs this module.
  const zip = await jest.requireActual('jszip').loadAsync(fs.readFileSync(archivePath));
  return Promise.all(
    Object.values(zip.files).map(async (entry) => ({
      entryPath: entry.unsafeOriginalName ?? entry.name,
      isDirectory: entry.dir,
      content: await entry.async('nodebuffer'),
    })),
  );
}

export const zipArchiveModule = {
  async listContents(archivePath) {
    return (await readEntries(archivePath)).map(({ entryPath, isDirectory, content }) => ({
      path: entryPath,
      size: content.length,
      compressedSize: content.length,
      isDirectory,
      isEncrypted: false,
    }));
  },
  async zipFiles(sourceDirectories, archivePath) {
    const zip = new (jest.requireActual('jszip'))();
    for (const directory of sourceDirectories) {
      for (const entryPath of fs.readdirSync(directory, { recursive: true })) {
        const filePath = path.join(directory, entryPath);
        if (fs.statSync(filePath).isFile()) zip.file(entryPath, fs.readFileSync(filePath));
      }
    }
    fs.writeFileSync(archivePath, await zip.generateAsync({ type: 'nodebuffer' }));
    const filePath = Platform.select({ ios: '', android: archivePath });
    DeviceEventEmitter.emit('zipArchiveProgressEvent', { filePath, progress: 1 });
    return archivePath;
  },
  async unzip(archivePath, outputDirectory, _charset, selectedPaths) {
    const entries = (await readEntries(archivePath)).filter(
      ({ entryPath, isDirectory }) => !isDirectory && (selectedPaths?.includes(entryPath) ?? true),
    );
    if (selectedPaths && entries.length === 0) throw new Error('ERR_INVALID_ARGS');
    for (const { entryPath, content } of entries) {
      const outputPath = path.join(outputDirectory, entryPath);
      if (!outputPath.startsWith(`${outputDirectory}/`)) throw new Error('ERR_UNSAFE_PATH');
      fs.mkdirSync(path.dirname(outputPath), { recursive: true });
      fs.writeFileSync(outputPath, content);
    }
    return outputDirectory;
  },
};
