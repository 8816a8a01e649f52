import { create } from 'zustand';

/** Read-aloud sets `isPlaying`, so that the reader leaves the volume keys to the system. */
export const useAudioState = create(() => ({ isPlaying: false }));
