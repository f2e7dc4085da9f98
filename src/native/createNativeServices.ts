import AsyncStorage from '@react-native-async-storage/async-storage';
import {randomUUID} from 'expo-crypto';
import {Platform} from 'react-native';
import type {Services} from '@/shared/services/Services';
import {resolveApiUrl} from './apiUrl';
import {attachmentFiles} from './attachmentFiles';
import {biometrics} from './biometrics';
import {connectivity} from './connectivity';
import {crashReporter} from './crashReporter';
import {createSocket} from './createSocket';
import {AndroidDateTimePicker} from './date-time-picker/AndroidDateTimePicker';
import {IosDateTimePicker} from './date-time-picker/IosDateTimePicker';
import {deviceLocation} from './deviceLocation';
import {fileSharing} from './fileSharing';
import {GoogleMapView} from './map/GoogleMapView';
import {mediaPicker} from './mediaPicker';
import {NativePdfView} from './NativePdfView';
import {createPushGateway} from './notifications/createPushGateway';
import {secureStorage} from './secureStorage';

/** Expo's bundler replaces this variable with its value at build time. */
declare const process: {env: {EXPO_PUBLIC_API_URL?: string}};

export function createNativeServices(): Services {
  return {
    apiUrl: resolveApiUrl(process.env.EXPO_PUBLIC_API_URL, __DEV__),
    createSocket,
    createId: randomUUID,
    secureStorage,
    keyValueStorage: AsyncStorage,
    connectivity,
    crashReporter,
    biometrics,
    pushGateway: createPushGateway(),
    deviceLocation,
    mediaPicker,
    attachmentFiles,
    fileSharing,
    MapView: GoogleMapView,
    DateTimePicker: Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
    PdfView: NativePdfView,
  };
}
