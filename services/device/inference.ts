interface TypedTensor<Type extends string, Data> {
  readonly type: Type;
  readonly data: Data;
  readonly dims: readonly number[];
}

export type Float32Tensor = TypedTensor<'float32', Float32Array>;
export type Int64Tensor = TypedTensor<'int64', BigInt64Array>;
export type Tensor = Float32Tensor | Int64Tensor;
export type NamedTensors = Record<string, Tensor>;

export interface InferenceSession {
  readonly inputNames: readonly string[];
  readonly outputNames: readonly string[];
  /** Calls run one at a time, in order. `inputs` stay usable afterwards. */
  runModel(inputs: NamedTensors): Promise<NamedTensors>;
  /** Frees the model after the pending calls of `runModel`. */
  releaseModel(): Promise<void>;
}

export interface SessionOptions {
  /** The maximum number of threads of one `runModel` call. */
  threadCount: number;
  /** The names of the external data files that the model references. They are in the model's directory. */
  externalDataNames?: readonly string[];
}

/** Runs ONNX models off the JavaScript thread. */
export interface Inference {
  /** `modelPath` is a FileStore path. */
  createSession(modelPath: string, options: SessionOptions): Promise<InferenceSession>;
}
