import {resumeInspection} from '../../../../../../test/resumeInspection';

/** Opens `testKey` on this phone, after a motion test with `gyroscopeResult`. */
export function openSensorStep(
  testKey,
  scenario = {},
  gyroscopeResult = 'pass',
) {
  const components = [
    {key: 'gyroscope', result: gyroscopeResult, measurement: null, unit: null},
  ];
  return resumeInspection(
    {
      target: 'thisPhone',
      checks: {motionSensors: {components}, [testKey]: 'pending'},
    },
    scenario,
  );
}
