import type { Alignment, TextFormat } from '@/books/formats/paragraphs';

/** What the text of a group is used for. */
export type Destination =
  | 'body'
  | 'skipped'
  /** A group whose own text is ignored, but whose nested destinations are read. */
  | 'container'
  | 'fontTable'
  | 'stylesheet'
  | 'style'
  | 'title'
  | 'author'
  | 'fieldInstruction'
  | 'bookmark'
  | 'listMarker'
  | 'picture'
  | 'footnote';

export interface CharacterFormat extends TextFormat {
  readonly isHidden?: boolean;
  readonly isDeleted?: boolean;
  readonly fontId?: number;
}

export interface ParagraphFormat {
  readonly styleId?: number;
  readonly alignment?: Alignment;
  /** 0 is the highest heading level. */
  readonly outlineLevel?: number;
  readonly listLevel?: number;
  readonly isInTable?: boolean;
}

export const DESTINATIONS = new Map<string, Destination>([
  ['fonttbl', 'fontTable'],
  ['stylesheet', 'stylesheet'],
  ['title', 'title'],
  ['author', 'author'],
  ['fldinst', 'fieldInstruction'],
  ['bkmkstart', 'bookmark'],
  ['listtext', 'listMarker'],
  ['pntext', 'listMarker'],
  ['pict', 'picture'],
  ['footnote', 'footnote'],
  ['shptxt', 'body'],
  ['result', 'body'],
  ...'info object shp shpinst shppict upr ud'.split(' ').map((name) => [name, 'container'] as const),
  ...`colortbl listtable listoverridetable revtbl nonshppict shprslt nonesttables pn xe tc txe annotation header
      headerl headerr headerf footer footerl footerr footerf ftnsep ftnsepc ftncn aftnsep aftnsepc aftncn`
    .split(/\s+/)
    .map((name) => [name, 'skipped'] as const),
]);

export const SPECIAL_CHARACTERS = new Map([
  ['~', '\u00a0'],
  ['_', '\u2011'],
  ['tab', '\t'],
  ['emdash', '—'],
  ['endash', '–'],
  ['emspace', '\u2003'],
  ['enspace', '\u2002'],
  ['qmspace', '\u2005'],
  ['bullet', '•'],
  ['lquote', '‘'],
  ['rquote', '’'],
  ['ldblquote', '“'],
  ['rdblquote', '”'],
  ['zwnj', '\u200c'],
  ['zwj', '\u200d'],
  ['ltrmark', '\u200e'],
  ['rtlmark', '\u200f'],
]);

/** Returns `format` itself when `name` is not a character formatting control word. */
export function updateCharacterFormat(
  format: CharacterFormat,
  name: string,
  parameter: number | null,
): CharacterFormat {
  const isEnabled = parameter !== 0;
  switch (name) {
    case 'plain':
      return {};
    case 'f':
      return { ...format, fontId: parameter ?? 0 };
    case 'b':
      return { ...format, isBold: isEnabled };
    case 'i':
      return { ...format, isItalic: isEnabled };
    case 'ul':
    case 'uld':
    case 'uldb':
    case 'ulw':
      return { ...format, isUnderlined: isEnabled };
    case 'ulnone':
      return { ...format, isUnderlined: false };
    case 'strike':
    case 'striked':
      return { ...format, isStruckThrough: isEnabled };
    case 'scaps':
      return { ...format, isSmallCaps: isEnabled };
    case 'super':
      return { ...format, script: isEnabled ? 'sup' : null };
    case 'sub':
      return { ...format, script: isEnabled ? 'sub' : null };
    case 'nosupersub':
      return { ...format, script: null };
    case 'v':
      return { ...format, isHidden: isEnabled };
    case 'deleted':
      return { ...format, isDeleted: isEnabled };
    default:
      return format;
  }
}

/** Returns `format` itself when `name` is not a paragraph formatting control word. */
export function updateParagraphFormat(
  format: ParagraphFormat,
  name: string,
  parameter: number | null,
): ParagraphFormat {
  switch (name) {
    case 'pard':
      return {};
    case 's':
      return { ...format, styleId: parameter ?? 0 };
    case 'qc':
      return { ...format, alignment: 'center' };
    case 'qr':
      return { ...format, alignment: 'right' };
    case 'ql':
    case 'qj':
      return { ...format, alignment: undefined };
    case 'outlinelevel':
      return { ...format, outlineLevel: parameter ?? 0 };
    case 'ilvl':
      return { ...format, listLevel: parameter ?? 0 };
    case 'intbl':
      return { ...format, isInTable: true };
    default:
      return format;
  }
}
