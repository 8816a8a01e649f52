import type { CfiMap } from '@/books/locators/cfiMap';
import type { EpubManifest } from '@/books/manifest';
import { getBookPaths } from '@/books/storageLayout';
import { containsLetter } from '@/books/text/characters';
import type { SectionText } from '@/books/text/types';

import { ManifestBuilder } from './manifestBuilder';
import { readNavigation } from './navigation';
import { prepareSpineItem } from './prepareSpineItem';
import type { Publication } from './publication';
import { createSectionWriter, type JsonWriter } from './sectionWriter';

/** A text chunk ends with the section that takes it to this many characters. */
const CHUNK_TEXT_LENGTH = 100_000;

interface Chunk {
  startIndex: number;
  textLength: number;
  sectionTexts: SectionText[];
  cfiMaps: CfiMap[];
}

/** Writes the sections, text layer, anchors and manifest of `publication`. The manifest is written last. */
export async function prepareEpub(publication: Publication, bookId: string, writeJson: JsonWriter) {
  const paths = getBookPaths(bookId);
  const builder = new ManifestBuilder();
  const writeSection = createSectionWriter(publication, bookId, writeJson);
  const chunkStartIndexes: number[] = [];
  let chunk: Chunk | null = null;
  let hasTextLayer = false;

  async function writeChunk({ startIndex, sectionTexts, cfiMaps }: Chunk): Promise<void> {
    await writeJson(paths.getTextChunk(chunkStartIndexes.length), sectionTexts);
    await writeJson(paths.getCfiChunk(chunkStartIndexes.length), cfiMaps);
    chunkStartIndexes.push(startIndex);
  }

  for (const spineItem of publication.spine) {
    for (const section of await prepareSpineItem(publication, spineItem)) {
      const sectionIndex = builder.addSection(spineItem, section);
      await writeSection(sectionIndex, section);
      hasTextLayer ||= containsLetter(section.sectionText.text);
      chunk ??= { startIndex: sectionIndex, textLength: 0, sectionTexts: [], cfiMaps: [] };
      chunk.textLength += section.sectionText.text.length;
      chunk.sectionTexts.push(section.sectionText);
      chunk.cfiMaps.push(section.cfiMap);
      if (chunk.textLength >= CHUNK_TEXT_LENGTH) {
        await writeChunk(chunk);
        chunk = null;
      }
    }
  }
  if (chunk) await writeChunk(chunk);

  const manifest = builder.buildManifest(publication, await readNavigation(publication), chunkStartIndexes);
  await writeJson(paths.anchors, builder.buildAnchorIndex());
  await writeJson(paths.manifest, manifest);
  return { manifest, hasTextLayer };
}

/** Rewrites the evicted section `sectionIndex` and the other sections of the same spine item. */
export async function restoreSection(
  publication: Publication,
  bookId: string,
  { sections }: EpubManifest,
  sectionIndex: number,
  writeJson: JsonWriter,
): Promise<void> {
  const spineIndex = sections[sectionIndex]?.spineIndex;
  const spineItem = publication.spine.find((item) => item.spineIndex === spineIndex);
  if (!spineItem) throw new RangeError(`sectionIndex ${sectionIndex} has no spine item`);
  const firstSectionIndex = sections.findIndex((section) => section.spineIndex === spineIndex);
  const writeSection = createSectionWriter(publication, bookId, writeJson);
  for (const [partIndex, section] of (await prepareSpineItem(publication, spineItem)).entries()) {
    await writeSection(firstSectionIndex + partIndex, section);
  }
}
