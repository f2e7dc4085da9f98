import {
  MAX_PHOTO_EDGE_PIXELS,
  MediaPickerError,
  PHOTO_JPEG_QUALITY,
  type MediaPicker,
} from '@/shared/services/MediaPicker';

function showFileDialog(accept: string): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file', accept});
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

async function compressPhoto(file: File): Promise<File> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(image.width * scale),
    Math.ceil(image.height * scale),
  );
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY});
  return new File([blob], 'photo.jpg', {type: blob.type});
}

/** The browser's file dialog stands in for the camera, the photo library and the document picker. */
export const mediaPicker: MediaPicker = {
  async pickFile(source, maxByteCount) {
    const selectedFile = await showFileDialog(source === 'document' ? '' : 'image/*');
    if (!selectedFile) {
      return null;
    }
    const file = source === 'document' ? selectedFile : await compressPhoto(selectedFile);
    if (file.size > maxByteCount) {
      throw new MediaPickerError('too_large');
    }
    return {
      uri: URL.createObjectURL(file),
      name: file.name,
      mimeType: file.type || 'application/octet-stream',
      byteCount: file.size,
    };
  },
};
