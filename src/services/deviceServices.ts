import type {AudioSession} from './device/audioSession';
import type {BillingService} from './device/billing';
import type {Biometrics} from './device/biometrics';
import type {Bluetooth} from './device/bluetooth';
import type {Camera} from './device/camera';
import type {Database} from './device/database';
import type {DeviceControls} from './device/deviceControls';
import type {DeviceInfo} from './device/deviceInfo';
import type {FileSystem} from './device/fileSystem';
import type {Haptics} from './device/haptics';
import type {ImagePicker} from './device/imagePicker';
import type {Locale} from './device/locale';
import type {LocationProvider} from './device/locationProvider';
import type {MotionSensors} from './device/motionSensors';
import type {Network} from './device/network';
import type {PdfRenderer} from './device/pdfRenderer';
import type {Permissions} from './device/permissions';
import type {SecureStorage} from './device/secureStorage';
import type {ShareSheet} from './device/shareSheet';
import type {TextRecognizer} from './device/textRecognizer';

/** Everything that the app asks of the phone. An entry point passes it to `App`. */
export interface DeviceServices {
  audio: AudioSession;
  billing: BillingService;
  biometrics: Biometrics;
  bluetooth: Bluetooth;
  camera: Camera;
  database: Database;
  deviceControls: DeviceControls;
  deviceInfo: DeviceInfo;
  fileSystem: FileSystem;
  haptics: Haptics;
  imagePicker: ImagePicker;
  locale: Locale;
  location: LocationProvider;
  motionSensors: MotionSensors;
  network: Network;
  pdfRenderer: PdfRenderer;
  permissions: Permissions;
  secureStorage: SecureStorage;
  shareSheet: ShareSheet;
  textRecognizer: TextRecognizer;
}
