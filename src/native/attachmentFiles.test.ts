import {copyFile, exists, moveFile, unlink} from '@dr.pogodin/react-native-fs';
import {attachmentFiles} from './attachmentFiles';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  copyFile: jest.fn(),
  exists: jest.fn(() => Promise.resolve(false)),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('./fileSharing', () => ({
  fileSharing: {saveFile: (name: string) => Promise.resolve({uri: `file:///saved/${name}`})},
}));

afterEach(() => jest.clearAllMocks());

it('copies a percent-encoded source into the documents directory', async () => {
  await attachmentFiles.storeFile('file:///caches/Run%20sheet%20%232.pdf', 'a.bin');

  expect(copyFile).toHaveBeenCalledWith(
    'file:///caches/Run sheet #2.pdf',
    '/documents/outbox/a.bin',
  );
});

it('reports a failed copy', async () => {
  jest.mocked(copyFile).mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(attachmentFiles.storeFile('file:///a.pdf', 'a.bin')).rejects.toThrow('ENOSPC');
});

it('resolves a relative path against the current documents directory', async () => {
  jest.mocked(exists).mockResolvedValueOnce(true);

  expect(await attachmentFiles.findStoredUri('a.jpg')).toBe('file:///documents/outbox/a.jpg');
});

it('returns null for a missing file', async () => {
  expect(await attachmentFiles.findStoredUri('a.jpg')).toBeNull();
});

it('ignores the deletion of a missing file', async () => {
  await attachmentFiles.deleteStoredFile('a.jpg');

  expect(unlink).not.toHaveBeenCalled();
});

it('moves a finished download into the cache', async () => {
  await attachmentFiles.loadCachedUri('a.jpg', () => Promise.resolve(new Blob([])));

  expect(moveFile).toHaveBeenCalledWith('file:///saved/a.jpg', '/caches/attachments/a.jpg');
});

it('does not download a cached file', async () => {
  jest.mocked(exists).mockResolvedValueOnce(true);
  const downloadFile = jest.fn();

  await attachmentFiles.loadCachedUri('a.jpg', downloadFile);

  expect(downloadFile).not.toHaveBeenCalled();
});
