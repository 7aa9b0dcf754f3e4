import type {Vector} from '../../../src/domain/sensors/types';

/** Returns the roll-pitch-yaw angles about x, y and z, in degrees. */
export type Movement = (elapsedMs: number) => Vector;

/** Rises smoothly from 0 at `startMs` to 1 after `durationMs`. */
function easeIn(elapsedMs: number, startMs: number, durationMs: number) {
  const fraction = Math.min(Math.max((elapsedMs - startMs) / durationMs, 0), 1);
  return (1 - Math.cos(Math.PI * fraction)) / 2;
}

/** Rises from 0 to 1 and returns to 0 within `durationMs`. */
function easeInAndOut(elapsedMs: number, startMs: number, durationMs: number) {
  const halfMs = durationMs / 2;
  return (
    easeIn(elapsedMs, startMs, halfMs) -
    easeIn(elapsedMs, startMs + halfMs, halfMs)
  );
}

function sampleSineWave(elapsedMs: number, frequencyHz: number) {
  return Math.sin((2 * Math.PI * frequencyHz * elapsedMs) / 1000);
}

export const holdStill: Movement = () => ({x: 0, y: 0, z: 0});

export const shake: Movement = elapsedMs => ({
  x: 12 * sampleSineWave(elapsedMs, 1.7),
  y: 12 * sampleSineWave(elapsedMs, 2.3),
  z: 8 * sampleSineWave(elapsedMs, 1.3),
});

/** Rests, then rotates about x, y and z in turn by `anglesDeg`. */
export function createRestThenRotation(anglesDeg: Vector): Movement {
  return elapsedMs => {
    const x = anglesDeg.x * easeInAndOut(elapsedMs, 1400, 1300);
    const y = anglesDeg.y * easeInAndOut(elapsedMs, 2500, 1300);
    const z = anglesDeg.z * easeIn(elapsedMs, 3600, 800);
    // A wrist never rotates about one axis alone.
    const crosstalk = 0.08;
    return {x: x + crosstalk * y, y, z: z + crosstalk * (x - y)};
  };
}

/** Turns about the vertical by `angleDeg`, tilting by up to `wobbleDeg`. */
export function createFlatTurn(angleDeg: number, wobbleDeg = 1.5): Movement {
  return elapsedMs => {
    const wobble = wobbleDeg * easeInAndOut(elapsedMs, 400, 3000);
    return {
      x: wobble * sampleSineWave(elapsedMs, 0.7),
      y: wobble * sampleSineWave(elapsedMs, 0.45),
      z: angleDeg * easeIn(elapsedMs, 400, 3000),
    };
  };
}
