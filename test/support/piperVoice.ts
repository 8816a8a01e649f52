import { readFile } from 'node:fs/promises';

import JSZip from 'jszip';
import { createTarGzip } from 'nanotar';

import { DATA_TYPES, encodeModel } from './onnxModel';

const SYMBOLS = '_^$ !,.:;?abdefhijklmnoprstuvwzæðŋɐɑɔəɚɛɜɡɪɹɾʃʊʌʒˈˌːθᵻ';
const SAMPLES_PER_INPUT_ID = 300;

export const TONE_VOICE_CONFIG = {
  audio: { sample_rate: 16000 },
  espeak: { voice: 'en-us' },
  inference: { noise_scale: 0.667, length_scale: 1, noise_w: 0.8 },
  phoneme_map: {},
  phoneme_id_map: Object.fromEntries(Array.from(SYMBOLS, (symbol, id) => [symbol, [id]])),
};

const createScalar = (name, value) => ({ name, dataType: DATA_TYPES.float32, floatData: [value] });

/** A model with Piper's signature. Its output is a tone whose length follows the input and `length_scale`. */
export function createToneModel() {
  return encodeModel({
    inputs: { input: 'int64', input_lengths: 'int64', scales: 'float32' },
    outputs: { output: 'float32' },
    initializers: [
      createScalar('zero', 0),
      createScalar('one', 1),
      createScalar('samplesPerId', SAMPLES_PER_INPUT_ID),
      { name: 'lengthScaleIndex', dataType: DATA_TYPES.int64, int64Data: [1] },
      { name: 'outputShape', dataType: DATA_TYPES.int64, dims: [4], int64Data: [1, 1, 1, -1] },
    ],
    nodes: [
      ['Cast', ['input'], 'ids', { to: DATA_TYPES.float32 }],
      ['ReduceMean', ['ids'], 'meanId', { keepdims: 0 }],
      ['Cast', ['input_lengths'], 'lengths', { to: DATA_TYPES.float32 }],
      ['Squeeze', ['lengths'], 'length'],
      ['Gather', ['scales', 'lengthScaleIndex'], 'lengthScale'],
      ['Mul', ['length', 'lengthScale'], 'scaledLength'],
      ['Mul', ['scaledLength', 'samplesPerId'], 'sampleCount'],
      ['Range', ['zero', 'sampleCount', 'one'], 'sampleIndexes'],
      ['Div', ['sampleIndexes', 'meanId'], 'phases'],
      ['Sin', ['phases'], 'samples'],
      ['Reshape', ['samples', 'outputShape'], 'output'],
    ],
  });
}

/** Packs the real voice at `modelPath`, or the tone model, like an archive of Piper's release. */
export async function createVoiceArchive(modelPath?) {
  const entries = [
    { name: 'MODEL_CARD', data: 'Test voice' },
    { name: 'voice.onnx', data: modelPath ? await readFile(modelPath) : createToneModel() },
    {
      name: 'voice.onnx.json',
      data: modelPath ? await readFile(`${modelPath}.json`) : JSON.stringify(TONE_VOICE_CONFIG),
    },
  ];
  return Buffer.from(await createTarGzip(entries));
}

export async function readPhonemizerFile(name) {
  const archive = await JSZip.loadAsync(await readFile('assets/generated/espeakData.zip'));
  return archive.file(name).async('uint8array');
}
