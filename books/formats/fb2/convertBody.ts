import { createNote, createNoteReference } from '@/books/formats/notes';
import { createHeading } from '@/books/formats/paragraphs';
import { createElement, type MarkupNode } from '@/books/xml/markupTree';
import { getChildElements, getTextContent, type XmlElement } from '@/books/xml/parseXml';
import { collapseWhitespace } from '@/utils/strings';

interface Context {
  /** The IDs of the sections that are footnotes. */
  readonly noteIds: ReadonlySet<string>;
  readonly isMainBody: boolean;
  readonly sectionDepth: number;
}

/** calibre can put a whole chapter in its `<title>`. In a longer title, only the first paragraph is the heading. */
const MAX_TITLE_LENGTH = 500;

/** The HTML name and class of each FB2 element that needs no other change. */
const HTML_EQUIVALENTS = new Map<string, readonly [name: string, className?: string]>([
  ['p', ['p']],
  ['v', ['p']],
  ['subtitle', ['p', 'subtitle']],
  ['text-author', ['p', 'right']],
  ['date', ['p', 'right']],
  ['poem', ['div']],
  ['stanza', ['div', 'verse']],
  ['cite', ['blockquote']],
  ['annotation', ['blockquote']],
  ['epigraph', ['blockquote', 'epigraph']],
  ['emphasis', ['em']],
  ['strikethrough', ['s']],
  ...['strong', 'sub', 'sup', 'code', 'table', 'tr', 'th', 'td'].map((name) => [name, [name]] as const),
]);

function convertChildren(parent: XmlElement, context: Context): MarkupNode[] {
  return parent.children.flatMap((child) =>
    typeof child === 'string' ? child : convertElement(child, parent.name, context),
  );
}

function convertTitleLines(
  paragraphs: readonly XmlElement[],
  parentName: string,
  context: Context,
): MarkupNode {
  const lines = paragraphs
    .map((line) => createElement('span', { id: line.attributes.id }, convertChildren(line, context)))
    .flatMap((line, index) => (index === 0 ? [line] : [createElement('br'), line]));
  if (parentName === 'section' && context.isMainBody) return createHeading(context.sectionDepth, lines);
  return createElement('p', { class: parentName === 'body' ? 'title' : 'subtitle' }, lines);
}

function convertTitle(title: XmlElement, parentName: string, context: Context): MarkupNode | MarkupNode[] {
  const paragraphs = getChildElements(title, 'p');
  const [firstParagraph] = paragraphs;
  if (!firstParagraph) return convertTitleLines([title], parentName, context);
  if (getTextContent(title).length <= MAX_TITLE_LENGTH)
    return convertTitleLines(paragraphs, parentName, context);
  const content = {
    ...title,
    name: parentName,
    children: title.children.slice(title.children.indexOf(firstParagraph) + 1),
  };
  return [convertTitleLines([firstParagraph], parentName, context), ...convertChildren(content, context)];
}

function convertSection(section: XmlElement, context: Context): MarkupNode | MarkupNode[] {
  const { id } = section.attributes;
  if (id && context.noteIds.has(id)) {
    const [title] = getChildElements(section, 'title');
    const content = { ...section, children: section.children.filter((child) => child !== title) };
    return createNote(
      id,
      collapseWhitespace(getTextContent(title)) || '*',
      convertChildren(content, context),
    );
  }
  const blocks = convertChildren(section, { ...context, sectionDepth: context.sectionDepth + 1 });
  // An empty block also separates a section without a title from the previous one.
  const isTitled = getChildElements(section, 'title').length > 0;
  return [createElement('div', { id, style: isTitled ? undefined : 'margin-top:1.5em' }), ...blocks];
}

function convertElement(
  element: XmlElement,
  parentName: string,
  context: Context,
): MarkupNode | MarkupNode[] {
  const { id, href = '', alt, colspan, rowspan } = element.attributes;
  switch (element.name) {
    case 'section':
      return convertSection(element, context);
    case 'title':
      return convertTitle(element, parentName, context);
    case 'empty-line':
      return createElement('div', { style: 'margin-top:1em' });
    case 'image': {
      const image = createElement('img', { id, src: href, alt });
      return parentName === 'section' || parentName === 'body' ? createElement('figure', {}, [image]) : image;
    }
    case 'a': {
      const label = convertChildren(element, context);
      const isNoteReference = href.startsWith('#') && context.noteIds.has(href.slice(1));
      return isNoteReference
        ? createNoteReference(href.slice(1), label)
        : createElement('a', { href }, label);
    }
    default: {
      const [name, className] = HTML_EQUIVALENTS.get(element.name) ?? ['span'];
      return createElement(
        name,
        { id, class: className, colspan, rowspan },
        convertChildren(element, context),
      );
    }
  }
}

/** Converts a `<body>` to a flat list of blocks, in which the section titles of a main body are headings. */
export function convertBody(
  body: XmlElement,
  noteIds: ReadonlySet<string>,
  isMainBody: boolean,
): MarkupNode[] {
  return convertChildren(body, { noteIds, isMainBody, sectionDepth: 0 });
}
