import { BookError } from '@/books/errors';
import { sumBy } from '@/utils/arrays';
import { createDataView, hasSignature } from '@/utils/bytes';

import { AnchoredMarkup } from './anchoredMarkup';
import { getTagValue, readIndex, type IndexEntry } from './indexRecords';
import type { MobiHeader } from './mobiHeader';

interface Kf8Fragment {
  readonly part: AnchoredMarkup;
  /** The byte offset of the fragment in its assembled part. */
  readonly offset: number;
}

const FRAGMENT_COUNT_TAG = 1;
/** Its two values are an offset and a length. */
const RANGE_TAG = 6;

/** Divides the text into flows. The first holds the XHTML, and the others hold stylesheets and SVG images. */
export function splitFlows(header: MobiHeader, text: Uint8Array): Uint8Array[] {
  const record = header.records[header.getField('flowRecord') ?? -1];
  if (!record || !hasSignature(record, 'FDST')) return [text];
  const view = createDataView(record);
  const flows: Uint8Array[] = [];
  for (let offset = view.getUint32(4); flows.length < view.getUint32(8); offset += 8) {
    flows.push(text.subarray(view.getUint32(offset), view.getUint32(offset + 4)));
  }
  return flows;
}

function readEntries(header: MobiHeader, field: 'skeletonRecord' | 'fragmentRecord'): readonly IndexEntry[] {
  const recordIndex = header.getField(field);
  return recordIndex === null ? [] : readIndex(header.records, recordIndex).entries;
}

/** Rebuilds the XHTML files. Each is stored as a skeleton, followed by the fragments to insert into it. */
export function assembleParts(header: MobiHeader, flow: Uint8Array) {
  const fragmentEntries = readEntries(header, 'fragmentRecord');
  const parts: AnchoredMarkup[] = [];
  const fragments: Kf8Fragment[] = [];
  let totalLength = 0;
  for (const skeleton of readEntries(header, 'skeletonRecord')) {
    const start = getTagValue(skeleton, RANGE_TAG, 0);
    const entries = fragmentEntries.slice(
      fragments.length,
      fragments.length + getTagValue(skeleton, FRAGMENT_COUNT_TAG),
    );
    const partLength = sumBy([skeleton, ...entries], (entry) => getTagValue(entry, RANGE_TAG, 1));
    totalLength += partLength;
    if (Math.max(start + partLength, totalLength) > flow.length) {
      throw new BookError('damagedBook', `Part ${parts.length} ends beyond the ${flow.length} bytes of text`);
    }

    const bytes = new Uint8Array(partLength);
    const part = new AnchoredMarkup(bytes, header.encoding, `part${parts.length}`);
    let length = getTagValue(skeleton, RANGE_TAG, 1);
    bytes.set(flow.subarray(start, start + length));
    for (const entry of entries) {
      // The name of a fragment is its insertion offset in the flow.
      const offset = Number(entry.name) - start;
      if (!(offset >= 0 && offset <= length)) {
        throw new BookError('damagedBook', `Fragment offset ${entry.name} is outside its skeleton`);
      }
      const fragment = flow.subarray(start + length, start + length + getTagValue(entry, RANGE_TAG, 1));
      bytes.copyWithin(offset + fragment.length, offset, length);
      bytes.set(fragment, offset);
      length += fragment.length;
      fragments.push({ part, offset });
    }
    parts.push(part);
  }
  return { parts, fragments };
}
