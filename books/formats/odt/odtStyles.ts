import {
  findStyleRole,
  type Alignment,
  type ParagraphRole,
  type TextFormat,
} from '@/books/formats/paragraphs';
import { isElement, listElements, type MarkupElement, type MarkupNode } from '@/books/xml/markupTree';

interface OdtStyle {
  readonly role: ParagraphRole | undefined;
  /** 0 unless paragraphs of this style are headings. */
  readonly outlineLevel: number;
  readonly format: TextFormat;
  readonly isHidden: boolean;
}

const ALIGNMENTS = new Map<string | undefined, Alignment>([
  ['center', 'center'],
  ['right', 'right'],
  ['end', 'right'],
]);

function indexByName(elements: readonly MarkupElement[]): Map<string | undefined, MarkupElement> {
  return new Map(elements.map((element) => [element.attributes['style:name'] ?? '', element]));
}

function getDisplayName({ attributes }: MarkupElement): string {
  return attributes['style:name']?.replaceAll('_20_', ' ') ?? '';
}

function getScript(textPosition = '0'): TextFormat['script'] {
  if (textPosition.startsWith('super') || parseFloat(textPosition) > 0) return 'sup';
  return textPosition.startsWith('sub') || parseFloat(textPosition) < 0 ? 'sub' : null;
}

/** The named and automatic styles of a document. */
export class OdtStyles {
  private readonly definitionsByName: Map<string | undefined, MarkupElement>;
  private readonly listStylesByName: Map<string | undefined, MarkupElement>;
  private readonly stylesByName = new Map<string | undefined, OdtStyle>();

  constructor(styleContainers: readonly MarkupNode[]) {
    this.definitionsByName = indexByName(listElements(styleContainers, 'style:style'));
    this.listStylesByName = indexByName(listElements(styleContainers, 'text:list-style'));
  }

  getStyle(name: string | undefined): OdtStyle {
    const style = this.stylesByName.get(name) ?? this.resolveStyle(name);
    this.stylesByName.set(name, style);
    return style;
  }

  /** Returns the attributes of an `<ol>`, or null when `level` of the list style has bullets. */
  getListNumbering(name: string | undefined, level: number): MarkupElement['attributes'] | null {
    const attributes = this.listStylesByName
      .get(name)
      ?.children.filter(isElement)
      .find((levelStyle) => levelStyle.attributes['text:level'] === String(level))?.attributes;
    const type = attributes?.['style:num-format'];
    return type ? { type, start: attributes['text:start-value'] } : null;
  }

  private resolveStyle(name: string | undefined): OdtStyle {
    // From the style itself to its most distant ancestor. A Set ends an inheritance cycle.
    const chain = new Set<MarkupElement>();
    let definition = this.definitionsByName.get(name);
    while (definition && !chain.has(definition)) {
      chain.add(definition);
      definition = this.definitionsByName.get(definition.attributes['style:parent-style-name']);
    }
    const propertySets = [...chain].flatMap(({ children }) => children.filter(isElement));
    const readProperty = (property: string) =>
      propertySets.find(({ attributes }) => property in attributes)?.attributes[property];
    const names = [...chain].map(getDisplayName);
    return {
      role: names.map(findStyleRole).find(Boolean) ?? ALIGNMENTS.get(readProperty('fo:text-align')),
      outlineLevel: Number(/^Heading (\d)$/m.exec(names.join('\n'))?.[1] ?? 0),
      isHidden: readProperty('text:display') === 'none',
      format: {
        isBold: /bold|[6-9]00/.test(readProperty('fo:font-weight') ?? ''),
        isItalic: /italic|oblique/.test(readProperty('fo:font-style') ?? ''),
        isUnderlined: (readProperty('style:text-underline-style') ?? 'none') !== 'none',
        isStruckThrough: (readProperty('style:text-line-through-style') ?? 'none') !== 'none',
        isSmallCaps: readProperty('fo:font-variant') === 'small-caps',
        script: getScript(readProperty('style:text-position')),
      },
    };
  }
}
