import type { ArchiveEntry, ArchiveReader } from '@/books/archive';
import { checkEpubLimits } from '@/books/epub/checkLimits';
import { iterateCoverCandidates } from '@/books/epub/cover';
import { prepareEpub, restoreSection } from '@/books/epub/prepareEpub';
import { openPublication, type Publication } from '@/books/epub/publication';
import { createResourceReference } from '@/books/epub/references';
import { getPageCount, type EpubManifest } from '@/books/manifest';
import { getBookPaths } from '@/books/storageLayout';
import type { RpcHandlers } from '@/utils/rpc';

import { writeCoverFiles } from './covers';
import { readJsonFile, type ConverterEnvironment } from './environment';
import { writeJsonFile } from './output';
import type { converterMethods } from './protocol';

/** A smaller image is an ornament or a logo, not a cover. */
const MIN_COVER_LENGTH = 100;

type EpubHandlers = Pick<
  RpcHandlers<typeof converterMethods>,
  'checkEpubLimits' | 'inspectEpub' | 'prepareEpub' | 'restoreEpubSection'
>;

export function createEpubHandlers(environment: ConverterEnvironment): EpubHandlers {
  const writeJson = (path: string, value: unknown) => writeJsonFile(environment.host, path, value);

  async function openArchive(bookId: string): Promise<ArchiveReader> {
    const { archiveEntries, archiveDirectory } = getBookPaths(bookId);
    return {
      entries: await readJsonFile<ArchiveEntry[]>(environment, archiveEntries),
      readEntry: (path) => environment.readFile(`${archiveDirectory}/${path}`),
    };
  }

  async function decodeCover(
    archive: ArchiveReader,
    publication: Publication,
  ): Promise<HTMLImageElement | null> {
    for await (const file of iterateCoverCandidates(publication)) {
      const { path, mediaType } = createResourceReference(publication, file);
      const image = await environment.decodeImage(await archive.readEntry(path), mediaType).catch(() => null);
      if (image && Math.min(image.width, image.height) >= MIN_COVER_LENGTH) return image;
    }
    return null;
  }

  return {
    async checkEpubLimits({ bookId }) {
      await checkEpubLimits(await openPublication(await openArchive(bookId)));
    },
    async inspectEpub({ bookId, coverDirectory }) {
      const archive = await openArchive(bookId);
      const publication = await openPublication(archive);
      const cover = await decodeCover(archive, publication);
      if (cover) await writeCoverFiles(environment, cover, coverDirectory);
      return { ...publication.metadata, hasCover: cover !== null, pageCount: null, hasTextLayer: true };
    },
    async prepareEpub({ bookId }) {
      const publication = await openPublication(await openArchive(bookId));
      const { manifest, hasTextLayer } = await prepareEpub(publication, bookId, writeJson);
      return { pageCount: getPageCount(manifest), hasTextLayer };
    },
    async restoreEpubSection({ bookId, sectionIndex }) {
      const publication = await openPublication(await openArchive(bookId));
      const manifest = await readJsonFile<EpubManifest>(environment, getBookPaths(bookId).manifest);
      await restoreSection(publication, bookId, manifest, sectionIndex, writeJson);
    },
  };
}
