import {test} from '@playwright/test';
import {pressControl, seedDraft} from '../browser/pageActions';
import {buildInspection} from '../builders/buildInspection';
import {captureScreen} from './captureScreen';

const MICROPHONE_MS = 3100;
const STEP_MS = 16_500;

async function openStep(page, scenario = {}) {
  await page.clock.install();
  const record = buildInspection({
    target: 'thisPhone',
    checks: {audio: 'pending', connectivity: 'pending'},
  });
  await seedDraft(page, record, scenario);
  await pressControl(page, /^Continue “/);
  await page.getByText('Test 14 of 15', {exact: true}).waitFor();
}

/** Runs the page's clock in short steps, so that React commits in between. */
async function advanceClock(page, durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 500) {
    await page.clock.runFor(Math.min(500, durationMs - elapsedMs));
  }
}

async function runStep(page, scenario, durationMs) {
  await openStep(page, scenario);
  await pressControl(page, 'Start');
  await advanceClock(page, durationMs);
}

test('before Start', async ({page}) => {
  await openStep(page);
  await captureScreen(page, 'audio-ready');
});

test('microphone blocked', async ({page}) => {
  await openStep(page, {microphonePermission: 'blocked'});
  await captureScreen(page, 'audio-permission');
});

for (const [name, scenario, durationMs] of [
  ['pass', {}, STEP_MS],
  ['cafe', {room: 'cafe'}, STEP_MS],
  ['weak', {speaker: 'weak'}, STEP_MS],
  ['dead-speaker', {speaker: 'dead'}, STEP_MS],
  ['clipped', {speaker: 'clipping'}, STEP_MS],
  ['noisy', {room: 'loud'}, MICROPHONE_MS],
  ['blocked-microphone', {microphone: 'muffled'}, MICROPHONE_MS],
  ['low-volume', {volume: 'low'}, 0],
  ['headphones', {audioSession: 'headphones'}, 0],
  ['unavailable', {audioSession: 'startFailure'}, 0],
  ['interrupted', {audioSession: 'callInSweep'}, STEP_MS],
  ['missing-samples', {audioSession: 'droppedSamples'}, STEP_MS],
]) {
  test(name, async ({page}) => {
    await runStep(page, scenario, durationMs);
    await captureScreen(page, `audio-${name}`);
  });
}

test('a finding', async ({page}) => {
  await runStep(page, {speaker: 'muffled'}, STEP_MS);
  await captureScreen(page, 'audio-finding');
  await pressControl(page, 'No');
  await captureScreen(page, 'audio-finding-confirmed');
});

test('a dead microphone', async ({page}) => {
  await runStep(page, {microphone: 'dead'}, MICROPHONE_MS);
  await captureScreen(page, 'audio-dead-microphone');
  await pressControl(page, 'Check the speaker by ear');
  await advanceClock(page, 10_500);
  await captureScreen(page, 'audio-by-ear');
});

/** Empties every chunk after the first `chunkCount`, which holds the live state. */
async function holdRecording(page, chunkCount) {
  await page.evaluate(remainingCount => {
    const {audio} = window.preview.services;
    const {startRecording} = audio;
    audio.startRecording = listener =>
      startRecording({
        ...listener,
        onSamples: (samples, sampleRateHz) =>
          listener.onSamples(
            remainingCount-- > 0 ? samples : samples.subarray(0, 0),
            sampleRateHz,
          ),
      });
  }, chunkCount);
}

for (const [name, chunkCount] of [
  ['microphone', 24],
  ['speaker', 105],
]) {
  test(`the live ${name}`, async ({page}) => {
    await openStep(page);
    await holdRecording(page, chunkCount);
    await pressControl(page, 'Start');
    await advanceClock(page, 100 * chunkCount);
    await captureScreen(page, `audio-live-${name}`);
  });
}
