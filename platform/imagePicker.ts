import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { ImagePicker } from '@/services/device/imagePicker';

const JPEG_QUALITY = 0.85;

export const imagePicker: ImagePicker = {
  async pickImage() {
    // The system photo picker runs in its own process, so it needs no permission.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    const asset = assets?.[0];
    return asset ? { uri: asset.uri, name: asset.fileName ?? '', size: asset.fileSize ?? null } : null;
  },
  async scaleImage({ uri, name }, maxLength) {
    // These options downsample while decoding, so a large photo is never in memory at its full size.
    const context = ImageManipulator.manipulate(uri, { maxWidth: maxLength, maxHeight: maxLength });
    try {
      const image = await context.renderAsync();
      const result = await image
        .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
        .finally(() => image.release());
      return { uri: result.uri, name, size: null };
    } finally {
      context.release();
    }
  },
};
