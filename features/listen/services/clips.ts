import { estimateSpeechSeconds } from '@/books/speech/phrases';
import { encodeWav } from '@/books/speech/wav';
import { STAGING_ROOT } from '@/books/storageLayout';
import { getAdapter } from '@/services/device';
import { MAX_PLAYBACK_RATE } from '@/services/device/audio';
import { logError } from '@/utils/logging';
import { createSingleFlight } from '@/utils/singleFlight';

import { synthesizeSpeech } from './synthesizer';
import { findBestVoice, useVoices, type DeviceVoice, type NaturalVoice, type Voice } from './voices';

/** Startup clears the staging directory, which removes the clips of a killed process. */
export const CLIPS_ROOT = `${STAGING_ROOT}/speech`;

/** The audio of one phrase. */
export interface Clip {
  path: string;
  /** The duration at speed 1. */
  durationSeconds: number;
  /** When set, the file is silence that holds the lock-screen controls while this voice speaks. */
  deviceVoice?: DeviceVoice;
}

interface ClipRequest {
  text: string;
  speed: number;
  pauseSeconds: number;
  outputPath: string;
  signal: AbortSignal;
}

type ClipRenderer = (request: ClipRequest) => Promise<Clip>;

const SILENCE_PATH = `${CLIPS_ROOT}/silence.wav`;
const SILENCE_SAMPLE_RATE = 8000;
/** Longer than the timeout of the longest phrase. */
const SILENCE_SECONDS = 90;
const FAST_SYNTHESIS_SPEED = 1.5;
/** The fraction of one core that synthesis may use in the background, below the limit of iOS. */
const MAX_BACKGROUND_LOAD = 0.7;
/** The weight that the earlier clips keep in the measured load after each new clip. */
const LOAD_DECAY = 0.8;

const runSingleFlight = createSingleFlight<void>();

/** Above the maximum playback rate, the voice itself speaks faster. */
export function getSynthesisSpeed(speed: number): number {
  return speed > MAX_PLAYBACK_RATE ? FAST_SYNTHESIS_SPEED : 1;
}

async function renderDeviceClip(deviceVoice: DeviceVoice, { text }: ClipRequest): Promise<Clip> {
  const files = getAdapter('files');
  await runSingleFlight(SILENCE_PATH, async () => {
    if (await files.hasPath(SILENCE_PATH)) return;
    await files.writeFile(SILENCE_PATH, encodeWav(new Float32Array(0), SILENCE_SAMPLE_RATE, SILENCE_SECONDS));
  });
  return { path: SILENCE_PATH, durationSeconds: estimateSpeechSeconds(text), deviceVoice };
}

/** In the background it uses a device voice when synthesis fails or needs too much processor time. */
function createNaturalRenderer(voice: NaturalVoice): ClipRenderer {
  let recentSynthesisSeconds = 0;
  let recentAudioSeconds = 0;

  async function renderNaturalClip({
    text,
    speed,
    pauseSeconds,
    outputPath,
    signal,
  }: ClipRequest): Promise<Clip> {
    const synthesisSpeed = getSynthesisSpeed(speed);
    const result = await synthesizeSpeech(
      voice.directory,
      {
        text,
        speed: synthesisSpeed,
        pauseSeconds: pauseSeconds / synthesisSpeed,
      },
      signal,
    );
    await getAdapter('files').writeFile(outputPath, result.wav);
    const durationSeconds = result.durationSeconds * synthesisSpeed;
    recentSynthesisSeconds = recentSynthesisSeconds * LOAD_DECAY + result.synthesisSeconds;
    recentAudioSeconds = recentAudioSeconds * LOAD_DECAY + durationSeconds;
    return { path: outputPath, durationSeconds };
  }

  return async function renderClip(request) {
    const fallbackVoice = getAdapter('lifecycle').isForeground()
      ? undefined
      : findBestVoice(useVoices.getState().deviceVoices, voice.language);
    if (!fallbackVoice) return renderNaturalClip(request);
    const isOverloaded = recentSynthesisSeconds * request.speed > recentAudioSeconds * MAX_BACKGROUND_LOAD;
    if (isOverloaded) return renderDeviceClip(fallbackVoice, request);
    return renderNaturalClip(request).catch((error: unknown) => {
      logError('Background synthesis', error);
      return renderDeviceClip(fallbackVoice, request);
    });
  };
}

export function createClipRenderer(voice: Voice): ClipRenderer {
  return voice.kind === 'natural'
    ? createNaturalRenderer(voice)
    : (request) => renderDeviceClip(voice, request);
}
