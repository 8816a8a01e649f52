import { build } from 'esbuild';

import { getItemAt } from '@/utils/arrays';

export type RuntimeFiles = Record<string, Uint8Array>;

/** Bundles `entryPoint` as one classic script, because a `file://` page cannot load modules. */
export async function bundleScript(entryPoint: string): Promise<Uint8Array> {
  const { outputFiles } = await build({
    entryPoints: [entryPoint],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: ['safari16.4', 'chrome103'],
    loader: { '.css': 'text' },
    logLevel: 'error',
  });
  return getItemAt(outputFiles, 0).contents;
}
