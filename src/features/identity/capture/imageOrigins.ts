import type {LucideIcon} from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import type {InspectionTarget} from '../../../domain/inspection/types';
import type {ImageOrigin} from './usePageCapture';

interface OriginChoice {
  origin: ImageOrigin;
  icon: LucideIcon;
  label: string;
  accessibilityLabel: string;
}

const SCREENSHOT: OriginChoice = {
  origin: 'library',
  icon: ImageIcon,
  label: 'Screenshot',
  accessibilityLabel: 'Choose a screenshot',
};
const PHOTO: OriginChoice = {
  origin: 'camera',
  icon: Camera,
  label: 'Photo',
  accessibilityLabel: 'Take a photo of the page',
};

/** A phone cannot photograph its own screen, so `thisPhone` has no camera choice. */
export const ORIGIN_CHOICES: Record<InspectionTarget, OriginChoice[]> = {
  thisPhone: [SCREENSHOT],
  anotherPhone: [SCREENSHOT, PHOTO],
};
