import { Gunzip } from 'fflate';

import { getAdapter } from '@/services/device';
import type { PickedFile } from '@/services/device/system';

import { StardictError } from './stardictFormat';

export const MAX_DEFINITIONS_BYTES = 1_000_000_000;
/** The index and the synonyms are read into memory. */
export const MAX_INDEX_BYTES = 100_000_000;

const READ_BYTE_COUNT = 64 * 1024;
const PART_NAME = /^(.*)\.(ifo|idx|dict|syn)(\.[dg]z)?$/i;
/** The resource forks that macOS adds to an archive. */
const METADATA_NAME = /(^|\/)\._/;

type PartExtension = 'ifo' | 'idx' | 'dict' | 'syn';

interface StagedFile {
  name: string;
  path: string;
}

export interface StardictPaths {
  info: string;
  index: string;
  definitions: string;
  synonyms: string | null;
}

function assertSize(byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount)
    throw new StardictError('tooLarge', `${byteCount} bytes exceed ${maxByteCount}`);
}

async function stageFile({ uri, name, size }: PickedFile, path: string): Promise<StagedFile[]> {
  const isArchive = /\.zip$/i.test(name);
  if (!isArchive && !PART_NAME.test(name)) return [];
  assertSize(size ?? 0, MAX_DEFINITIONS_BYTES);
  await getAdapter('files').copyFromUri(uri, path);
  if (!isArchive) return [{ name, path }];

  const archives = getAdapter('archives');
  const allEntries = await archives.listEntries(path).catch(() => {
    throw new StardictError('damaged', 'The central directory of the archive is unreadable');
  });
  const entries = allEntries.filter((entry) => PART_NAME.test(entry.path) && !METADATA_NAME.test(entry.path));
  for (const entry of entries) assertSize(entry.size, MAX_DEFINITIONS_BYTES);
  const entryPaths = entries.map((entry) => entry.path);
  await archives.extractEntries(path, `${path}-entries`, entryPaths);
  return entryPaths.map((entryPath) => ({ name: entryPath, path: `${path}-entries/${entryPath}` }));
}

async function decompressFile(path: string, maxByteCount: number): Promise<string> {
  const files = getAdapter('files');
  const outputPath = `${path}-decompressed`;
  const inputByteCount = await files.getSize(path);
  const outputChunks: Uint8Array[] = [];
  const stream = new Gunzip((chunk) => outputChunks.push(chunk));
  let outputByteCount = 0;
  await files.writeFile(outputPath, '');
  for (let offset = 0; offset < inputByteCount; offset += READ_BYTE_COUNT) {
    const input = await files.readBytes(path, offset, READ_BYTE_COUNT);
    try {
      stream.push(input, offset + READ_BYTE_COUNT >= inputByteCount);
    } catch {
      throw new StardictError('damaged', `Invalid gzip data after offset ${offset}`);
    }
    for (const chunk of outputChunks.splice(0)) {
      assertSize(outputByteCount + chunk.length, maxByteCount);
      await files.writeFile(outputPath, chunk, { append: true });
      outputByteCount += chunk.length;
    }
  }
  return outputPath;
}

/** Returns the path of the uncompressed part, or null when `stagedFiles` has none. */
async function preparePart(stagedFiles: StagedFile[], extension: PartExtension): Promise<string | null> {
  const file = stagedFiles.find(({ name }) => PART_NAME.exec(name)?.[2]?.toLowerCase() === extension);
  if (!file) return null;
  const maxByteCount = extension === 'dict' ? MAX_DEFINITIONS_BYTES : MAX_INDEX_BYTES;
  assertSize(await getAdapter('files').getSize(file.path), maxByteCount);
  return /z$/i.test(file.name) ? decompressFile(file.path, maxByteCount) : file.path;
}

/** Copies and decompresses `pickedFiles` into `directory`, and returns the parts of each dictionary. */
export async function stageDictionaries(
  pickedFiles: PickedFile[],
  directory: string,
): Promise<StardictPaths[]> {
  const stagedFiles: StagedFile[] = [];
  for (const [index, file] of pickedFiles.entries())
    stagedFiles.push(...(await stageFile(file, `${directory}/${index}`)));
  if (stagedFiles.length === 0) throw new StardictError('missingFiles', 'No file has a StarDict extension');

  const getStem = ({ name }: StagedFile) => name.replace(PART_NAME, '$1');
  const dictionaries: StardictPaths[] = [];
  for (const stem of new Set(stagedFiles.map(getStem))) {
    const parts = stagedFiles.filter((file) => getStem(file) === stem);
    const info = await preparePart(parts, 'ifo');
    const index = info && (await preparePart(parts, 'idx'));
    const definitions = index && (await preparePart(parts, 'dict'));
    if (!info || !index || !definitions)
      throw new StardictError('missingFiles', 'An .ifo, .idx or .dict file is missing');
    dictionaries.push({ info, index, definitions, synonyms: await preparePart(parts, 'syn') });
  }
  return dictionaries;
}
