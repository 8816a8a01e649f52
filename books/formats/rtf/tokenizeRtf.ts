import { BookError } from '@/books/errors';
import { assertWithinLimit, MAX_NESTING_DEPTH } from '@/books/limits';

export interface RtfHandler {
  openGroup(): void;
  closeGroup(): void;
  /** Receives a control word, or a control symbol such as `~`. */
  handleControl(name: string, parameter: number | null): void;
  /** Receives text in the code page of the current font. */
  handleText(bytes: Uint8Array): void;
  /** Receives the byte of a `\'hh` escape. */
  handleByte(byte: number): void;
  handleBinary(bytes: Uint8Array): void;
}

const BACKSLASH = 0x5c;
const OPEN_BRACE = 0x7b;
const CLOSE_BRACE = 0x7d;
const APOSTROPHE = 0x27;
const HYPHEN = 0x2d;
const SPACE = 0x20;
const DIGIT_ZERO = 0x30;

function isLetter(byte = 0): boolean {
  return (byte >= 0x61 && byte <= 0x7a) || (byte >= 0x41 && byte <= 0x5a);
}

function isDigit(byte = 0): boolean {
  return byte >= DIGIT_ZERO && byte <= DIGIT_ZERO + 9;
}

function isLineBreak(byte = 0): boolean {
  return byte === 0x0a || byte === 0x0d;
}

function isSyntaxCharacter(byte = 0): boolean {
  return byte === BACKSLASH || byte === OPEN_BRACE || byte === CLOSE_BRACE;
}

/** Returns the value of a hexadecimal digit, or -1 for any other byte. */
export function parseHexDigit(byte = 0): number {
  if (isDigit(byte)) return byte - DIGIT_ZERO;
  const lowerCaseByte = byte | 0x20;
  return lowerCaseByte >= 0x61 && lowerCaseByte <= 0x66 ? lowerCaseByte - 0x61 + 10 : -1;
}

/** Reads the control word at `start`, which follows a backslash, and returns the offset after it. */
function readControlWord(bytes: Uint8Array, start: number, handler: RtfHandler): number {
  let offset = start;
  let name = '';
  while (isLetter(bytes[offset])) name += String.fromCharCode(bytes[offset++] ?? 0);
  const isNegative = bytes[offset] === HYPHEN && isDigit(bytes[offset + 1]);
  if (isNegative) offset++;
  let magnitude: number | null = null;
  while (isDigit(bytes[offset])) magnitude = (magnitude ?? 0) * 10 + (bytes[offset++] ?? 0) - DIGIT_ZERO;
  if (bytes[offset] === SPACE) offset++;

  if (name === 'bin' && magnitude && !isNegative) {
    handler.handleBinary(bytes.subarray(offset, offset + magnitude));
    return offset + magnitude;
  }
  handler.handleControl(name, magnitude !== null && isNegative ? -magnitude : magnitude);
  return offset;
}

/** Reads the control symbol at `offset`, which follows a backslash, and returns the offset after it. */
function readControlSymbol(bytes: Uint8Array, offset: number, handler: RtfHandler): number {
  const symbol = bytes[offset] ?? 0;
  if (symbol === APOSTROPHE) {
    const highDigit = parseHexDigit(bytes[offset + 1]);
    const lowDigit = parseHexDigit(bytes[offset + 2]);
    if (highDigit < 0 || lowDigit < 0) return offset + 1;
    handler.handleByte(highDigit * 16 + lowDigit);
    return offset + 3;
  }
  if (isSyntaxCharacter(symbol)) handler.handleByte(symbol);
  else handler.handleControl(isLineBreak(symbol) ? 'par' : String.fromCharCode(symbol), null);
  return offset + 1;
}

export function tokenizeRtf(bytes: Uint8Array, handler: RtfHandler): void {
  let offset = bytes.indexOf(OPEN_BRACE);
  const lastBraceOffset = bytes.lastIndexOf(CLOSE_BRACE);
  let depth = 0;
  while (offset < bytes.length) {
    const byte = bytes[offset++];
    if (byte === BACKSLASH) {
      offset = (isLetter(bytes[offset]) ? readControlWord : readControlSymbol)(bytes, offset, handler);
    } else if (byte === OPEN_BRACE) {
      assertWithinLimit('nestingTooDeep', ++depth, MAX_NESTING_DEPTH);
      handler.openGroup();
    } else if (byte === CLOSE_BRACE) {
      // Some generators write a surplus brace, so only the last one ends the document.
      if (depth <= 1 && offset > lastBraceOffset) return;
      if (depth <= 1) continue;
      depth--;
      handler.closeGroup();
    } else if (!isLineBreak(byte)) {
      const start = offset - 1;
      while (offset < bytes.length && !isSyntaxCharacter(bytes[offset]) && !isLineBreak(bytes[offset]))
        offset++;
      handler.handleText(bytes.subarray(start, offset));
    }
  }
  // Others omit a brace. A file that ends in anything else was cut short.
  if (bytes.subarray(lastBraceOffset + 1).some((byte) => byte > SPACE)) {
    throw new BookError('damagedBook', `The file ends inside ${depth} open groups`);
  }
}
