import type {AttachmentFiles} from '@/shared/services/AttachmentFiles';

const OUTBOX_CACHE = 'runboard-outbox';
const DOWNLOAD_CACHE = 'runboard-attachments';

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function writeBlob(cacheName: string, path: string, blob: Blob): Promise<void> {
  await (await caches.open(cacheName)).put(path, new Response(blob));
}

async function findUri(cacheName: string, path: string): Promise<string | null> {
  const response = await caches.match(path, {cacheName});
  return response ? URL.createObjectURL(await response.blob()) : null;
}

/** Cache Storage stands in for the file system, and survives a reload. */
export const attachmentFiles: AttachmentFiles = {
  storeFile: async (sourceUri, path) => writeBlob(OUTBOX_CACHE, path, await fetchBlob(sourceUri)),
  findStoredUri: path => findUri(OUTBOX_CACHE, path),
  async deleteStoredFile(path) {
    await (await caches.open(OUTBOX_CACHE)).delete(path);
  },
  createFormPart: ({uri}) => fetchBlob(uri),
  async loadCachedUri(path, download) {
    const cachedUri = await findUri(DOWNLOAD_CACHE, path);
    if (cachedUri) {
      return cachedUri;
    }
    const blob = await download();
    await writeBlob(DOWNLOAD_CACHE, path, blob);
    return URL.createObjectURL(blob);
  },
  async clearCache() {
    await caches.delete(DOWNLOAD_CACHE);
  },
};
