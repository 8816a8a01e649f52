import { create } from 'zustand';

/** True while the Reader route is the focused route. False below a pushed screen. */
export const useIsReaderFocused = create(() => false);
