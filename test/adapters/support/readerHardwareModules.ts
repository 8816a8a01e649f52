export const brightnessModule = {
  level: 0.8,
  getBrightnessAsync: async () => brightnessModule.level,
  setBrightnessAsync: jest.fn(async (level) => {
    brightnessModule.level = level;
  }),
  restoreSystemBrightnessAsync: jest.fn(async () => undefined),
};

export const volumeKeysModule = {
  listeners: new Set(),
  addListener(_eventName, listener) {
    volumeKeysModule.listeners.add(listener);
    return { remove: () => volumeKeysModule.listeners.delete(listener) };
  },
  emitKeyPress: (key) => volumeKeysModule.listeners.forEach((listener) => listener({ key })),
};
