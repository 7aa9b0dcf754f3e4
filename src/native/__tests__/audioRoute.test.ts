import {isBuiltInRoute} from '../audioRoute';

const toDevice = (category, index) => ({id: `${index}`, name: '', category});

function buildIosDevices(input, output) {
  return {
    availableInputs: [input].map(toDevice),
    currentInputs: [input].map(toDevice),
    availableOutputs: [output].map(toDevice),
    currentOutputs: [output].map(toDevice),
  };
}

function buildAndroidDevices(...outputs) {
  // Types 18 and 24 are the telephony path and the speaker's safe-volume path.
  const builtInOutputs = [
    'Built-in Earpiece',
    'Built-in Speaker',
    'Other (18)',
    'Other (24)',
  ];
  return {
    availableInputs: ['Built-in Mic', 'Other (18)', 'Other (25)'].map(toDevice),
    availableOutputs: [...builtInOutputs, ...outputs].map(toDevice),
    currentInputs: [],
    currentOutputs: [],
  };
}

describe('isBuiltInRoute', () => {
  it.each([
    ['MicrophoneBuiltIn', 'Speaker', true],
    ['MicrophoneBuiltIn', 'Headphones', false],
    ['MicrophoneWired', 'Headphones', false],
    ['USBAudio', 'Speaker', false],
    ['MicrophoneBuiltIn', 'CarAudio', false],
  ])('on iOS with %s and %s, returns %s', (input, output, expected) => {
    expect(isBuiltInRoute(buildIosDevices(input, output))).toBe(expected);
  });

  it.each([
    [[], true],
    [['Bluetooth SCO'], true],
    [['Bluetooth SCO', 'Bluetooth A2DP'], false],
    [['Wired Headset'], false],
    [['Other (22)'], false],
    [['Other (26)'], false],
  ])('on Android with %j connected, returns %s', (outputs, expected) => {
    expect(isBuiltInRoute(buildAndroidDevices(...outputs))).toBe(expected);
  });
});
