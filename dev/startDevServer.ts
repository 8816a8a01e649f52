import { spawn } from 'node:child_process';
import { writeFile } from 'node:fs/promises';

import { listManifestOrigins } from './helper/manifestOrigins';
import { HELPER_URL_PATH } from './helper/protocol';
import { startHelper } from './helper/startHelper';

const EXPO_ARGUMENTS = ['scripts/expo.js', 'start', 'dev', '--web', '--localhost', ...process.argv.slice(2)];

/** Runs the helper for as long as Expo's development server runs. */
async function startDevServer(): Promise<void> {
  const port = process.env.PORT ?? '8081';
  const helper = await startHelper([`http://localhost:${port}`, `http://127.0.0.1:${port}`], {
    allowedOrigins: listManifestOrigins(),
    fetchUpstream: (url, options) => fetch(url, options),
  });
  await writeFile(`dev/public${HELPER_URL_PATH}`, JSON.stringify(helper.url));

  const expo = spawn(process.execPath, EXPO_ARGUMENTS, { stdio: 'inherit' });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 1));
}

void startDevServer();
