// The native module of @react-native-documents/picker. Only Android calls `saveDocument`.
export const documentSaverModule = {
  saveDocument: jest.fn(async () => ({ uri: 'content://drive/1' })),
  writeDocuments: jest.fn(),
};
