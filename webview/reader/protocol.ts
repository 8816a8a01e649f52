import * as z from 'zod';

import { pageRectSchema } from '@/books/locators/locator';
import { textPositionSchema, textRangeSchema } from '@/books/text/positions';
import type { RpcMethods } from '@/utils/rpc';
import { fileRangeMethods, storedFileSchema } from '@/webview/shared/protocol';

/** Identifies one opening of a book, so that the app can discard a late report from an earlier one. */
const sessionId = z.int();

export const ZOOM_LIMITS = { minimum: 50, maximum: 400 };

const translationDisplaySchema = z.object({
  mode: z.enum(['translation', 'both']),
  language: z.string(),
  /** A new value makes each section load its translated sentences again. */
  revision: z.int(),
});

/** `text` is the translation of the source text from `start` to `end`. */
const translatedSentenceSchema = z.object({ start: z.int(), end: z.int(), text: z.string() });

export const displaySettingsSchema = z.object({
  layout: z.enum(['paged', 'vertical']),
  colors: z.object({ isDark: z.boolean(), page: z.string(), text: z.string(), link: z.string() }),
  /** True when `colors` replace the colors that the book specifies. */
  overridesColors: z.boolean(),
  fontSize: z.number(),
  fontFamily: z.enum(['serif', 'sans', 'book']),
  /** A percentage of the font size. */
  lineSpacing: z.number(),
  margins: z.enum(['narrow', 'normal', 'wide']),
  isJustified: z.boolean(),
  allowsSpreads: z.boolean(),
  /** A percentage. 100 fits a fixed-size page to the screen, or to its width in the vertical layout. */
  zoom: z.number(),
  translation: translationDisplaySchema.optional(),
  /** Translated text that the page displays or gives to screen readers. */
  labels: z.object({ page: z.string(), sectionFailed: z.string(), retry: z.string() }),
});

const openBookParamsSchema = z.object({
  /** Null preloads the book: it reports no location, and the next opening of the same content reuses it. */
  sessionId: sessionId.nullable(),
  bookId: z.uuid(),
  format: z.enum(['epub', 'pdf']),
  file: storedFileSchema,
  /** Shows the text layer of a PDF instead of its pages. */
  reflow: z.object({ language: z.string().nullable() }).optional(),
  position: textPositionSchema,
  settings: displaySettingsSchema,
});

const sourceParamsSchema = openBookParamsSchema.omit({ sessionId: true, settings: true });

const locationReportSchema = z.object({
  /** The reading position. A `restore` or `layout` report repeats the previous one. */
  position: textPositionSchema,
  visibleRange: textRangeSchema,
  isAtEnd: z.boolean(),
  cause: z.enum(['restore', 'layout', 'turn', 'jump']),
});

const linkTargetSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('anchor'),
    anchorKey: z.string(),
    label: z.string(),
    isNoteReference: z.boolean(),
  }),
  z.object({ type: z.literal('external'), url: z.string() }),
  z.object({ type: z.literal('position'), position: textPositionSchema }),
  /** `path` is relative to the storage root. */
  z.object({ type: z.literal('image'), path: z.string(), description: z.string() }),
]);

/** Null while auto-scroll is off or paused. The speed is 0 in the paged layout, where the app turns pages. */
const autoScrollSchema = z.object({ pixelsPerSecond: z.number().nonnegative() }).nullable();

const turnStepSchema = z.literal([-1, 1]);

const markSchema = z.object({
  id: z.string(),
  range: textRangeSchema,
  color: z.string(),
  opacity: z.number(),
  isUnderlined: z.boolean().optional(),
  /** A tap on a pressable mark selects its range instead of turning the page. */
  isPressable: z.boolean().optional(),
});

/** One of the consecutive messages that together replace a group of marks. */
const markBatchSchema = z.object({
  groupName: z.string(),
  marks: z.array(markSchema),
  isFirst: z.boolean(),
  isLast: z.boolean(),
});

const selectionReportSchema = z.object({
  range: textRangeSchema,
  bounds: z.object({ left: z.number(), top: z.number(), right: z.number(), bottom: z.number() }),
  pageRects: z.array(pageRectSchema),
  translatedText: z.string().optional(),
});

export type Mark = z.infer<typeof markSchema>;
export type MarkBatch = z.infer<typeof markBatchSchema>;
export type SelectionReport = z.infer<typeof selectionReportSchema>;
export type Bounds = SelectionReport['bounds'];

export type DisplaySettings = z.infer<typeof displaySettingsSchema>;
export type TranslationDisplay = z.infer<typeof translationDisplaySchema>;
export type TranslatedSentence = z.infer<typeof translatedSentenceSchema>;
export type SourceParams = z.infer<typeof sourceParamsSchema>;
export type OpenBookParams = z.infer<typeof openBookParamsSchema>;
export type LocationReport = z.infer<typeof locationReportSchema>;
export type AutoScroll = z.infer<typeof autoScrollSchema>;
export type LinkTarget = z.infer<typeof linkTargetSchema>;
/** 1 is forward in reading order. */
export type TurnStep = z.infer<typeof turnStepSchema>;

/** Calls from the app to the reader page. Each resolves once its result is displayed. */
export const readerMethods = {
  /** Starts the file reads of the `openBook` call that follows. `position` is only a hint. */
  prefetchBook: { params: sourceParamsSchema, result: z.void() },
  openBook: { params: openBookParamsSchema, result: z.void() },
  setMarks: { params: markBatchSchema, result: z.void() },
  clearSelection: { params: z.void(), result: z.void() },
  closeBook: { params: z.void(), result: z.void() },
  applySettings: { params: displaySettingsSchema, result: z.void() },
  /** While true, the current section is also laid out one font size smaller and one larger. */
  setFontSizePreload: { params: z.boolean(), result: z.void() },
  goToPosition: { params: textPositionSchema, result: z.void() },
  turnPage: { params: turnStepSchema, result: z.void() },
  setAutoScroll: { params: autoScrollSchema, result: z.void() },
  /** Directs hardware keyboard events to the page. */
  focusPage: { params: z.void(), result: z.void() },
} satisfies RpcMethods;

/** Calls from the reader page to the app. */
export const readerHostMethods = {
  ...fileRangeMethods,
  loadTranslatedSentences: { params: z.int().nonnegative(), result: z.array(translatedSentenceSchema) },
  reportSelection: { params: selectionReportSchema.nullable(), result: z.void() },
  reportLocation: { params: z.object({ sessionId, report: locationReportSchema }), result: z.void() },
  reportCenterTap: { params: z.void(), result: z.void() },
  reportLinkPress: { params: linkTargetSchema, result: z.void() },
  reportZoom: { params: z.int().min(ZOOM_LIMITS.minimum).max(ZOOM_LIMITS.maximum), result: z.void() },
  /** A touch has paused auto-scroll. */
  reportAutoScrollPause: { params: z.void(), result: z.void() },
  /** Rewrites an EPUB section file that was evicted, or writes the missing text of a PDF page. */
  restoreSection: {
    params: z.object({ bookId: z.uuid(), sectionIndex: z.int().nonnegative() }),
    result: z.void(),
  },
} satisfies RpcMethods;
