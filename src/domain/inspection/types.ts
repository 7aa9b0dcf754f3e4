export type InspectionMode = 'buying' | 'own';
export type InspectionTarget = 'thisPhone' | 'anotherPhone';
export type PhoneFamily = 'iphone' | 'samsung' | 'pixel' | 'otherAndroid';
export type Verdict = 'green' | 'yellow' | 'red';
export type ResultSource = 'measured' | 'image' | 'user';

export type IdentityKind =
  'imei' | 'activationLock' | 'findMy' | 'carrierLock' | 'parts' | 'battery';

export type TestKey =
  | 'deadPixels'
  | 'multitouch'
  | 'frontCamera'
  | 'wideCamera'
  | 'ultrawideCamera'
  | 'telephotoCamera'
  | 'flashlight'
  | 'motionSensors'
  | 'magnetometer'
  | 'gps'
  | 'buttons'
  | 'haptics'
  | 'biometrics'
  | 'audio'
  | 'connectivity';

export type CheckKey = IdentityKind | TestKey;

export type IdentityResult = 'pass' | 'warn' | 'fail' | 'skipped' | 'pending';
export type CheckResult = IdentityResult | 'unsupported';

export interface DeviceSummary {
  model: string;
  /** Hardware identifier, such as `iPhone14,2`. */
  modelId: string;
  /** System name and version, such as `iOS 18.2`. */
  os: string;
  /** Rounded up to the marketed size; null when it could not be read. */
  storageGb: number | null;
}

/** Timestamps are ISO 8601 strings in UTC. */
export interface Inspection {
  id: string;
  title: string;
  mode: InspectionMode;
  askingPrice: number | null;
  currencyCode: string;
  target: InspectionTarget;
  phoneFamily: PhoneFamily;
  /** Present only when `target` is `thisPhone`. */
  device?: DeviceSummary;
  status: 'draft' | 'completed' | 'saved';
  isQuick: boolean;
  createdAt: string;
  completedAt: string | null;
  /** Null before completion, and for an Incomplete inspection. */
  verdict: Verdict | null;
  suggestedDiscountPct: number;
  notes: string;
}

export interface ImeiDetails {
  /** From the tray, box, receipt or listing; empty when there is none. */
  labelImeis: string[];
  settingsImeis: string[];
}

export type PartStatus = 'genuine' | 'unknown' | 'used' | 'unverified';

export interface Part {
  /** English display name. The battery is always `Battery`. */
  name: string;
  status: PartStatus;
}

export interface PartsDetails {
  /** Empty with a `pass` result means "No repairs listed". */
  parts: Part[];
}

/** `service` covers the service, degraded and throttling notices. */
export type BatteryNotice = 'service' | 'unknownPart';

export interface BatteryDetails {
  cycleCount: number | null;
  notices: BatteryNotice[];
}

interface IdentityCheckOf<Kind extends IdentityKind, Details> {
  id: string;
  inspectionId: string;
  kind: Kind;
  result: IdentityResult;
  /** The Settings IMEI, the capacity (`76%`), or a short description. */
  value: string;
  /** Relative to the app's data directory. */
  sourceImagePath: string | null;
  source?: ResultSource;
  details?: Details;
}

export type IdentityCheck =
  | IdentityCheckOf<'imei', ImeiDetails>
  | IdentityCheckOf<'activationLock' | 'findMy' | 'carrierLock', never>
  | IdentityCheckOf<'parts', PartsDetails>
  | IdentityCheckOf<'battery', BatteryDetails>;

export type ComponentKey =
  | 'accelerometer'
  | 'gyroscope'
  | 'microphone'
  | 'speaker'
  | 'wifi'
  | 'bluetooth'
  | 'cellular';

export interface ComponentResult {
  key: ComponentKey;
  result: CheckResult;
  measurement: number | null;
  unit: string | null;
}

export interface TestResult {
  id: string;
  inspectionId: string;
  /** 1 to 15. */
  step: number;
  key: TestKey;
  result: CheckResult;
  measurement: number | null;
  unit: string | null;
  /** One user-facing sentence that explains the reading; may be empty. */
  detail: string;
  attempts: number;
  source?: ResultSource;
  /** The measured result, present only when the user overruled it. */
  measuredResult?: CheckResult;
  /** A `warn` caused by the conditions, not by a fault that was observed. */
  isInconclusive?: boolean;
  components?: ComponentResult[];
  /** Speaker level above the noise floor for each band, lowest band first. */
  bandLevelsDb?: number[];
}

export type ChecklistKey =
  | 'listingMatch'
  | 'deviceManagement'
  | 'imeiBlacklist'
  | 'voiceCall'
  | 'wiredCharging'
  | 'physicalCondition'
  | 'proofOfPurchase'
  | 'eraseAndActivate';

export interface ChecklistAnswer {
  key: ChecklistKey;
  result: 'pass' | 'warn' | 'fail' | 'skipped';
}

/** An inspection with its 6 identity checks and 15 test results, in flow order. */
export interface InspectionRecord {
  inspection: Inspection;
  identityChecks: IdentityCheck[];
  testResults: TestResult[];
  checklistAnswers: ChecklistAnswer[];
}
