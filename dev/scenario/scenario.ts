import {audioOptions} from './audioOptions';
import {cameraOptions} from './cameraOptions';
import {controlOptions} from './controlOptions';
import type {ScenarioOf, ScenarioOptions} from './options';
import {permissionOptions} from './permissionOptions';
import {phoneOptions} from './phoneOptions';
import {sensorOptions} from './sensorOptions';
import {storageOptions} from './storageOptions';
import {storeOptions} from './storeOptions';

export const SCENARIO_GROUPS: Record<string, ScenarioOptions> = {
  Phone: phoneOptions,
  Permissions: permissionOptions,
  Camera: cameraOptions,
  'Sensors and radios': sensorOptions,
  Controls: controlOptions,
  Sound: audioOptions,
  Store: storeOptions,
  Storage: storageOptions,
};

export type Scenario = ScenarioOf<
  typeof phoneOptions &
    typeof permissionOptions &
    typeof cameraOptions &
    typeof sensorOptions &
    typeof controlOptions &
    typeof audioOptions &
    typeof storeOptions &
    typeof storageOptions
>;

/** The simulated conditions, which fakes read on every call. */
export interface ScenarioStore {
  getScenario(): Scenario;
  updateScenario(changes: Partial<Scenario>): void;
  subscribe(listener: () => void): () => void;
}

export const DEFAULT_SCENARIO = Object.fromEntries(
  Object.values(SCENARIO_GROUPS)
    .flatMap(options => Object.entries(options))
    .map(([key, option]) => [key, option.values[0]]),
) as Scenario;

export function createScenarioStore(
  overrides: Partial<Scenario> = {},
): ScenarioStore {
  let scenario = {...DEFAULT_SCENARIO, ...overrides};
  const listeners = new Set<() => void>();
  return {
    getScenario: () => scenario,
    updateScenario(changes) {
      scenario = {...scenario, ...changes};
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
