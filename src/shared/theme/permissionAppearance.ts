import type {LucideIcon} from 'lucide-react-native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import type {
  PermissionGroup,
  PermissionName,
} from '../../services/device/permissions';

export const PERMISSION_APPEARANCE: Record<
  PermissionName,
  {icon: LucideIcon; purpose: string}
> = {
  camera: {icon: Camera, purpose: 'IMEI scan and lens tests'},
  microphone: {icon: Mic, purpose: 'Sound tests'},
  location: {icon: MapPin, purpose: 'GPS test'},
  bluetooth: {icon: Bluetooth, purpose: 'Connectivity test'},
};

/** As the system's Settings name them. */
export const PERMISSION_GROUP_LABELS: Record<PermissionGroup, string> = {
  camera: 'Camera',
  microphone: 'Microphone',
  location: 'Location',
  bluetooth: 'Bluetooth',
  nearbyDevices: 'Nearby devices',
};
