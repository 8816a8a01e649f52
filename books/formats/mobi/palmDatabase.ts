import { BookError } from '@/books/errors';
import { createDataView } from '@/utils/bytes';

const RECORD_COUNT_OFFSET = 76;
const RECORD_LIST_OFFSET = 78;
const RECORD_ENTRY_LENGTH = 8;

/** Returns the records of a Palm database as views of `file`. */
export function readPalmRecords(file: Uint8Array): Uint8Array[] {
  const view = createDataView(file);
  const offsets = Array.from({ length: view.getUint16(RECORD_COUNT_OFFSET) }, (_, index) =>
    view.getUint32(RECORD_LIST_OFFSET + index * RECORD_ENTRY_LENGTH),
  );
  return offsets.map((start, index) => {
    const end = offsets[index + 1] ?? file.length;
    if (start > end || end > file.length) {
      throw new BookError('damagedBook', `Record ${index} spans ${start} to ${end} of ${file.length} bytes`);
    }
    return file.subarray(start, end);
  });
}
