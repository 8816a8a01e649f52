import { NoteCollector } from '@/books/formats/notes';
import { findStyleRole } from '@/books/formats/paragraphs';
import { decodeText } from '@/books/formats/txt/decodeText';
import { createElement, type MarkupNode } from '@/books/xml/markupTree';
import { concatBytes } from '@/utils/bytes';

import { BlockBuilder, type RtfStyle } from './blockBuilder';
import { FontTable } from './fontTable';
import {
  DESTINATIONS,
  SPECIAL_CHARACTERS,
  updateCharacterFormat,
  updateParagraphFormat,
  type CharacterFormat,
  type Destination,
  type ParagraphFormat,
} from './groupState';
import { RtfPicture } from './rtfPicture';
import type { RtfHandler } from './tokenizeRtf';

/** A nested group starts with a shallow copy, so it shares `target`, `field` and `builder` with its parent. */
interface GroupState {
  target: { readonly destination: Destination; text: string; readonly picture?: RtfPicture };
  field: { href?: string };
  builder: BlockBuilder;
  character: CharacterFormat;
  paragraph: ParagraphFormat;
  /** The number of fallback characters that follow each `\u`. */
  fallbackLength: number;
}

function parseHyperlink(instruction: string): string | undefined {
  const [, quotedUrl, bareUrl] = /^\s*HYPERLINK\s+(?:"([^"]+)"|([^\s\\"]+))/.exec(instruction) ?? [];
  const bookmark = /^\s*HYPERLINK\b.*?\\l\s+"?([^"\s]+)/.exec(instruction)?.[1];
  return `${quotedUrl ?? bareUrl ?? ''}${bookmark ? `#${bookmark}` : ''}` || undefined;
}

export class RtfInterpreter implements RtfHandler {
  readonly notes = new NoteCollector();
  readonly pictures = new Map<string, RtfPicture>();
  readonly info = { title: '', author: '' };
  private readonly fonts = new FontTable();
  private readonly stylesById = new Map<number, RtfStyle>();
  private readonly mainBuilder = new BlockBuilder(this.stylesById);
  private readonly parentStates: GroupState[] = [];
  private state: GroupState = {
    target: { destination: 'body', text: '' },
    field: {},
    builder: this.mainBuilder,
    character: {},
    paragraph: {},
    fallbackLength: 1,
  };
  /** Consecutive text is decoded together, because a character can span several escapes. */
  private pendingBytes: Uint8Array[] = [];
  private remainingFallbackLength = 0;
  /** True after `\*`, which marks a destination that a reader skips unless it knows it. */
  private isDestinationOptional = false;

  openGroup(): void {
    this.endText();
    this.parentStates.push(this.state);
    this.state = { ...this.state };
    if (this.state.target.destination === 'stylesheet') this.startDestination('style');
  }

  closeGroup(): void {
    this.endText();
    const closedState = this.state;
    this.state = this.parentStates.pop() ?? closedState;
    if (closedState.target !== this.state.target) this.endDestination(closedState);
  }

  handleText(bytes: Uint8Array): void {
    const { destination, picture } = this.state.target;
    const skippedLength = Math.min(this.remainingFallbackLength, bytes.length);
    this.remainingFallbackLength -= skippedLength;
    if (destination === 'skipped' || skippedLength === bytes.length) return;
    (picture?.hexChunks ?? this.pendingBytes).push(skippedLength > 0 ? bytes.subarray(skippedLength) : bytes);
  }

  handleByte(byte: number): void {
    if (this.remainingFallbackLength > 0) this.remainingFallbackLength--;
    else this.handleText(Uint8Array.of(byte));
  }

  handleBinary(bytes: Uint8Array): void {
    const { picture } = this.state.target;
    if (picture) picture.binary = bytes;
  }

  handleControl(name: string, parameter: number | null): void {
    if (this.state.target.destination === 'skipped') return;
    const specialCharacter = SPECIAL_CHARACTERS.get(name);
    if (specialCharacter && this.remainingFallbackLength > 0) {
      this.remainingFallbackLength--;
      return;
    }
    this.endText();
    const destination = DESTINATIONS.get(name) ?? (this.isDestinationOptional ? 'skipped' : undefined);
    this.isDestinationOptional = name === '*' && !destination;
    if (destination) this.startDestination(destination);
    else if (specialCharacter) this.addText(specialCharacter);
    else this.applyControlWord(name, parameter);
  }

  finishDocument(): MarkupNode[] {
    this.endText();
    return this.mainBuilder.finishBlocks(this.state.paragraph);
  }

  private get isInText(): boolean {
    const { destination } = this.state.target;
    return destination === 'body' || destination === 'footnote';
  }

  private applyControlWord(name: string, parameter: number | null): void {
    const { state } = this;
    if (name === 'u') {
      // The parameter is a signed 16-bit code unit, which `fromCharCode` wraps.
      this.addText(String.fromCharCode(parameter ?? 0));
      this.remainingFallbackLength = state.fallbackLength;
    } else if (name === 'uc') state.fallbackLength = Math.max(parameter ?? 1, 0);
    else if (name === 'field') state.field = { ...state.field };
    else {
      state.character = updateCharacterFormat(state.character, name, parameter);
      state.paragraph = updateParagraphFormat(state.paragraph, name, parameter);
      this.fonts.handleControl(name, parameter, state.character.fontId);
      if (this.isInText) this.applyBreak(name, parameter);
    }
  }

  private applyBreak(name: string, parameter: number | null): void {
    const { builder, paragraph } = this.state;
    if (name === 'par' || name === 'sect' || name === 'page' || name === 'nestcell')
      builder.endParagraph(paragraph);
    else if (name === 'line') builder.addInline(createElement('br'));
    else if (name === 'cell') builder.endCell(paragraph);
    else if (name === 'row') builder.table.endRow();
    else builder.table.handleControl(name, parameter);
  }

  private endText(): void {
    this.remainingFallbackLength = 0;
    const [firstChunk] = this.pendingBytes;
    if (!firstChunk) return;
    const bytes = this.pendingBytes.length === 1 ? firstChunk : concatBytes(this.pendingBytes);
    this.pendingBytes = [];
    this.addText(decodeText(bytes, this.fonts.getEncoding(this.state.character.fontId)));
  }

  private addText(text: string): void {
    const { target, builder, character, field } = this.state;
    if (!this.isInText) target.text += text;
    else if (!character.isHidden && !character.isDeleted) builder.addText(text, character, field.href);
  }

  private startDestination(destination: Destination): void {
    const { state } = this;
    state.target = {
      destination,
      text: '',
      picture: destination === 'picture' ? new RtfPicture() : undefined,
    };
    if (destination === 'footnote') {
      Object.assign(state, { builder: new BlockBuilder(this.stylesById), paragraph: {}, field: {} });
      state.character = { fontId: state.character.fontId };
    }
  }

  private endDestination({ target, builder, paragraph }: GroupState): void {
    const { destination, picture } = target;
    const text = target.text.trim();
    const parentBuilder = this.state.builder;
    if (picture) {
      const key = `picture:${this.pictures.size}`;
      this.pictures.set(key, picture);
      parentBuilder.addInline(createElement('img', { src: key }));
    } else if (destination === 'footnote')
      parentBuilder.addInline(this.notes.addNote(builder.finishBlocks(paragraph)));
    else if (destination === 'bookmark') parentBuilder.addInline(createElement('span', { id: text }));
    else if (destination === 'listMarker') parentBuilder.listMarker = text;
    else if (destination === 'fieldInstruction')
      this.state.field.href = parseHyperlink(text) ?? this.state.field.href;
    else if (destination === 'title' || destination === 'author') this.info[destination] = text;
    else if (destination === 'style') this.addStyle(text.replace(/[,;].*/s, ''), paragraph);
  }

  private addStyle(name: string, { styleId = 0, outlineLevel }: ParagraphFormat): void {
    const headingNumber = /^heading (\d)$/i.exec(name)?.[1];
    this.stylesById.set(styleId, {
      role: findStyleRole(name),
      outlineLevel: headingNumber ? Number(headingNumber) - 1 : outlineLevel,
    });
  }
}
