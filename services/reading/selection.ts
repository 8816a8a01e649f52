import { create } from 'zustand';

import type { PageRect } from '@/books/locators/locator';
import type { TextRange } from '@/books/text/types';
import type { IconName } from '@/services/features';
import type { TranslationKey } from '@/services/i18n';
import type { Book } from '@/services/library/books';
import type { SelectionReport } from '@/webview/reader/protocol';

export interface SelectedPassage {
  book: Book;
  range: TextRange;
  /** The words in `range`, without ruby, note markers and images. */
  text: string;
  /** The selected words of a translation. `range` and `text` are then those of their source sentences. */
  translatedText?: string;
  /** Empty unless the passage was selected on a PDF page. */
  pageRects: PageRect[];
}

/** A button of the selection toolbar. Actions are sorted by ascending `order`: note 10, copy 40. */
export interface SelectionAction {
  order: number;
  icon: IconName;
  labelKey: TranslationKey;
  isAvailable?(passage: SelectedPassage): boolean;
  /** Runs after the selection is cleared. A rejection is shown as a toast. */
  onPress(passage: SelectedPassage): void | Promise<void>;
}

export interface ReaderSelection {
  passage: SelectedPassage;
  /** The part of the passage that is on screen, in the coordinates of the WebView. */
  bounds: SelectionReport['bounds'];
}

/** The selected text or the pressed mark. Null while the selection changes or the page scrolls. */
export const useSelection = create<{ selection: ReaderSelection | null }>(() => ({ selection: null }));
