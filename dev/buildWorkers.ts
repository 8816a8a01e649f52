import { copyFile } from 'node:fs/promises';

import { build } from 'esbuild';

/** Builds the workers of the browser stand-ins into the directory that the dev entry serves as static files. */
async function buildWorkers(): Promise<void> {
  await build({
    entryPoints: {
      // A service worker controls only its own directory and below, so this one is at the root.
      'file-server': 'dev/browser/workers/fileServer.ts',
      'generated/inference': 'dev/browser/workers/inference.ts',
      'generated/sqlite': 'dev/browser/workers/sqlite.ts',
      'generated/storage': 'dev/browser/workers/storage.ts',
    },
    outdir: 'dev/public',
    bundle: true,
    minify: true,
    format: 'esm',
    logLevel: 'error',
  });
  await copyFile(
    require.resolve('onnxruntime-web/ort-wasm-simd-threaded.wasm'),
    'dev/public/generated/onnxruntime.wasm',
  );
  await copyFile(
    require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'),
    'dev/public/generated/sqlite3.wasm',
  );
}

void buildWorkers();
