import { comparePositions } from '@/books/text/positions';
import type { TextRange } from '@/books/text/types';
import type { Book } from '@/services/library/books';
import { openBook } from '@/services/reading/openBook';
import { getSession, useReaderSession } from '@/services/reading/session';
import { useTranslatedText } from '@/services/reading/translatedText';
import { logError } from '@/utils/logging';

import { useJobStatus } from './jobs';
import { listParagraphs, loadSectionFile, type Paragraph } from './sectionFiles';
import {
  findViewedTranslation,
  listTranslations,
  saveViewMode,
  useTranslationStore,
  type Translation,
} from './translations';

/** The paragraphs that had no translation when the page last loaded their section, by section index. */
const untranslatedParagraphs = new Map<number, Paragraph[]>();
let publishedKey = '';
let revision = 0;

/** Returns the open book with the translation that its reader displays. */
function findDisplayedTranslation() {
  const book = getSession()?.book;
  const translation = findViewedTranslation(listTranslations(), book?.id);
  if (!book || !translation?.viewMode || translation.viewMode === 'original') return null;
  return { book, translation, mode: translation.viewMode };
}

async function loadSentences(book: Book, translation: Translation, sectionIndex: number) {
  const paragraphs = listParagraphs(await loadSectionFile(book, translation, sectionIndex));
  untranslatedParagraphs.set(
    sectionIndex,
    paragraphs.filter(({ translatedSentences }) => !translatedSentences),
  );
  return paragraphs.flatMap(({ translatedSentences }) => translatedSentences ?? []);
}

function countUntranslatedParagraphs(
  paragraphs: Paragraph[],
  sectionIndex: number,
  range: TextRange,
): number {
  return paragraphs.filter(
    ({ start, end, translatedSentences }) =>
      !translatedSentences &&
      comparePositions({ sectionIndex, offset: start }, range.end) < 0 &&
      comparePositions({ sectionIndex, offset: end }, range.start) > 0,
  ).length;
}

function publishTranslatedText(): void {
  const displayed = findDisplayedTranslation();
  const key = displayed ? `${displayed.translation.id} ${displayed.mode} ${revision}` : '';
  if (key === publishedKey) return;
  publishedKey = key;
  untranslatedParagraphs.clear();
  useTranslatedText.setState({
    translatedText: displayed && {
      display: { mode: displayed.mode, language: displayed.translation.targetLanguage, revision },
      loadSentences: (sectionIndex) => loadSentences(displayed.book, displayed.translation, sectionIndex),
    },
  });
}

/** A relayout moves the text, so it happens only when a paragraph on screen has gained a translation. */
async function refreshVisibleText(): Promise<void> {
  const displayed = findDisplayedTranslation();
  const range = getSession()?.report?.visibleRange;
  if (!displayed || !range) return;
  for (let sectionIndex = range.start.sectionIndex; sectionIndex <= range.end.sectionIndex; sectionIndex++) {
    const displayedCount = countUntranslatedParagraphs(
      untranslatedParagraphs.get(sectionIndex) ?? [],
      sectionIndex,
      range,
    );
    if (displayedCount === 0) continue;
    const file = await loadSectionFile(displayed.book, displayed.translation, sectionIndex);
    if (countUntranslatedParagraphs(listParagraphs(file), sectionIndex, range) < displayedCount) {
      revision++;
      return publishTranslatedText();
    }
  }
}

export function startTranslatedView(): void {
  const requestRefresh = () =>
    refreshVisibleText().catch((error: unknown) => logError('refreshVisibleText', error));
  useTranslationStore.subscribe(publishTranslatedText);
  useJobStatus.subscribe(requestRefresh);
  useReaderSession.subscribe(({ session }, previousState) => {
    publishTranslatedText();
    if (session?.report !== previousState.session?.report) void requestRefresh();
  });
}

export async function openTranslation(book: Book, translation: Translation): Promise<void> {
  await saveViewMode(translation, translation.viewMode === 'both' ? 'both' : 'translation');
  openBook(book);
}
