import { findFloorIndex, getItemAt } from '@/utils/arrays';
import { foldText } from '@/utils/foldText';

/** A title such as `¿Quién?` or `《红楼梦》` sorts by its first letter. */
const LEADING_PUNCTUATION = /^[\s"'‘“«([¡¿….《「]+/;

/**
 * Ranks strings by the collation of one language. `Intl.Collator.compare` is a slow native call on
 * Hermes, so each string is collated once, when it is added, and sorting compares the ranks.
 */
export class CollationIndex {
  private readonly collator: Intl.Collator;
  private readonly sortedEntries: { text: string; sortText: string }[] = [];
  private readonly ranksByText = new Map<string, number>();

  constructor(language: string) {
    this.collator = new Intl.Collator(language, { numeric: true });
  }

  /** Returns the rank of each of `texts`. Ranks from different calls are not comparable. */
  getRanks(texts: readonly string[]): number[] {
    const ranks = texts.map((text) => this.ranksByText.get(text) ?? -1);
    if (!ranks.includes(-1)) return ranks;
    this.addTexts([...new Set(texts.filter((_, index) => ranks[index] === -1))]);
    return this.getRanks(texts);
  }

  private addTexts(texts: string[]): void {
    // In this approximate order, most insertions are an append that costs one comparison.
    const entries = texts
      .map((text) => {
        const sortText = text.replace(LEADING_PUNCTUATION, '');
        return {
          text,
          sortText,
          key: foldText(sortText).replace(/\d+/g, (digits) => digits.padStart(6, '0')),
        };
      })
      .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key));
    for (const { text, sortText } of entries)
      this.sortedEntries.splice(this.findInsertionIndex(sortText), 0, { text, sortText });
    this.sortedEntries.forEach(({ text }, rank) => this.ranksByText.set(text, rank));
  }

  private findInsertionIndex(sortText: string): number {
    const { sortedEntries } = this;
    const isAtOrBefore = (entry: { sortText: string }) =>
      this.collator.compare(entry.sortText, sortText) <= 0;
    const lastEntry = sortedEntries.at(-1);
    if (lastEntry === undefined || isAtOrBefore(lastEntry)) return sortedEntries.length;
    return isAtOrBefore(getItemAt(sortedEntries, 0)) ? findFloorIndex(sortedEntries, isAtOrBefore) + 1 : 0;
  }
}
