import { getBookPaths } from '@/books/storageLayout';

import type { ContainerFile } from './container';
import { rewriteStylesheet } from './css';
import type { PreparedStylesheet, SectionFile } from './preparedContent';
import type { Publication } from './publication';
import { ResourceCollector } from './references';
import type { SerializedSection } from './serializeSection';

const MAX_EMBEDDED_CSS_LENGTH = 8000;

export type JsonWriter = (path: string, value: unknown) => Promise<void>;

/** Returns a function that writes a section file, preceded by each stylesheet that it has not yet written. */
export function createSectionWriter(publication: Publication, bookId: string, writeJson: JsonWriter) {
  const paths = getBookPaths(bookId);
  /** Has a key for each written stylesheet, and a value for those that are embedded. */
  const embeddedCopies = new Map<number, PreparedStylesheet | undefined>();

  async function writeStylesheet(file: ContainerFile): Promise<void> {
    const collector = new ResourceCollector(publication);
    const css = await rewriteStylesheet(await publication.container.readText(file), file, collector);
    const stylesheet: PreparedStylesheet = { css, resources: collector.listResources() };
    await writeJson(paths.getStylesheet(file.id), stylesheet);
    embeddedCopies.set(file.id, css.length <= MAX_EMBEDDED_CSS_LENGTH ? stylesheet : undefined);
  }

  return async function writeSection(sectionIndex: number, section: SerializedSection): Promise<void> {
    for (const file of section.stylesheetFiles) {
      if (!embeddedCopies.has(file.id)) await writeStylesheet(file);
    }
    await writeJson(paths.getSection(sectionIndex), {
      ...section.content,
      embeddedStylesheets: Object.fromEntries(
        section.stylesheetFiles.map(({ id }) => [id, embeddedCopies.get(id)]),
      ),
    } satisfies SectionFile);
  };
}
