export const contentMetadataModule = { readMetadata: jest.fn(async () => null) };
