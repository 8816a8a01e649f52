import { decodeText } from '@/books/formats/txt/decodeText';
import { clampNumber } from '@/utils/numbers';

const LESS_THAN = 0x3c;
const GREATER_THAN = 0x3e;
/** The distance that is searched around an offset for the enclosing or the next tag. */
const SEARCH_LENGTH = 256;

/** Markup whose link targets are byte offsets. It gives the element at each of those offsets an ID. */
export class AnchoredMarkup {
  private readonly insertionsByOffset = new Map<number, string>();

  constructor(
    private readonly bytes: Uint8Array,
    private readonly encoding: string,
    private readonly idPrefix: string,
  ) {}

  /** Returns the ID that the content at `targetOffset` has in the result of `decodeMarkup`. */
  addAnchor(targetOffset: number): string {
    const start = this.findTagStart(clampNumber(targetOffset, 0, this.bytes.length));
    const following = String.fromCharCode(...this.bytes.subarray(start, start + SEARCH_LENGTH));
    const throughTagName = /^(?:\s|<\/[^<>]*>)*<[a-z][\w:-]*(?=[\s/>])/i.exec(following)?.[0];
    const offset = start + (throughTagName?.length ?? 0);
    const id = `${this.idPrefix}:${offset}`;
    // The parser keeps the first of two attributes with the same name, so this replaces an existing ID.
    if (!this.insertionsByOffset.has(offset)) {
      this.insertionsByOffset.set(offset, throughTagName ? ` id="${id}" ` : `<span id="${id}"></span>`);
    }
    return id;
  }

  decodeMarkup(): string {
    const offsets = [...this.insertionsByOffset.keys()].sort((first, second) => first - second);
    return [...offsets, undefined]
      .map((end, index) => {
        const text = decodeText(this.bytes.subarray(offsets[index - 1] ?? 0, end), this.encoding);
        return end === undefined ? text : text + this.insertionsByOffset.get(end);
      })
      .join('');
  }

  /** Moves an offset inside a tag or a UTF-8 sequence to the start of it. */
  private findTagStart(offset: number): number {
    const searchStart = Math.max(offset - SEARCH_LENGTH, 0);
    const preceding = this.bytes.subarray(searchStart, offset);
    const tagIndex = preceding.lastIndexOf(LESS_THAN);
    if (tagIndex > preceding.lastIndexOf(GREATER_THAN)) return searchStart + tagIndex;
    let start = offset;
    while (this.encoding === 'utf-8' && start > searchStart && ((this.bytes[start] ?? 0) & 0xc0) === 0x80)
      start--;
    return start;
  }
}
