import { getBOMEncoding, normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding-browser.js';
import { analyse } from 'chardet';

import { collapseWhitespace } from '@/utils/strings';

import { TEXT_ENCODINGS, type TextEncoding } from './encodings';

const MAX_SAMPLE_COUNT = 8;
const MIN_REGION_LENGTH = 512;
const MAX_SAMPLE_LENGTH = 4096;
/** The bytes before the first non-ASCII byte of a sample. */
const CONTEXT_LENGTH = 32;
const PREVIEW_BYTE_COUNT = 400;
const PREVIEW_LENGTH = 90;

/** An even offset keeps UTF-16 code units whole. */
function roundToEven(offset: number): number {
  return Math.floor(offset / 2) * 2;
}

/** Returns an even offset at or after `evenOffset`. No multi-byte character contains a byte below 0x30. */
function findCharacterBoundary(bytes: Uint8Array, evenOffset: number): number {
  const following = bytes.subarray(evenOffset, evenOffset + MAX_SAMPLE_LENGTH);
  return (
    evenOffset +
    Math.max(
      following.findIndex((byte, index) => byte < 0x30 && index % 2 === 0),
      0,
    )
  );
}

/** Returns a sample from each region of `bytes` that has a non-ASCII byte, or else the start of `bytes`. */
function listSamples(bytes: Uint8Array): Uint8Array[] {
  const regionLength = Math.max(roundToEven(bytes.length / MAX_SAMPLE_COUNT), MIN_REGION_LENGTH);
  const samples: Uint8Array[] = [];
  for (let start = 0, end = 0; start < bytes.length; start = end) {
    end = findCharacterBoundary(bytes, start + regionLength);
    const index = bytes.subarray(start, end).findIndex((byte) => byte >= 0x80);
    if (index < 0) continue;
    const sampleStart = start + roundToEven(Math.max(index - CONTEXT_LENGTH, 0));
    samples.push(
      bytes.subarray(
        sampleStart,
        Math.min(findCharacterBoundary(bytes, sampleStart + MAX_SAMPLE_LENGTH), end),
      ),
    );
  }
  return samples.length > 0 ? samples : [bytes.subarray(0, MAX_SAMPLE_LENGTH)];
}

/** Sums chardet's confidence over samples, so the cost is constant and one damaged line cannot decide. */
export function detectEncoding(bytes: Uint8Array): TextEncoding {
  const scores = new Map<string | null, number>();
  for (const { name, confidence } of listSamples(bytes).flatMap(analyse)) {
    const encoding = name === 'ASCII' ? 'utf-8' : normalizeEncoding(name);
    scores.set(encoding, (scores.get(encoding) ?? 0) + confidence);
  }
  const getScore = (encoding: TextEncoding) => scores.get(encoding) ?? 0;
  return (
    getBOMEncoding(bytes) ??
    TEXT_ENCODINGS.reduce((best, encoding) => (getScore(encoding) > getScore(best) ? encoding : best))
  );
}

export function decodeText(bytes: Uint8Array, encoding: string): string {
  return new TextDecoder(encoding).decode(bytes);
}

/** Decodes the first passage of `bytes` that differs between encodings, in each of them. */
export function createEncodingPreviews(bytes: Uint8Array): { encoding: TextEncoding; text: string }[] {
  const start = Math.max(bytes.findIndex((byte) => byte >= 0x80) - CONTEXT_LENGTH, 0);
  const passage = bytes.subarray(roundToEven(start), start + PREVIEW_BYTE_COUNT);
  return TEXT_ENCODINGS.map((encoding) => ({
    encoding,
    text: [...collapseWhitespace(decodeText(passage, encoding))].slice(0, PREVIEW_LENGTH).join(''),
  }));
}
