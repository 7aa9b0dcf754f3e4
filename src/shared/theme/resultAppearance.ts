import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Minus from 'lucide-react-native/icons/minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type {Tone} from '../../config/designTokens';
import type {CheckResult} from '../../domain/inspection/types';

export const RESULT_APPEARANCE: Record<
  CheckResult,
  {tone: Tone; icon: LucideIcon}
> = {
  pass: {tone: 'pass', icon: Check},
  warn: {tone: 'warn', icon: TriangleAlert},
  fail: {tone: 'fail', icon: X},
  skipped: {tone: 'neutral', icon: CircleDashed},
  pending: {tone: 'neutral', icon: CircleDashed},
  unsupported: {tone: 'neutral', icon: Minus},
};
