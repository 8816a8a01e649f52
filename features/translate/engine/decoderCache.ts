import type { Float32Tensor, NamedTensors } from '@/services/device/inference';
import { getTensor } from '@/services/inference/tensors';

/** The number of positions by which a full buffer grows. */
const GROWTH_STEP = 16;

/**
 * The keys and values of one batch. Source tensors have the row as their first axis. Target buffers have
 * the layout [position, row, embeddingSize], so that a step appends to them without moving earlier data.
 */
export class DecoderCache {
  private readonly targetBuffers: Map<string, Float32Array>;
  private length = 0;

  constructor(
    private readonly sourceTensors: Record<string, Float32Tensor>,
    decoderInputNames: readonly string[],
    private rowCount: number,
    private readonly embeddingSize: number,
  ) {
    const names = decoderInputNames.filter((name) => name.startsWith('cache.'));
    this.targetBuffers = new Map(names.map((name) => [name, this.allocateBuffer()]));
  }

  /** Each target tensor ends with an empty position, which the decoder fills. */
  getInputs(): NamedTensors {
    const inputs: NamedTensors = { ...this.sourceTensors };
    const dims = [this.length + 1, this.rowCount, this.embeddingSize];
    for (const [name, buffer] of this.targetBuffers) {
      inputs[name] = { type: 'float32', data: buffer.subarray(0, this.getOffset(this.length + 1)), dims };
    }
    return inputs;
  }

  appendStep(outputs: NamedTensors): void {
    const offset = this.getOffset(this.length);
    this.length++;
    for (const [name, buffer] of this.targetBuffers) {
      buffer.set(getTensor(outputs, `${name}.update`, 'float32').data, offset);
      if (buffer.length > this.getOffset(this.length)) continue;
      const largerBuffer = this.allocateBuffer();
      largerBuffer.set(buffer);
      this.targetBuffers.set(name, largerBuffer);
    }
  }

  /** Removes the rows that are not in `rowIndexes`, which is ascending. */
  keepRows(rowIndexes: readonly number[]): void {
    for (const [name, { type, data, dims }] of Object.entries(this.sourceTensors)) {
      const keptData = this.compactRows(data, 1, data.length / this.rowCount, rowIndexes);
      this.sourceTensors[name] = { type, data: keptData, dims: [rowIndexes.length, ...dims.slice(1)] };
    }
    for (const buffer of this.targetBuffers.values()) {
      this.compactRows(buffer, this.length, this.embeddingSize, rowIndexes);
    }
    this.rowCount = rowIndexes.length;
  }

  /** `data` has the layout [blockCount, row, rowSize]. Returns the prefix that holds the kept rows. */
  private compactRows(
    data: Float32Array,
    blockCount: number,
    rowSize: number,
    rowIndexes: readonly number[],
  ) {
    let writeOffset = 0;
    for (let blockIndex = 0; blockIndex < blockCount; blockIndex++) {
      for (const rowIndex of rowIndexes) {
        const readOffset = (blockIndex * this.rowCount + rowIndex) * rowSize;
        data.set(data.subarray(readOffset, readOffset + rowSize), writeOffset);
        writeOffset += rowSize;
      }
    }
    return data.subarray(0, writeOffset);
  }

  private getOffset(position: number): number {
    return position * this.rowCount * this.embeddingSize;
  }

  private allocateBuffer(): Float32Array {
    return new Float32Array(this.getOffset(this.length + GROWTH_STEP));
  }
}
