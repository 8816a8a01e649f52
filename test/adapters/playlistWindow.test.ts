import { Platform } from 'react-native';

import { audio } from '@/platform/audio';
import { RETAINED_TRACK_COUNT } from '@/services/device/audio';

import { audioModule } from './support/mediaModules';

const TRACKS_AHEAD = 3;

const getTrackUri = (trackIndex) => `file:///${trackIndex}.wav`;
const getCurrentUri = ({ sources, currentIndex }) => sources[currentIndex].uri;

async function playUntilTrack(lastIndex) {
  const statuses = [];
  const playlist = await audio.createPlaylist((status) => statuses.push(status));
  const nativePlaylist = audioModule.latestPlaylist;
  playlist.setPlaying(true);
  for (let index = 0; index <= lastIndex + TRACKS_AHEAD; index++) {
    if (index > TRACKS_AHEAD) nativePlaylist.skipTo(nativePlaylist.currentIndex + 1);
    playlist.addTrack(getTrackUri(index));
    nativePlaylist.deliverEvents();
  }
  return { playlist, nativePlaylist, statuses };
}

test('the native playlist stays bounded over 1,000 tracks', async () => {
  const { nativePlaylist } = await playUntilTrack(999);
  expect(nativePlaylist.sources.length).toBeLessThanOrEqual(100 + TRACKS_AHEAD);
  expect(getCurrentUri(nativePlaylist)).toBe(getTrackUri(999));
});

test('statuses report each track index in order across removals', async () => {
  const { statuses } = await playUntilTrack(249);
  const trackIndexes = statuses.map(({ trackIndex }) => trackIndex);
  const changedIndexes = trackIndexes.filter((value, index) => value !== trackIndexes[index - 1]);
  expect(changedIndexes).toEqual(Array.from({ length: 250 }, (_, index) => index));
});

test('a removal is not reported as a pause', async () => {
  const { statuses } = await playUntilTrack(101);
  expect(statuses.filter(({ isPlaying }) => !isPlaying)).toEqual([]);
});

test('a removal restarts the track once on iOS and never on Android', async () => {
  const { nativePlaylist } = await playUntilTrack(101);
  expect(nativePlaylist.interruptionCount).toBe(Platform.select({ ios: 1, android: 0 }));
});

test('the earliest retained track can be played after a removal', async () => {
  const { playlist, nativePlaylist } = await playUntilTrack(100);
  playlist.skipToTrack(100 - RETAINED_TRACK_COUNT);
  expect(getCurrentUri(nativePlaylist)).toBe(getTrackUri(100 - RETAINED_TRACK_COUNT));
});

test('track indexes restart at 0 after clearTracks', async () => {
  const { playlist, nativePlaylist, statuses } = await playUntilTrack(100);
  playlist.clearTracks();
  playlist.addTrack(getTrackUri(0));
  nativePlaylist.deliverEvents();
  expect(statuses.at(-1).trackIndex).toBe(0);
});
