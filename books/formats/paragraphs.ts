import { createElement, isElement, type MarkupElement, type MarkupNode } from '@/books/xml/markupTree';

/** The names of the built-in paragraph styles of Word, LibreOffice and pandoc, by their role in a book. */
export const STYLE_NAMES_BY_ROLE = {
  title: ['title'],
  subtitle: ['subtitle', 'author', 'date'],
  caption: ['caption', 'image caption', 'table caption'],
  quote: ['quote', 'quotations', 'intense quote', 'block text', 'block quotation', 'epigraph'],
  verse: ['verse', 'poem', 'poetry'],
  code: ['source code', 'preformatted text', 'html preformatted'],
} as const;

type StyleRole = keyof typeof STYLE_NAMES_BY_ROLE;

export type Alignment = 'center' | 'right';
export type ParagraphRole = StyleRole | Alignment;

export interface TextFormat {
  isBold?: boolean;
  isItalic?: boolean;
  isUnderlined?: boolean;
  isStruckThrough?: boolean;
  isSmallCaps?: boolean;
  script?: 'sup' | 'sub' | null;
}

export function findStyleRole(styleName: string): StyleRole | undefined {
  return (Object.keys(STYLE_NAMES_BY_ROLE) as StyleRole[]).find((role) =>
    STYLE_NAMES_BY_ROLE[role].some((name) => name === styleName.toLowerCase()),
  );
}

export function applyTextFormat(content: MarkupNode[], format: TextFormat): MarkupNode[] {
  let nodes = content;
  if (format.isSmallCaps) nodes = [createElement('span', { class: 'small-caps' }, nodes)];
  if (format.isStruckThrough) nodes = [createElement('s', {}, nodes)];
  if (format.isUnderlined) nodes = [createElement('u', {}, nodes)];
  if (format.isItalic) nodes = [createElement('em', {}, nodes)];
  if (format.isBold) nodes = [createElement('strong', {}, nodes)];
  if (format.script) nodes = [createElement(format.script, {}, nodes)];
  return nodes;
}

export function createHeading(level: number, content: MarkupNode[]): MarkupElement {
  return createElement(`h${Math.min(level, 6)}`, {}, content);
}

export function createStyledParagraph(role: ParagraphRole | undefined, content: MarkupNode[]): MarkupElement {
  if (role === 'quote') return createElement('blockquote', {}, [createElement('p', {}, content)]);
  if (role === 'verse') return createElement('div', { class: 'verse' }, [createElement('p', {}, content)]);
  if (role === 'code') return createElement('pre', {}, [...content, '\n']);
  return createElement('p', { class: role }, content);
}

/** Merges the consecutive paragraphs of one quotation, poem or code listing. */
export function mergeAdjacentBlocks(blocks: readonly MarkupNode[]): MarkupNode[] {
  const mergedBlocks: MarkupNode[] = [];
  const isMergeable = ({ name, attributes }: MarkupElement) =>
    name === 'blockquote' || name === 'pre' || attributes.class === 'verse';
  for (const block of blocks) {
    const previous = mergedBlocks.at(-1);
    if (
      isElement(block) &&
      isElement(previous) &&
      block.name === previous.name &&
      [block, previous].every(isMergeable)
    ) {
      for (const child of block.children) previous.children.push(child);
    } else mergedBlocks.push(block);
  }
  return mergedBlocks;
}
