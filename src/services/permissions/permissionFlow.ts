import type {DeviceInfo} from '../device/deviceInfo';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../device/permissions';

/** `denied` was refused and can be requested again, which only Android allows. */
export type PermissionState =
  'notAsked' | 'denied' | 'blocked' | 'restricted' | 'approximate' | 'granted';

export interface PermissionFlow {
  readState(): Promise<PermissionState>;
  request(): Promise<PermissionState>;
  openSettings(): Promise<void>;
}

type RefusalKey = `permission.${PermissionName}`;

interface Dependencies {
  permissions: Permissions;
  platform: DeviceInfo['platform'];
  preferences: {
    getPreference(key: RefusalKey): Promise<string | null>;
    setPreference(key: RefusalKey, value: string): Promise<void>;
  };
}

type Refusal = 'denied' | 'blocked';

function isRefusal(value: string | null): value is Refusal {
  return value === 'denied' || value === 'blocked';
}

function convertStatusToState(status: PermissionStatus): PermissionState {
  return status === 'unavailable' ? 'restricted' : status;
}

/**
 * Android's check gives one status for "not asked", "denied" and "blocked", so
 * on Android the last refusal is stored as a preference.
 */
export function createPermissionFlow(
  name: PermissionName,
  {permissions, platform, preferences}: Dependencies,
): PermissionFlow {
  // Permissions in the location group share one dialog, and so one refusal.
  const key: RefusalKey =
    permissions.getPermissionGroup(name) === 'location'
      ? 'permission.location'
      : `permission.${name}`;

  async function readRefusal(): Promise<Refusal | null> {
    const value = await preferences.getPreference(key);
    return isRefusal(value) ? value : null;
  }

  /** A failed write affects only the wording of a later prompt. */
  async function recordStatus(status: PermissionStatus): Promise<void> {
    const refusal = platform === 'android' && isRefusal(status) ? status : null;
    try {
      if (refusal !== (await readRefusal())) {
        await preferences.setPreference(key, refusal ?? '');
      }
    } catch (error) {
      console.warn(`Writing the preference ${key} failed`, error);
    }
  }

  return {
    async readState() {
      const status = await permissions.checkPermission(name);
      if (status === 'denied') {
        return (await readRefusal()) ?? 'notAsked';
      }
      await recordStatus(status);
      return convertStatusToState(status);
    },
    async request() {
      const reportedStatus = await permissions.requestPermission(name);
      // Android reports a dismissed first dialog as `blocked`, yet shows it again.
      const isFirstAndroidBlock =
        platform === 'android' &&
        reportedStatus === 'blocked' &&
        (await readRefusal()) === null;
      const status = isFirstAndroidBlock ? 'denied' : reportedStatus;
      await recordStatus(status);
      return convertStatusToState(status);
    },
    async openSettings() {
      // "Ask every time" in Settings lifts a block, and no check reveals that.
      if ((await readRefusal()) === 'blocked') {
        await recordStatus('denied');
      }
      await permissions.openSettings();
    },
  };
}
