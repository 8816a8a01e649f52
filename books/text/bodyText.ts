import type { OffsetRange } from './extractText';
import { OBJECT_CHARACTER, type SectionText } from './types';

const DOT_LEADER = /(?: ?\.){5,}/g;

/** Returns the parts of the text from `start` to `end` that are outside every ruby and marker span. */
export function listBodyRanges({ text, spans }: SectionText, start = 0, end = text.length): OffsetRange[] {
  const ranges: OffsetRange[] = [];
  let offset = start;
  for (const span of spans) {
    if (span.start >= end) break;
    if (span.kind !== 'ruby' && span.kind !== 'marker') continue;
    if (span.start > offset) ranges.push({ start: offset, end: span.start });
    offset = Math.max(offset, span.end);
  }
  if (offset < end) ranges.push({ start: offset, end });
  return ranges;
}

/** Returns the text from `start` to `end` without ruby, markers and images. */
export function getBodyText(section: SectionText, start?: number, end?: number): string {
  return listBodyRanges(section, start, end)
    .map((range) => section.text.slice(range.start, range.end))
    .join('')
    .replaceAll(OBJECT_CHARACTER, '')
    .replace(/ {2,}/g, ' ');
}

/** Replaces each row of dots, as in a printed table of contents, with an ellipsis. */
export function collapseDotLeaders(text: string): string {
  return text.replace(DOT_LEADER, '…');
}
