import type {LocationProvider} from '../../src/services/device/locationProvider';
import type {ScenarioStore} from '../scenario/scenario';

export interface FakeLocationProvider extends LocationProvider {
  getOpenHandleCount(): number;
}

const FIX_INTERVAL_MS = 800;
const CACHED_FIX_AGE_MS = 10 * 60_000;

/** Successive accuracies; the last one repeats. */
const HEALTHY_ACCURACIES_METERS = [420, 14, 6];
const WEAK_ACCURACIES_METERS = [1414, 820, 540, 310];

export function createFakeLocationProvider(
  scenarioStore: ScenarioStore,
): FakeLocationProvider {
  const intervals = new Set<ReturnType<typeof setInterval>>();
  return {
    watchFixes({onFix, onDisabled}) {
      const cachedAtMs = Date.now() - CACHED_FIX_AGE_MS;
      let fixIndex = 0;
      const interval = setInterval(() => {
        const {gps} = scenarioStore.getScenario();
        if (gps === 'locationOff') {
          clearInterval(interval);
          onDisabled();
        } else if (gps !== 'noFix') {
          const accuracies =
            gps === 'weak' ? WEAK_ACCURACIES_METERS : HEALTHY_ACCURACIES_METERS;
          onFix({
            accuracyMeters:
              accuracies[Math.min(fixIndex++, accuracies.length - 1)],
            timestampMs: gps === 'cached' ? cachedAtMs : Date.now(),
            isMocked: gps === 'mocked',
          });
        }
      }, FIX_INTERVAL_MS);
      intervals.add(interval);
      return () => {
        clearInterval(interval);
        intervals.delete(interval);
      };
    },
    getOpenHandleCount: () => intervals.size,
  };
}
