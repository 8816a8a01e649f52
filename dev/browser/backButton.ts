import type { BackButton } from '@/services/device/system';

/** The Escape key stands in for Android's Back button. */
export function createBackButton(): BackButton {
  const handlers = new Set<() => void>();
  window.addEventListener('keydown', ({ key }) => key === 'Escape' && [...handlers].at(-1)?.(), {
    capture: true,
  });
  return {
    addHandler(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}
