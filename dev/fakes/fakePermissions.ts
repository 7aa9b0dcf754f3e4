import type {
  PermissionGroup,
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../src/services/device/permissions';
import {isAndroid11, PHONE_PROFILES} from '../scenario/phoneProfiles';
import type {Scenario, ScenarioStore} from '../scenario/scenario';

type SystemState = Scenario['locationPermission'];

export interface FakePermissions extends Permissions {
  getOpenSettingsCount(): number;
}

const IOS_STATUSES: Record<SystemState, PermissionStatus> = {
  granted: 'granted',
  approximate: 'approximate',
  notAsked: 'denied',
  denied: 'blocked',
  blocked: 'blocked',
  restricted: 'unavailable',
};

const ANDROID_REQUEST_STATUSES: Record<SystemState, PermissionStatus> = {
  ...IOS_STATUSES,
  denied: 'denied',
  restricted: 'blocked',
};

export function createFakePermissions(
  scenarioStore: ScenarioStore,
): FakePermissions {
  let openSettingsCount = 0;

  function getPermissionGroup(name: PermissionName): PermissionGroup {
    if (name !== 'bluetooth' || isIos()) {
      return name;
    }
    return isAndroid11(scenarioStore.getScenario())
      ? 'location'
      : 'nearbyDevices';
  }

  function getOptionName(name: PermissionName): `${PermissionName}Permission` {
    return getPermissionGroup(name) === 'location'
      ? 'locationPermission'
      : `${name}Permission`;
  }

  function getSystemState(name: PermissionName): SystemState {
    const scenario = scenarioStore.getScenario();
    // iOS reports Location Services being off as a denied authorization.
    if (name === 'location' && scenario.gps === 'locationOff' && isIos()) {
      return 'blocked';
    }
    const state = scenario[getOptionName(name)];
    // Approximate location exists from Android 12.
    return state === 'approximate' && isAndroid11(scenario) ? 'granted' : state;
  }

  function isIos(): boolean {
    return PHONE_PROFILES[scenarioStore.getScenario().phone].platform === 'ios';
  }

  function getStatus(name: PermissionName): PermissionStatus {
    const statuses = isIos() ? IOS_STATUSES : ANDROID_REQUEST_STATUSES;
    return statuses[getSystemState(name)];
  }

  function answerDialog(name: PermissionName): void {
    const refusedState =
      getSystemState(name) === 'notAsked' ? 'denied' : 'blocked';
    const isAllowed = scenarioStore.getScenario().permissionDialog === 'allow';
    scenarioStore.updateScenario({
      [getOptionName(name)]: isAllowed ? 'granted' : refusedState,
    });
  }

  return {
    getPermissionGroup,
    async checkPermission(name) {
      const status = getStatus(name);
      return status === 'blocked' && !isIos() ? 'denied' : status;
    },
    async requestPermission(name) {
      if (getStatus(name) !== 'denied') {
        return getStatus(name);
      }
      // Only Android's dialog can be dismissed. The system state is unchanged.
      if (
        !isIos() &&
        scenarioStore.getScenario().permissionDialog === 'dismiss'
      ) {
        return getSystemState(name) === 'notAsked' ? 'blocked' : 'denied';
      }
      answerDialog(name);
      return getStatus(name);
    },
    async openSettings() {
      openSettingsCount += 1;
    },
    getOpenSettingsCount: () => openSettingsCount,
  };
}
