// The native modules of expo-audio, expo-speech, expo-network and onnxruntime-react-native.
import { EventEmitter } from 'node:events';

import { Platform } from 'react-native';

class NativeEmitter extends EventEmitter {
  addListener(eventName, listener) {
    this.on(eventName, listener);
    return { remove: () => this.off(eventName, listener) };
  }
}

/** Each change queues a status event, which JavaScript receives at `deliverEvents`. */
class AudioPlaylist extends NativeEmitter {
  sources = [];
  currentIndex = 0;
  playing = false;
  /** The number of times that a playing track was stopped or restarted. */
  interruptionCount = 0;
  queuedStatuses = [];
  destroy = jest.fn();
  release = jest.fn();
  setActiveForLockScreen = jest.fn();
  updateLockScreenMetadata = jest.fn();

  constructor() {
    super();
    audioModule.latestPlaylist = this;
  }

  updateState(changes) {
    const { sources, currentIndex, playing } = Object.assign(this, changes);
    this.queuedStatuses.push({ trackCount: sources.length, currentIndex, playing, currentTime: 0 });
  }

  deliverEvents() {
    while (this.queuedStatuses.length > 0) this.emit('playlistStatusUpdate', this.queuedStatuses.shift());
  }

  add = (source) => this.updateState({ sources: [...this.sources, source] });
  skipTo = (currentIndex) => this.updateState({ currentIndex });
  play = () => this.updateState({ playing: true });

  clear() {
    this.interruptionCount++;
    this.updateState({ sources: [], currentIndex: 0, playing: false });
  }

  /** Supports only an `index` below `currentIndex`. */
  remove(index) {
    if (Platform.OS === 'ios') this.interruptionCount++;
    this.sources.splice(index, 1);
    this.updateState({ currentIndex: this.currentIndex - 1 });
  }
}

export const audioModule = {
  AudioPlayer: class {},
  AudioPlaylist,
  AudioRecorder: class {},
  latestPlaylist: null,
  setAudioModeAsync: jest.fn(async () => undefined),
};

export const speechModule = Object.assign(new NativeEmitter(), {
  getVoices: jest.fn(async () => []),
  speak: jest.fn(),
  stop: jest.fn(async () => undefined),
});

export const networkModule = Object.assign(new NativeEmitter().setMaxListeners(Infinity), {
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
});

const describeTensor = (name) => ({ name, isTensor: true, type: 7, shape: [], symbolicDimensions: [] });

/** Every model is the identity function. Like the native code, it reads an input from the start of its buffer. */
export const onnxSession = {
  inputMetadata: [describeTensor('input')],
  outputMetadata: [describeTensor('output')],
  loadModel: jest.fn(async () => undefined),
  run: async ({ input: { type, data, dims } }) => ({
    output: { type, data: new data.constructor(data.buffer, 0, data.length), dims },
  }),
  dispose: jest.fn(),
};

export const onnxRuntimeModule = {
  install() {
    globalThis.OrtApi = {
      initOrtOnce() {},
      listSupportedBackends: () => [{ name: 'cpu' }],
      createInferenceSession: () => onnxSession,
    };
  },
};
