import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { bundleScript, type RuntimeFiles } from './bundleScript';

export async function buildPdfjsFiles(): Promise<RuntimeFiles> {
  const packageDirectory = path.dirname(require.resolve('pdfjs-dist/package.json'));
  const files: RuntimeFiles = {
    'pdf.worker.js': await bundleScript('pdfjs-dist/legacy/build/pdf.worker.mjs'),
  };
  for (const directory of ['cmaps', 'standard_fonts']) {
    for (const fileName of await readdir(path.join(packageDirectory, directory))) {
      files[`${directory}/${fileName}`] = await readFile(path.join(packageDirectory, directory, fileName));
    }
  }
  return files;
}
