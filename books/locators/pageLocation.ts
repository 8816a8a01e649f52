import { comparePositions } from '@/books/text/positions';
import type { TextPosition, TextRange } from '@/books/text/types';

function formatPosition({ sectionIndex, offset }: TextPosition): string {
  return offset === 0 ? `${sectionIndex + 1}` : `${sectionIndex + 1}:${offset}`;
}

function parsePosition(text: string): TextPosition | null {
  const [, pageNumber, offset] = /^([1-9]\d*)(?::(\d+))?$/.exec(text) ?? [];
  return pageNumber ? { sectionIndex: Number(pageNumber) - 1, offset: Number(offset ?? 0) } : null;
}

/** Formats a PDF location as `page[:offset][,page[:offset]]`. Pages are numbered from 1. */
export function formatPageLocation({ start, end }: TextRange): string {
  return comparePositions(start, end) === 0
    ? formatPosition(start)
    : `${formatPosition(start)},${formatPosition(end)}`;
}

export function parsePageLocation(location: string): TextRange | null {
  const [start, end = start] = location.split(',').map(parsePosition);
  return start && end ? { start, end } : null;
}
