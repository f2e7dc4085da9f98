import {writeFile} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import {fileSharing} from './fileSharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('@/shared/lib/readBlob', () => ({
  readBlob: () => 'data:application/pdf;base64,JVBERg==',
}));

const content = {type: 'application/pdf'} as Blob;
const file = {
  uri: 'file:///cache/saved-files/Run%20sheet.pdf',
  name: 'Run sheet.pdf',
  mimeType: 'application/pdf',
};

it('saves the content in the cache directory', async () => {
  expect(await fileSharing.saveFile('Run sheet.pdf', content)).toEqual(file);
  expect(writeFile).toHaveBeenLastCalledWith(
    '/cache/saved-files/Run sheet.pdf',
    'JVBERg==',
    'base64',
  );
});

it('keeps a name with path separators inside the directory', async () => {
  const {uri} = await fileSharing.saveFile('../a/b.pdf', content);

  expect(uri).toBe('file:///cache/saved-files/--a-b.pdf');
});

it('fails if the file cannot be written', async () => {
  jest.mocked(writeFile).mockRejectedValueOnce(new Error('No space left'));

  await expect(fileSharing.saveFile('Run sheet.pdf', content)).rejects.toThrow('No space left');
});

it('does not treat a dismissed share sheet as a failure', async () => {
  await fileSharing.shareFile(file);

  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({url: file.uri, failOnCancel: false}),
  );
});
