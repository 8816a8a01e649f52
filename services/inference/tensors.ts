import type { Float32Tensor, Int64Tensor, NamedTensors, Tensor } from '@/services/device/inference';

export function createFloat32Tensor(values: readonly number[], dims = [values.length]): Float32Tensor {
  return { type: 'float32', data: Float32Array.from(values), dims };
}

export function createInt64Tensor(values: readonly number[], dims = [values.length]): Int64Tensor {
  return { type: 'int64', data: BigInt64Array.from(values, (value) => BigInt(value)), dims };
}

/** Returns `tensors[name]`, or throws when it is missing or has another type. */
export function getTensor<Type extends Tensor['type']>(tensors: NamedTensors, name: string, type: Type) {
  const tensor = tensors[name];
  if (tensor?.type !== type)
    throw new TypeError(`Tensor "${name}" has type ${tensor?.type}, expected ${type}`);
  return tensor as Extract<Tensor, { type: Type }>;
}
