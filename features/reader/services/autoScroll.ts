import { create } from 'zustand';

export const useAutoScroll = create<{ status: 'off' | 'running' | 'paused' }>(() => ({ status: 'off' }));

export function startAutoScroll(): void {
  useAutoScroll.setState({ status: 'running' });
}

export function pauseAutoScroll(): void {
  if (useAutoScroll.getState().status === 'running') useAutoScroll.setState({ status: 'paused' });
}

export function stopAutoScroll(): void {
  useAutoScroll.setState({ status: 'off' });
}
