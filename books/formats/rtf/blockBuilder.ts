import {
  applyTextFormat,
  createHeading,
  createStyledParagraph,
  mergeAdjacentBlocks,
  type ParagraphRole,
  type TextFormat,
} from '@/books/formats/paragraphs';
import { hasVisibleContent } from '@/books/writer/contentModel';
import { createElement, isElement, type MarkupElement, type MarkupNode } from '@/books/xml/markupTree';
import { clampNumber } from '@/utils/numbers';

import type { ParagraphFormat } from './groupState';
import { TableBuilder } from './tableBuilder';

export interface RtfStyle {
  readonly role: ParagraphRole | undefined;
  readonly outlineLevel: number | undefined;
}

interface TextRun {
  text: string;
  readonly format: TextFormat;
  readonly href: string | undefined;
}

/** Outline and list levels are 0 to 8. Outline level 9 is body text. */
const MAX_LEVEL = 8;
const FORMAT_PROPERTIES = [
  'isBold',
  'isItalic',
  'isUnderlined',
  'isStruckThrough',
  'isSmallCaps',
  'script',
] as const;

function isSameFormat(first: TextFormat, second: TextFormat): boolean {
  return (
    first === second || FORMAT_PROPERTIES.every((name) => (first[name] || false) === (second[name] || false))
  );
}

/** Derives the kind of list from the marker text that writers include for readers without list support. */
function createList(marker: string): MarkupElement {
  const counter = /(\d+)[.)]?$|([a-z]+)[.)]$/i.exec(marker.slice(-20));
  if (!counter) return createElement('ul');
  const [, digits, letters = ''] = counter;
  return createElement('ol', digits ? { start: digits } : { type: /^[aAiI]$/.test(letters) ? letters : 'a' });
}

function appendListItem(blocks: MarkupNode[], level: number, marker: string, item: MarkupElement): void {
  const lastBlock = blocks.at(-1);
  const openList = isElement(lastBlock) && /^[ou]l$/.test(lastBlock.name) ? lastBlock : undefined;
  const lastItem = openList?.children.at(-1);
  if (level > 0 && isElement(lastItem)) return appendListItem(lastItem.children, level - 1, marker, item);
  const newList = createList(marker);
  if (openList?.name === newList.name) openList.children.push(item);
  else blocks.push({ ...newList, children: [item] });
}

/** Builds the blocks of the main text or of one footnote from RTF's flat sequence of runs and breaks. */
export class BlockBuilder {
  readonly table = new TableBuilder();
  /** The bullet or number of the current paragraph. */
  listMarker = '';
  private readonly blocks: MarkupNode[] = [];
  private cellBlocks: MarkupNode[] = [];
  private inlineNodes: MarkupNode[] = [];
  private run: TextRun | null = null;
  /** The level of the first item of the current list. Null outside a list. */
  private baseListLevel: number | null = null;

  constructor(private readonly stylesById: ReadonlyMap<number, RtfStyle>) {}

  addText(text: string, format: TextFormat, href: string | undefined): void {
    if (this.run && this.run.href === href && isSameFormat(this.run.format, format)) this.run.text += text;
    else {
      this.endRun();
      this.run = { text, format, href };
    }
  }

  addInline(element: MarkupElement): void {
    this.endRun();
    this.inlineNodes.push(element);
  }

  endParagraph(format: ParagraphFormat): void {
    this.endRun();
    const { inlineNodes: content, listMarker } = this;
    this.inlineNodes = [];
    this.listMarker = '';
    const isInTable = format.isInTable || this.table.hasOpenRow;
    if (!isInTable) this.endTable();
    const blocks = isInTable ? this.cellBlocks : this.blocks;
    if (!content.some(hasVisibleContent)) {
      for (const node of content) if (isElement(node) && node.attributes.id) blocks.push(node);
      return;
    }

    const style = this.stylesById.get(format.styleId ?? 0);
    const outlineLevel = format.outlineLevel ?? style?.outlineLevel ?? -1;
    const listLevel = clampNumber(format.listLevel ?? 0, 0, MAX_LEVEL);
    this.baseListLevel = listMarker ? Math.min(this.baseListLevel ?? listLevel, listLevel) : null;
    if (outlineLevel >= 0 && outlineLevel <= MAX_LEVEL && style?.role !== 'title') {
      blocks.push(createHeading(outlineLevel + 1, listMarker ? [`${listMarker} `, ...content] : content));
    } else if (this.baseListLevel !== null) {
      appendListItem(blocks, listLevel - this.baseListLevel, listMarker, createElement('li', {}, content));
    } else blocks.push(createStyledParagraph(style?.role ?? format.alignment, content));
  }

  endCell(format: ParagraphFormat): void {
    this.endParagraph({ ...format, isInTable: true });
    this.table.addCell(this.cellBlocks);
    this.cellBlocks = [];
  }

  finishBlocks(format: ParagraphFormat): MarkupNode[] {
    this.endParagraph(format);
    this.endTable();
    return mergeAdjacentBlocks(this.blocks);
  }

  private endRun(): void {
    if (!this.run) return;
    const { text, format, href } = this.run;
    const nodes = applyTextFormat([text], format);
    this.inlineNodes.push(...(href ? [createElement('a', { href }, nodes)] : nodes));
    this.run = null;
  }

  /** Paragraphs that are marked as table content but belong to no cell follow the table. */
  private endTable(): void {
    const table = this.table.takeTable();
    if (table) this.blocks.push(table);
    for (const block of this.cellBlocks.splice(0)) this.blocks.push(block);
  }
}
