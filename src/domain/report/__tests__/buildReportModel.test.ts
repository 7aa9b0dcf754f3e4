import {buildInspection} from '../../../../test/builders/buildInspection';
import {buildReportModel} from '..';

function buildModel(options, locale = 'en-US') {
  return buildReportModel(buildInspection(options), locale);
}

function buildCheck(key, fields, options = {}) {
  const {checks} = buildModel({...options, checks: {[key]: fields}});
  return checks.find(check => check.key === key);
}

function buildConnectivity(result, componentResults) {
  const components = Object.entries(componentResults).map(
    ([key, componentResult]) => ({
      key,
      result: componentResult,
      measurement: null,
      unit: null,
    }),
  );
  return {connectivity: {result, components}};
}

const WORN_BATTERY = {battery: {result: 'warn', value: '76%'}};

describe('offer', () => {
  it.each([
    [420, '$399'],
    [399, '$379'],
    [99.99, '$94.99'],
    [0, null],
    [null, null],
  ])('for an asking price of %s is %s', (askingPrice, expected) => {
    expect(buildModel({askingPrice, checks: WORN_BATTERY}).offer.price).toBe(
      expected,
    );
  });

  it('is absent on red', () => {
    expect(
      buildModel({checks: {...WORN_BATTERY, imei: 'fail'}}).offer,
    ).toBeNull();
  });
});

describe('findings', () => {
  it('are ordered by severity', () => {
    const {findings} = buildModel({
      checks: {...WORN_BATTERY, gps: 'fail', biometrics: 'fail'},
    });
    expect(findings.map(finding => finding.title)).toEqual([
      'Biometrics',
      'Battery at 76%',
      'GPS',
    ]);
  });

  it('quote the measurement of a measured fault', () => {
    const magnetometer = {
      result: 'fail',
      source: 'measured',
      detail: 'The heading moved 4°.',
    };
    expect(buildModel({checks: {magnetometer}}).findings[0].caption).toBe(
      'The heading moved 4°.',
    );
  });

  it('name each failed component', () => {
    const checks = buildConnectivity('fail', {
      wifi: 'fail',
      bluetooth: 'fail',
      cellular: 'pass',
    });
    expect(buildModel({checks}).findings.map(finding => finding.title)).toEqual(
      ['Wi-Fi', 'Bluetooth'],
    );
  });

  it('list a missing proof of purchase without a discount', () => {
    const checklistAnswers = [{key: 'proofOfPurchase', result: 'fail'}];
    expect(
      buildModel({checks: WORN_BATTERY, checklistAnswers}).findings[1],
    ).toMatchObject({
      title: 'Proof of purchase',
      discountPct: 0,
    });
  });
});

describe('not verified', () => {
  it('lists skipped and pending checks, but no unsupported one', () => {
    const checks = {
      parts: 'skipped',
      gps: 'pending',
      telephotoCamera: 'unsupported',
    };
    expect(buildModel({checks}).notVerified.map(gap => gap.key)).toEqual([
      'parts',
      'gps',
    ]);
  });

  it('names the skipped component of a partly verified step', () => {
    const checks = buildConnectivity('skipped', {
      wifi: 'pass',
      bluetooth: 'skipped',
    });
    expect(buildModel({checks}).notVerified[0].caption).toBe(
      'Bluetooth skipped',
    );
  });

  it('lists the skipped component of a failed step', () => {
    const checks = buildConnectivity('fail', {
      wifi: 'fail',
      bluetooth: 'skipped',
    });
    expect(buildModel({checks}).notVerified[0].title).toBe('Bluetooth');
  });
});

describe('checks', () => {
  it('cover all 21 checks', () => {
    expect(buildModel({}).checks).toHaveLength(21);
  });

  it('give the reading, threshold and source of a measurement', () => {
    const fields = {measurement: 12.34, unit: 'm', source: 'measured'};
    expect(buildCheck('gps', fields, {target: 'thisPhone'})).toMatchObject({
      reading: '12.3 m',
      threshold: expect.stringContaining('100 m'),
      source: 'Measured',
    });
  });

  it('quote no numeric threshold for a guided test', () => {
    expect(buildCheck('gps', 'pass').threshold).not.toMatch(/\d/);
  });

  it('show both results when the user overruled a measurement', () => {
    expect(
      buildCheck('gps', {result: 'pass', measuredResult: 'fail'}),
    ).toMatchObject({
      resultLabel: 'Pass',
      source: 'Measured as Fail, changed to Pass by the user',
    });
  });

  it('word an inconclusive warning as not confirmed', () => {
    const fields = {
      result: 'warn',
      isInconclusive: true,
      detail: 'No fix indoors.',
    };
    expect(buildCheck('gps', fields).detail).toBe(
      'Could not be confirmed. No fix indoors.',
    );
  });

  it('tally pending checks as not verified', () => {
    const {tallies} = buildModel({
      checks: {gps: 'pending', haptics: 'skipped', buttons: 'warn'},
    });
    expect(tallies.map(tally => tally.label)).toEqual([
      '18 passed',
      '1 warning',
      '2 not verified',
    ]);
  });
});

describe('details', () => {
  it('describe the detected phone and the method', () => {
    const device = {
      model: 'iPhone 13 Pro',
      modelId: 'iPhone14,2',
      os: 'iOS 18.2',
      storageGb: 1024,
    };
    expect(buildModel({target: 'thisPhone', device}).details).toEqual(
      expect.arrayContaining([
        {label: 'Phone', value: 'iPhone 13 Pro'},
        {label: 'Storage', value: '1 TB'},
        {label: 'IMEI', value: '49 015420 323751 8'},
        {label: 'Method', value: 'App run on this phone'},
      ]),
    );
  });

  it.each([
    ['2027-01-10T14:08:40.000Z', '8 min 40 s'],
    ['2027-01-11T09:00:00.000Z', null],
  ])('give the duration up to %s as %s', (completedAt, expected) => {
    expect(buildModel({completedAt}).duration).toBe(expected);
  });
});

describe('checklist', () => {
  it('shows an unanswered item as still to do', () => {
    expect(buildModel({}).checklist.items[0].resultLabel).toBe('To do');
  });

  it("takes the owner's title in own mode", () => {
    expect(buildModel({mode: 'own'}).checklist.title).toBe('Before you sell');
  });
});
