import { getCharsetEncoding, getCodePageEncoding } from './codePages';

const ANSI_CHARSET = 0;
const ANSI_ENCODING = 'windows-1252';

/** Tracks the code page of the document and of each font. */
export class FontTable {
  private readonly encodingsByFontId = new Map<number, string | undefined>();
  private readonly ansiFontIds = new Set<number>();
  private readonly fontEncodings = new Set<string | undefined>();
  private documentEncoding = ANSI_ENCODING;
  private defaultFontId = 0;

  /** `fontId` is the font that the font table is defining. */
  handleControl(name: string, parameter: number | null, fontId = 0): void {
    const value = parameter ?? 0;
    if (name === 'mac') this.documentEncoding = 'macintosh';
    else if (name === 'ansicpg') this.documentEncoding = getCodePageEncoding(value) ?? this.documentEncoding;
    else if (name === 'deff') this.defaultFontId = value;
    else if (name === 'fcharset' && value === ANSI_CHARSET) this.ansiFontIds.add(fontId);
    else if (name === 'fcharset' || name === 'cpg') {
      const encoding = name === 'cpg' ? getCodePageEncoding(value) : getCharsetEncoding(value);
      this.encodingsByFontId.set(fontId, encoding);
      this.fontEncodings.add(encoding);
    }
  }

  /**
   * A word processor declares a font for the document's code page and uses ANSI fonts for Western text. Simpler
   * generators declare only ANSI fonts, and mean the document's code page.
   */
  getEncoding(fontId = this.defaultFontId): string {
    const isWestern = this.ansiFontIds.has(fontId) && this.fontEncodings.has(this.documentEncoding);
    return this.encodingsByFontId.get(fontId) ?? (isWestern ? ANSI_ENCODING : this.documentEncoding);
  }
}
