// The native modules of expo-audio, expo-speech, expo-network and onnxruntime-react-native.
import { EventEmitter } from 'node:events';

class NativeEmitter extends EventEmitter {
  addListener(eventName, listener) {
    this.on(eventName, listener);
    return { remove: () => this.off(eventName, listener) };
  }
}

class AudioPlaylist extends NativeEmitter {
  add = jest.fn();
  clear = jest.fn();
  destroy = jest.fn();
  release = jest.fn();
  setActiveForLockScreen = jest.fn();
  updateLockScreenMetadata = jest.fn();

  constructor() {
    super();
    audioModule.latestPlaylist = this;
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

export const networkModule = Object.assign(new NativeEmitter(), {
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
});

const describeTensor = (name) => ({ name, isTensor: true, type: 7, shape: [], symbolicDimensions: [] });

/** Every model is the identity function. */
export const onnxSession = {
  inputMetadata: [describeTensor('input')],
  outputMetadata: [describeTensor('output')],
  loadModel: jest.fn(async () => undefined),
  run: async ({ input }) => ({ output: input }),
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
