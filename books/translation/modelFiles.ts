import { FAILSAFE_SCHEMA, load } from 'js-yaml';
import { Reader } from 'protobufjs/minimal';
import * as z from 'zod';

/** The Marian options that the graphs implement. Any other value is rejected instead of mistranslated. */
const modelConfigSchema = z
  .object({
    type: z.literal('transformer'),
    'dim-emb': z.int().positive(),
    'enc-depth': z.int().positive(),
    'dec-depth': z.int().positive(),
    'tied-embeddings-all': z.literal(true),
    'transformer-heads': z.int().positive(),
    'transformer-ffn-activation': z.enum(['swish', 'relu']),
    'transformer-ffn-depth': z.literal(2),
    'transformer-decoder-autoreg': z.literal('self-attention'),
    'transformer-preprocess': z.literal(''),
    'transformer-postprocess': z.literal('dan'),
    'transformer-postprocess-emb': z.literal('d'),
  })
  .transform((options) => ({
    embeddingSize: options['dim-emb'],
    encoderDepth: options['enc-depth'],
    decoderDepth: options['dec-depth'],
    headCount: options['transformer-heads'],
    activation: options['transformer-ffn-activation'],
  }));

export type ModelConfig = z.infer<typeof modelConfigSchema>;

const decoderConfigSchema = z.object({
  models: z.tuple([z.string()]),
  vocabs: z.tuple([z.string(), z.string()]),
});

/** Parses the NUL-terminated `special:model.yml` array that Marian stores with the weights. */
export function parseModelConfig(bytes: Uint8Array): ModelConfig {
  return modelConfigSchema.parse(load(new TextDecoder().decode(bytes).replaceAll('\0', '')));
}

/** Returns the archive entries that `decoder.yml` names. */
export function parseDecoderConfig(yaml: string): { weightsName: string; vocabularyName: string } {
  const { models, vocabs } = decoderConfigSchema.parse(load(yaml));
  return { weightsName: models[0], vocabularyName: vocabs[0] };
}

export const NPY_HEADER_MAX_LENGTH = 256;
const NPY_PREAMBLE_LENGTH = 10;

export interface NpyHeader {
  /** The NumPy type string, such as `<f4`. */
  dataType: string;
  shape: number[];
  dataOffset: number;
}

/** Parses the start of a version 1 `.npy` file. */
export function parseNpyHeader(bytes: Uint8Array): NpyHeader {
  const headerLength = new DataView(bytes.buffer, bytes.byteOffset).getUint16(NPY_PREAMBLE_LENGTH - 2, true);
  const dataOffset = NPY_PREAMBLE_LENGTH + headerLength;
  const header = new TextDecoder().decode(bytes.subarray(NPY_PREAMBLE_LENGTH, dataOffset));
  const [, dataType, shape] =
    /'descr': '(.+)', 'fortran_order': False, 'shape': \((.+?),?\)/.exec(header) ?? [];
  if (!dataType || !shape) throw new Error(`NPY header "${header}" is not supported`);
  return { dataType, shape: shape.split(',').map(Number), dataOffset };
}

const VOCABULARY_ENTRY_PATTERN = /^(?:\? ([^\n]*)\n|([^\n]*)): (\d+)$/gm;

/**
 * Returns the tokens by ID. Marian writes keys such as `<<`, `null` and control characters unquoted, which
 * a YAML parser converts or rejects, so only quoted keys are parsed as YAML.
 */
export function parseVocabulary(yaml: string): string[] {
  const tokens: string[] = [];
  for (const [, explicitKey, simpleKey = '', id] of yaml.matchAll(VOCABULARY_ENTRY_PATTERN)) {
    const key = explicitKey ?? simpleKey;
    tokens[Number(id)] = /^["']/.test(key) ? String(load(key, { schema: FAILSAFE_SCHEMA })) : key;
  }
  return Array.from(tokens, (token = '') => token);
}

/** Protocol buffer tags of `ModelProto` and its `SentencePiece` message. */
const PIECE_TAG = 10;
const PIECE_TEXT_TAG = 10;
const PIECE_SCORE_TAG = 21;
const PIECE_TYPE_TAG = 24;
const NORMAL_PIECE_TYPE = 1;
const WIRE_TYPE_MASK = 7;

function parsePiece(reader: Reader) {
  const piece = { text: '', score: 0, type: NORMAL_PIECE_TYPE };
  while (reader.pos < reader.len) {
    const tag = reader.uint32();
    if (tag === PIECE_TEXT_TAG) piece.text = reader.string();
    else if (tag === PIECE_SCORE_TAG) piece.score = reader.float();
    else if (tag === PIECE_TYPE_TAG) piece.type = reader.uint32();
    else reader.skipType(tag & WIRE_TYPE_MASK);
  }
  return piece;
}

/** Returns the text and the log probability of each piece of a SentencePiece unigram model. */
export function parseSentencePieceModel(bytes: Uint8Array): [text: string, score: number][] {
  const pieces: [string, number][] = [];
  const reader = Reader.create(bytes);
  while (reader.pos < reader.len) {
    const tag = reader.uint32();
    if (tag === PIECE_TAG) {
      const { text, score, type } = parsePiece(Reader.create(reader.bytes()));
      if (type === NORMAL_PIECE_TYPE) pieces.push([text, score]);
    } else {
      reader.skipType(tag & WIRE_TYPE_MASK);
    }
  }
  return pieces;
}
