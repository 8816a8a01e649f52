import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';

import { build, type Plugin } from 'esbuild';
import JSZip from 'jszip';

import { CORE_FILE_NAMES, DATA_DIRECTORY, type EspeakModule } from '@/books/speech/espeak';
import type { EspeakLanguage } from '@/books/speech/phonemizer';
import packageJson from '@/package.json';
import { getBaseName } from '@/utils/paths';

import { buildIfOutdated } from './buildIfOutdated';

const PACKAGE_NAME = '@echogarden/espeak-ng-emscripten';
/** Excludes the Russian and Faroese dictionaries, which are larger than all other data together. */
const MAX_FILE_BYTES = 2_000_000;

const omitNodeModules: Plugin = {
  name: 'omit-node-modules',
  setup({ onResolve, onLoad }) {
    onResolve({ filter: /^(crypto|fs|module|path|url)$/ }, ({ path }) => ({ path, namespace: 'empty' }));
    onLoad({ filter: /./, namespace: 'empty' }, () => ({ contents: '' }));
  },
};

/** Removes the Node and browser code paths, so that one script runs on Hermes, in a browser and in Node. */
async function buildScript(outputPath: string): Promise<void> {
  await build({
    entryPoints: [PACKAGE_NAME],
    outfile: outputPath,
    bundle: true,
    minify: true,
    format: 'cjs',
    define: {
      'import.meta.url': '"file:///"',
      location: 'undefined',
      process: 'undefined',
      window: 'undefined',
      WorkerGlobalScope: 'undefined',
    },
    plugins: [omitNodeModules],
    logLevel: 'error',
  });
}

function describeLanguage(path: string, definition: string): EspeakLanguage {
  const match = /^dictionary\s+(\w+)/m.exec(definition) ?? /^language\s+([a-z]+)/m.exec(definition);
  return { name: getBaseName(path).toLowerCase(), path, definition, dictionaryName: `${match?.[1]}_dict` };
}

/** Loads the package in Node and reads its data files through the Emscripten file system that it exports. */
async function buildDataArchive(): Promise<Uint8Array> {
  const { default: createModule } = await import(PACKAGE_NAME);
  const espeak: EspeakModule = await createModule();
  const readDataFile = (path: string) => Buffer.from(espeak.FS.readFile(`${DATA_DIRECTORY}/${path}`));
  const zip = new JSZip();
  for (const name of espeak.FS.readdir(DATA_DIRECTORY)) {
    if (!name.endsWith('_dict') && !CORE_FILE_NAMES.includes(name)) continue;
    const content = readDataFile(name);
    if (content.length <= MAX_FILE_BYTES) zip.file(name, content);
  }
  const languages = new espeak.eSpeakNGWorker()
    .list_voices()
    .map(({ identifier }) => `lang/${identifier}`)
    .map((path) => describeLanguage(path, readDataFile(path).toString()))
    .filter(({ dictionaryName }) => zip.file(dictionaryName));
  zip.file('languages.json', JSON.stringify(languages));
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}

/** Writes the eSpeak NG script, its data archive and their hash, unless they are up to date. */
export async function buildPhonemizer(outputDirectory: string): Promise<void> {
  const hash = createHash('sha256')
    .update(packageJson.dependencies[PACKAGE_NAME])
    .update(await readFile(__filename))
    .digest('hex');
  await buildIfOutdated(`${outputDirectory}/espeakData.json`, { hash: hash.slice(0, 16) }, async () => {
    await buildScript(`${outputDirectory}/espeak.js`);
    await writeFile(`${outputDirectory}/espeakData.zip`, await buildDataArchive());
  });
}
