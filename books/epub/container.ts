import type { ArchiveReader } from '@/books/archive';
import { BookError } from '@/books/errors';
import { assertWithinLimit, MAX_TEXT_BYTES } from '@/books/limits';
import { decodeMarkup } from '@/books/xml/decodeMarkup';
import { findElements, parseXml, type XmlElement } from '@/books/xml/parseXml';
import { getParentPath } from '@/utils/paths';

export interface ContainerFile {
  /** The index of the file in the archive listing. */
  readonly id: number;
  /** The archive entry path. */
  readonly path: string;
  readonly size: number;
}

const CONTAINER_PATH = 'META-INF/container.xml';

function hasUrlScheme(href: string): boolean {
  return /^([a-z][a-z0-9+.-]*:|\/\/)/i.test(href.trim());
}

/** Some books contain a literal `%` that was never encoded. */
function decodeUrlPart(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

export function getFragment(href: string): string {
  return href.includes('#') ? decodeUrlPart(href.slice(href.indexOf('#') + 1)) : '';
}

/** Books made on Windows or macOS can differ from their archive in case and Unicode normalization. */
function foldPath(path: string): string {
  return path.normalize('NFC').toLowerCase();
}

/** Resolves URLs to the files of an EPUB archive. */
export class EpubContainer {
  private readonly files: ContainerFile[];
  private readonly filesByPath: Map<string, ContainerFile>;
  /** Not empty when the publication was zipped together with its enclosing directory. */
  private readonly rootPrefix: string;

  constructor(private readonly archive: ArchiveReader) {
    this.files = archive.entries.map(({ path, size }, id) => ({ id, path, size }));
    this.filesByPath = new Map([
      ...this.files.map((file) => [foldPath(file.path), file] as const),
      ...this.files.map((file) => [file.path, file] as const),
    ]);
    const containerFile =
      this.filesByPath.get(CONTAINER_PATH) ??
      this.files.find(({ path }) => path.endsWith(`/${CONTAINER_PATH}`));
    this.rootPrefix = containerFile?.path.slice(0, -CONTAINER_PATH.length) ?? '';
  }

  /** Resolves `href` against the file `base`, or against the container root. Remote URLs yield null. */
  resolveFile(href: string, base?: ContainerFile): ContainerFile | null {
    if (hasUrlScheme(href)) return null;
    const relativePath = href
      .trim()
      .replace(/[?#].*$/s, '')
      .replaceAll('\\', '/');
    if (relativePath === '') return base ?? null;
    const directory = base && !relativePath.startsWith('/') ? getParentPath(base.path) : this.rootPrefix;
    return (
      this.findFile(`${directory}/${decodeUrlPart(relativePath)}`) ??
      this.findFile(`${directory}/${relativePath}`)
    );
  }

  async readText(file: ContainerFile): Promise<string> {
    assertWithinLimit('textTooLarge', file.size, MAX_TEXT_BYTES);
    return decodeMarkup(await this.archive.readEntry(file.path));
  }

  async readXml(file: ContainerFile): Promise<XmlElement> {
    return parseXml(await this.readText(file), 'invalidPackage');
  }

  async findPackageFile(): Promise<ContainerFile> {
    const containerFile = this.resolveFile(CONTAINER_PATH);
    const [rootFile] = containerFile ? findElements(await this.readXml(containerFile), 'rootfile') : [];
    const packageFile =
      this.resolveFile(rootFile?.attributes['full-path'] ?? '') ??
      this.files.find(({ path }) => /\.opf$/i.test(path));
    if (!packageFile) throw new BookError('invalidPackage', 'The archive has no package document');
    return packageFile;
  }

  private findFile(path: string): ContainerFile | null {
    const segments: string[] = [];
    for (const segment of path.split('/')) {
      if (segment === '..') segments.pop();
      else if (segment !== '' && segment !== '.') segments.push(segment);
    }
    const normalizedPath = segments.join('/');
    return this.filesByPath.get(normalizedPath) ?? this.filesByPath.get(foldPath(normalizedPath)) ?? null;
  }
}
