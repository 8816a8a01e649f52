import { Platform } from 'react-native';

import { audio } from '@/platform/audio';
import { inference } from '@/platform/inference';
import { speech } from '@/platform/speech';
import { createInt64Tensor } from '@/services/inference/tensors';

import { audioModule, onnxSession, speechModule } from './support/mediaModules';
import { documentDirectory } from './support/sandbox';

const FRENCH_VOICE = { id: 'fr-voice', name: 'French', language: 'fr-FR' };

test('audio enables background playback with exclusive focus', async () => {
  await audio.createPlaylist(jest.fn());
  expect(audioModule.setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ shouldPlayInBackground: true, interruptionMode: 'doNotMixPersistent' }),
  );
});

test('audio activates the lock screen once and then updates its metadata', async () => {
  const playlist = await audio.createPlaylist(jest.fn());
  playlist.showOnLockScreen({ artist: 'Chapter 1' });
  playlist.showOnLockScreen({ artist: 'Chapter 2' });
  expect(audioModule.latestPlaylist.setActiveForLockScreen).toHaveBeenCalledTimes(1);
  expect(audioModule.latestPlaylist.updateLockScreenMetadata).toHaveBeenCalledWith({ artist: 'Chapter 2' });
});

test.each([
  [3, true],
  [0, false],
])('audio maps a finish with %i tracks to hasFinished %s', async (trackCount, hasFinished) => {
  const onStatus = jest.fn();
  await audio.createPlaylist(onStatus);
  const status = { currentIndex: 2, currentTime: 1, playing: false, didJustFinish: true, trackCount };
  audioModule.latestPlaylist.emit('playlistStatusUpdate', status);
  expect(onStatus).toHaveBeenCalledWith({ trackIndex: 2, elapsedSeconds: 1, isPlaying: false, hasFinished });
});

test('audio reports an error of the player', async () => {
  const onStatus = jest.fn();
  await audio.createPlaylist(onStatus);
  audioModule.latestPlaylist.emit('playlistStatusUpdate', {
    currentIndex: 0,
    error: { code: 2005, message: 'Source error' },
  });
  expect(onStatus.mock.lastCall[0].errorMessage).toBe('Player error 2005: Source error');
});

test('speech lists offline voices with the enhanced ones first', async () => {
  speechModule.getVoices.mockResolvedValueOnce([
    { identifier: 'basic-local', quality: 'Default' },
    { identifier: 'enhanced-network', quality: 'Enhanced' },
    { identifier: 'enhanced-local', quality: 'Enhanced' },
  ]);
  expect((await speech.listVoices()).map(({ id }) => id)).toEqual(['enhanced-local', 'basic-local']);
});

test('speech ranks a premium voice above an enhanced one', async () => {
  speechModule.getVoices.mockResolvedValueOnce([
    { identifier: 'com.apple.voice.enhanced.en-US.Evan', name: 'Evan', quality: 'Enhanced' },
    { identifier: 'com.apple.voice.premium.en-US.Zoe', name: 'Zoe', quality: 'Default' },
  ]);
  expect((await speech.listVoices()).map(({ name }) => name)).toEqual(['Zoe', 'Evan']);
});

test('speech passes the language and rate in the form of the platform', () => {
  speech.speakText({ text: 'Bonjour', voice: FRENCH_VOICE, speed: 2.5 });
  const expected = Platform.select({
    android: { language: 'fr', rate: 2.5 },
    ios: { language: 'fr-FR', rate: 1.5 },
  });
  expect(speechModule.speak.mock.lastCall[2]).toMatchObject({ voice: 'fr-voice', ...expected });
});

test('speech reports the start and each word boundary as progress', () => {
  const onProgress = jest.fn();
  speech.speakText({ text: 'Bonne nuit', voice: FRENCH_VOICE, speed: 1, onProgress });
  const [id] = speechModule.speak.mock.lastCall;
  speechModule.emit('Exponent.speakingStarted', { id });
  speechModule.emit('Exponent.speakingWillSayNextString', { id, charIndex: 6, charLength: 4 });
  expect(onProgress.mock.calls).toEqual([[0], [6]]);
});

test('inference loads a model by its decoded absolute path', async () => {
  await inference.createSession('models/model.onnx', { threadCount: 1 });
  expect(onnxSession.loadModel).toHaveBeenCalledWith(
    `${documentDirectory}/storage/models/model.onnx`,
    expect.objectContaining({ intraOpNumThreads: 1 }),
  );
});

test('inference converts tensors in both directions', async () => {
  const session = await inference.createSession('models/model.onnx', { threadCount: 1 });
  const tensor = createInt64Tensor([1, 2], [1, 2]);
  expect(await session.runModel({ input: tensor })).toEqual({ output: tensor });
});

test('inference passes a tensor that starts inside its buffer', async () => {
  const session = await inference.createSession('models/model.onnx', { threadCount: 1 });
  const input = { type: 'float32', data: Float32Array.of(1, 2, 3).subarray(1), dims: [2] };
  const { output } = await session.runModel({ input });
  expect([...output.data]).toEqual([2, 3]);
});
