import JSZip from 'jszip';
import { Writer } from 'protobufjs/minimal';

/** Large enough that the position signal does not disturb a token's code. */
const CODE_MAGNITUDE = 50;
const CODE_BIT_COUNT = 16;
const FREQUENCY_COUNT = 12;
const ATTENTION_GAIN = 400;
const COPY_GAIN = 100;
const NOISE_MAGNITUDE = 1e-7;

const SMALL_DIMENSIONS = { embeddingSize: 128, hiddenSize: 32, headCount: 4, depth: 1, vocabularySize: 0 };
/** The dimensions of an OPUS-MT base model. */
export const BASE_DIMENSIONS = {
  embeddingSize: 512,
  hiddenSize: 2048,
  headCount: 8,
  depth: 6,
  vocabularySize: 60_000,
};
const ASCII_PIECES = ['▁', ...Array.from({ length: 94 }, (_, index) => String.fromCharCode(33 + index))];

interface UppercaseModelOptions {
  /** Source pieces in addition to the ASCII characters. */
  pieces?: string[];
  /** When not empty, the model skips the first source token. */
  targetTokens?: string[];
  dimensions?: typeof BASE_DIMENSIONS;
  marianOptions?: Record<string, string>;
}

class Matrix {
  readonly data: Float32Array;

  constructor(
    readonly rowCount: number,
    readonly columnCount: number,
  ) {
    this.data = new Float32Array(rowCount * columnCount).map(() => (Math.random() - 0.5) * NOISE_MAGNITUDE);
  }

  setValue(row: number, column: number, value: number): void {
    this.data[row * this.columnCount + column] = value;
  }
}

function encodeNpy(dataType: string, shape: number[], data: Uint8Array): Buffer {
  const header = `{'descr': '${dataType}', 'fortran_order': False, 'shape': (${shape.join(', ')},), }`;
  return Buffer.concat([Buffer.from(`\x93NUMPY\x01\x00\x76\x00${header.padEnd(0x75)}\n`, 'latin1'), data]);
}

function encodeSentencePieceModel(pieces: string[]): Uint8Array {
  const writer = Writer.create();
  for (const piece of pieces) writer.uint32(10).fork().uint32(10).string(piece).uint32(21).float(-1).ldelim();
  return writer.finish();
}

/** Makes `projection` output the sines and cosines of the position plus `positionShift`. */
function setPositionProjection(projection: Matrix, positionShift: number): void {
  const halfSize = projection.rowCount / 2;
  for (let index = 0; index < FREQUENCY_COUNT; index++) {
    const sineRow = (index * halfSize) / 32;
    const angle = positionShift * 10_000 ** (-sineRow / (halfSize - 1));
    for (const [columnOffset, phase] of [angle, angle + Math.PI / 2].entries()) {
      const column = index * 2 + columnOffset;
      projection.setValue(sineRow, column, ATTENTION_GAIN * Math.cos(phase));
      projection.setValue(halfSize + sineRow, column, ATTENTION_GAIN * Math.sin(phase));
      // The slowest sine is zero, so this row cancels the mean that layer normalization subtracts.
      projection.setValue(halfSize - 1, column, -ATTENTION_GAIN * (Math.cos(phase) + Math.sin(phase)));
    }
  }
}

/** `outputIds[id]` is the token that the model emits for the source token `id`. */
function createWeights({ embeddingSize, hiddenSize, depth }: typeof BASE_DIMENSIONS, outputIds: number[]) {
  const weights = new Map<string, Matrix>();
  function addMatrix(name: string, rowCount = embeddingSize, columnCount = embeddingSize): Matrix {
    const matrix = new Matrix(rowCount, columnCount);
    weights.set(name, matrix);
    return matrix;
  }
  function addProjection(
    prefix: string,
    suffix: string,
    inputSize = embeddingSize,
    outputSize = embeddingSize,
  ) {
    addMatrix(`${prefix}_W${suffix}`, inputSize, outputSize);
    addMatrix(`${prefix}_b${suffix}`, 1, outputSize);
  }
  function addLayerNorm(prefix: string): void {
    addMatrix(`${prefix}_ln_scale`, 1).data.fill(1);
    addMatrix(`${prefix}_ln_bias`, 1);
  }

  for (let layer = 1; layer <= depth; layer++) {
    for (const prefix of [`encoder_l${layer}_self`, `decoder_l${layer}_self`, `decoder_l${layer}_context`]) {
      for (const suffix of 'qkvo') addProjection(prefix, suffix);
      addLayerNorm(`${prefix}_Wo`);
    }
    for (const prefix of [`encoder_l${layer}_ffn`, `decoder_l${layer}_ffn`]) {
      addProjection(prefix, '1', embeddingSize, hiddenSize);
      addProjection(prefix, '2', hiddenSize, embeddingSize);
      addLayerNorm(`${prefix}_ffn`);
    }
  }

  const embeddings = addMatrix('Wemb', outputIds.length);
  const outputBias = addMatrix('decoder_ff_logit_out_b', 1, outputIds.length);
  outputIds.forEach((outputId, id) => outputBias.setValue(0, id, outputId === id ? 0 : -1));
  // The last dimensions of an embedding hold each bit of the output ID and its complement.
  for (let codeIndex = 0; codeIndex < CODE_BIT_COUNT * 2; codeIndex++) {
    const dimension = embeddingSize - 1 - codeIndex;
    weights.get('decoder_l1_context_Wv')?.setValue(dimension, codeIndex, 1);
    weights.get('decoder_l1_context_Wo')?.setValue(codeIndex, dimension, COPY_GAIN);
    for (const [id, outputId] of outputIds.entries()) {
      const sign = ((outputId >> Math.floor(codeIndex / 2)) & 1) === codeIndex % 2 ? 1 : -1;
      embeddings.setValue(id, dimension, (sign * CODE_MAGNITUDE) / Math.sqrt(embeddingSize));
    }
  }
  return weights;
}

/**
 * Returns an OPUS-MT archive of a Transformer whose constructed weights convert text to upper case: one
 * attention head copies the source token at the decoder's position. Tests and benchmarks use it.
 */
export function createUppercaseModel(options: UppercaseModelOptions = {}): Promise<Buffer> {
  const { targetTokens = [], dimensions = SMALL_DIMENSIONS } = options;
  const pieces = new Set([...ASCII_PIECES, ...(options.pieces ?? [])]);
  const uppercasePieces = [...pieces].map((piece) => piece.toUpperCase());
  const tokens = [...new Set(['</s>', '<unk>', ...targetTokens, ...pieces, ...uppercasePieces])];
  while (tokens.length < dimensions.vocabularySize) tokens.push(`<unused${tokens.length}>`);
  const outputIds = tokens.map((token, id) => (pieces.has(token) ? tokens.indexOf(token.toUpperCase()) : id));
  outputIds[tokens.indexOf('<unk>')] = tokens.indexOf('*');

  const npz = new JSZip();
  for (const [name, matrix] of createWeights(dimensions, outputIds)) {
    if (name === 'decoder_l1_context_Wq') setPositionProjection(matrix, targetTokens.length > 0 ? 1 : 0);
    if (name === 'decoder_l1_context_Wk') setPositionProjection(matrix, 0);
    npz.file(
      `${name}.npy`,
      encodeNpy('<f4', [matrix.rowCount, matrix.columnCount], new Uint8Array(matrix.data.buffer)),
    );
  }
  const config = JSON.stringify({
    type: 'transformer',
    'dim-emb': dimensions.embeddingSize,
    'enc-depth': dimensions.depth,
    'dec-depth': dimensions.depth,
    'tied-embeddings-all': true,
    'transformer-heads': dimensions.headCount,
    'transformer-ffn-activation': 'swish',
    'transformer-ffn-depth': 2,
    'transformer-decoder-autoreg': 'self-attention',
    'transformer-preprocess': '',
    'transformer-postprocess': 'dan',
    'transformer-postprocess-emb': 'd',
    ...options.marianOptions,
  });
  npz.file('special:model.yml.npy', encodeNpy('<i1', [config.length + 1], Buffer.from(`${config}\0`)));

  return new JSZip()
    .file('decoder.yml', 'models: [model.npz]\nvocabs: [vocab.yml, vocab.yml]')
    .file('model.npz', npz.generateAsync({ type: 'nodebuffer' }))
    .file('vocab.yml', tokens.map((token, id) => `${JSON.stringify(token)}: ${id}`).join('\n'))
    .file('source.spm', encodeSentencePieceModel([...pieces]))
    .generateAsync({ type: 'nodebuffer' });
}
