import { createDataView } from '@/utils/bytes';
import { CodedError } from '@/utils/codedError';

export class StardictError extends CodedError<'missingFiles' | 'damaged' | 'tooLarge'> {}

export interface StardictInfo {
  name: string;
  /** The field types of every definition. Empty when each field starts with its own type. */
  typeSequence: string;
  offsetByteCount: number;
}

export type IndexRecord = [headword: string, offset: number, byteCount: number];

const TEXT_TYPES = 'mltykw';
const MARKUP_TYPES = 'ghx';
const BLOCK_ELEMENT = /^(br|p|div|li|tr|dd|dt|h\d|blockquote|def)$/;
/** `k` repeats the headword, and `rref` names a media file. */
const HIDDEN_ELEMENT = /^(script|style|k|rref)$/;

export function parseInfo(text: string): StardictInfo {
  const getValue = (name: string) => new RegExp(`^${name} *=(.*)`, 'm').exec(text)?.[1]?.trim() ?? '';
  const name = getValue('bookname');
  if (name === '') throw new StardictError('damaged', 'The .ifo file has no bookname');
  return {
    name,
    typeSequence: getValue('sametypesequence'),
    offsetByteCount: getValue('idxoffsetbits') === '64' ? 8 : 4,
  };
}

/** Yields each null-terminated word of `bytes` with the offset of the payload that follows it. */
function* iterateWords(bytes: Uint8Array, payloadByteCount: number): Generator<[string, number]> {
  const decoder = new TextDecoder();
  for (let start = 0; start < bytes.length;) {
    const end = bytes.indexOf(0, start);
    const nextStart = end + 1 + payloadByteCount;
    if (end < 0 || nextStart > bytes.length)
      throw new StardictError('damaged', `The record at offset ${start} is truncated`);
    yield [decoder.decode(bytes.subarray(start, end)), end + 1];
    start = nextStart;
  }
}

/** Yields the records of an .idx file. */
export function* iterateIndex(bytes: Uint8Array, { offsetByteCount }: StardictInfo): Generator<IndexRecord> {
  const view = createDataView(bytes);
  for (const [headword, payloadOffset] of iterateWords(bytes, offsetByteCount + 4)) {
    // Within the size limit, the high half of a 64-bit offset is zero.
    const sizeOffset = payloadOffset + offsetByteCount;
    yield [headword, view.getUint32(sizeOffset - 4), view.getUint32(sizeOffset)];
  }
}

/** Yields each word of a .syn file with the index of its .idx record. */
export function* iterateSynonyms(bytes: Uint8Array): Generator<[string, number]> {
  const view = createDataView(bytes);
  for (const [word, payloadOffset] of iterateWords(bytes, 4)) yield [word, view.getUint32(payloadOffset)];
}

async function convertMarkupToText(markup: string): Promise<string> {
  const { Parser } = await import('htmlparser2');
  let text = '';
  let hiddenDepth = 0;
  function handleTag(name: string, depthChange: number): void {
    if (HIDDEN_ELEMENT.test(name)) hiddenDepth += depthChange;
    if (BLOCK_ELEMENT.test(name)) text += '\n';
  }
  new Parser({
    onopentag: (name) => handleTag(name, 1),
    onclosetag: (name) => handleTag(name, -1),
    ontext(content) {
      if (hiddenDepth === 0) text += content;
    },
  }).end(markup);
  return text;
}

/** Returns the text fields of one definition as plain text. Sounds and images are skipped. */
export async function decodeDefinition(bytes: Uint8Array, typeSequence: string): Promise<string> {
  const texts: string[] = [];
  let offset = 0;
  for (let fieldIndex = 0; offset < bytes.length; fieldIndex++) {
    const type = typeSequence[fieldIndex] ?? String.fromCharCode(bytes[offset++] ?? 0);
    const isLastField = fieldIndex === typeSequence.length - 1;
    if (/[A-Z]/.test(type)) {
      if (isLastField) break;
      offset += 4 + createDataView(bytes).getUint32(offset);
      continue;
    }
    const terminatorOffset = bytes.indexOf(0, offset);
    const end = terminatorOffset < 0 ? bytes.length : terminatorOffset;
    const content = new TextDecoder().decode(bytes.subarray(offset, end));
    if (TEXT_TYPES.includes(type)) texts.push(content);
    if (MARKUP_TYPES.includes(type)) texts.push(await convertMarkupToText(content));
    offset = end + 1;
  }
  return texts
    .flatMap((text) => text.split('\n'))
    .map((line) => line.trim())
    .filter(Boolean)
    .join('\n');
}
