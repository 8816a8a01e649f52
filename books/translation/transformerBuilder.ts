import { FLOAT, GraphBuilder } from './graphBuilder';
import type { ModelConfig, NpyHeader } from './modelFiles';

const LAYER_NORM_EPSILON = 1e-6;
const MAX_TIMESCALE = 10_000;

/** Both have the shape [batch, head, length, headSize]. */
export interface KeysAndValues {
  keys: string;
  values: string;
}

/**
 * The layers of Marian's post-norm Transformer. `states` has the shape [batch, length, embeddingSize], and
 * `prefix` is the start of the layer's weight names, such as `decoder_l1_self`.
 */
export class TransformerBuilder extends GraphBuilder {
  readonly headSize: number;

  constructor(
    readonly config: ModelConfig,
    headersByFileName: ReadonlyMap<string, NpyHeader>,
  ) {
    super(headersByFileName);
    this.headSize = config.embeddingSize / config.headCount;
  }

  addEmbeddings(tokenIds: string): string {
    const embeddings = this.addNode('Gather', [this.addWeight('Wemb'), tokenIds]);
    return this.addNode('Mul', [embeddings, this.addFloats([Math.sqrt(this.config.embeddingSize)])]);
  }

  /** `positions` holds integers and has the shape [length, 1]. */
  addPositionSignal(embeddings: string, positions: string): string {
    const length = this.config.embeddingSize / 2;
    // Marian divides by `length - 1`, where the Transformer paper divides by `length`.
    const frequencies = Array.from({ length }, (_, index) => MAX_TIMESCALE ** (-index / (length - 1)));
    const angles = this.addNode('Mul', [
      this.addNode('Cast', [positions], { to: FLOAT }),
      this.addFloats(frequencies),
    ]);
    const signal = this.addNode('Concat', [this.addNode('Sin', [angles]), this.addNode('Cos', [angles])], {
      axis: 1,
    });
    return this.addNode('Add', [embeddings, signal]);
  }

  addProjection(states: string, prefix: string, suffix: string): string {
    const product = this.addNode('MatMul', [states, this.addWeight(`${prefix}_W${suffix}`)]);
    return this.addNode('Add', [product, this.addWeight(`${prefix}_b${suffix}`)]);
  }

  /** Splits the last of three axes into heads, and orders the four resulting axes by `permutation`. */
  addHeadSplit(states: string, permutation = [0, 2, 1, 3]): string {
    const shape = this.addIntegers([0, 0, this.config.headCount, this.headSize]);
    return this.addNode('Transpose', [this.addNode('Reshape', [states, shape])], { perm: permutation });
  }

  addKeysAndValues(states: string, prefix: string): KeysAndValues {
    return {
      keys: this.addHeadSplit(this.addProjection(states, prefix, 'k')),
      values: this.addHeadSplit(this.addProjection(states, prefix, 'v')),
    };
  }

  /** `mask` is added to the scores and has the shape [batch, 1, 1, keyCount]. */
  addAttention(states: string, prefix: string, { keys, values }: KeysAndValues, mask?: string): string {
    const scale = this.addFloats([1 / Math.sqrt(this.headSize)]);
    const queries = this.addNode('Mul', [this.addProjection(states, prefix, 'q'), scale]);
    // (K Qᵀ)ᵀ equals Q Kᵀ, and does not transpose the cached keys at every decoder step.
    const product = this.addNode('MatMul', [keys, this.addHeadSplit(queries, [0, 2, 3, 1])]);
    const scores = this.addNode('Transpose', [product], { perm: [0, 1, 3, 2] });
    const weights = this.addNode('Softmax', [mask ? this.addNode('Add', [scores, mask]) : scores]);
    const heads = this.addNode('Transpose', [this.addNode('MatMul', [weights, values])], {
      perm: [0, 2, 1, 3],
    });
    const context = this.addNode('Reshape', [heads, this.addIntegers([0, 0, this.config.embeddingSize])]);
    return this.addResidualNorm(states, this.addProjection(context, prefix, 'o'), `${prefix}_Wo`);
  }

  addFeedForward(states: string, prefix: string): string {
    const hidden = this.addProjection(states, prefix, '1');
    const activated =
      this.config.activation === 'relu'
        ? this.addNode('Relu', [hidden])
        : this.addNode('Mul', [hidden, this.addNode('Sigmoid', [hidden])]);
    return this.addResidualNorm(states, this.addProjection(activated, prefix, '2'), `${prefix}_ffn`);
  }

  addEncoder(tokenIds: string, positions: string, mask: string): string {
    let states = this.addPositionSignal(this.addEmbeddings(tokenIds), positions);
    for (let layer = 1; layer <= this.config.encoderDepth; layer++) {
      const prefix = `encoder_l${layer}_self`;
      states = this.addAttention(states, prefix, this.addKeysAndValues(states, prefix), mask);
      states = this.addFeedForward(states, `encoder_l${layer}_ffn`);
    }
    return states;
  }

  /** Marian has no start token: the embedding at position 0 is zero. */
  addDecoderInput(tokenIds: string, positions: string): string {
    const factor = this.addNode('Sign', [this.addNode('Cast', [positions], { to: FLOAT })]);
    return this.addPositionSignal(this.addNode('Mul', [this.addEmbeddings(tokenIds), factor]), positions);
  }

  /** Returns the shape [batch, vocabularySize] for `states` of length 1. */
  addLogits(states: string, unknownTokenId: number): string {
    const bias = this.addNode('ScatterElements', [
      this.addWeight('decoder_ff_logit_out_b'),
      this.addIntegers([unknownTokenId]),
      this.addFloats([-1e9]),
    ]);
    return this.addNode('Gemm', [this.addNode('Flatten', [states]), this.addWeight('Wemb'), bias], {
      transB: 1,
    });
  }

  private addResidualNorm(states: string, update: string, prefix: string): string {
    const parameters = [this.addWeight(`${prefix}_ln_scale`), this.addWeight(`${prefix}_ln_bias`)];
    const sum = this.addNode('Add', [states, update]);
    return this.addNode('LayerNormalization', [sum, ...parameters], { epsilon: LAYER_NORM_EPSILON });
  }
}
