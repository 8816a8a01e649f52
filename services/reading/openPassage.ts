import type { TextPosition } from '@/books/text/types';
import { highlightColors } from '@/constants/tokens';
import type { Book } from '@/services/library/books';
import { navigation } from '@/services/navigation';

import { setMarks } from './marks';
import { loadSavedPosition, openBook } from './openBook';
import { getSession, updateSession } from './session';
import { goToPosition } from './surface';

const MARK_GROUP_NAME = 'passage';
const MARK_OPACITY = 0.3;
const MARK_DURATION_MS = 5000;

/** `length` characters of one section, from `position`. */
export interface PassageTarget {
  position: TextPosition;
  length: number;
}

let markTimeout: ReturnType<typeof setTimeout> | undefined;

function markBriefly({ position, length }: PassageTarget): void {
  const range = { start: position, end: { ...position, offset: position.offset + length } };
  setMarks(MARK_GROUP_NAME, [
    { id: MARK_GROUP_NAME, range, color: highlightColors.orange, opacity: MARK_OPACITY },
  ]);
  clearTimeout(markTimeout);
  markTimeout = setTimeout(() => setMarks(MARK_GROUP_NAME, []), MARK_DURATION_MS);
}

async function openBookAt(book: Book, target: TextPosition): Promise<void> {
  const origin = book.location === '' ? null : await loadSavedPosition(book);
  openBook(book, target);
  const session = getSession();
  if (session && origin) updateSession(session.id, { lastJump: { origin, target } });
}

/** Shows `target` in the reader, whether or not `book` is open, and offers a return to the reading position. */
export async function openPassage(book: Book, target: PassageTarget): Promise<void> {
  if (getSession()?.book.id === book.id) {
    navigation.navigate('Reader', undefined, { pop: true });
    await goToPosition(target.position);
  } else {
    await openBookAt(book, target.position);
  }
  markBriefly(target);
}
