import type {
  HardwareButton,
  VolumeButton,
} from '../../src/domain/buttons/gradeButtons';
import type {DeviceControls} from '../../src/services/device/deviceControls';
import {PHONE_PROFILES} from '../scenario/phoneProfiles';
import type {Scenario, ScenarioStore} from '../scenario/scenario';

export interface FakeDeviceControls extends DeviceControls {
  pressButton(button: HardwareButton): void;
  isFullBrightnessEnabled(): boolean;
  isKeepAwakeEnabled(): boolean;
  /** Counts button subscriptions and the brightness and keep-awake overrides. */
  getOpenHandleCount(): number;
}

const VOLUME_STEP_COUNT = 16;

const INITIAL_VOLUME_STEPS: Record<Scenario['volume'], number> = {
  high: 14,
  low: 3,
  maximum: VOLUME_STEP_COUNT,
  muted: 0,
};

export function createFakeDeviceControls(
  scenarioStore: ScenarioStore,
): FakeDeviceControls {
  const volumeListeners = new Set<(button: VolumeButton) => void>();
  const powerListeners = new Set<() => void>();
  const volumeSteps = {...INITIAL_VOLUME_STEPS};
  let isFullBrightness = false;
  let isKeepAwake = false;

  function pressVolumeButton(button: VolumeButton): void {
    const {phone, volume} = scenarioStore.getScenario();
    const isKeyConsumed =
      PHONE_PROFILES[phone].platform === 'android' && volumeListeners.size > 0;
    if (!isKeyConsumed) {
      const step = volumeSteps[volume] + (button === 'volumeUp' ? 1 : -1);
      if (step < 0 || step > VOLUME_STEP_COUNT) {
        return;
      }
      volumeSteps[volume] = step;
    }
    volumeListeners.forEach(listener => listener(button));
  }

  return {
    setFullBrightness(isEnabled) {
      isFullBrightness = isEnabled;
    },
    setKeepAwake(isEnabled) {
      isKeepAwake = isEnabled;
    },
    getVolumeLevel: async () =>
      volumeSteps[scenarioStore.getScenario().volume] / VOLUME_STEP_COUNT,
    subscribeToVolumeButtons(listener) {
      volumeListeners.add(listener);
      return () => volumeListeners.delete(listener);
    },
    subscribeToPowerButton(listener) {
      powerListeners.add(listener);
      return () => powerListeners.delete(listener);
    },
    pressButton(button) {
      if (button === scenarioStore.getScenario().deadButton) {
        return;
      }
      if (button === 'power') {
        powerListeners.forEach(listener => listener());
      } else {
        pressVolumeButton(button);
      }
    },
    isFullBrightnessEnabled: () => isFullBrightness,
    isKeepAwakeEnabled: () => isKeepAwake,
    getOpenHandleCount: () =>
      volumeListeners.size +
      powerListeners.size +
      Number(isFullBrightness) +
      Number(isKeepAwake),
  };
}
