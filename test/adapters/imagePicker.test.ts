import { imagePicker } from '@/platform/imagePicker';

import {
  imageManipulatorModule,
  imagePickerModule,
  manipulatorContext,
  renderedImage,
} from './support/imageModules';

const photo = { uri: 'file:///cache/photo.heic', name: 'photo.heic', size: 9 };

test('pickImage returns null when the user cancels', async () => {
  expect(await imagePicker.pickImage()).toBeNull();
});

test('pickImage returns the selected asset', async () => {
  imagePickerModule.launchImageLibraryAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: photo.uri, fileName: photo.name, fileSize: photo.size }],
  });
  expect(await imagePicker.pickImage()).toEqual(photo);
});

test('scaleImage saves a JPEG that is bounded while decoding', async () => {
  expect((await imagePicker.scaleImage(photo, 510)).uri).toBe('file:///cache/scaled.jpg');
  expect(imageManipulatorModule.manipulate).toHaveBeenCalledWith(photo.uri, {
    maxWidth: 510,
    maxHeight: 510,
  });
  expect(renderedImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('scaleImage releases the native objects when saving fails', async () => {
  renderedImage.saveAsync.mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(imagePicker.scaleImage(photo, 510)).rejects.toThrow('ENOSPC');
  expect(renderedImage.release).toHaveBeenCalled();
  expect(manipulatorContext.release).toHaveBeenCalled();
});
