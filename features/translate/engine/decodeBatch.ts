import { findRunawayCutoff } from '@/books/translation/repetition';
import type { Float32Tensor, InferenceSession } from '@/services/device/inference';
import { createFloat32Tensor, createInt64Tensor, getTensor } from '@/services/inference/tensors';
import { scheduleTask, type Workload } from '@/services/scheduler';

import { DecoderCache } from './decoderCache';

const MASKED_SCORE = -1e9;
/** Removing finished rows copies the cache, so it waits until this fraction of the rows has finished. */
const COMPACTION_FRACTION = 0.25;

export interface Seq2SeqModel {
  encoder: InferenceSession;
  decoder: InferenceSession;
  embeddingSize: number;
  endTokenId: number;
}

export interface TaskOptions {
  signal?: AbortSignal;
  /** The scheduling priority. Defaults to `translation`. */
  workload?: Workload;
}

interface Hypothesis {
  /** Without the end token. */
  tokenIds: number[];
  sourceLength: number;
  status: 'decoding' | 'ended' | 'runaway';
}

/** Returns the tensors that every decoder step attends to. */
async function encodeSources(
  { encoder, endTokenId }: Seq2SeqModel,
  sources: readonly (readonly number[])[],
): Promise<Record<string, Float32Tensor>> {
  const length = Math.max(...sources.map((source) => source.length));
  const positions = Array.from({ length }, (_, position) => position);
  const tokenIds = sources.flatMap((source) => positions.map((position) => source[position] ?? endTokenId));
  const mask = sources.flatMap((source) =>
    positions.map((position) => (position < source.length ? 0 : MASKED_SCORE)),
  );
  const sourceMask = createFloat32Tensor(mask, [sources.length, 1, 1, length]);
  const outputs = await encoder.runModel({
    tokenIds: createInt64Tensor(tokenIds, [sources.length, length]),
    positions: createInt64Tensor(positions, [length, 1]),
    sourceMask,
  });
  const entries = encoder.outputNames.map((name) => [name, getTensor(outputs, name, 'float32')]);
  return { ...Object.fromEntries(entries), sourceMask };
}

function appendToken(hypothesis: Hypothesis, tokenId: number, endTokenId: number): void {
  if (hypothesis.status !== 'decoding') return;
  if (tokenId === endTokenId) {
    hypothesis.status = 'ended';
    return;
  }
  hypothesis.tokenIds.push(tokenId);
  const cutoff = findRunawayCutoff(hypothesis.tokenIds, hypothesis.sourceLength);
  if (cutoff !== null) {
    hypothesis.tokenIds.length = cutoff;
    hypothesis.status = 'runaway';
  }
}

/** Decodes `sources` greedily and returns one hypothesis for each. Rejects once `signal` is aborted. */
export async function decodeBatch(
  model: Seq2SeqModel,
  sources: readonly (readonly number[])[],
  { signal, workload = 'translation' }: TaskOptions = {},
): Promise<Hypothesis[]> {
  function runStep<Result>(step: () => Promise<Result>): Promise<Result> {
    if (signal?.aborted) throw new Error('decodeBatch was aborted');
    return scheduleTask(workload, step);
  }

  const { decoder, embeddingSize, endTokenId } = model;
  const sourceTensors = await runStep(() => encodeSources(model, sources));
  const cache = new DecoderCache(sourceTensors, decoder.inputNames, sources.length, embeddingSize);
  const hypotheses = sources.map(({ length }): Hypothesis => ({
    tokenIds: [],
    sourceLength: length,
    status: 'decoding',
  }));
  let rows = hypotheses;
  for (let position = 0; rows.length > 0; position++) {
    const previousTokenIds = rows.map(({ tokenIds }) => tokenIds.at(-1) ?? endTokenId);
    const inputs = {
      ...cache.getInputs(),
      tokenIds: createInt64Tensor(previousTokenIds, [rows.length, 1]),
      positions: createInt64Tensor([position], [1, 1]),
    };
    const outputs = await runStep(() => decoder.runModel(inputs));
    cache.appendStep(outputs);
    const nextTokenIds = getTensor(outputs, 'nextTokenIds', 'int64').data;
    rows.forEach((row, rowIndex) => appendToken(row, Number(nextTokenIds[rowIndex]), endTokenId));

    const activeRows = rows.filter(({ status }) => status === 'decoding');
    if (activeRows.length <= rows.length * (1 - COMPACTION_FRACTION)) {
      cache.keepRows(activeRows.map((row) => rows.indexOf(row)));
      rows = activeRows;
    }
  }
  return hypotheses;
}
