import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

import type { LocalFile } from '@/services/types';

const MAX_IMAGE_EDGE = 2048;
const JPEG_QUALITY = 0.8;

export type ImageOrigin = 'camera' | 'library';

export interface PickedFile extends LocalFile {
  byteCount?: number;
}

async function resizeImage({ uri, mimeType }: ImagePickerAsset): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(uri);
  // The picker can report a size of 0, so the decoded image is measured instead.
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > MAX_IMAGE_EDGE) {
    context.resize(width >= height ? { width: MAX_IMAGE_EDGE } : { height: MAX_IMAGE_EDGE });
  }
  // A PNG stays one, to keep its transparency.
  const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const image = await context.renderAsync();
  const savedImage = await image.saveAsync({ format, compress: JPEG_QUALITY });
  return { uri: savedImage.uri, fileName: `photo.${format}`, mimeType: `image/${format}` };
}

/** Resolves to the resized image, or to null when the user cancels. */
export async function pickImage(
  origin: ImageOrigin,
  isSquare: boolean,
): Promise<PickedFile | null> {
  const launchPicker = origin === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launchPicker({
    mediaTypes: 'images',
    allowsEditing: isSquare,
    aspect: [1, 1],
  });
  return assets?.[0] ? resizeImage(assets[0]) : null;
}

/** Resolves to null when the user cancels. `mimeTypes` can hold wildcards such as `video/*`. */
export async function pickFile(mimeTypes?: string[]): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypes });
  if (!assets?.[0]) {
    return null;
  }
  const { uri, name, mimeType = 'application/octet-stream', size } = assets[0];
  return { uri, fileName: name, mimeType, byteCount: size };
}
