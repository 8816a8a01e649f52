import { useEffect } from 'react';

import { highlightColors } from '@/constants/tokens';
import { useReadingTheme } from '@/features/reader';
import { setMarks } from '@/services/reading/marks';
import { useReaderSession } from '@/services/reading/session';

import { endSearch } from '../services/searchSession';
import { useSearchStore } from '../store';
import { SearchSheet } from './SearchSheet';

/** The number of matches that are marked on each side of the active one. */
const MARKED_NEIGHBOR_COUNT = 100;
const NEIGHBOR_OPACITY = 0.2;

/** Marks the matches on the page, hosts the sheet, and ends the search together with the reader session. */
export function SearchOverlay() {
  const sessionId = useReaderSession(({ session }) => session?.id);
  const { isSheetOpen, matches, activeMatch } = useSearchStore();
  const { link, highlightOpacity } = useReadingTheme().colors;

  useEffect(() => endSearch, [sessionId]);

  useEffect(() => {
    if (!activeMatch) return setMarks('search', []);
    const activeStyle = { color: highlightColors.orange, opacity: highlightOpacity };
    const neighborStyle = { color: link, opacity: NEIGHBOR_OPACITY };
    const marks = matches
      .filter(({ index }) => Math.abs(index - activeMatch.index) <= MARKED_NEIGHBOR_COUNT)
      .map(({ index, range }) => ({
        id: String(index),
        range,
        ...(index === activeMatch.index ? activeStyle : neighborStyle),
      }));
    setMarks('search', marks);
  }, [matches, activeMatch, link, highlightOpacity]);

  return isSheetOpen ? <SearchSheet /> : null;
}
