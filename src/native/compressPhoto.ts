import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import type {LocalFile} from '@/shared/services/FileSharing';
import {MAX_PHOTO_EDGE_PIXELS, PHOTO_JPEG_QUALITY} from '@/shared/services/MediaPicker';

/** Downsamples the image at `sourceUri` and saves it to the cache directory as a JPEG. */
export async function compressPhoto(sourceUri: string): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: MAX_PHOTO_EDGE_PIXELS,
    maxHeight: MAX_PHOTO_EDGE_PIXELS,
  });
  const image = await context.renderAsync().finally(() => context.release());
  const {uri} = await image
    .saveAsync({format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY})
    .finally(() => image.release());
  return {uri, name: 'photo.jpg', mimeType: 'image/jpeg'};
}
