import type {SensorKind, Vector} from '../../src/domain/sensors/types';
import type {
  MotionSensors,
  SensorObserver,
} from '../../src/services/device/motionSensors';
import {PHONE_PROFILES} from '../scenario/phoneProfiles';
import type {Scenario, ScenarioStore} from '../scenario/scenario';
import {
  createFlatTurn,
  createRestThenRotation,
  holdStill,
  shake,
} from './motion/movements';
import type {Movement} from './motion/movements';
import {simulateSensor} from './motion/simulateSensor';
import {createSeededRandom} from './seededRandom';

export interface FakeMotionSensors extends MotionSensors {
  getOpenHandleCount(): number;
}

const SAMPLE_INTERVAL_MS = 20;
const SEEDS = {accelerometer: 11, gyroscope: 12, magnetometer: 13};

/** iOS delivers raw values; Android calibrates them. */
const IOS_BIASES: Partial<Record<SensorKind, Vector>> = {
  gyroscope: {x: 0.02, y: -0.03, z: 0.01},
  magnetometer: {x: 142, y: -96, z: -310},
};

const restThenRotate = createRestThenRotation({x: 65, y: 65, z: 70});
const makeHalfTurn = createFlatTurn(180);

function getCondition(scenario: Scenario, kind: SensorKind) {
  const isFitted =
    scenario.phone !== 'budgetAndroid' || kind === 'accelerometer';
  return isFitted ? scenario[kind] : 'missing';
}

/** The simulated person infers the prompt from the sensors that are running. */
export function createFakeMotionSensors(
  scenarioStore: ScenarioStore,
): FakeMotionSensors {
  const subscriptions = new Set<{kind: SensorKind}>();

  const movePhone: Movement = elapsedMs => {
    const isCompassTest = [...subscriptions].some(
      ({kind}) => kind === 'magnetometer',
    );
    const movements = {
      followsPrompts: isCompassTest ? makeHalfTurn : restThenRotate,
      motionless: holdStill,
      shaking: shake,
    };
    return movements[scenarioStore.getScenario().handling](elapsedMs);
  };

  function startSensor(kind: SensorKind, observer: SensorObserver): () => void {
    const scenario = scenarioStore.getScenario();
    const condition = getCondition(scenario, kind);
    if (condition === 'silent') {
      return () => {};
    }
    if (condition === 'missing') {
      const timeout = setTimeout(observer.onUnavailable, 0);
      return () => clearTimeout(timeout);
    }
    const isIos = PHONE_PROFILES[scenario.phone].platform === 'ios';
    const readSensor = simulateSensor({
      kind,
      movement: movePhone,
      random: createSeededRandom(SEEDS[kind]),
      fault: condition,
      bias: isIos ? IOS_BIASES[kind] : undefined,
      initialHeadingDeg: 340,
    });
    const startedAtMs = Date.now();
    let elapsedMs = 0;
    // Hardware keeps sampling while JavaScript is busy, so late ticks catch up.
    const interval = setInterval(() => {
      while (elapsedMs + SAMPLE_INTERVAL_MS <= Date.now() - startedAtMs) {
        elapsedMs += SAMPLE_INTERVAL_MS;
        const timestampMs = startedAtMs + elapsedMs;
        observer.onSample({...readSensor(elapsedMs), timestampMs});
      }
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(interval);
  }

  return {
    subscribe(kind, observer) {
      const subscription = {kind};
      subscriptions.add(subscription);
      const stopSensor = startSensor(kind, observer);
      return () => {
        stopSensor();
        subscriptions.delete(subscription);
      };
    },
    getOpenHandleCount: () => subscriptions.size,
  };
}
