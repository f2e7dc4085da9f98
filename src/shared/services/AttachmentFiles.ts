import type {LocalFile} from './FileSharing';

/** React Native's FormData streams a file from a URI in place of a Blob. */
export type FormPart = Blob | {uri: string; name: string; type: string};

/** Each `path` is relative, because iOS moves the app's directory on every update. */
export interface AttachmentFiles {
  /** Copies a picked file to storage that the system never clears. */
  storeFile(sourceUri: string, path: string): Promise<void>;
  /** Returns null if no file is stored at `path`. */
  findStoredUri(path: string): Promise<string | null>;
  deleteStoredFile(path: string): Promise<void>;
  createFormPart(file: LocalFile): Promise<FormPart>;
  /** Returns the URI of a cached file, and calls `download` only if it is missing. */
  loadCachedUri(path: string, download: () => Promise<Blob>): Promise<string>;
  clearCache(): Promise<void>;
}
