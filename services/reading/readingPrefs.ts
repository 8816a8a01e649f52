import * as z from 'zod';
import { create } from 'zustand';

import { getDatabase, insertRow } from '@/services/database';
import { ZOOM_LIMITS } from '@/webview/reader/protocol';

export const FONT_SIZE_RANGE = { minimum: 12, maximum: 32, step: 1 };
export const AUTO_SCROLL_SPEED_RANGE = { minimum: 1, maximum: 10, step: 1 };
/** These three ranges are percentages. */
export const ZOOM_RANGE = { ...ZOOM_LIMITS, step: 10 };
export const LINE_SPACING_RANGE = { minimum: 120, maximum: 220, step: 10 };
export const BRIGHTNESS_RANGE = { minimum: 5, maximum: 100, step: 5 };

function createRangeSchema({ minimum, maximum }: { minimum: number; maximum: number }) {
  return z.int().min(minimum).max(maximum);
}

/** SQLite stores a boolean as 0 or 1. */
const booleanSchema = z.union([z.boolean(), z.literal([0, 1]).transform(Boolean)]);

export const readingPrefsSchema = z.object({
  layout: z.enum(['paged', 'vertical']).default('paged'),
  /** Null follows the interface theme. */
  theme: z.enum(['light', 'dark', 'amoled', 'sepia']).nullable().default(null),
  fontSize: createRangeSchema(FONT_SIZE_RANGE).default(17),
  /** `book` keeps the fonts that the book specifies. */
  fontFamily: z.enum(['serif', 'sans', 'book']).default('book'),
  lineSpacing: createRangeSchema(LINE_SPACING_RANGE).default(160),
  margins: z.enum(['narrow', 'normal', 'wide']).default('normal'),
  /** Justified text is also hyphenated. */
  isJustified: booleanSchema.default(false),
  /** Shows two pages side by side when the window is wide. */
  allowsSpreads: booleanSchema.default(true),
  zoom: createRangeSchema(ZOOM_RANGE).default(100),
  autoScrollSpeed: createRangeSchema(AUTO_SCROLL_SPEED_RANGE).default(4),
  /** Null keeps the system brightness. */
  brightness: createRangeSchema(BRIGHTNESS_RANGE).nullable().default(null),
  keepsScreenAwake: booleanSchema.default(false),
  /** Shows the text layer of a PDF as reflowable text. */
  isPdfReflowed: booleanSchema.default(false),
});

export type ReadingPrefs = z.infer<typeof readingPrefsSchema>;

interface PrefsState {
  defaults: ReadingPrefs;
  /** Has an entry only for a book with its own preferences. */
  prefsByBookId: Record<string, ReadingPrefs | undefined>;
  /** The book that was opened last. */
  activeBookId: string | null;
  /** The result of a pinch or a double tap. It lasts until a book is opened and is never stored. */
  gestureZoom: number | null;
}

export const usePrefsStore = create<PrefsState>(() => ({
  defaults: readingPrefsSchema.parse({}),
  prefsByBookId: {},
  activeBookId: null,
  gestureZoom: null,
}));

export function findActiveBookPrefs({ prefsByBookId, activeBookId }: PrefsState): ReadingPrefs | undefined {
  return activeBookId === null ? undefined : prefsByBookId[activeBookId];
}

/** The preferences in effect for the open book. Derived from `usePrefsStore`. */
export const useReadingPrefs = create<ReadingPrefs>(() => usePrefsStore.getState().defaults);

usePrefsStore.subscribe((state) => {
  const prefs = findActiveBookPrefs(state) ?? state.defaults;
  useReadingPrefs.setState(state.gestureZoom === null ? prefs : { ...prefs, zoom: state.gestureZoom }, true);
});

export async function loadReadingPrefs(): Promise<void> {
  const rows = await getDatabase().queryRows<{ bookId: string | null }>('SELECT * FROM readingPrefs');
  usePrefsStore.setState({
    defaults: readingPrefsSchema.parse(rows.find(({ bookId }) => bookId === null) ?? {}),
    prefsByBookId: Object.fromEntries(
      rows.flatMap((row) => (row.bookId === null ? [] : [[row.bookId, readingPrefsSchema.parse(row)]])),
    ),
  });
}

export function activateBookPrefs(bookId: string): void {
  usePrefsStore.setState({ activeBookId: bookId, gestureZoom: null });
}

export function setGestureZoom(gestureZoom: number | null): void {
  usePrefsStore.setState({ gestureZoom });
}

function replacePrefsRow(bookId: string | null, prefs: ReadingPrefs | undefined): Promise<void> {
  return getDatabase().runTransaction(async (transaction) => {
    await transaction.runStatement('DELETE FROM readingPrefs WHERE bookId IS ?', [bookId]);
    if (prefs) await insertRow(transaction, 'readingPrefs', { bookId, ...prefs, updatedAt: Date.now() });
  });
}

/** Updates the store first, so that the page changes without waiting for the database. */
export function saveDefaultPrefs(changes: Partial<ReadingPrefs>): Promise<void> {
  const defaults = { ...usePrefsStore.getState().defaults, ...changes };
  usePrefsStore.setState({ defaults });
  return replacePrefsRow(null, defaults);
}

async function saveActiveBookPrefs(prefs: ReadingPrefs | undefined): Promise<void> {
  const { activeBookId, prefsByBookId } = usePrefsStore.getState();
  if (activeBookId === null) return;
  usePrefsStore.setState({ prefsByBookId: { ...prefsByBookId, [activeBookId]: prefs } });
  await replacePrefsRow(activeBookId, prefs);
}

/** Changes the preferences of the open book when it has its own, and the defaults otherwise. */
export function saveReadingPrefs(changes: Partial<ReadingPrefs>): Promise<void> {
  const bookPrefs = findActiveBookPrefs(usePrefsStore.getState());
  const saving = bookPrefs ? saveActiveBookPrefs({ ...bookPrefs, ...changes }) : saveDefaultPrefs(changes);
  if (changes.zoom !== undefined) setGestureZoom(null);
  return saving;
}

/** Gives the open book a copy of the preferences in effect, or returns it to the defaults. */
export function setBookOnlyPrefs(isBookOnly: boolean): Promise<void> {
  return saveActiveBookPrefs(isBookOnly ? useReadingPrefs.getState() : undefined);
}
