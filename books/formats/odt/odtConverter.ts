import { NoteCollector } from '@/books/formats/notes';
import { applyTextFormat, createHeading, createStyledParagraph } from '@/books/formats/paragraphs';
import { hasVisibleContent } from '@/books/writer/contentModel';
import {
  createElement,
  getPlainText,
  isElement,
  type MarkupElement,
  type MarkupNode,
} from '@/books/xml/markupTree';
import { getFragment } from '@/books/epub/container';
import { clampNumber } from '@/utils/numbers';

import type { OdtStyles } from './odtStyles';

const MAX_REPEAT_COUNT = 64;

/** Elements whose text is not part of the document: comments, deletions, templates and computed labels. */
const SKIPPED_NAME =
  /^(office:(annotation|forms|binary-data)|text:(tracked-changes|number|.*-source|.*-decls)|svg:(title|desc)|table:covered-table-cell)$/;

function getRepeatCount(value: string | undefined): number {
  return clampNumber(parseInt(value ?? '', 10) || 1, 1, MAX_REPEAT_COUNT);
}

function listChildren(parent: MarkupElement, name: string): MarkupElement[] {
  return parent.children.filter(isElement).filter((child) => child.name === name);
}

/** Converts the content of `<office:text>` to HTML. */
export class OdtConverter {
  readonly notes = new NoteCollector();
  /** The style name of each open list. A nested list without one inherits it. */
  private readonly listStyleNames: (string | undefined)[] = [];
  private readonly nextNumbersByListStyle = new Map<string, number>();

  constructor(private readonly styles: OdtStyles) {}

  convertChildren(parent: MarkupElement | undefined): MarkupNode[] {
    return parent?.children.flatMap((child) => (isElement(child) ? this.convertElement(child) : child)) ?? [];
  }

  private convertElement(element: MarkupElement): MarkupNode | MarkupNode[] {
    const { name, attributes } = element;
    const convertTo = (htmlName: string, htmlAttributes?: MarkupElement['attributes']) =>
      createElement(htmlName, htmlAttributes, this.convertChildren(element));
    switch (name) {
      case 'text:h':
      case 'text:p':
        return this.convertParagraph(element);
      case 'text:span': {
        const { format, isHidden } = this.styles.getStyle(attributes['text:style-name']);
        const isNoteAnchor = listChildren(element, 'text:note').length > 0;
        return isHidden
          ? []
          : applyTextFormat(
              this.convertChildren(element),
              isNoteAnchor ? { ...format, script: null } : format,
            );
      }
      case 'text:s':
        return ' '.repeat(getRepeatCount(attributes['text:c']));
      case 'text:tab':
        return '\t';
      case 'text:line-break':
        return createElement('br');
      case 'text:a': {
        const href = attributes['xlink:href'];
        return convertTo('a', { href: href?.startsWith('#') ? `#${getFragment(href)}` : href });
      }
      case 'text:bookmark-ref':
      case 'text:reference-ref':
        return convertTo('a', { href: `#${attributes['text:ref-name']}` });
      case 'text:bookmark':
      case 'text:bookmark-start':
      case 'text:reference-mark':
      case 'text:reference-mark-start':
        return createElement('span', { id: attributes['text:name'] });
      case 'text:note':
        return this.notes.addNote(
          this.convertChildren(listChildren(element, 'text:note-body')[0]),
          getPlainText(listChildren(element, 'text:note-citation')[0]),
        );
      case 'text:ruby':
        return convertTo('ruby');
      case 'text:ruby-text':
        return convertTo('rt');
      case 'text:list':
        return this.convertList(element);
      case 'text:list-item':
        return convertTo('li', { value: attributes['text:start-value'] });
      case 'table:table':
        return convertTo('table');
      case 'table:table-header-rows':
        return this.convertHeaderRows(element);
      case 'table:table-row':
        return convertTo('tr');
      case 'table:table-cell': {
        const colspan =
          attributes['table:number-columns-spanned'] ?? attributes['table:number-columns-repeated'];
        return convertTo('td', { colspan, rowspan: attributes['table:number-rows-spanned'] });
      }
      case 'draw:frame':
        return this.convertFrame(element);
      default:
        return SKIPPED_NAME.test(name) ? [] : this.convertChildren(element);
    }
  }

  private convertParagraph(element: MarkupElement): MarkupNode | MarkupNode[] {
    const { role, outlineLevel, format, isHidden } = this.styles.getStyle(
      element.attributes['text:style-name'],
    );
    if (isHidden) return [];
    const content = this.convertChildren(element);
    if (!content.some(hasVisibleContent) && role !== 'code') return content;
    const level =
      element.name === 'text:h'
        ? parseInt(element.attributes['text:outline-level'] ?? '', 10) || 1
        : outlineLevel;
    return level > 0
      ? createHeading(level, content)
      : createStyledParagraph(role, applyTextFormat(content, format));
  }

  private convertList(element: MarkupElement): MarkupNode | MarkupNode[] {
    const { attributes } = element;
    const styleName = attributes['text:style-name'] ?? this.listStyleNames.at(-1);
    const level = this.listStyleNames.push(styleName);
    const items = this.convertChildren(element).filter(isElement);
    this.listStyleNames.pop();

    // Numbered headings are stored as lists.
    const blocks = items.flatMap(({ children }) => children.filter(isElement));
    if (blocks.length > 0 && blocks.every(({ name }) => /^h\d$/.test(name))) return blocks;

    const numbering = this.styles.getListNumbering(styleName, level);
    if (!numbering) return createElement('ul', {}, items);
    const counterKey = `${styleName} ${level}`;
    const isContinued =
      attributes['text:continue-numbering'] === 'true' || 'text:continue-list' in attributes;
    const start =
      (isContinued && this.nextNumbersByListStyle.get(counterKey)) || Number(numbering.start ?? 1);
    this.nextNumbersByListStyle.set(counterKey, start + items.length);
    return createElement('ol', { type: numbering.type, start: String(start) }, items);
  }

  private convertHeaderRows(element: MarkupElement): MarkupNode[] {
    const rows = this.convertChildren(element).filter(isElement);
    for (const cell of rows.flatMap(({ children }) => children.filter(isElement))) cell.name = 'th';
    return rows;
  }

  private convertFrame(frame: MarkupElement): MarkupNode | MarkupNode[] {
    const [textBox] = listChildren(frame, 'draw:text-box');
    if (textBox) return createElement('div', {}, this.convertChildren(textBox));
    // The images of a frame are alternatives, of which the last is the most widely supported.
    const src = listChildren(frame, 'draw:image').at(-1)?.attributes['xlink:href']?.replace(/^\.\//, '');
    if (!src) return this.convertChildren(frame);
    const alt = getPlainText(listChildren(frame, 'svg:title')[0] ?? listChildren(frame, 'svg:desc')[0]);
    const image = createElement('img', { src, alt });
    return frame.attributes['text:anchor-type'] === 'as-char' ? image : createElement('figure', {}, [image]);
  }
}
