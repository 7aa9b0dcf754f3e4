import type {LucideIcon} from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import Cable from 'lucide-react-native/icons/cable';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Tag from 'lucide-react-native/icons/tag';
import type {ChecklistKey} from '../../domain/inspection/types';

export const CHECKLIST_ICONS: Record<ChecklistKey, LucideIcon> = {
  listingMatch: Tag,
  deviceManagement: Building,
  imeiBlacklist: ShieldAlert,
  voiceCall: PhoneCall,
  wiredCharging: Cable,
  physicalCondition: ScanEye,
  proofOfPurchase: ReceiptText,
  eraseAndActivate: RotateCcw,
};
