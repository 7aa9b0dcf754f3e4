const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Returns a Lehmer generator of values in [0, 1). `seed` is an integer above 0. */
export function createSeededRandom(seed: number): () => number {
  // Two initial steps decorrelate consecutive seeds.
  let state = (((seed * MULTIPLIER) % MODULUS) * MULTIPLIER) % MODULUS;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
