import { getSentenceSeparator } from '@/books/translation/punctuation';

import { isElement } from '../text/domText';
import { findChildOfContainer, type LocatedSentence } from './sourceSentences';
import {
  appendTranslatedText,
  createTranslationElement,
  getDirection,
  sortRuns,
  type RenderContext,
  type TranslatedRuns,
} from './translatedNodes';

const VERTICAL_SCRIPT_LANGUAGES = ['ja', 'zh'];

/** Hides the text of `sentence` and its line breaks. Its images and note markers stay. */
function hideSentence(
  { ownerDocument, edits }: RenderContext,
  { runs, block, firstNode, lastNode }: LocatedSentence,
): void {
  const walker = ownerDocument.createTreeWalker(block);
  walker.currentNode = firstNode;
  for (let node: Node | null = firstNode; node && node !== lastNode; node = walker.nextNode()) {
    if (isElement(node) && node.localName === 'br') edits.setStyle(node as HTMLElement, 'display', 'none');
    else if (node.nodeValue && /^[ \t\n\r\f]+$/.test(node.nodeValue)) edits.clearText(node);
  }
  for (const { source } of runs) edits.clearText(source);
}

/** Displays each translation instead of its source sentence. */
export function replaceSentences(context: RenderContext): TranslatedRuns {
  const { ownerDocument, sourceText, sentences, language, edits } = context;
  if (!VERTICAL_SCRIPT_LANGUAGES.includes(language)) {
    edits.setStyle(ownerDocument.body, 'writing-mode', 'horizontal-tb');
  }
  for (const block of new Set(sentences.map((sentence) => sentence.block))) {
    // The direction of the body is that of the book's pages.
    if (block !== ownerDocument.body) edits.setStyle(block, 'direction', getDirection(language));
  }

  const translatedRuns = sentences.map((sentence) => {
    const { text, end, firstNode, lastNode } = sentence;
    hideSentence(context, sentence);
    // Only an element that encloses the whole sentence, such as a link, applies to its translation.
    const element = createTranslationElement(context);
    edits.insertAfter(
      findChildOfContainer(firstNode, (parent) => parent.contains(lastNode)),
      element,
    );
    const needsSeparator = getSentenceSeparator(sourceText.text.charAt(end - 1)) === '';
    return appendTranslatedText(element, needsSeparator ? text + getSentenceSeparator(text) : text, sentence);
  });

  const hiddenRuns = new Set(sentences.flatMap((sentence) => sentence.runs));
  const runs = sortRuns([...sourceText.runs.filter((run) => !hiddenRuns.has(run)), ...translatedRuns]);
  let coveredEnd = 0;
  const positionRuns = runs.filter(({ textOffset, length }) => {
    if (textOffset < coveredEnd) return false;
    coveredEnd = textOffset + length;
    return true;
  });
  return { runs, positionRuns };
}
