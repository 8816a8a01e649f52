import { decodeText } from '@/books/formats/txt/decodeText';
import type { BookDocument, DocumentChapter, ImageSource } from '@/books/writer/document';
import { createElement, getPlainText, parseMarkup, visitElements } from '@/books/xml/markupTree';
import { getItemAt } from '@/utils/arrays';

import { getTagValue } from './indexRecords';
import { assembleParts, splitFlows } from './kf8Parts';
import type { MobiHeader } from './mobiHeader';
import { getResourceKey } from './resources';
import { readTocIndex } from './tocIndex';

/** Numbers in `kindle:` URLs are in base 32. */
const URL_RADIX = 32;
const POSITION_URL = /kindle:pos:fid:([0-9a-v]+):off:([0-9a-v]+)/gi;
const RESOURCE_URL = /kindle:embed:([0-9a-v]+)(?:\?mime=[\w/+.-]*)?/gi;
const FLOW_URL = /kindle:flow:([0-9a-v]+)/gi;
/** Its two values are a fragment index and an offset in that fragment. */
const TOC_POSITION_TAG = 6;
/** The defaults for the classes that the writer gives to replaced elements. */
const BASE_CSS = 'div.center, div.caption { text-align: center; } div.definition { margin-left: 1.5em; }';

function replaceResourceUrls(text: string): string {
  return text.replace(RESOURCE_URL, (_, number: string) => getResourceKey(parseInt(number, URL_RADIX) - 1));
}

/** Builds chapters from XHTML parts, and resolves the stylesheets and SVG images that they refer to. */
class ChapterParser {
  readonly svgImages = new Map<string, ImageSource>();
  private readonly textsByFlowIndex = new Map<number, string>();

  constructor(
    private readonly flows: readonly Uint8Array[],
    private readonly encoding: string,
  ) {}

  parseChapter(markup: string): DocumentChapter {
    const nodes = parseMarkup(this.replaceInlineSvgs(replaceResourceUrls(markup)), 'html');
    const body = createElement('body', {}, nodes);
    const stylesheets = [BASE_CSS];
    visitElements(nodes, (element) => {
      const { name, attributes } = element;
      if (name === 'html' || name === 'body') {
        const className = `${body.attributes.class ?? ''} ${attributes.class ?? ''}`.trim();
        Object.assign(body.attributes, attributes, { id: undefined, class: className });
      } else if (name === 'style' || name === 'link') {
        const [css = getPlainText(element)] = this.readFlows(attributes.href ?? '');
        // The flows that a stylesheet refers to are its `@import` rules.
        stylesheets.push(...this.readFlows(css), css);
      } else if (name === 'img') {
        const [svg] = this.readFlows(attributes.src ?? '');
        if (svg) attributes.src = this.addSvg(svg);
      }
    });
    return { body, stylesheets };
  }

  /** Returns the content of each flow that `text` refers to. */
  private readFlows(text: string): string[] {
    return [...text.matchAll(FLOW_URL)].flatMap(([, number = '']) => {
      const index = parseInt(number, URL_RADIX);
      const flow = this.flows[index];
      if (!flow || index === 0) return [];
      const content =
        this.textsByFlowIndex.get(index) ?? replaceResourceUrls(decodeText(flow, this.encoding));
      this.textsByFlowIndex.set(index, content);
      return content;
    });
  }

  private replaceInlineSvgs(markup: string): string {
    return markup
      .split(/(?<=<\/svg>)/)
      .map((segment) => {
        const start = segment.endsWith('</svg>') ? segment.indexOf('<svg') : -1;
        return start < 0
          ? segment
          : `${segment.slice(0, start)}<img src="${this.addSvg(segment.slice(start))}"/>`;
      })
      .join('');
  }

  /** Returns an image key. An SVG that wraps a raster image, as on most cover pages, stands for that image. */
  private addSvg(svg: string): string {
    const rasterKey = /href=["'](resource:\d+)/.exec(svg)?.[1];
    if (rasterKey) return rasterKey;
    const key = `svg:${this.svgImages.size}`;
    // `aid` is an attribute that the Kindle compiler adds, and is not valid SVG.
    const readBytes = async () => new TextEncoder().encode(svg.replace(/\said="\w*"/g, ''));
    this.svgImages.set(key, { readBytes });
    return key;
  }
}

function readFixedLayout(header: MobiHeader): BookDocument['fixedLayout'] {
  if (header.getExthText('fixedLayout') !== 'true') return undefined;
  const [width, height] = header.getExthText('originalResolution')?.split('x').map(Number) ?? [];
  return { viewport: width && height ? { width, height } : null };
}

export function readKf8(header: MobiHeader, text: Uint8Array): BookDocument {
  const flows = splitFlows(header, text);
  const markupFlow = getItemAt(flows, 0);
  const { parts, fragments } = assembleParts(header, markupFlow);
  const addAnchor = (fragmentIndex: number, offset: number) => {
    const fragment = fragments[fragmentIndex];
    return fragment?.part.addAnchor(fragment.offset + offset) ?? '';
  };

  const idsByUrl = new Map<string, string>();
  for (const [url, fragmentIndex = '', offset = ''] of decodeText(markupFlow, header.encoding).matchAll(
    POSITION_URL,
  )) {
    idsByUrl.set(url, addAnchor(parseInt(fragmentIndex, URL_RADIX), parseInt(offset, URL_RADIX)));
  }
  const toc = readTocIndex(header, (entry) =>
    addAnchor(getTagValue(entry, TOC_POSITION_TAG, 0), getTagValue(entry, TOC_POSITION_TAG, 1)),
  );
  const parser = new ChapterParser(flows, header.encoding);
  const chapters = parts.map((part) =>
    parser.parseChapter(part.decodeMarkup().replace(POSITION_URL, (url) => `#${idsByUrl.get(url)}`)),
  );
  return {
    metadata: header.readMetadata(),
    chapters,
    toc,
    images: parser.svgImages,
    direction: header.getExthText('pageDirection') === 'rtl' ? 'rtl' : undefined,
    fixedLayout: readFixedLayout(header),
  };
}
