import {act, screen} from '@testing-library/react-native';
import {getLabel} from '../../../../../../test/driver/controls';
import {resumeInspection} from '../../../../../../test/resumeInspection';
import {pressControl} from '../../../../../../test/userActions';

const MICROPHONE_MS = 3000;
const SPEAKER_MS = 11_500;
const MICROPHONE_PILL = /^Microphone \+\d+ dB$/;

function openAudioStep(scenario = {}) {
  return resumeInspection(
    {target: 'thisPhone', checks: {audio: 'pending'}},
    scenario,
  );
}

/** Renders once for each recording, not for each of its 100 ms chunks. */
async function advanceRecordings(durationMs) {
  const firstPartMs = Math.min(durationMs, MICROPHONE_MS);
  await act(() => jest.advanceTimersByTimeAsync(firstPartMs));
  await act(() => jest.advanceTimersByTimeAsync(durationMs - firstPartMs));
}

async function runAudioStep(scenario, durationMs = MICROPHONE_MS + SPEAKER_MS) {
  const app = await openAudioStep(scenario);
  await pressControl('Start');
  await advanceRecordings(durationMs);
  return app;
}

describe('before the sound', () => {
  it('says that it is loud and waits for Start, even after Retry', async () => {
    const {services} = await openAudioStep();

    await pressControl('Retry');

    expect(screen.getByText('This test is loud')).toBeOnTheScreen();
    expect(services.audio.getOpenHandleCount()).toBe(0);
  });

  it.each([
    [{volume: 'low'}, 'Turn the volume up'],
    [{audioSession: 'headphones'}, 'Disconnect headphones'],
  ])('stops at once on %j', async (scenario, instruction) => {
    await runAudioStep(scenario, 0);

    expect(screen.getByText(instruction)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Retry'})).toBeEnabled();
  });

  it('offers Open Settings and Skip when the microphone is blocked', async () => {
    await openAudioStep({microphonePermission: 'blocked'});

    expect(
      await screen.findByRole('button', {name: 'Open Settings'}),
    ).toBeEnabled();
    expect(screen.getByRole('button', {name: 'Skip'})).toBeEnabled();
  });

  it('leads with Skip, not Pass and Fail, without the permission', async () => {
    await openAudioStep({microphonePermission: 'blocked'});
    await screen.findByRole('button', {name: 'Open Settings'});

    expect(
      screen
        .getAllByText(/^(Skip|Fail|Pass)$/)
        .map(text => text.props.children),
    ).toEqual(['Skip', 'Fail', 'Pass']);
  });
});

describe('measuring', () => {
  it('cues the user after half a second of room noise', async () => {
    await runAudioStep({}, 400);
    expect(screen.getByText('Quiet for a moment')).toBeOnTheScreen();

    await advanceRecordings(100);
    expect(screen.getByText('Now speak or tap')).toBeOnTheScreen();
  });

  it('fills the chart while the sweep plays', async () => {
    await runAudioStep({}, MICROPHONE_MS + 7000);

    expect(screen.getByLabelText(/of 7 bands/)).toBeOnTheScreen();
  });

  it('passes a healthy phone in a café and shows both levels in the verdict', async () => {
    await runAudioStep({room: 'cafe'});
    await pressControl('Pass');
    await pressControl(/^All 21 checks/);

    expect(screen.getByText(/Microphone: Pass, \+?\d+\sdB/)).toBeOnTheScreen();
    expect(screen.getByText(/Speaker: Pass, \+?\d+\sdB/)).toBeOnTheScreen();
  });

  it.each([
    ['weak', 'Result: Warn'],
    ['dead', 'Result: Fail'],
    ['clipping', 'Too loud to measure, retry at a lower volume.'],
    ['muffled', 'The speaker’s high notes are muffled.'],
    ['rattling', 'The speaker rattles on low notes.'],
  ])('reports a %s speaker', async (speaker, text) => {
    await runAudioStep({speaker});

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('does not call the sound clean when a café could mask a rattle', async () => {
    await runAudioStep({room: 'cafe'});

    expect(screen.getByText(/could hide a faint rattle/)).toBeOnTheScreen();
    expect(screen.queryByText('Clean')).toBeNull();
  });

  it('puts No where Fail was, and Yes where Pass was', async () => {
    await runAudioStep({speaker: 'distorted'});

    const answers = screen.getAllByRole('button', {name: /^(Yes|No)$/});

    expect(answers.map(getLabel)).toEqual(['No', 'Yes']);
  });

  it('asks about a finding, and proposes Warn after No', async () => {
    await runAudioStep({speaker: 'distorted'});
    expect(screen.getByText('Did it sound clean?')).toBeOnTheScreen();

    await pressControl('No');

    expect(screen.getByText('Result: Warn')).toBeOnTheScreen();
    expect(screen.getByText(/sound is distorted/)).toBeOnTheScreen();
  });
});

describe('with a dead microphone', () => {
  it('leaves the speaker Not verified and plays nothing', async () => {
    const {services} = await runAudioStep({microphone: 'dead'}, 5000);

    expect(screen.getByText('Result: Fail')).toBeOnTheScreen();
    expect(screen.getByText('Speaker: Not verified')).toBeOnTheScreen();
    expect(services.audio.getPlayedSweepCount()).toBe(0);
  });

  it('lets the user judge the speaker by ear', async () => {
    await runAudioStep({microphone: 'dead'}, MICROPHONE_MS);

    await pressControl('Check the speaker by ear');
    await advanceRecordings(10_000);
    await pressControl('Yes');

    expect(screen.getByText('Speaker: Pass')).toBeOnTheScreen();
    expect(screen.getByText('Result: Fail')).toBeOnTheScreen();
  });
});

describe('stopping in mid-sweep', () => {
  it('repeats only the speaker after a call', async () => {
    const app = await runAudioStep({audioSession: 'callInSweep'}, 9500);
    expect(screen.getByText('The test was interrupted')).toBeOnTheScreen();

    await app.updateScenario({audioSession: 'healthy'});
    await pressControl('Retry');
    await advanceRecordings(SPEAKER_MS);

    expect(screen.getByText('Result: Pass')).toBeOnTheScreen();
  });

  it('releases the session in the background and keeps the microphone', async () => {
    const app = await runAudioStep({}, MICROPHONE_MS + 2000);

    await app.setAppState('background');
    await app.setAppState('active');

    expect(app.services.audio.getOpenHandleCount()).toBe(0);
    expect(screen.getByText(MICROPHONE_PILL)).toBeOnTheScreen();
  });

  it('holds one session after Retry', async () => {
    const {services} = await runAudioStep({}, MICROPHONE_MS + 2000);

    await pressControl('Retry');

    expect(services.audio.getOpenHandleCount()).toBe(1);
  });

  it('releases the session when the user leaves', async () => {
    const {services} = await runAudioStep({}, MICROPHONE_MS + 2000);

    await pressControl('Back');

    expect(services.audio.getOpenHandleCount()).toBe(0);
  });
});
