import {stat} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import type {LocalFile} from '@/shared/services/FileSharing';
import {MediaPickerError, type MediaPicker} from '@/shared/services/MediaPicker';
import {compressPhoto} from './compressPhoto';

const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/heic', 'image/heif'];
const IMAGE_PICKER_ERROR_CODES = {
  permission: 'permission_denied',
  camera_unavailable: 'camera_unavailable',
  others: 'unreadable',
} as const;

async function pickPhoto(source: 'camera' | 'library'): Promise<LocalFile | null> {
  const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
  const {errorCode, assets} = await launchPicker({mediaType: 'photo'});
  if (errorCode) {
    throw new MediaPickerError(IMAGE_PICKER_ERROR_CODES[errorCode]);
  }
  const uri = assets?.[0]?.uri;
  return uri ? compressPhoto(uri) : null;
}

/** The picker's own URI is a temporary grant, which only a content resolver can read on Android. */
async function copyDocument({uri, name, type}: DocumentPickerResponse): Promise<LocalFile> {
  const fileName = name ?? 'file';
  const mimeType = type ?? 'application/octet-stream';
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: fileName.replaceAll('/', '-')}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new MediaPickerError('unreadable');
  }
  return PHOTO_TYPES.includes(mimeType)
    ? compressPhoto(copy.localUri)
    : {uri: copy.localUri, name: fileName, mimeType};
}

async function pickDocument(maxByteCount: number): Promise<LocalFile | null> {
  try {
    const [document] = await pick({mode: 'import'});
    if ((document.size ?? 0) > maxByteCount) {
      throw new MediaPickerError('too_large');
    }
    return await copyDocument(document);
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export const mediaPicker: MediaPicker = {
  async pickFile(source, maxByteCount) {
    const file = await (source === 'document' ? pickDocument(maxByteCount) : pickPhoto(source));
    if (!file) {
      return null;
    }
    // A document provider does not always report a size.
    const {size} = await stat(decodeURIComponent(file.uri));
    if (size > maxByteCount) {
      throw new MediaPickerError('too_large');
    }
    return {...file, byteCount: size};
  },
};
