import type {ComponentType} from 'react';
import type {AttachmentFiles} from './AttachmentFiles';
import type {Biometrics} from './Biometrics';
import type {Connectivity} from './Connectivity';
import type {CrashReporter} from './CrashReporter';
import type {DateTimePickerProps} from './DateTimePicker';
import type {DeviceLocation} from './DeviceLocation';
import type {FileSharing} from './FileSharing';
import type {KeyValueStorage} from './KeyValueStorage';
import type {MapViewProps} from './MapView';
import type {MediaPicker} from './MediaPicker';
import type {PdfViewProps} from './PdfView';
import type {PushGateway} from './PushGateway';
import type {SocketFactory} from './SocketFactory';

/** The device capabilities that an entry point passes to the app. */
export interface Services {
  apiUrl: string;
  createSocket: SocketFactory;
  /** Returns a random UUID, for ids that make a retry idempotent. */
  createId: () => string;
  secureStorage: KeyValueStorage;
  keyValueStorage: KeyValueStorage;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  biometrics: Biometrics;
  pushGateway: PushGateway;
  deviceLocation: DeviceLocation;
  mediaPicker: MediaPicker;
  attachmentFiles: AttachmentFiles;
  fileSharing: FileSharing;
  MapView: ComponentType<MapViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  PdfView: ComponentType<PdfViewProps>;
}
