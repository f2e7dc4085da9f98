import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {ImageManipulator} from 'expo-image-manipulator';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {mediaPicker} from './mediaPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({stat: () => Promise.resolve({size: 500})}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(() =>
    Promise.resolve([{status: 'success', localUri: 'file:///cache/Run%20sheet.pdf'}]),
  ),
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: (error: object) => 'code' in error,
}));
jest.mock('expo-image-manipulator', () => {
  const image = {saveAsync: () => Promise.resolve({uri: 'file:///cache/small.jpg'}), release() {}};
  return {
    SaveFormat: {JPEG: 'jpeg'},
    ImageManipulator: {
      manipulate: jest.fn(() => ({renderAsync: () => Promise.resolve(image), release() {}})),
    },
  };
});

const MAX_BYTE_COUNT = 1000;

function selectDocument(overrides = {}) {
  (pick as jest.Mock).mockResolvedValueOnce([
    {
      uri: 'content://documents/1',
      name: 'Run sheet.pdf',
      type: 'application/pdf',
      size: 500,
      ...overrides,
    },
  ]);
}

afterEach(() => jest.clearAllMocks());

it('returns a photo compressed to at most 1,600 pixels', async () => {
  jest.mocked(launchCamera).mockResolvedValueOnce({assets: [{uri: 'file:///large.heic'}]});

  const file = await mediaPicker.pickFile('camera', MAX_BYTE_COUNT);

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///large.heic', {
    maxWidth: 1600,
    maxHeight: 1600,
  });
  expect(file).toEqual({
    uri: 'file:///cache/small.jpg',
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    byteCount: 500,
  });
});

it('returns null when the photo library is cancelled', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValueOnce({didCancel: true});

  expect(await mediaPicker.pickFile('library', MAX_BYTE_COUNT)).toBeNull();
});

it.each([
  ['permission', 'permission_denied'],
  ['camera_unavailable', 'camera_unavailable'],
  ['others', 'unreadable'],
] as const)('maps the camera error %s to %s', async (errorCode, code) => {
  jest.mocked(launchCamera).mockResolvedValueOnce({errorCode});

  await expect(mediaPicker.pickFile('camera', MAX_BYTE_COUNT)).rejects.toMatchObject({code});
});

it('returns a local copy of a document', async () => {
  selectDocument();

  expect(await mediaPicker.pickFile('document', MAX_BYTE_COUNT)).toMatchObject({
    uri: 'file:///cache/Run%20sheet.pdf',
    name: 'Run sheet.pdf',
  });
});

it('compresses a photo that is picked as a document', async () => {
  selectDocument({type: 'image/heic'});

  expect(await mediaPicker.pickFile('document', MAX_BYTE_COUNT)).toMatchObject({
    mimeType: 'image/jpeg',
  });
});

it('returns null when the document picker is cancelled', async () => {
  jest.mocked(pick).mockRejectedValueOnce({code: 'OPERATION_CANCELED'});

  expect(await mediaPicker.pickFile('document', MAX_BYTE_COUNT)).toBeNull();
});

it('refuses an oversized document before copying it', async () => {
  selectDocument({size: MAX_BYTE_COUNT + 1});

  await expect(mediaPicker.pickFile('document', MAX_BYTE_COUNT)).rejects.toMatchObject({
    code: 'too_large',
  });
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

it('measures a document whose provider reports no size', async () => {
  selectDocument({size: null});

  await expect(mediaPicker.pickFile('document', 499)).rejects.toMatchObject({code: 'too_large'});
});

it('reports a document that cannot be copied', async () => {
  selectDocument();
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValueOnce([{status: 'error', sourceUri: '', copyError: 'No space'}]);

  await expect(mediaPicker.pickFile('document', MAX_BYTE_COUNT)).rejects.toMatchObject({
    code: 'unreadable',
  });
});
