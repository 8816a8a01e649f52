import type { PickedFile } from './system';

/** Each returned file is temporary. Free it with `FilePicker.releaseFile`. */
export interface ImagePicker {
  /** Returns null when the user cancels. */
  pickImage(): Promise<PickedFile | null>;
  /** Returns a JPEG copy whose longer side is at most `maxLength` pixels. */
  scaleImage(image: PickedFile, maxLength: number): Promise<PickedFile>;
}
