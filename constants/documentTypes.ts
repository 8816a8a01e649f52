interface DocumentType {
  readonly name: string;
  /** The uniform type identifier on iOS. */
  readonly identifier: string;
  readonly mimeTypes: readonly string[];
  /** Set for a type that iOS does not know, which the app must declare. */
  readonly extensions?: readonly string[];
}

/** The files for which the system offers the app under "Open with". */
export const DOCUMENT_TYPES: readonly DocumentType[] = [
  { name: 'EPUB', identifier: 'org.idpf.epub-container', mimeTypes: ['application/epub+zip'] },
  { name: 'PDF', identifier: 'com.adobe.pdf', mimeTypes: ['application/pdf'] },
  {
    name: 'MOBI',
    identifier: 'com.mobipocket.ebook',
    mimeTypes: ['application/x-mobipocket-ebook', 'application/vnd.amazon.ebook'],
    extensions: ['mobi', 'prc', 'azw'],
  },
  {
    name: 'AZW3',
    identifier: 'com.amazon.mobi8-ebook',
    mimeTypes: ['application/vnd.amazon.mobi8-ebook', 'application/x-mobi8-ebook'],
    extensions: ['azw3'],
  },
  {
    name: 'FB2',
    identifier: 'org.fictionbook.fb2',
    mimeTypes: ['application/x-fictionbook+xml', 'application/x-fictionbook'],
    extensions: ['fb2'],
  },
  {
    name: 'FB2.ZIP',
    identifier: 'public.zip-archive',
    mimeTypes: ['application/x-zip-compressed-fb2', 'application/zip'],
  },
  {
    name: 'DOCX',
    identifier: 'org.openxmlformats.wordprocessingml.document',
    mimeTypes: ['application/vnd.openxmlformats-officedocument.wordprocessingml.document'],
  },
  {
    name: 'ODT',
    identifier: 'org.oasis-open.opendocument.text',
    mimeTypes: ['application/vnd.oasis.opendocument.text'],
  },
  { name: 'RTF', identifier: 'public.rtf', mimeTypes: ['application/rtf', 'text/rtf'] },
  { name: 'TXT', identifier: 'public.plain-text', mimeTypes: ['text/plain'] },
  {
    name: 'CBZ',
    identifier: 'cx.c3.cbz-archive',
    mimeTypes: ['application/vnd.comicbook+zip', 'application/x-cbz'],
    extensions: ['cbz'],
  },
];
