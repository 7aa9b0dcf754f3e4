import {isGuidanceOnly} from '../../../domain/checklist/checklistItems';
import type {ChecklistKey, Inspection} from '../../../domain/inspection/types';
import {
  getCallGuide,
  getChargingGuide,
  getConditionGuide,
} from './conditionGuides';
import {
  getBlacklistGuide,
  getEraseGuide,
  getListingGuide,
  getManagementGuide,
  getProofGuide,
} from './ownershipGuides';
import type {ChecklistGuide, GuideAudience} from './types';

const GUIDE_FACTORIES: Record<
  ChecklistKey,
  (audience: GuideAudience) => ChecklistGuide
> = {
  listingMatch: getListingGuide,
  deviceManagement: getManagementGuide,
  imeiBlacklist: getBlacklistGuide,
  voiceCall: getCallGuide,
  wiredCharging: getChargingGuide,
  physicalCondition: getConditionGuide,
  proofOfPurchase: getProofGuide,
  eraseAndActivate: getEraseGuide,
};

export function getChecklistGuide(
  key: ChecklistKey,
  inspection: Inspection,
): ChecklistGuide {
  return GUIDE_FACTORIES[key]({
    isBuying: inspection.mode === 'buying',
    phoneFamily: inspection.phoneFamily,
    isGuidanceOnly: isGuidanceOnly(key, inspection),
  });
}
