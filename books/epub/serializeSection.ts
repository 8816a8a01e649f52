import { Element, Text } from 'domhandler';
import { findAll, textContent } from 'domutils';

import { serializeXml } from '@/books/xml/serializeXml';

import type { ContainerFile } from './container';
import type { ContentDocument } from './contentDocument';
import { rewriteInlineStyle, rewriteStylesheet } from './css';
import {
  ANCHOR_KEY_ATTRIBUTE,
  EXTERNAL_URL_ATTRIBUTE,
  EXTERNAL_URL_PATTERN,
  formatResourceUrl,
  type PreparedSection,
} from './preparedContent';
import type { Publication } from './publication';
import { resolveAnchorKey, ResourceCollector } from './references';
import { XHTML_NAMESPACE } from './sanitize';

export interface SerializedSection {
  readonly content: PreparedSection;
  readonly stylesheetFiles: readonly ContainerFile[];
  /** The anchor keys that the section links to. */
  readonly linkedAnchorKeys: readonly string[];
}

const URL_ATTRIBUTES = ['src', 'poster', 'href', 'xlink:href'];
const NAMESPACE_DECLARATIONS = {
  xmlns: XHTML_NAMESPACE,
  'xmlns:epub': 'http://www.idpf.org/2007/ops',
  'xmlns:xlink': 'http://www.w3.org/1999/xlink',
};

function rewriteHyperlink({ attribs }: Element, file: ContainerFile, publication: Publication): void {
  const href = (attribs.href ?? attribs['xlink:href'])?.trim();
  delete attribs.href;
  delete attribs['xlink:href'];
  if (!href) return;
  const anchorKey = resolveAnchorKey(publication, href, file);
  if (anchorKey) Object.assign(attribs, { href: '#', [ANCHOR_KEY_ATTRIBUTE]: anchorKey });
  else if (EXTERNAL_URL_PATTERN.test(href))
    Object.assign(attribs, { href: '#', [EXTERNAL_URL_ATTRIBUTE]: href });
}

function rewriteResourceUrls({ attribs }: Element, file: ContainerFile, collector: ResourceCollector): void {
  for (const name of URL_ATTRIBUTES) {
    const url = attribs[name] && collector.rewriteUrl(attribs[name], file);
    if (url) attribs[name] = url;
    else delete attribs[name];
  }
}

/** Rewrites the URLs in `body`, one part of the content document `file`, and serializes it as XHTML. */
export async function serializeSection(
  publication: Publication,
  file: ContainerFile,
  document: ContentDocument,
  body: Element,
): Promise<SerializedSection> {
  const collector = new ResourceCollector(publication);
  const head = new Element('head', {});
  const root = new Element('html', { ...document.rootAttributes, ...NAMESPACE_DECLARATIONS }, [head, body]);

  const elements = findAll(() => true, [root]);
  for (const element of elements) {
    if (element.name === 'a' || element.name === 'area') rewriteHyperlink(element, file, publication);
    else rewriteResourceUrls(element, file, collector);
    if (element.attribs.style)
      element.attribs.style = rewriteInlineStyle(element.attribs.style, file, collector);
  }

  const stylesheetFiles: ContainerFile[] = [];
  for (const element of document.styleElements) {
    const { rel = '', href, media = 'all' } = element.attribs;
    const stylesheetFile =
      href && /^\s*stylesheet\s*$/i.test(rel) && publication.container.resolveFile(href, file);
    if (element.name === 'style') {
      const css = await rewriteStylesheet(textContent(element), file, collector);
      head.children.push(new Element('style', { media }, [new Text(css)]));
    } else if (stylesheetFile) {
      stylesheetFiles.push(stylesheetFile);
      head.children.push(new Element('link', { media, href: formatResourceUrl(stylesheetFile.id) }));
    }
  }

  return {
    content: {
      markup: serializeXml(root),
      stylesheetIds: stylesheetFiles.map(({ id }) => id),
      resources: collector.listResources(),
    },
    stylesheetFiles,
    linkedAnchorKeys: elements.flatMap(({ attribs }) => attribs[ANCHOR_KEY_ATTRIBUTE] ?? []),
  };
}
