import { findFloorIndex, getItemAt } from '@/utils/arrays';
import { foldText } from '@/utils/foldText';

/**
 * Ranks strings by the collation of one language. `Intl.Collator.compare` is a slow native call on
 * Hermes, so each string is collated once, when it is added, and sorting compares the ranks.
 */
export class CollationIndex {
  private readonly collator: Intl.Collator;
  private readonly sortedTexts: string[] = [];
  private readonly ranksByText = new Map<string, number>();

  constructor(language: string) {
    this.collator = new Intl.Collator(language, { numeric: true });
  }

  /** Returns the rank of each of `texts`. Ranks from different calls are not comparable. */
  getRanks(texts: readonly string[]): number[] {
    const newTexts = new Set(texts.filter((text) => !this.ranksByText.has(text)));
    if (newTexts.size > 0) this.addTexts([...newTexts]);
    return texts.map((text) => this.ranksByText.get(text) ?? 0);
  }

  private addTexts(texts: string[]): void {
    // In this approximate order, most insertions are an append that costs one comparison.
    const entries = texts
      .map((text) => ({ text, key: foldText(text).replace(/\d+/g, (digits) => digits.padStart(6, '0')) }))
      .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key));
    for (const { text } of entries) this.sortedTexts.splice(this.findInsertionIndex(text), 0, text);
    this.sortedTexts.forEach((text, rank) => this.ranksByText.set(text, rank));
  }

  private findInsertionIndex(text: string): number {
    const { sortedTexts } = this;
    const isAtOrBefore = (other: string) => this.collator.compare(other, text) <= 0;
    const lastText = sortedTexts.at(-1);
    if (lastText === undefined || isAtOrBefore(lastText)) return sortedTexts.length;
    return isAtOrBefore(getItemAt(sortedTexts, 0)) ? findFloorIndex(sortedTexts, isAtOrBefore) + 1 : 0;
  }
}
