import type {Services} from '@/shared/services/Services';
import {createFakeDeviceLocation} from '../fakes/createFakeDeviceLocation';
import {attachmentFiles} from './attachmentFiles';
import {biometrics} from './biometrics';
import {BrowserDateTimePicker} from './BrowserDateTimePicker';
import {BrowserPdfView} from './BrowserPdfView';
import {connectivity} from './connectivity';
import {createPushGateway} from './createPushGateway';
import {createSocket} from './createSocket';
import {fileSharing} from './fileSharing';
import {LeafletMapView} from './map/LeafletMapView';
import {mediaPicker} from './mediaPicker';
import {storage} from './storage';

/** `?api=` points one build of the preview at any server, as the end-to-end tests do. */
function getApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:4000';
  return new URLSearchParams(location.search).get('api') ?? configuredUrl;
}

export function createBrowserServices(): Services {
  return {
    apiUrl: getApiUrl(),
    createSocket,
    createId: () => crypto.randomUUID(),
    secureStorage: storage,
    keyValueStorage: storage,
    connectivity,
    crashReporter: {setStaffId: () => {}, recordError: error => console.error(error)},
    biometrics,
    pushGateway: createPushGateway(),
    deviceLocation: createFakeDeviceLocation(),
    mediaPicker,
    attachmentFiles,
    fileSharing,
    MapView: LeafletMapView,
    DateTimePicker: BrowserDateTimePicker,
    PdfView: BrowserPdfView,
  };
}
