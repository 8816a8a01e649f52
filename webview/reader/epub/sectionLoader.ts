import {
  formatResourceUrl,
  type PreparedStylesheet,
  type ResourceReference,
  type SectionFile,
} from '@/books/epub/preparedContent';
import { getBookPaths } from '@/books/storageLayout';
import { containsLetter } from '@/books/text/characters';

import { setElementTarget } from '../input/targets';
import { readPreparedFile } from '../preparedFiles';
import { ResourceLoader } from './resourceLoader';

export interface LoadedSection {
  readonly sectionIndex: number;
  /** A detached `<html>` element with its stylesheets inlined and its other resources as blob URLs. */
  readonly root: HTMLElement;
  /** The language of the publication, used to hyphenate a section that declares none. */
  readonly bookLanguage?: string | null;
  /** False or absent when the next section continues the same text. */
  readonly endsChapter?: boolean;
  /** Reads the files of `images` and sets their `src`, which every `<img>` of `root` lacks at first. */
  loadImageSources?(images: readonly HTMLImageElement[]): Promise<void>;
  releaseResources(): void;
}

/** Reads the prepared sections of one book. Stylesheets are loaded once and shared between sections. */
export class SectionLoader {
  private readonly paths;
  private readonly stylesheets = new Map<number, Promise<string>>();
  private readonly stylesheetResources: ResourceLoader[] = [];
  private readonly prefetchedFiles = new Map<number, Promise<SectionFile | null>>();

  constructor(bookId: string) {
    this.paths = getBookPaths(bookId);
  }

  /** Reads a section file ahead of `loadSection`, which reports a failure. */
  async prefetchSection(sectionIndex: number): Promise<void> {
    const file =
      this.prefetchedFiles.get(sectionIndex) ?? this.readSectionFile(sectionIndex).catch(() => null);
    this.prefetchedFiles.set(sectionIndex, file);
    await file;
  }

  async loadSection(sectionIndex: number): Promise<LoadedSection> {
    const section =
      (await this.prefetchedFiles.get(sectionIndex)) ?? (await this.readSectionFile(sectionIndex));
    this.prefetchedFiles.delete(sectionIndex);
    const sectionDocument = new DOMParser().parseFromString(section.markup, 'application/xhtml+xml');
    const root = sectionDocument.documentElement;
    // A tap on the cover shows the bars, as on any other first page.
    const isCover = sectionIndex === 0 && !containsLetter(sectionDocument.body.textContent);
    if (!isCover) this.registerImages(sectionDocument, section.resources);
    const resources = new ResourceLoader(this.paths.archiveDirectory, section.resources);
    const [, stylesheets] = await Promise.all([
      resources.resolveElementUrls(root),
      Promise.all(
        section.stylesheetIds.map((resourceId) =>
          this.loadStylesheet(resourceId, section.embeddedStylesheets[resourceId]),
        ),
      ),
    ]);
    // The links are in the order of `stylesheetIds`.
    sectionDocument.querySelectorAll('link').forEach((link, index) => {
      link.replaceWith(
        Object.assign(sectionDocument.createElement('style'), {
          media: link.media,
          textContent: stylesheets[index],
        }),
      );
    });
    return {
      sectionIndex,
      root,
      loadImageSources: (images) => resources.loadImageSources(images),
      releaseResources: () => resources.revokeUrls(),
    };
  }

  disposeLoader(): void {
    for (const resources of this.stylesheetResources) resources.revokeUrls();
  }

  private readSectionFile(sectionIndex: number): Promise<SectionFile> {
    return readPreparedFile(this.paths.getSection(sectionIndex));
  }

  private registerImages(sectionDocument: Document, resources: readonly ResourceReference[]): void {
    for (const image of sectionDocument.querySelectorAll('img, image')) {
      const url = image.getAttribute('src') ?? image.getAttribute('href') ?? image.getAttribute('xlink:href');
      const resource = resources.find(({ id }) => formatResourceUrl(id) === url);
      if (!resource) continue;
      const path = `${this.paths.archiveDirectory}/${resource.path}`;
      setElementTarget(image, { type: 'image', path, description: image.getAttribute('alt') ?? '' });
    }
  }

  private loadStylesheet(resourceId: number, embeddedCopy?: PreparedStylesheet): Promise<string> {
    const stylesheet = this.stylesheets.get(resourceId) ?? this.readStylesheet(resourceId, embeddedCopy);
    this.stylesheets.set(resourceId, stylesheet);
    stylesheet.catch(() => this.stylesheets.delete(resourceId));
    return stylesheet;
  }

  private async readStylesheet(resourceId: number, embeddedCopy?: PreparedStylesheet): Promise<string> {
    const { css, resources } =
      embeddedCopy ?? (await readPreparedFile<PreparedStylesheet>(this.paths.getStylesheet(resourceId)));
    const stylesheetResources = new ResourceLoader(this.paths.archiveDirectory, resources);
    this.stylesheetResources.push(stylesheetResources);
    return stylesheetResources.resolveUrls(css);
  }
}
