import type { FontObfuscation } from '@/books/epub/encryption';
import {
  formatResourceUrl,
  RESOURCE_URL_PATTERN,
  type PreparedStylesheet,
  type ResourceReference,
  type SectionFile,
} from '@/books/epub/preparedContent';
import { getBookPaths } from '@/books/storageLayout';
import { containsLetter } from '@/books/text/characters';
import { readStoredFile } from '@/webview/shared/files';

import { setElementTarget } from '../input/targets';

export interface LoadedSection {
  readonly sectionIndex: number;
  /** A detached `<html>` element with its stylesheets inlined and its resources as blob URLs. */
  readonly root: HTMLElement;
  /** The language of the publication, used to hyphenate a section that declares none. */
  readonly bookLanguage?: string | null;
  /** False or absent when the next section continues the same text. */
  readonly endsChapter?: boolean;
  releaseResources(): void;
}

type ResourceUrls = Map<number, string>;

async function deobfuscateFont(font: Blob, { key, byteCount }: FontObfuscation): Promise<Blob> {
  const header = new Uint8Array(await font.slice(0, byteCount).arrayBuffer());
  return new Blob([
    header.map((byte, index) => byte ^ (key[index % key.length] ?? 0)),
    font.slice(byteCount),
  ]);
}

function replaceResourceUrls(text: string, urls: ResourceUrls): string {
  return text.replace(RESOURCE_URL_PATTERN, (_, resourceId: string) => urls.get(Number(resourceId)) ?? '');
}

function applyResourceUrls(root: Element, urls: ResourceUrls): void {
  for (const style of root.querySelectorAll('style'))
    style.textContent = replaceResourceUrls(style.textContent, urls);
  for (const element of root.querySelectorAll('[src], [poster], [style], [*|href]:not(a)')) {
    for (const attribute of element.attributes) attribute.value = replaceResourceUrls(attribute.value, urls);
  }
}

function revokeUrls(urls: ResourceUrls): void {
  urls.forEach((url) => URL.revokeObjectURL(url));
}

/** Reads the prepared sections of one book. Stylesheets are loaded once and shared between sections. */
export class SectionLoader {
  private readonly paths;
  private readonly stylesheets = new Map<number, Promise<string>>();
  private readonly stylesheetUrls: ResourceUrls[] = [];
  private readonly prefetchedFiles = new Map<number, Promise<string | null>>();

  constructor(bookId: string) {
    this.paths = getBookPaths(bookId);
  }

  /** Starts to read a section file. A failure is left for `loadSection` to report. */
  prefetchSection(sectionIndex: number): void {
    this.prefetchedFiles.set(
      sectionIndex,
      this.readSectionFile(sectionIndex).catch(() => null),
    );
  }

  async loadSection(sectionIndex: number): Promise<LoadedSection> {
    const json = (await this.prefetchedFiles.get(sectionIndex)) ?? (await this.readSectionFile(sectionIndex));
    this.prefetchedFiles.delete(sectionIndex);
    const section: SectionFile = JSON.parse(json);
    const [urls, stylesheets] = await Promise.all([
      this.loadResources(section.resources),
      Promise.all(
        section.stylesheetIds.map((resourceId) =>
          this.loadStylesheet(resourceId, section.embeddedStylesheets[resourceId]),
        ),
      ),
    ]);
    const sectionDocument = new DOMParser().parseFromString(section.markup, 'application/xhtml+xml');
    if (urls.size > 0) {
      // A tap on the cover shows the bars, as on any other first page.
      const isCover = sectionIndex === 0 && !containsLetter(sectionDocument.body.textContent);
      if (!isCover) this.registerImages(sectionDocument, section.resources);
      applyResourceUrls(sectionDocument.documentElement, urls);
    }
    // The links are in the order of `stylesheetIds`.
    sectionDocument.querySelectorAll('link').forEach((link, index) => {
      link.replaceWith(
        Object.assign(sectionDocument.createElement('style'), {
          media: link.media,
          textContent: stylesheets[index],
        }),
      );
    });
    return { sectionIndex, root: sectionDocument.documentElement, releaseResources: () => revokeUrls(urls) };
  }

  disposeLoader(): void {
    this.stylesheetUrls.forEach(revokeUrls);
  }

  private readSectionFile(sectionIndex: number): Promise<string> {
    return readStoredFile(this.paths.getSection(sectionIndex), 'text');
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

  private async loadResources(resources: readonly ResourceReference[]): Promise<ResourceUrls> {
    const entries = resources.map(async ({ id, path, mediaType, obfuscation }) => {
      const file = await readStoredFile(`${this.paths.archiveDirectory}/${path}`, 'blob');
      const content = obfuscation ? await deobfuscateFont(file, obfuscation) : file;
      return [id, URL.createObjectURL(content.slice(0, content.size, mediaType))] as const;
    });
    return new Map(await Promise.all(entries));
  }

  private loadStylesheet(resourceId: number, embeddedCopy?: PreparedStylesheet): Promise<string> {
    const stylesheet = this.stylesheets.get(resourceId) ?? this.readStylesheet(resourceId, embeddedCopy);
    this.stylesheets.set(resourceId, stylesheet);
    stylesheet.catch(() => this.stylesheets.delete(resourceId));
    return stylesheet;
  }

  private async readStylesheet(resourceId: number, embeddedCopy?: PreparedStylesheet): Promise<string> {
    const { css, resources }: PreparedStylesheet =
      embeddedCopy ?? JSON.parse(await readStoredFile(this.paths.getStylesheet(resourceId), 'text'));
    const urls = await this.loadResources(resources);
    this.stylesheetUrls.push(urls);
    return replaceResourceUrls(css, urls);
  }
}
