import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createHash } from 'node:crypto';

import { build, type Plugin } from 'esbuild';
import JSZip from 'jszip';

import type { EspeakLanguage } from '@/books/speech/phonemizer';
import { getBaseName } from '@/utils/paths';

const PACKAGE_NAME = '@echogarden/espeak-ng-emscripten';
const DATA_ENTRY_PATTERN = /filename:"\/usr\/share\/espeak-ng-data\/([^"]+)",start:([\de]+),end:([\de]+)/g;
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

async function buildDataArchive(script: string): Promise<Uint8Array> {
  const data = await readFile(require.resolve(`${PACKAGE_NAME}/espeak-ng.data`));
  const languages: EspeakLanguage[] = [];
  const zip = new JSZip();
  for (const [, path = '', start, end] of script.matchAll(DATA_ENTRY_PATTERN)) {
    const content = data.subarray(Number(start), Number(end));
    if (path.startsWith('lang/')) {
      const definition = content.toString();
      const match = /^dictionary\s+(\w+)/m.exec(definition) ?? /^language\s+([a-z]+)/m.exec(definition);
      const name = getBaseName(path).toLowerCase();
      languages.push({ name, path, definition, dictionaryName: `${match?.[1]}_dict` });
    } else if (!path.includes('/') && content.length <= MAX_FILE_BYTES) {
      zip.file(path, content);
    }
  }
  zip.file(
    'languages.json',
    JSON.stringify(languages.filter(({ dictionaryName }) => zip.file(dictionaryName))),
  );
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}

/** Writes the eSpeak NG script, its data archive and their hash, unless they are up to date. */
export async function buildPhonemizer(outputDirectory: string): Promise<void> {
  const script = await readFile(require.resolve(PACKAGE_NAME), 'utf8');
  const hash = createHash('sha256')
    .update(script)
    .update(await readFile(__filename))
    .digest('hex');
  const version = JSON.stringify({ hash: hash.slice(0, 16) });
  const versionPath = `${outputDirectory}/espeakData.json`;
  if (existsSync(versionPath) && (await readFile(versionPath, 'utf8')) === version) return;
  await mkdir(outputDirectory, { recursive: true });
  await buildScript(`${outputDirectory}/espeak.js`);
  await writeFile(`${outputDirectory}/espeakData.zip`, await buildDataArchive(script));
  await writeFile(versionPath, version);
}
