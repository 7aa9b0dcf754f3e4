import type {ComponentType} from 'react';
import type {ChecklistKey} from '../../../domain/inspection/types';
import {CallScene, ChargingScene, ConditionScene} from './conditionScenes';
import {EraseScene, ManagementScene} from './lockScenes';
import {BlacklistScene, ListingScene, ProofScene} from './ownershipScenes';
import type {SceneProps} from './shapes';

export const CHECKLIST_SCENES: Record<
  ChecklistKey,
  ComponentType<SceneProps>
> = {
  listingMatch: ListingScene,
  deviceManagement: ManagementScene,
  imeiBlacklist: BlacklistScene,
  voiceCall: CallScene,
  wiredCharging: ChargingScene,
  physicalCondition: ConditionScene,
  proofOfPurchase: ProofScene,
  eraseAndActivate: EraseScene,
};
