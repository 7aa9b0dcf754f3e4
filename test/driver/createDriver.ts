import {fireEvent} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import type {ReactTestInstance} from 'react-test-renderer';
import {advanceTime} from '../userActions';
import {findControl, getLabel, getScreenName, listControls} from './controls';
import type {LabelMatcher} from './controls';

const POLL_INTERVAL_MS = 100;
const WAIT_TIMEOUT_MS = 60_000;

export interface RunMetrics {
  tapCount: number;
  /** Simulated time until a measurement finished or a control became enabled, by screen. */
  waitMsByScreen: Record<string, number>;
  /** Further simulated time in which the double-tap guard ignored touches. */
  guardWaitMs: number;
  /** Simulated time in which the app waited for the user, such as to turn the phone. */
  userActionMs: number;
}

/** A user with no reaction time, whose taps and waits are counted in `metrics`. */
export interface Driver {
  metrics: RunMetrics;
  waitUntil(condition: () => unknown): Promise<void>;
  waitForUser(condition: () => unknown): Promise<void>;
  tapControl(matcher: LabelMatcher): Promise<void>;
}

function isIgnoringTouches(element: ReactTestInstance | null): boolean {
  return (
    element !== null &&
    ((element.type === 'View' &&
      StyleSheet.flatten(element.props.style)?.pointerEvents === 'none') ||
      isIgnoringTouches(element.parent))
  );
}

/** Advances the clock until `condition` holds, and returns the elapsed time. */
async function pollCondition(
  condition: () => unknown,
  description: string,
): Promise<number> {
  let elapsedMs = 0;
  while (!condition()) {
    if (elapsedMs >= WAIT_TIMEOUT_MS) {
      throw new Error(
        `Timeout on screen "${getScreenName()}" while waiting for ${description}. Controls: ${listControls().map(getLabel).join(' | ')}`,
      );
    }
    await advanceTime(POLL_INTERVAL_MS);
    elapsedMs += POLL_INTERVAL_MS;
  }
  return elapsedMs;
}

export function createDriver(): Driver {
  const metrics: RunMetrics = {
    tapCount: 0,
    waitMsByScreen: {},
    guardWaitMs: 0,
    userActionMs: 0,
  };

  async function waitUntil(condition, description = String(condition)) {
    const elapsedMs = await pollCondition(condition, description);
    if (elapsedMs > 0) {
      const name = getScreenName();
      metrics.waitMsByScreen[name] =
        (metrics.waitMsByScreen[name] ?? 0) + elapsedMs;
    }
  }

  async function waitForUser(condition) {
    metrics.userActionMs += await pollCondition(condition, String(condition));
  }

  async function tapControl(matcher) {
    await waitUntil(() => findControl(matcher), `control "${matcher}"`);
    metrics.guardWaitMs += await pollCondition(
      () => !isIgnoringTouches(findControl(matcher)),
      'the double-tap guard',
    );
    fireEvent.press(findControl(matcher));
    metrics.tapCount += 1;
    await advanceTime(0);
  }

  return {metrics, waitUntil, waitForUser, tapControl};
}
