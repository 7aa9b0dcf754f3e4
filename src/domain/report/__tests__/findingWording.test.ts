import {buildInspection} from '../../../../test/builders/buildInspection';
import {buildReportModel} from '..';

function buildModel(options) {
  return buildReportModel(buildInspection(options), 'en-US');
}

function createUnknownParts(...names) {
  const parts = names.map(name => ({name, status: 'unknown'}));
  return {result: 'warn', details: {parts}};
}

const WORN_BATTERY = {result: 'warn', value: '76%'};
const INCONCLUSIVE = {result: 'warn', isInconclusive: true};

describe('the headline', () => {
  it('merges unconfirmed checks into one clause', () => {
    const checks = {magnetometer: INCONCLUSIVE, gps: INCONCLUSIVE};
    expect(buildModel({checks}).verdict.headline).toContain(
      'the compass and the GPS could not be confirmed.',
    );
  });

  it('merges unknown parts into one clause', () => {
    const checks = {parts: createUnknownParts('Display', 'Face ID')};
    expect(buildModel({checks}).verdict.headline).toContain(
      'the display and Face ID are not verified original parts.',
    );
  });

  it('names the component that caused a warning', () => {
    const components = [
      {key: 'wifi', result: 'pass', measurement: null, unit: null},
      {key: 'bluetooth', result: 'warn', measurement: null, unit: null},
    ];
    const checks = {connectivity: {...INCONCLUSIVE, components}};
    expect(buildModel({checks}).verdict.headline).toContain(
      'Bluetooth could not be confirmed.',
    );
  });

  it('describes a conclusive warning as a possible fault', () => {
    const checks = {ultrawideCamera: 'warn'};
    expect(buildModel({checks}).verdict.headline).toContain(
      'the ultrawide camera may be faulty.',
    );
  });

  it('describes a skipped essential test as not tested', () => {
    const checks = {findMy: 'warn', deadPixels: 'skipped'};
    expect(buildModel({checks}).verdict.headline).toBe(
      'Find My could not be confirmed. The display was not tested.',
    );
  });

  it('does not call the locks clear in own mode, where the owner stays signed in', () => {
    expect(buildModel({mode: 'own'}).verdict.headline).toBe(
      'No lock prevents a sale. No faults were found.',
    );
  });
});

describe('the first negotiation line', () => {
  it('separates a merged clause and counts the remaining findings', () => {
    const checks = {
      battery: WORN_BATTERY,
      parts: createUnknownParts('Display', 'Camera'),
      haptics: 'fail',
    };
    expect(buildModel({checks}).negotiationLines[0]).toBe(
      'I checked the phone: the battery is worn to 76%, and the display and the camera are not verified original parts. The report lists 1 more point.',
    );
  });
});
