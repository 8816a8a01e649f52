import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { runExpo } from './runCommand';

const PLATFORMS = ['ios', 'android'] as const;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(bench|dev|scripts|test)\//;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

/** A JavaScript bundle has an index map, and a bytecode bundle a flat one. */
type SourceMap = { sources: string[] } | { sections: { map: SourceMap }[] };

function listSources(sourceMap: SourceMap): string[] {
  return 'sections' in sourceMap
    ? sourceMap.sections.flatMap(({ map }) => listSources(map))
    : sourceMap.sources;
}

/** Exports both phone bundles and asserts that their source maps list no development module. */
export async function checkBundles(outputDirectory: string): Promise<void> {
  const readJson = async (fileName: string): Promise<unknown> =>
    JSON.parse(await readFile(path.join(outputDirectory, fileName), 'utf8'));
  // The Hermes compiler is not published for Linux on Arm.
  const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
  await runExpo([
    'export',
    '--source-maps',
    `--output-dir=${outputDirectory}`,
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
  ]);

  const { fileMetadata } = (await readJson('metadata.json')) as ExportMetadata;
  for (const platform of PLATFORMS) {
    const { bundle } = fileMetadata[platform];
    const sources = listSources((await readJson(`${bundle}.map`)) as SourceMap);
    // This also proves that source paths have the form that DEVELOPMENT_SOURCE_PATTERN expects.
    assert(sources.includes('/platform/device.ts'), `The ${platform} bundle lacks /platform/device.ts`);
    const unexpectedSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
    assert(unexpectedSources.length === 0, `The ${platform} bundle contains ${unexpectedSources.join(', ')}`);
    const { size } = await stat(path.join(outputDirectory, bundle));
    console.log(`${platform} bundle: ${(size / 1e6).toFixed(1)} MB, ${sources.length} modules`);
  }
}
