export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface FileSharing {
  /** Writes `content` to the cache directory. */
  saveFile(name: string, content: Blob): Promise<LocalFile>;
  /** Opens the share sheet. Dismissing it is not an error. */
  shareFile(file: LocalFile): Promise<void>;
  deleteSavedFiles(): Promise<void>;
}
