import { searchBooks } from '@/utils/searchBooks';

import { SUBJECTS, type CatalogueItem, type Subject } from './catalogue';

const FEATURED_ITEM_COUNT = 3;
const SECTION_LENGTH = { minimum: 3, maximum: 12 };

interface CatalogueFilter {
  query: string;
  /** Null matches every language. */
  language: string | null;
  subject: Subject | null;
}

export interface SubjectSection {
  subject: Subject;
  items: CatalogueItem[];
}

export function filterItems(items: readonly CatalogueItem[], { query, language, subject }: CatalogueFilter) {
  const filteredItems = items.filter(
    (item) =>
      (language === null || item.language === language) &&
      (subject === null || item.subjects.includes(subject)),
  );
  return query ? searchBooks(filteredItems, query) : filteredItems;
}

/** Returns `uiLanguage`, or null when no item is in that language. */
export function getDefaultLanguage(items: readonly CatalogueItem[], uiLanguage: string): string | null {
  return items.some(({ language }) => language === uiLanguage) ? uiLanguage : null;
}

export function listSubjects(items: readonly CatalogueItem[]): Subject[] {
  return SUBJECTS.filter((subject) => items.some(({ subjects }) => subjects.includes(subject)));
}

/** Distributes the most popular items over the featured tile and the sections, each item at most once. */
export function createOverview(items: readonly CatalogueItem[]) {
  const featuredItems = items.slice(0, FEATURED_ITEM_COUNT);
  const usedItems = new Set(featuredItems);
  const sections: SubjectSection[] = [];
  for (const subject of SUBJECTS) {
    const sectionItems = items
      .filter((item) => item.subjects.includes(subject) && !usedItems.has(item))
      .slice(0, SECTION_LENGTH.maximum);
    if (sectionItems.length < SECTION_LENGTH.minimum) continue;
    for (const item of sectionItems) usedItems.add(item);
    sections.push({ subject, items: sectionItems });
  }
  return { featuredItems, sections };
}
