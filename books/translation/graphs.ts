import { FLOAT, INT64 } from './graphBuilder';
import type { TransformerBuilder } from './transformerBuilder';

/** Adds the encoder. It outputs the cross-attention keys and values, which the decoder takes by name. */
export function buildEncoderGraph(builder: TransformerBuilder): void {
  const states = builder.addEncoder(
    builder.addInput('tokenIds', INT64, ['batch', 'sourceLength']),
    builder.addInput('positions', INT64, ['sourceLength', 1]),
    builder.addInput('sourceMask', FLOAT, ['batch', 1, 1, 'sourceLength']),
  );
  for (let layer = 1; layer <= builder.config.decoderDepth; layer++) {
    const { keys, values } = builder.addKeysAndValues(states, `decoder_l${layer}_context`);
    builder.addOutput(`sourceKeys${layer}`, FLOAT, keys);
    builder.addOutput(`sourceValues${layer}`, FLOAT, values);
  }
}

/**
 * Adds one decoder step. The runtime copies outputs on the JavaScript thread, so the step returns only the
 * selected tokens and, for each `cache.*` input, the `cache.*.update` that fills its last position.
 */
export function buildDecoderGraph(builder: TransformerBuilder, unknownTokenId: number): void {
  const { decoderDepth, embeddingSize, headCount } = builder.config;
  const sourceShape = ['batch', headCount, 'sourceLength', builder.headSize];
  const sourceMask = builder.addInput('sourceMask', FLOAT, ['batch', 1, 1, 'sourceLength']);
  const positions = builder.addInput('positions', INT64, [1, 1]);

  function addCachedProjection(input: string, prefix: string, suffix: 'k' | 'v'): string {
    const cache = builder.addInput(`cache.${prefix}_${suffix}`, FLOAT, [
      'targetLength',
      'batch',
      embeddingSize,
    ]);
    const update = builder.addNode('Transpose', [builder.addProjection(input, prefix, suffix)], {
      perm: [1, 0, 2],
    });
    builder.addOutput(`${cache}.update`, FLOAT, update);
    return builder.addHeadSplit(builder.addNode('ScatterND', [cache, positions, update]), [1, 2, 0, 3]);
  }

  let states = builder.addDecoderInput(builder.addInput('tokenIds', INT64, ['batch', 1]), positions);
  for (let layer = 1; layer <= decoderDepth; layer++) {
    const prefix = `decoder_l${layer}_self`;
    const target = {
      keys: addCachedProjection(states, prefix, 'k'),
      values: addCachedProjection(states, prefix, 'v'),
    };
    const source = {
      keys: builder.addInput(`sourceKeys${layer}`, FLOAT, sourceShape),
      values: builder.addInput(`sourceValues${layer}`, FLOAT, sourceShape),
    };
    states = builder.addAttention(states, prefix, target);
    states = builder.addAttention(states, `decoder_l${layer}_context`, source, sourceMask);
    states = builder.addFeedForward(states, `decoder_l${layer}_ffn`);
  }
  const logits = builder.addLogits(states, unknownTokenId);
  builder.addOutput('nextTokenIds', INT64, builder.addNode('ArgMax', [logits], { axis: 1 }));
}
