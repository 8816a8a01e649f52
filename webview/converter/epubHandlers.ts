import type { ArchiveEntry, ArchiveReader } from '@/books/archive';
import { checkEpubLimits } from '@/books/epub/checkLimits';
import { iterateCoverCandidates } from '@/books/epub/cover';
import { prepareEpub, restoreSection } from '@/books/epub/prepareEpub';
import { openPublication, type Publication } from '@/books/epub/publication';
import { createResourceReference } from '@/books/epub/references';
import { getPageCount, type EpubManifest } from '@/books/manifest';
import { getBookPaths } from '@/books/storageLayout';
import type { RpcHandlers } from '@/utils/rpc';

import { writeCoverImage } from './covers';
import { readJsonFile, type ConverterEnvironment } from './environment';
import { writeJsonFile } from './output';
import type { converterMethods } from './protocol';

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

  async function writeCover(
    archive: ArchiveReader,
    publication: Publication,
    directory: string,
  ): Promise<boolean> {
    for await (const file of iterateCoverCandidates(publication)) {
      const { path, mediaType } = createResourceReference(publication, file);
      if (await writeCoverImage(environment, await archive.readEntry(path), mediaType, directory))
        return true;
    }
    return false;
  }

  return {
    async checkEpubLimits({ bookId }) {
      await checkEpubLimits(await openPublication(await openArchive(bookId)));
    },
    async inspectEpub({ bookId, coverDirectory }) {
      const archive = await openArchive(bookId);
      const publication = await openPublication(archive);
      const hasCover = await writeCover(archive, publication, coverDirectory);
      return { ...publication.metadata, hasCover, pageCount: null, hasTextLayer: true };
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
