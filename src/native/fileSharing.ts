import {CachesDirectoryPath, exists, mkdir, unlink, writeFile} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import {readBlob} from '@/shared/lib/readBlob';
import type {FileSharing} from '@/shared/services/FileSharing';

const SAVED_FILES_DIRECTORY = `${CachesDirectoryPath}/saved-files`;
/** At up to 4 bytes a character, this fits the file systems' limit of 255 bytes. */
const MAX_NAME_LENGTH = 60;

/** Keeps the end of a long name, which holds the extension. */
function toSafeFileName(name: string): string {
  const characters = [...name.replace(/[\\/:*?"<>|#%]|^\.+/g, '-')];
  return characters.slice(-MAX_NAME_LENGTH).join('');
}

export const fileSharing: FileSharing = {
  async saveFile(name, content) {
    const path = `${SAVED_FILES_DIRECTORY}/${toSafeFileName(name)}`;
    const dataUrl = await readBlob(content, 'readAsDataURL');
    await mkdir(SAVED_FILES_DIRECTORY);
    await writeFile(path, dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
    return {uri: encodeURI(`file://${path}`), name, mimeType: content.type};
  },
  async shareFile({uri, name, mimeType}) {
    await Share.open({url: uri, type: mimeType, title: name, failOnCancel: false});
  },
  async deleteSavedFiles() {
    if (await exists(SAVED_FILES_DIRECTORY)) {
      await unlink(SAVED_FILES_DIRECTORY);
    }
  },
};
