import {
  getDocument,
  PDFDataRangeTransport,
  PDFWorker,
  VerbosityLevel,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

import { createDeferred } from '@/utils/deferred';
import type { RpcClient } from '@/utils/rpc';

import { readRuntimeFile, readStoredFile } from './files';
import type { fileRangeMethods, StoredFile } from './protocol';

type RangeHost = RpcClient<typeof fileRangeMethods>;

/** A larger file is read in ranges on demand. */
const MAX_WHOLE_FILE_BYTES = 12 * 1024 * 1024;
const RANGE_CHUNK_BYTES = 512 * 1024;

let sharedWorker: Promise<PDFWorker> | undefined;

/** A `file://` page cannot start a worker from a file URL, so the script is loaded through a blob URL. */
async function startWorker(): Promise<PDFWorker> {
  const script = new Blob([await readRuntimeFile('pdf.worker.js', 'blob')], { type: 'text/javascript' });
  return PDFWorker.fromPort({
    port: new Worker(URL.createObjectURL(script)),
    verbosity: VerbosityLevel.ERRORS,
  });
}

function getPdfWorker(): Promise<PDFWorker> {
  sharedWorker ??= startWorker();
  return sharedWorker;
}

async function readRange(host: RangeHost, path: string, offset: number, length: number): Promise<Uint8Array> {
  const rangePath = await host.createRangeFile({ path, offset, length });
  try {
    return new Uint8Array(await readStoredFile(rangePath, 'arraybuffer'));
  } finally {
    await host.deleteRangeFile(rangePath);
  }
}

class FileRangeTransport extends PDFDataRangeTransport {
  /** Rejects when a range cannot be read. The pdf.js transport has no error callback. */
  readonly readFailure = createDeferred<never>();

  constructor(
    private readonly file: StoredFile,
    private readonly host: RangeHost,
  ) {
    super(file.size, null);
  }

  override requestDataRange(begin: number, end: number): void {
    readRange(this.host, this.file.path, begin, end - begin).then(
      (bytes) => this.onDataRange(begin, bytes),
      this.readFailure.reject,
    );
  }
}

export async function openPdf(file: StoredFile, host: RangeHost): Promise<PDFDocumentProxy> {
  const range = file.size > MAX_WHOLE_FILE_BYTES ? new FileRangeTransport(file, host) : undefined;
  const [worker, data] = await Promise.all([
    getPdfWorker(),
    range ? undefined : readStoredFile(file.path, 'arraybuffer'),
  ]);
  const { promise } = getDocument({
    worker,
    data,
    range,
    rangeChunkSize: RANGE_CHUNK_BYTES,
    disableAutoFetch: true,
    disableStream: true,
    isEvalSupported: false,
    useWorkerFetch: false,
    cMapUrl: new URL('cmaps/', location.href).href,
    standardFontDataUrl: new URL('standard_fonts/', location.href).href,
    verbosity: VerbosityLevel.ERRORS,
  });
  return range ? Promise.race([promise, range.readFailure.promise]) : promise;
}
