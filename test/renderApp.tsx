import {act, render, screen} from '@testing-library/react-native';
import React from 'react';
import {AppState, BackHandler, Modal} from 'react-native';
import initSqlJs from 'sql.js';
import {App} from '../App';
import {createFakeServices} from '../dev/fakes/createFakeServices';
import type {FakeServices} from '../dev/fakes/createFakeServices';
import {createMemoryDisk} from '../dev/fakes/fakeDisk';
import type {FakeDisk} from '../dev/fakes/fakeDisk';
import {seedSavedData} from '../dev/fakes/seedSavedData';
import {createScenarioStore} from '../dev/scenario/scenario';
import type {Scenario, ScenarioStore} from '../dev/scenario/scenario';
import {advanceTime} from './userActions';

export const TEST_START_TIME = new Date('2027-01-10T14:00:00.000Z');

interface RenderOptions {
  scenario?: Partial<Scenario>;
  disk?: FakeDisk;
  /** Runs before the first render, to store data or to adjust a fake. */
  prepare?: (services: FakeServices) => Promise<unknown> | unknown;
}

export interface RenderedApp {
  services: FakeServices;
  scenarioStore: ScenarioStore;
  disk: FakeDisk;
  updateScenario(changes: Partial<Scenario>): Promise<void>;
  setAppState(state: 'active' | 'inactive' | 'background'): Promise<void>;
  pressAndroidBack(): Promise<void>;
  /** Counts the AppState and BackHandler listeners. */
  countSystemListeners(): number;
  /** Terminates the app and launches it again on the same disk. */
  relaunch(scenarioChanges?: Partial<Scenario>): Promise<RenderedApp>;
}

let sqlJs: initSqlJs.SqlJsStatic;

beforeAll(async () => {
  sqlJs = await initSqlJs();
});

beforeEach(() =>
  jest.useFakeTimers({
    now: TEST_START_TIME,
    doNotFake: ['nextTick', 'queueMicrotask'],
  }),
);

/** Replaces `emitter.addEventListener` and returns the live list of its listeners. */
function captureListeners(emitter) {
  const listeners = [];
  emitter.addEventListener = (_type, listener) => {
    listeners.push(listener);
    return {remove: () => listeners.splice(listeners.indexOf(listener), 1)};
  };
  return listeners;
}

/** Renders the whole app on the fakes, under fake timers, and waits for its first screen. */
export async function renderApp({
  scenario,
  disk = createMemoryDisk(),
  prepare,
}: RenderOptions = {}): Promise<RenderedApp> {
  const scenarioStore = createScenarioStore(scenario);
  const services = createFakeServices(scenarioStore, disk, sqlJs);
  const appStateListeners = captureListeners(AppState);
  const backListeners = captureListeners(BackHandler);
  AppState.currentState = 'active';

  await seedSavedData(scenarioStore.getScenario().savedData, services);
  await prepare?.(services);
  render(<App services={services} />);
  await advanceTime(0);

  return {
    services,
    scenarioStore,
    disk,
    updateScenario: changes =>
      act(async () => scenarioStore.updateScenario(changes)),
    setAppState: state =>
      act(async () => {
        AppState.currentState = state;
        [...appStateListeners].forEach(listener => listener(state));
      }),
    pressAndroidBack: () =>
      act(async () => {
        const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
        if (modal) {
          modal.props.onRequestClose();
        } else {
          [...backListeners].reverse().some(listener => listener());
        }
      }),
    countSystemListeners: () => appStateListeners.length + backListeners.length,
    relaunch(scenarioChanges) {
      screen.unmount();
      return renderApp({
        scenario: {
          ...scenarioStore.getScenario(),
          savedData: 'none',
          ...scenarioChanges,
        },
        disk,
      });
    },
  };
}
