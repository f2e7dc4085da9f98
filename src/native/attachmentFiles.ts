import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type {AttachmentFiles} from '@/shared/services/AttachmentFiles';
import {fileSharing} from './fileSharing';

const OUTBOX_DIRECTORY = `${DocumentDirectoryPath}/outbox`;
const CACHE_DIRECTORY = `${CachesDirectoryPath}/attachments`;

async function deleteIfPresent(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

export const attachmentFiles: AttachmentFiles = {
  async storeFile(sourceUri, path) {
    await mkdir(OUTBOX_DIRECTORY, {NSURLIsExcludedFromBackupKey: true});
    // react-native-fs removes the scheme of a file URI but does not decode it.
    await copyFile(decodeURIComponent(sourceUri), `${OUTBOX_DIRECTORY}/${path}`);
  },
  async findStoredUri(path) {
    const absolutePath = `${OUTBOX_DIRECTORY}/${path}`;
    return (await exists(absolutePath)) ? encodeURI(`file://${absolutePath}`) : null;
  },
  deleteStoredFile: path => deleteIfPresent(`${OUTBOX_DIRECTORY}/${path}`),
  createFormPart: ({uri, name, mimeType}) => Promise.resolve({uri, name, type: mimeType}),
  async loadCachedUri(path, download) {
    const absolutePath = `${CACHE_DIRECTORY}/${path}`;
    if (!(await exists(absolutePath))) {
      // Written elsewhere and then moved, so that an interrupted write is never taken as cached.
      const {uri} = await fileSharing.saveFile(path, await download());
      await mkdir(CACHE_DIRECTORY);
      await moveFile(decodeURI(uri), absolutePath);
    }
    return encodeURI(`file://${absolutePath}`);
  },
  clearCache: () => deleteIfPresent(CACHE_DIRECTORY),
};
