import type { TranslatedSentence, TranslationDisplay } from '../protocol';
import { extractDomText } from '../text/domText';
import { DomEdits } from './domEdits';
import { interleaveParagraphs } from './interleaveParagraphs';
import { replaceSentences } from './replaceSentences';
import { locateSentences, splitAtSentences } from './sourceSentences';
import type { TranslatedRuns } from './translatedNodes';

type SentenceLoader = (sectionIndex: number) => Promise<TranslatedSentence[]>;

let loadSentences: SentenceLoader;

export function setSentenceLoader(loader: SentenceLoader): void {
  loadSentences = loader;
}

/** Displays a translation inside the document of one section, and removes it again. */
export class SectionTranslation {
  private readonly edits = new DomEdits();
  private display: TranslationDisplay | undefined;

  constructor(
    private readonly ownerDocument: Document,
    private readonly sectionIndex: number,
  ) {}

  /** Returns the new runs of the section, or null when `display` is already applied. */
  async applyDisplay(display: TranslationDisplay | undefined): Promise<TranslatedRuns | null> {
    if (JSON.stringify(display) === JSON.stringify(this.display)) return null;
    const { ownerDocument, edits } = this;
    const translatedSentences = display ? await loadSentences(this.sectionIndex) : [];
    this.display = display;
    edits.revertEdits();
    if (!display) {
      const runs = [...extractDomText(ownerDocument.body).runs];
      return { runs, positionRuns: runs };
    }
    const sourceText = splitAtSentences(ownerDocument.body, translatedSentences);
    const sentences = locateSentences(sourceText, translatedSentences);
    const renderTranslation = display.mode === 'both' ? interleaveParagraphs : replaceSentences;
    return renderTranslation({ ownerDocument, sourceText, sentences, language: display.language, edits });
  }
}
