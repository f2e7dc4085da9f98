import {randomUUID} from 'node:crypto';
import {useConnectionStore} from '@/shared/api/connectionStore';
import {httpClient} from '@/shared/api/httpClient';
import type {Services} from '@/shared/services/Services';
import {cannedResponses} from '../dev/fake-api/cannedResponses';
import {createFakeApi} from '../dev/fake-api/createFakeApi';
import {createFakeAttachmentFiles} from '../dev/fakes/createFakeAttachmentFiles';
import {createFakeBiometrics} from '../dev/fakes/createFakeBiometrics';
import {createFakeConnectivity} from '../dev/fakes/createFakeConnectivity';
import {createFakeDeviceLocation} from '../dev/fakes/createFakeDeviceLocation';
import {createFakeMediaPicker} from '../dev/fakes/createFakeMediaPicker';
import {createFakePushGateway} from '../dev/fakes/createFakePushGateway';
import {createMemoryStorage} from '../dev/fakes/createMemoryStorage';
import {FakeDateTimePicker, FakeMapView, FakePdfView} from '../dev/fakes/fakeComponents';
import {createFakeSocketServer} from './fakeSocketServer';

function createFakeServices() {
  return {
    apiUrl: 'https://api.example.com',
    createSocket: socketServer.createSocket,
    createId: randomUUID,
    secureStorage: createMemoryStorage(),
    keyValueStorage: createMemoryStorage(),
    connectivity: createFakeConnectivity(),
    crashReporter: {setStaffId: jest.fn(), recordError: jest.fn()},
    biometrics: createFakeBiometrics(),
    pushGateway: createFakePushGateway(),
    deviceLocation: createFakeDeviceLocation(),
    mediaPicker: createFakeMediaPicker(),
    attachmentFiles: createFakeAttachmentFiles(),
    fileSharing: {
      saveFile: jest.fn((name: string, content: Blob) =>
        Promise.resolve({uri: `file:///${name}`, name, mimeType: content.type}),
      ),
      shareFile: jest.fn().mockResolvedValue(undefined),
      deleteSavedFiles: jest.fn().mockResolvedValue(undefined),
    },
    MapView: FakeMapView,
    DateTimePicker: FakeDateTimePicker,
    PdfView: FakePdfView,
  } satisfies Services;
}

// The stand-ins of the running test, replaced before each test.
export let api: ReturnType<typeof createFakeApi>;
export let socketServer: ReturnType<typeof createFakeSocketServer>;
export let services: ReturnType<typeof createFakeServices>;

beforeEach(() => {
  api = createFakeApi(cannedResponses);
  socketServer = createFakeSocketServer();
  services = createFakeServices();
  httpClient.defaults.adapter = api.adapter;
  useConnectionStore.setState(useConnectionStore.getInitialState());
});
