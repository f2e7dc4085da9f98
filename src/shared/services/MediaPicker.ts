import type {LocalFile} from './FileSharing';

export const MAX_PHOTO_EDGE_PIXELS = 1600;
export const PHOTO_JPEG_QUALITY = 0.75;

export type MediaSource = 'camera' | 'library' | 'document';

export interface PickedFile extends LocalFile {
  byteCount: number;
}

export class MediaPickerError extends Error {
  readonly code: 'permission_denied' | 'camera_unavailable' | 'too_large' | 'unreadable';

  constructor(code: MediaPickerError['code']) {
    super(`Media picker failed with code ${code}`);
    this.name = 'MediaPickerError';
    this.code = code;
  }
}

export interface MediaPicker {
  /** Returns a temporary file, or null if the user cancels. A photo is compressed to JPEG. */
  pickFile(source: MediaSource, maxByteCount: number): Promise<PickedFile | null>;
}
