import type {LucideIcon} from 'lucide-react-native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import type {PermissionName} from '../../services/device/permissions';

export const PERMISSION_APPEARANCE: Record<
  PermissionName,
  {icon: LucideIcon; label: string; purpose: string}
> = {
  camera: {icon: Camera, label: 'Camera', purpose: 'IMEI scan and lens tests'},
  microphone: {icon: Mic, label: 'Microphone', purpose: 'Sound tests'},
  location: {icon: MapPin, label: 'Location', purpose: 'GPS test'},
  bluetooth: {
    icon: Bluetooth,
    label: 'Bluetooth',
    purpose: 'Connectivity test',
  },
};
