import type {FileSharing} from '@/shared/services/FileSharing';

const savedUris: string[] = [];

/** Sharing a file downloads it. */
export const fileSharing: FileSharing = {
  saveFile(name, content) {
    const uri = URL.createObjectURL(content);
    savedUris.push(uri);
    return Promise.resolve({uri, name, mimeType: content.type});
  },
  shareFile({uri, name}) {
    Object.assign(document.createElement('a'), {href: uri, download: name}).click();
    return Promise.resolve();
  },
  deleteSavedFiles() {
    savedUris.splice(0).forEach(uri => URL.revokeObjectURL(uri));
    return Promise.resolve();
  },
};
