import { getItemAt } from '@/utils/arrays';
import { collapseWhitespace } from '@/utils/strings';

export const END_TOKEN = '</s>';
export const UNKNOWN_TOKEN = '<unk>';
const WORD_PREFIX = '▁';
/** SentencePiece scores an unknown character this far below its rarest piece. */
const UNKNOWN_PENALTY = 10;

/** The replacements that OPUS-MT applies to its training data, except those that NFKC makes too. */
const PUNCTUATION_REPLACEMENTS: [RegExp, string][] = [
  [/[。．]/g, '. '],
  [/、/g, ','],
  [/[“”《》「」]/g, '"'],
  [/’/g, "'"],
  [/∶/g, ':'],
  [/━/g, '-'],
  [/〈/g, '<'],
  [/〉/g, '>'],
  [/【/g, '['],
  [/】/g, ']'],
  [/[\p{Cc}\p{Cf}\p{Co}\uFFFD▁]/gu, ' '],
];

export interface TokenizerData {
  /** The pieces of the source language with their log probabilities. */
  pieces: [text: string, score: number][];
  /** The tokens of both languages, by ID. */
  tokens: string[];
}

function normalizeText(text: string): string {
  const replacedText = PUNCTUATION_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
  return ` ${collapseWhitespace(replacedText.normalize('NFKC'))}`.replaceAll(' ', WORD_PREFIX);
}

/** A SentencePiece unigram tokenizer in front of a Marian vocabulary. */
export class Tokenizer {
  private readonly tokens: readonly string[];
  private readonly idsByToken = new Map<string, number>();
  private readonly scoresByPiece: Map<string, number>;
  private readonly maxPieceLength: number;
  private readonly unknownScore: number;

  constructor({ pieces, tokens }: TokenizerData) {
    this.tokens = tokens;
    tokens.forEach((token, id) => this.idsByToken.set(token, id));
    this.scoresByPiece = new Map(pieces);
    this.maxPieceLength = pieces.reduce((length, [text]) => Math.max(length, text.length), 1);
    this.unknownScore =
      pieces.reduce((minScore, [, score]) => Math.min(minScore, score), 0) - UNKNOWN_PENALTY;
  }

  getTokenId(token: string): number {
    const id = this.idsByToken.get(token);
    if (id === undefined) throw new RangeError(`token "${token}" is not in the vocabulary`);
    return id;
  }

  encodeText(text: string): number[] {
    return this.splitPieces(text).map(
      (piece) => this.idsByToken.get(piece) ?? this.getTokenId(UNKNOWN_TOKEN),
    );
  }

  decodeTokens(ids: readonly number[]): string {
    const pieces = ids.map((id) => this.tokens[id]);
    return collapseWhitespace(pieces.join('').replaceAll(WORD_PREFIX, ' '));
  }

  /** Returns the most probable segmentation (Viterbi). Adjacent unknown characters form one piece. */
  splitPieces(text: string): string[] {
    const characters = [...normalizeText(text)];
    const bestPaths = [{ score: 0, start: 0, piece: '' }];
    for (let start = 0; start < characters.length; start++) {
      const prefixScore = getItemAt(bestPaths, start).score;
      const lastEnd = Math.min(start + this.maxPieceLength, characters.length);
      let piece = '';
      for (let end = start + 1; end <= lastEnd; end++) {
        piece += characters[end - 1];
        const pieceScore = this.scoresByPiece.get(piece);
        if (pieceScore === undefined && end > start + 1) continue;
        const score = prefixScore + (pieceScore ?? this.unknownScore);
        if (score > (bestPaths[end]?.score ?? -Infinity)) bestPaths[end] = { score, start, piece };
      }
    }

    const reversedPieces: string[] = [];
    let isNextUnknown = false;
    for (let end = characters.length; end > 0;) {
      const { start, piece } = getItemAt(bestPaths, end);
      const isUnknown = !this.scoresByPiece.has(piece);
      reversedPieces.push(isUnknown && isNextUnknown ? piece + reversedPieces.pop() : piece);
      isNextUnknown = isUnknown;
      end = start;
    }
    return reversedPieces.reverse();
  }
}
