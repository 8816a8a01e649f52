const secrets = new Map();

export const secureStoreModule = {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  getValueWithKeyAsync: async (name) => secrets.get(name) ?? null,
  setValueWithKeyAsync: jest.fn(async (value, name) => secrets.set(name, value)),
  deleteValueWithKeyAsync: async (name) => secrets.delete(name),
};

export const viewShotModule = { captureRef: jest.fn(async () => Buffer.from('image').toString('base64')) };
