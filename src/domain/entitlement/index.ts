export {parseEntitlement} from './parseEntitlement';
export type {Entitlement, PlanId} from './types';
export {
  createFreeEntitlement,
  getEntitlementEndMs,
  isEntitlementActive,
} from './validity';
