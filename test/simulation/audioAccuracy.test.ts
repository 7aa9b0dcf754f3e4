import {CASE_CLASSES} from './audioCases';

/** docs/audio.md gives the values behind its figures. */
const CASE_COUNT = Number(process.env.AUDIO_CASE_COUNT ?? 1);
const FIRST_SEED = Number(process.env.AUDIO_FIRST_SEED ?? 1);
const SEEDS_PER_CLASS = 1000;

CASE_CLASSES.forEach(({name, acceptedResults, gradeCase}, classIndex) => {
  const seeds = Array.from(
    {length: CASE_COUNT},
    (_, index) => FIRST_SEED + SEEDS_PER_CLASS * classIndex + index,
  );
  it.each(seeds)(`${name}, seed %d`, seed => {
    expect(acceptedResults).toContain(gradeCase(seed));
  });
});
