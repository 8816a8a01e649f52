import { MEGABYTE } from '@/books/limits';
import type { CfiMap } from '@/books/locators/cfiMap';
import type { EpubManifest } from '@/books/manifest';
import { getBookPaths } from '@/books/storageLayout';
import { containsLetter } from '@/books/text/characters';
import type { SectionText } from '@/books/text/types';
import { sumBy } from '@/utils/arrays';

import { ManifestBuilder } from './manifestBuilder';
import { readNavigation } from './navigation';
import { prepareSpineItem } from './prepareSpineItem';
import type { Publication } from './publication';
import { createSectionWriter, type JsonWriter } from './sectionWriter';
import { createWriteQueue } from './writeQueue';

/** A text chunk ends with the section that takes it to this many characters. */
const CHUNK_TEXT_LENGTH = 100_000;
const READ_BATCH_ITEM_COUNT = 16;
const MAX_READ_BATCH_BYTES = 5 * MEGABYTE;
/** Parsing waits for the queued writes after this many characters, which bounds their memory. */
const MAX_QUEUED_MARKUP_LENGTH = 25_000_000;

interface Chunk {
  startIndex: number;
  textLength: number;
  sectionTexts: SectionText[];
  cfiMaps: CfiMap[];
}

/** Yields the sections in reading order. Small spine items are read ahead, which hides the latency of a file read. */
async function* iterateSections(publication: Publication) {
  const { spine } = publication;
  for (let startIndex = 0; startIndex < spine.length;) {
    const nextItems = spine.slice(startIndex, startIndex + READ_BATCH_ITEM_COUNT);
    const byteCount = sumBy(nextItems, ({ item }) => item.file.size);
    const batch = byteCount <= MAX_READ_BATCH_BYTES ? nextItems : nextItems.slice(0, 1);
    const results = await Promise.all(
      batch.map(async (spineItem) =>
        (await prepareSpineItem(publication, spineItem)).map((section) => ({ spineItem, section })),
      ),
    );
    yield* results.flat();
    startIndex += batch.length;
  }
}

/**
 * Writes the sections, text layer, anchors and manifest of `publication`. A book opens once it has a manifest,
 * so that is written as soon as every spine item is parsed, ahead of the files that are still queued.
 */
export async function prepareEpub(publication: Publication, bookId: string, writeJson: JsonWriter) {
  const paths = getBookPaths(bookId);
  const builder = new ManifestBuilder();
  const { enqueueWrite, flushWrites } = createWriteQueue(writeJson);
  const writeSection = createSectionWriter(publication, bookId, enqueueWrite);
  const chunkStartIndexes: number[] = [];
  let chunk: Chunk | null = null;
  let hasTextLayer = false;
  let queuedMarkupLength = 0;

  async function writeChunk({ startIndex, sectionTexts, cfiMaps }: Chunk): Promise<void> {
    await enqueueWrite(paths.getTextChunk(chunkStartIndexes.length), sectionTexts);
    await enqueueWrite(paths.getCfiChunk(chunkStartIndexes.length), cfiMaps);
    chunkStartIndexes.push(startIndex);
  }

  try {
    for await (const { spineItem, section } of iterateSections(publication)) {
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
      queuedMarkupLength += section.content.markup.length;
      if (queuedMarkupLength > MAX_QUEUED_MARKUP_LENGTH) {
        await flushWrites();
        queuedMarkupLength = 0;
      }
    }
    if (chunk) await writeChunk(chunk);

    const manifest = builder.buildManifest(publication, await readNavigation(publication), chunkStartIndexes);
    await writeJson(paths.anchors, builder.buildAnchorIndex());
    await writeJson(paths.manifest, manifest);
    return { manifest, hasTextLayer };
  } finally {
    await flushWrites();
  }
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
