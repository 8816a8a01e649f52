import type { Utterance } from '@/books/speech/utterances';
import { comparePositions } from '@/books/text/positions';
import { joinSentences } from '@/books/translation/punctuation';
import { findBook, type Book } from '@/services/library/books';
import { setSpeechOverride, type SpeechOverride } from '@/services/reading/readAloud';

import { findRoute } from './catalog';
import { loadSectionFile, type SectionFile } from './sectionFiles';
import { translateText } from './translateRoute';
import { useTranslationStore, type Translation } from './translations';

function createSpeechOverride(book: Book, translation: Translation): SpeechOverride {
  const { sourceLanguage, targetLanguage } = translation;
  let cachedSection: { sectionIndex: number; file: SectionFile } | undefined;

  async function loadSection(sectionIndex: number): Promise<SectionFile> {
    const file = await loadSectionFile(book, translation, sectionIndex);
    cachedSection = { sectionIndex, file };
    return file;
  }

  /** The job is suspended in the background, so a sentence that it has not reached is translated here. */
  async function loadMissingTranslation(source: string, sectionIndex: number): Promise<string> {
    const savedText = (await loadSection(sectionIndex)).translationsBySource.get(source);
    if (savedText !== undefined) return savedText;
    const route = findRoute(sourceLanguage, targetLanguage);
    if (!route) throw new Error(`There is no route from ${sourceLanguage} to ${targetLanguage}`);
    return translateText(source, route, { workload: 'speech' });
  }

  /** Returns the translations of the sentences that start in `range`. */
  async function loadText({ range }: Utterance): Promise<string> {
    const texts: string[] = [];
    for (
      let sectionIndex = range.start.sectionIndex;
      sectionIndex <= range.end.sectionIndex;
      sectionIndex++
    ) {
      const file =
        cachedSection?.sectionIndex === sectionIndex ? cachedSection.file : await loadSection(sectionIndex);
      for (const { start: offset, text } of file.sentences) {
        const position = { sectionIndex, offset };
        if (comparePositions(position, range.start) < 0 || comparePositions(position, range.end) >= 0)
          continue;
        texts.push(file.translationsBySource.get(text) ?? (await loadMissingTranslation(text, sectionIndex)));
      }
    }
    return joinSentences(texts);
  }

  return { language: targetLanguage, loadText };
}

function listSpokenTranslations(translations: readonly Translation[]): Translation[] {
  return translations.filter(({ viewMode }) => viewMode === 'translation' || viewMode === 'both');
}

/** Makes read-aloud speak a book's translation for as long as its reader displays one. */
export function startTranslatedSpeech(): () => void {
  return useTranslationStore.subscribe((state, previousState) => {
    const translations = listSpokenTranslations(state.translations);
    const previousTranslations = listSpokenTranslations(previousState.translations);
    for (const { bookId } of previousTranslations) {
      if (!translations.some((translation) => translation.bookId === bookId))
        setSpeechOverride(bookId, undefined);
    }
    for (const translation of translations) {
      if (previousTranslations.some(({ id }) => id === translation.id)) continue;
      const book = findBook(translation.bookId);
      if (book) setSpeechOverride(book.id, createSpeechOverride(book, translation));
    }
  });
}
