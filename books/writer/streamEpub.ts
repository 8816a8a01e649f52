import { BookError } from '@/books/errors';
import type { Viewport } from '@/books/manifest';
import { createElement, listElements, visitElements, type MarkupNode } from '@/books/xml/markupTree';

import { hasVisibleContent } from './contentModel';
import type { BookDocument, DocumentChapter, DocumentTocEntry } from './document';
import { writeImage, type ImageTranscoder, type WrittenImage } from './images';
import { LinkTable } from './linkTable';
import { createHeadingToc, createNavigationBody } from './navigation';
import { normalizeBody, type ReferenceResolver } from './normalizeContent';
import {
  CONTAINER_XML,
  createPackageDocument,
  createXhtml,
  XHTML_MEDIA_TYPE,
  type PackageItem,
  type PackageMetadata,
} from './packageFiles';
import { BOOK_CSS, cleanCss, listCssUrls } from './stylesheets';
import { ZipWriter, type ByteSink } from './zipWriter';

export type EpubDocument = Omit<BookDocument, 'metadata'> & { readonly metadata: PackageMetadata };

/** For a fixed-layout page that has neither a declared size nor an image. */
const DEFAULT_VIEWPORT: Viewport = { width: 1200, height: 1800 };

function getChapterFileName(chapterIndex: number): string {
  return `chapter-${chapterIndex}.xhtml`;
}

function prependCoverPage({ chapters, coverKey, fixedLayout }: EpubDocument): readonly DocumentChapter[] {
  const firstImages = listElements(chapters[0]?.body.children ?? [], 'img');
  if (!coverKey || fixedLayout || firstImages.some(({ attributes }) => attributes.src === coverKey))
    return chapters;
  const cover = createElement('div', { class: 'center' }, [createElement('img', { src: coverKey })]);
  return [{ body: createElement('body', {}, [cover]) }, ...chapters];
}

class EpubWriter implements ReferenceResolver {
  private readonly links = new LinkTable();
  private readonly items: PackageItem[] = [];
  private readonly imagesByKey = new Map<string, WrittenImage>();
  private readonly imagesByFileName = new Map<string, WrittenImage>();
  private readonly fileNamesByStylesheet = new Map<string, string>();
  private readonly cleanStylesBySource = new Map<string, string>();

  constructor(
    private readonly book: EpubDocument,
    private readonly zip: ZipWriter,
    private readonly transcodeImage?: ImageTranscoder,
  ) {}

  async writeArchive(): Promise<void> {
    const { book, zip } = this;
    // The container format requires `mimetype` to be the first entry and uncompressed.
    await zip.addUncompressed('mimetype', new TextEncoder().encode('application/epub+zip'));
    await zip.addText('META-INF/container.xml', CONTAINER_XML);

    const sourceChapters = prependCoverPage(book);
    const toc = book.toc?.length ? book.toc : createHeadingToc(sourceChapters.map(({ body }) => body));
    for (const { targetId } of toc) this.links.addLink(targetId);
    await this.writeImages(this.collectReferences(sourceChapters));
    const chapters = this.normalizeChapters(sourceChapters);
    for (const [index, chapter] of chapters.entries()) await this.writeChapter(index, chapter);
    await this.writeNavigation(toc);

    const packageDocument = createPackageDocument(book.metadata, this.items, {
      spineFileNames: chapters.map((_, index) => getChapterFileName(index)),
      isFixedLayout: book.fixedLayout !== undefined,
      direction: book.direction ?? 'default',
    });
    await zip.addText('EPUB/package.opf', packageDocument);
    await zip.writeCentralDirectory();
  }

  claimId(sourceId: string): string | undefined {
    return this.links.claimId(sourceId);
  }

  getImageFileName(key: string): string | undefined {
    return this.imagesByKey.get(key)?.fileName;
  }

  cleanInlineStyle(style: string): string {
    const cleanStyle =
      this.cleanStylesBySource.get(style) ??
      cleanCss(style, 'declarationList', (url) => this.getImageFileName(url));
    this.cleanStylesBySource.set(style, cleanStyle);
    return cleanStyle;
  }

  /** Records the internal links of `chapters`, and returns the keys of the images that they use. */
  private collectReferences(chapters: readonly DocumentChapter[]): Set<string> {
    const stylesheets = new Set(chapters.flatMap((chapter) => chapter.stylesheets ?? []));
    const imageKeys = new Set([this.book.coverKey ?? '', ...[...stylesheets].flatMap(listCssUrls)]);
    const bodies = chapters.map(({ body }) => body);
    visitElements(bodies, ({ attributes: { href, src, style } }) => {
      if (href?.startsWith('#')) this.links.addLink(href.slice(1));
      if (src) imageKeys.add(src);
      if (style) listCssUrls(style).forEach((url) => imageKeys.add(url));
    });
    return imageKeys;
  }

  private async writeImages(keys: Iterable<string>): Promise<void> {
    for (const key of keys) {
      const source = this.book.images?.get(key);
      const baseName = `image-${this.imagesByKey.size}`;
      const image = source && (await writeImage(this.zip, baseName, source, this.transcodeImage));
      if (!image) continue;
      this.imagesByKey.set(key, image);
      this.imagesByFileName.set(image.fileName, image);
      this.items.push({ ...image, properties: key === this.book.coverKey ? 'cover-image' : undefined });
    }
  }

  /** Drops each chapter without content. Its link targets move to the next chapter. */
  private normalizeChapters(sourceChapters: readonly DocumentChapter[]): DocumentChapter[] {
    const chapters: DocumentChapter[] = [];
    let pendingAnchors: MarkupNode[] = [];
    for (const chapter of sourceChapters) {
      const body = normalizeBody(chapter.body, this);
      // A page with a declared size can consist of a CSS background alone.
      if (hasVisibleContent(body) || this.book.fixedLayout?.viewport) {
        body.children = pendingAnchors.concat(body.children);
        pendingAnchors = [];
        this.links.addFile(getChapterFileName(chapters.length), body);
        chapters.push({ ...chapter, body });
      } else {
        visitElements([body], ({ attributes: { id } }) => {
          if (id) pendingAnchors.push(createElement('span', { id }));
        });
      }
    }
    if (chapters.length === 0) throw new BookError('noContent', 'The document has no text and no image');
    return chapters;
  }

  private async writeItem(item: PackageItem, content: string): Promise<void> {
    this.items.push(item);
    await this.zip.addText(`EPUB/${item.fileName}`, content);
  }

  /** Writes `css` unless it is already in the archive, and returns its file name. */
  private async writeStylesheet(css: string): Promise<string> {
    const existingFileName = this.fileNamesByStylesheet.get(css);
    if (existingFileName) return existingFileName;
    const fileName = `style-${this.fileNamesByStylesheet.size}.css`;
    this.fileNamesByStylesheet.set(css, fileName);
    const content = css === BOOK_CSS ? css : cleanCss(css, 'stylesheet', (url) => this.getImageFileName(url));
    await this.writeItem({ fileName, mediaType: 'text/css' }, content);
    return fileName;
  }

  private getViewport({ body }: DocumentChapter): Viewport | undefined {
    if (!this.book.fixedLayout) return undefined;
    const firstImage = this.imagesByFileName.get(listElements([body], 'img')[0]?.attributes.src ?? '');
    return this.book.fixedLayout.viewport ?? firstImage ?? DEFAULT_VIEWPORT;
  }

  private async writeChapter(chapterIndex: number, chapter: DocumentChapter): Promise<void> {
    const { body, stylesheets = [BOOK_CSS] } = chapter;
    const stylesheetFileNames: string[] = [];
    for (const css of stylesheets) stylesheetFileNames.push(await this.writeStylesheet(css));
    this.links.resolveLinks(body);
    await this.writeItem(
      { fileName: getChapterFileName(chapterIndex), mediaType: XHTML_MEDIA_TYPE },
      createXhtml(this.book.metadata, { body, stylesheetFileNames, viewport: this.getViewport(chapter) }),
    );
  }

  private async writeNavigation(toc: readonly DocumentTocEntry[]): Promise<void> {
    const links = toc.flatMap(({ label, depth, targetId }) => {
      const href = this.links.getHref(targetId);
      return href ? { label, depth, href } : [];
    });
    // EPUB requires at least one entry.
    if (links.length === 0)
      links.push({ label: this.book.metadata.title, depth: 0, href: getChapterFileName(0) });
    await this.writeItem(
      { fileName: 'nav.xhtml', mediaType: XHTML_MEDIA_TYPE, properties: 'nav' },
      createXhtml(this.book.metadata, { body: createNavigationBody(links) }),
    );
  }
}

/** Writes `book` to `sink` as a valid EPUB 3. At most one image is in memory at a time. */
export function streamEpub(
  book: EpubDocument,
  sink: ByteSink,
  transcodeImage?: ImageTranscoder,
): Promise<void> {
  return new EpubWriter(book, new ZipWriter(sink), transcodeImage).writeArchive();
}
