import type { ImageSource } from '@/books/writer/document';

import type { MobiHeader } from './mobiHeader';

export function getResourceKey(resourceIndex: number): string {
  return `resource:${resourceIndex}`;
}

/** Returns each resource record as a possible image. The records of `header` are views of `file`. */
export function mapResources(header: MobiHeader, file: Uint8Array, path: string): Map<string, ImageSource> {
  const firstIndex = header.getField('firstResourceRecord') ?? header.textRecordCount + 1;
  return new Map(
    header.records.slice(firstIndex).map((record, index) => [
      getResourceKey(index),
      {
        readBytes: async () => record,
        range: { path, offset: record.byteOffset - file.byteOffset, length: record.length },
      },
    ]),
  );
}
