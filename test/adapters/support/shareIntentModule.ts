export const shareIntentModule = { getStreamUri: jest.fn(async () => null) };
