import type { SampleBook } from './sampleBooks';
import { writeAzw3, writeMobi } from './writers/kindle';
import { writePdf } from './writers/pdf';
import { writeFb2, writeRtf, writeTxt } from './writers/textFormats';
import { writeCbz, writeDocx, writeOdt, writeSampleEpub } from './writers/zipFormats';

const WRITERS = {
  azw3: writeAzw3,
  cbz: writeCbz,
  docx: writeDocx,
  epub: writeSampleEpub,
  fb2: writeFb2,
  mobi: writeMobi,
  odt: writeOdt,
  pdf: writePdf,
  rtf: writeRtf,
  txt: writeTxt,
};

export async function writeSampleBook(book: SampleBook): Promise<{ name: string; buffer: Buffer }> {
  return { name: `${book.title}.${book.format}`, buffer: Buffer.from(await WRITERS[book.format](book)) };
}
