import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';

import JSZip from 'jszip';

import { buildDictionary } from './buildDictionary';
import { buildDisplayNames } from './buildDisplayNames';
import { buildIcons } from './buildIcons';
import { buildPhonemizer } from './buildPhonemizer';
import { buildFontFiles } from './runtime/fonts';
import { buildGuideFiles } from './runtime/guide';
import { buildLicenseFiles } from './runtime/licenses';
import { buildPageFiles } from './runtime/pages';
import { buildPdfjsFiles } from './runtime/pdfjs';

const OUTPUT_DIRECTORY = 'assets/generated';
/** A constant timestamp keeps the archive hash a function of the content alone. */
const ENTRY_DATE = new Date('2020-01-01T00:00:00Z');

/** Builds the archive that the app extracts into its runtime directory. */
async function buildRuntimeArchive(): Promise<void> {
  const fileGroups = await Promise.all([
    // Each builder returns file contents by archive path.
    buildFontFiles(),
    buildGuideFiles(),
    buildLicenseFiles(),
    buildPageFiles(),
    buildPdfjsFiles(),
  ]);
  const zip = new JSZip();
  for (const [path, content] of fileGroups.flatMap((files) => Object.entries(files))) {
    zip.file(path, content, { date: ENTRY_DATE, createFolders: false });
  }
  const archive = await zip.generateAsync({ type: 'uint8array' });
  const hash = createHash('sha256').update(archive).digest('hex').slice(0, 16);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(`${OUTPUT_DIRECTORY}/runtime.zip`, archive);
  await writeFile(`${OUTPUT_DIRECTORY}/runtime.json`, JSON.stringify({ hash }));
}

void Promise.all([
  buildRuntimeArchive(),
  buildDictionary(OUTPUT_DIRECTORY),
  buildIcons(OUTPUT_DIRECTORY),
  buildPhonemizer(OUTPUT_DIRECTORY),
  buildDisplayNames(OUTPUT_DIRECTORY),
]);
