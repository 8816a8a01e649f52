import { getBookPaths } from '@/books/storageLayout';

import type { ContainerFile } from './container';
import { rewriteStylesheet } from './css';
import type { PreparedStylesheet } from './preparedContent';
import type { Publication } from './publication';
import { ResourceCollector } from './references';
import type { SerializedSection } from './serializeSection';

export type JsonWriter = (path: string, value: unknown) => Promise<void>;

/** Returns a function that writes a section file, preceded by each stylesheet that it has not yet written. */
export function createSectionWriter(publication: Publication, bookId: string, writeJson: JsonWriter) {
  const paths = getBookPaths(bookId);
  const writtenStylesheets = new Set<ContainerFile>();

  async function writeStylesheet(file: ContainerFile): Promise<void> {
    const collector = new ResourceCollector(publication);
    const css = await rewriteStylesheet(await publication.container.readText(file), file, collector);
    await writeJson(paths.getStylesheet(file.id), {
      css,
      resources: collector.listResources(),
    } satisfies PreparedStylesheet);
    writtenStylesheets.add(file);
  }

  return async function writeSection(sectionIndex: number, section: SerializedSection): Promise<void> {
    for (const file of section.stylesheetFiles) {
      if (!writtenStylesheets.has(file)) await writeStylesheet(file);
    }
    await writeJson(paths.getSection(sectionIndex), section.content);
  };
}
