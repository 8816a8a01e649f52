import { LRUCache } from 'lru-cache';

import { getChunkIndex, type BookManifest } from '@/books/manifest';
import { buildUtterances, joinPageUtterances, type Utterance } from '@/books/speech/utterances';
import { getBookPaths } from '@/books/storageLayout';
import { comparePositions } from '@/books/text/positions';
import type { SectionText, TextPosition } from '@/books/text/types';
import { loadManifest, loadSectionText, loadTextChunk } from '@/services/content/preparedFiles';
import { getAdapter } from '@/services/device';
import { findBook, type Book } from '@/services/library/books';
import { useSpeechOverrides } from '@/services/reading/readAloud';
import { scheduleTask } from '@/services/scheduler';

const utterancesBySection = new LRUCache<SectionText, Utterance[]>({ max: 6 });

function getSectionCount(manifest: BookManifest): number {
  return manifest.format === 'pdf' ? manifest.pageCount : manifest.sections.length;
}

async function loadUtterances(
  book: Book,
  manifest: BookManifest,
  sectionIndex: number,
): Promise<Utterance[]> {
  async function loadSection(index: number): Promise<Utterance[]> {
    if (index < 0 || index >= getSectionCount(manifest)) return [];
    const section = await loadSectionText(book, index);
    const utterances = utterancesBySection.get(section) ?? buildUtterances(section, index);
    utterancesBySection.set(section, utterances);
    return utterances;
  }
  const utterances = await loadSection(sectionIndex);
  if (manifest.format === 'epub') return utterances;
  return joinPageUtterances(
    await loadSection(sectionIndex - 1),
    utterances,
    await loadSection(sectionIndex + 1),
  );
}

/** With `step` 1, yields the sentence at `position` and the later ones. With -1, yields the earlier ones. */
export async function* iterateUtterances(
  book: Book,
  position: TextPosition,
  step: 1 | -1 = 1,
): AsyncGenerator<Utterance, undefined> {
  const manifest = await loadManifest(book);
  const override = useSpeechOverrides.getState()[book.id];
  for (let index = position.sectionIndex; index >= 0 && index < getSectionCount(manifest); index += step) {
    const isLinear = manifest.format === 'pdf' || manifest.sections[index]?.isLinear;
    if (!isLinear && index !== position.sectionIndex) continue;
    const utterances = await loadUtterances(book, manifest, index);
    const selectedUtterances =
      step === 1
        ? utterances.filter(({ range }) => comparePositions(range.end, position) > 0)
        : utterances.filter(({ range }) => comparePositions(range.end, position) <= 0).reverse();
    for (const utterance of selectedUtterances) {
      const text = override ? (await override.loadText(utterance)).trim() : utterance.text;
      if (text !== '') yield { ...utterance, text };
    }
  }
}

export async function findUtterance(book: Book, position: TextPosition, step: 1 | -1 = 1) {
  return (await iterateUtterances(book, position, step).next()).value;
}

/** Extracts the text after `position` now, because the WebView that extracts it stops with the screen. */
export async function completeTextLayer(book: Book, position: TextPosition): Promise<void> {
  const manifest = await loadManifest(book);
  const chunkCount = manifest.chunkStartIndexes.length;
  for (let index = getChunkIndex(manifest, position.sectionIndex); index < chunkCount; index++) {
    const isExtracted = await getAdapter('files').hasPath(getBookPaths(book.id).getTextChunk(index));
    if (!findBook(book.id)) return;
    if (!isExtracted) await scheduleTask('speech', () => loadTextChunk(book, index));
  }
}
