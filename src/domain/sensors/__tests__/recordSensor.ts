import {simulateSensor} from '../../../../dev/fakes/motion/simulateSensor';
import {createSeededRandom} from '../../../../dev/fakes/seededRandom';

/** Records `durationMs` of a simulated sensor, every `intervalMs`. */
export function recordSensor({durationMs, intervalMs = 20, ...simulation}) {
  const readSensor = simulateSensor(simulation);
  const samples = Array.from({length: durationMs / intervalMs}, (_, index) => ({
    ...readSensor(index * intervalMs),
    timestampMs: 1_799_000_000_000 + index * intervalMs,
  }));
  return {status: 'streaming', samples};
}

/** Returns a vector whose components lie within ±`limit`. */
export function drawVector(random, limit) {
  const drawComponent = () => (2 * random() - 1) * limit;
  return {x: drawComponent(), y: drawComponent(), z: drawComponent()};
}

export const CASE_COUNT = 15;

/** Runs `simulate` once for each seed and counts the values that it returns. */
export function countOutcomes(simulate) {
  const counts = {};
  for (let seed = 1; seed <= CASE_COUNT; seed++) {
    const outcome = simulate(createSeededRandom(seed));
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
