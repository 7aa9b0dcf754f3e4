import type {LucideIcon} from 'lucide-react-native';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Camera from 'lucide-react-native/icons/camera';
import CardSim from 'lucide-react-native/icons/card-sim';
import Compass from 'lucide-react-native/icons/compass';
import Expand from 'lucide-react-native/icons/expand';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pointer from 'lucide-react-native/icons/pointer';
import Power from 'lucide-react-native/icons/power';
import Radar from 'lucide-react-native/icons/radar';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import Wifi from 'lucide-react-native/icons/wifi';
import Wrench from 'lucide-react-native/icons/wrench';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import {getCheck} from '../../domain/inspection/checks';
import type {CheckIconName} from '../../domain/inspection/checks';
import type {CheckKey} from '../../domain/inspection/types';

const CHECK_ICONS: Record<CheckIconName, LucideIcon> = {
  barcode: ScanBarcode,
  lock: Lock,
  radar: Radar,
  sim: CardSim,
  wrench: Wrench,
  battery: BatteryMedium,
  screen: Grid3x3,
  touch: Pointer,
  selfie: SwitchCamera,
  camera: Camera,
  expand: Expand,
  zoom: ZoomIn,
  flashlight: Flashlight,
  rotate: Rotate3d,
  compass: Compass,
  location: MapPin,
  buttons: Power,
  vibrate: Vibrate,
  fingerprint: FingerprintPattern,
  speaker: Volume2,
  wifi: Wifi,
};

export function getCheckIcon(key: CheckKey): LucideIcon {
  return CHECK_ICONS[getCheck(key).iconName];
}
