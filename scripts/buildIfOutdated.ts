import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Runs `build` and then writes `manifest` to `manifestPath`, unless that file already holds `manifest`. */
export async function buildIfOutdated(
  manifestPath: string,
  manifest: object,
  build: () => Promise<void>,
): Promise<void> {
  const json = JSON.stringify(manifest);
  if (existsSync(manifestPath) && (await readFile(manifestPath, 'utf8')) === json) return;
  await mkdir(path.dirname(manifestPath), { recursive: true });
  await build();
  await writeFile(manifestPath, json);
}
