import { matchHeading } from '@/books/formats/headings/matchHeading';

/** A paragraph, a heading or a line of verse. */
export interface TextLine {
  /** Without leading and trailing white space. */
  text: string;
  /** In columns, where a CJK character takes two. `width` includes `indent`. */
  readonly indent: number;
  width: number;
  readonly followsBlankLine: boolean;
  isJoined: boolean;
}

const TAB_WIDTH = 4;
const MIN_WRAP_WIDTH = 30;
const MAX_WRAP_WIDTH = 135;
const WRAP_WIDTH_PERCENTILE = 0.9;
/** Text wrapped by hand or in a proportional font has lines this much shorter than the wrap width. */
const FULL_LINE_RATIO = 0.85;
const MIN_WRAPPED_LINE_RATIO = 0.2;
const MIN_STANZA_LENGTH = 3;

const CJK_CHARACTER = /[\u2e80-\u9fff\uf900-\ufaff\ufe30-\ufe6f\uff00-\uff60\ud840-\ud8bf\udc00-\udfff]/;
const SENTENCE_END = /[.!?:。！？：…"”’»」』)]$/;

function measureWidth(text: string): number {
  let width = text.length;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    if (code >= 0x2e80) width++;
    else if (code === 9) width += TAB_WIDTH - 1;
  }
  return width;
}

/** Returns the groups of lines that blank lines separate. */
function splitBlocks(content: string): TextLine[][] {
  const blocks: TextLine[][] = [];
  let followsBlankLine = true;
  for (const rawLine of content.split(/\r{0,2}\n|[\r\f\x85\u2028\u2029]/)) {
    const text = rawLine.trim();
    if (text !== '') {
      const indent = measureWidth(rawLine.slice(0, rawLine.length - rawLine.trimStart().length));
      if (followsBlankLine) blocks.push([]);
      blocks
        .at(-1)
        ?.push({ text, indent, width: indent + measureWidth(text), followsBlankLine, isJoined: false });
    }
    followsBlankLine = text === '';
  }
  return blocks;
}

function continuesSentence(line: TextLine, nextLine: TextLine): boolean {
  return /^\p{Ll}/u.test(nextLine.text) || /\p{Lo}/u.test(line.text.slice(-1));
}

/** True when the first word of `nextLine` would not have fitted on `line`. */
function isFullLine(line: TextLine, nextLine: TextLine, wrapWidth: number): boolean {
  const wordWidth = /^[^\s\u2e80-\uffff]*/.exec(nextLine.text)?.[0].length ?? 0;
  return line.width + 1 + wordWidth > wrapWidth * FULL_LINE_RATIO;
}

/** Returns the column at which the text is hard-wrapped, or null when it is not. */
function detectWrapWidth(lines: readonly TextLine[]): number | null {
  const widths = Uint32Array.from(lines, ({ width }) => width).sort();
  const wrapWidth = widths[Math.floor(widths.length * WRAP_WIDTH_PERCENTILE)] ?? 0;
  if (wrapWidth < MIN_WRAP_WIDTH || wrapWidth > MAX_WRAP_WIDTH) return null;
  const wrappedLines = lines.filter((line, index) => {
    const nextLine = lines[index + 1];
    if (!nextLine || nextLine.followsBlankLine) return false;
    return isFullLine(line, nextLine, wrapWidth) && continuesSentence(line, nextLine);
  });
  return wrappedLines.length >= lines.length * MIN_WRAPPED_LINE_RATIO ? wrapWidth : null;
}

/** Verse starts every line with a capital, which wrapped prose almost never does. */
function isStanza(block: readonly TextLine[]): boolean {
  return (
    block.length >= MIN_STANZA_LENGTH && block.every(({ text }) => /^\P{L}{0,3}\p{Lu}(?!\p{Lu})/u.test(text))
  );
}

function isWrappedAt(line: TextLine, nextLine: TextLine, wrapWidth: number): boolean {
  if (!isFullLine(line, nextLine, wrapWidth)) {
    return line.indent === 0 && line.width > wrapWidth * 0.7 && /^\p{Ll}/u.test(nextLine.text);
  }
  if (!SENTENCE_END.test(line.text.slice(-1))) return true;
  const startsParagraph = nextLine.indent > line.indent || /^[—–] /.test(nextLine.text);
  return !startsParagraph && !matchHeading(nextLine.text);
}

function unwrapBlock(block: readonly TextLine[], wrapWidth: number): readonly TextLine[] {
  if (isStanza(block)) return block;
  const paragraphs: TextLine[] = [];
  for (const [index, line] of block.entries()) {
    const previousLine = block[index - 1];
    const paragraph = paragraphs.at(-1);
    if (paragraph && previousLine && isWrappedAt(previousLine, line, wrapWidth)) {
      const isCjk = CJK_CHARACTER.test(previousLine.text.slice(-1) + line.text.charAt(0));
      paragraph.text += isCjk ? line.text : ` ${line.text}`;
      paragraph.width += line.width;
      paragraph.isJoined = true;
    } else paragraphs.push({ ...line });
  }
  return paragraphs;
}

/** Returns the non-blank lines of `content`, with hard-wrapped paragraphs rejoined. */
export function unwrapLines(content: string): TextLine[] {
  const blocks = splitBlocks(content);
  const lines = blocks.flat();
  const wrapWidth = detectWrapWidth(lines);
  return wrapWidth === null ? lines : blocks.flatMap((block) => unwrapBlock(block, wrapWidth));
}
