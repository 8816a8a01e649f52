import { randomUUID } from 'node:crypto';

export const assetModule = { downloadAsync: jest.fn() };

export const cryptoModule = { randomUUID };

export const deviceModule = { totalMemory: 3_000_000_000 };

export const documentPickerModule = {
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
};

export const hapticsModule = {
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
};

export const keepAwakeModule = {
  activeTags: new Set(),
  activate: async (tag) => void keepAwakeModule.activeTags.add(tag),
  deactivate: async (tag) => void keepAwakeModule.activeTags.delete(tag),
};

export const localizationModule = {
  getLocales: jest.fn(() => [{ languageTag: 'en-GB' }]),
  getCalendars: jest.fn(() => [{ timeZone: 'Europe/London', uses24hourClock: true, firstWeekday: 2 }]),
};

export const sharingModule = { shareAsync: jest.fn(async () => undefined) };

export const webViewModule = { shouldStartLoadWithLockIdentifier: jest.fn() };
