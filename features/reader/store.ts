import { create } from 'zustand';

import type { DisplaySettings } from '@/webview/reader/protocol';

interface ReaderState {
  areBarsVisible: boolean;
  displaySettings: DisplaySettings | null;
  renderer: 'web' | 'native';
}

export const useReaderState = create<ReaderState>(() => ({
  areBarsVisible: false,
  displaySettings: null,
  renderer: 'web',
}));

export function updateReaderState(changes: Partial<ReaderState>): void {
  useReaderState.setState(changes);
}

export function hideBars(): void {
  updateReaderState({ areBarsVisible: false });
}

export function toggleBars(): void {
  useReaderState.setState(({ areBarsVisible }) => ({ areBarsVisible: !areBarsVisible }));
}
