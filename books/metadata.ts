import { collapseWhitespace } from '@/utils/strings';

export const MAX_METADATA_LENGTH = 500;

export interface BookMetadata {
  title: string | null;
  author: string | null;
  language: string | null;
}

const PLACEHOLDER_TITLE_PATTERNS = [
  /^\(?(untitled|unknown|no title|sans titre|sans nom|sin t[ií]tulo|sem t[ií]tulo|unbenannt|ohne titel|无标题|未命名)( document| presentation)?[\s_-]*\d*\)?$/i,
  /^(new )?(document|documento|dokument|presentation|文档)[\s_-]*\d*$/i,
  /^(document|documento) (sans titre|sin t[ií]tulo|sem t[ií]tulo)$/i,
  /^(microsoft (word|powerpoint|excel) - |powerpoint presentation$|slide \d+$|(book|layout)\d+$)/i,
  /\.(docx?|rtf|odt|txt|pdf|dvi|tex|indd|qxd|pptx?|xlsx?|tmp)$/i,
];

/** Collapses whitespace and truncates. Returns null for a value that is missing, blank or not a string. */
export function normalizeMetadataValue(value: unknown): string | null {
  if (typeof value !== 'string') return null;
  return collapseWhitespace(value.replaceAll('\0', '')).slice(0, MAX_METADATA_LENGTH) || null;
}

/** Returns a BCP 47 tag, or null for a malformed tag, `und` (undetermined) and `zxx` (no language). */
export function normalizeLanguageTag(value: unknown): string | null {
  const tag = normalizeMetadataValue(value)?.replaceAll('_', '-');
  return tag && /^(?!und$|zxx$)[a-z]{2,3}(-[a-z0-9]{1,8})*$/i.test(tag) ? tag : null;
}

export function isRightToLeftLanguage(language: string | null): boolean {
  return /^(ar|he|fa|ur|yi|ps|sd|dv|ug)(-|$)/i.test(language ?? '');
}

/** Returns `declaredTitle`, or a title derived from `fileName` when it is missing or an editor's default. */
export function resolveTitle(declaredTitle: string | null, fileName: string): string {
  if (declaredTitle && !PLACEHOLDER_TITLE_PATTERNS.some((pattern) => pattern.test(declaredTitle)))
    return declaredTitle;
  const stem = fileName.replace(/(\.fb2)?\.[a-z][a-z0-9]{1,4}$/i, '').replaceAll('_', ' ');
  return normalizeMetadataValue(stem.normalize('NFC')) ?? fileName;
}
