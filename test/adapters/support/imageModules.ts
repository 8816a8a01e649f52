export const imagePickerModule = {
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
};

export const renderedImage = {
  saveAsync: jest.fn(async () => ({ uri: 'file:///cache/scaled.jpg' })),
  release: jest.fn(),
};

export const manipulatorContext = { renderAsync: async () => renderedImage, release: jest.fn() };

export const imageManipulatorModule = { manipulate: jest.fn(() => manipulatorContext) };
