const HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;
const PEAK_AMPLITUDE = 0.9 * 0x7fff;
/** Limits the gain, so that a nearly silent clip does not become noise. */
const MIN_PEAK = 0.1;

function writeHeader(bytes: Uint8Array, sampleRate: number): void {
  const view = new DataView(bytes.buffer);
  const encoder = new TextEncoder();
  bytes.set(encoder.encode('RIFF'), 0);
  view.setUint32(4, bytes.length - 8, true);
  bytes.set(encoder.encode('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // Format chunk size
  view.setUint16(20, 1, true); // Integer PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  bytes.set(encoder.encode('data'), 36);
  view.setUint32(40, bytes.length - HEADER_BYTES, true);
}

/** Encodes `samples` as a peak-normalized, 16-bit mono WAV file that ends with `silenceSeconds` of silence. */
export function encodeWav(samples: Float32Array, sampleRate: number, silenceSeconds: number): Uint8Array {
  const sampleCount = samples.length + Math.round(silenceSeconds * sampleRate);
  const bytes = new Uint8Array(HEADER_BYTES + sampleCount * BYTES_PER_SAMPLE);
  writeHeader(bytes, sampleRate);
  const gain = PEAK_AMPLITUDE / samples.reduce((peak, sample) => Math.max(peak, sample, -sample), MIN_PEAK);
  new Int16Array(bytes.buffer, HEADER_BYTES).set(samples.map((sample) => sample * gain));
  return bytes;
}
