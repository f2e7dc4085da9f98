import type {AttachmentFiles} from '@/shared/services/AttachmentFiles';

interface FakeAttachmentFiles extends AttachmentFiles {
  storedPaths: Set<string>;
}

export function createFakeAttachmentFiles(): FakeAttachmentFiles {
  const storedPaths = new Set<string>();
  return {
    storedPaths,
    storeFile(_sourceUri, path) {
      storedPaths.add(path);
      return Promise.resolve();
    },
    findStoredUri: path => Promise.resolve(storedPaths.has(path) ? `file:///outbox/${path}` : null),
    deleteStoredFile(path) {
      storedPaths.delete(path);
      return Promise.resolve();
    },
    createFormPart: ({uri, name, mimeType}) => Promise.resolve({uri, name, type: mimeType}),
    async loadCachedUri(path, download) {
      await download();
      return `file:///cache/${path}`;
    },
    clearCache: () => Promise.resolve(),
  };
}
