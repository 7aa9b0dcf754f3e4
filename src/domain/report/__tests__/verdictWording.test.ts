import fc from 'fast-check';
import {buildInspection} from '../../../../test/builders/buildInspection';
import {CHECKLIST_ITEMS} from '../../checklist/checklistItems';
import {CHECKS} from '../../inspection/checks';
import {buildReportModel} from '..';

function buildModel(options) {
  return buildReportModel(buildInspection(options), 'en-US');
}

const WORN_BATTERY = {battery: {result: 'warn', value: '76%'}};
const INCONCLUSIVE = {result: 'warn', isInconclusive: true};

describe('red wording', () => {
  it('tells a buyer to walk away and why', () => {
    expect(
      buildModel({checks: {activationLock: 'fail'}}).verdict,
    ).toMatchObject({
      label: 'Walk Away',
      alert: 'Walk away now.',
      headline: 'This phone is still tied to someone else’s account.',
      explanation: [expect.stringContaining('no shop can remove the lock')],
    });
  });

  it('tells an owner what to fix, under the same label', () => {
    expect(
      buildModel({mode: 'own', checks: {deadPixels: 'fail'}}).verdict,
    ).toMatchObject({
      label: 'Walk Away',
      caption: 'What a buyer would be told',
      explanation: [expect.stringContaining('in your listing')],
    });
  });
});

describe('yellow wording', () => {
  it('names the findings', () => {
    expect(
      buildModel({checks: {...WORN_BATTERY, haptics: 'fail'}}).verdict,
    ).toMatchObject({
      alert: null,
      headline:
        'The locks are clear, but the battery is worn to 76% and the vibration is faulty.',
    });
  });

  it.each([
    ['activationLock', 'warn'],
    ['findMy', 'skipped'],
    ['carrierLock', 'pending'],
  ])('says not to pay yet when %s is %s', (key, result) => {
    const {verdict, nextChecks} = buildModel({
      checks: {...WORN_BATTERY, [key]: result},
    });
    expect(verdict.alert).toBe('Don’t pay yet.');
    expect(nextChecks.map(check => check.key)).toEqual([key]);
  });

  it('does not call an inconclusive warning a fault', () => {
    const {verdict} = buildModel({
      checks: {gps: INCONCLUSIVE, biometrics: INCONCLUSIVE},
    });
    expect(verdict.headline).toContain(
      'the GPS and face or fingerprint unlock could not be confirmed',
    );
    expect([verdict.headline, ...verdict.explanation].join(' ')).not.toMatch(
      /fault/,
    );
  });
});

describe('green wording', () => {
  it('names its one fault', () => {
    expect(
      buildModel({checks: {flashlight: 'fail'}}).verdict.headline,
    ).toContain('the flashlight is faulty');
  });

  it('names each unverified identity check and critical check', () => {
    const checks = {imei: 'skipped', biometrics: 'skipped', haptics: 'skipped'};
    expect(buildModel({checks}).verdict.headline).toContain(
      'Not verified: the IMEI match and face or fingerprint unlock.',
    );
  });
});

describe('incomplete wording', () => {
  it('names an Unsure lock as the check to repeat', () => {
    const {verdict, nextChecks} = buildModel({
      checks: {activationLock: 'warn'},
    });
    expect(verdict.headline).toBe('Activation Lock could not be confirmed.');
    expect(nextChecks.map(check => check.key)).toEqual(['activationLock']);
  });

  it('says how many further tests a verdict needs', () => {
    expect(
      buildModel({defaultResult: 'skipped'}).verdict.explanation[0],
    ).toContain('run at least 8 more tests');
  });
});

describe('negotiation lines', () => {
  it('state the findings and the offer', () => {
    expect(
      buildModel({checks: WORN_BATTERY}).negotiationLines.slice(0, 2),
    ).toEqual([
      'I checked the phone: the battery is worn to 76%.',
      'With that in mind, I can offer $399 instead of $420.',
    ]);
  });

  it('ask for a percentage without an asking price', () => {
    const {negotiationLines} = buildModel({
      checks: WORN_BATTERY,
      askingPrice: null,
    });
    expect(negotiationLines[1]).toContain('5% off');
  });

  it('make payment conditional on an unverified lock', () => {
    const {negotiationLines} = buildModel({
      checks: {...WORN_BATTERY, findMy: 'skipped'},
    });
    expect(negotiationLines[2]).toBe(
      'Before I pay, we need to check Find My together.',
    );
  });

  it('are absent for an owner', () => {
    expect(
      buildModel({checks: WORN_BATTERY, mode: 'own'}).negotiationLines,
    ).toEqual([]);
  });
});

describe('any combination of answers', () => {
  const result = fc.oneof(
    {weight: 8, arbitrary: fc.constant('pass')},
    {
      weight: 1,
      arbitrary: fc.constantFrom('warn', 'fail', 'skipped', 'pending'),
    },
  );
  const options = fc.record({
    mode: fc.constantFrom('buying', 'own'),
    checks: fc.record(Object.fromEntries(CHECKS.map(({key}) => [key, result]))),
    checklistAnswers: fc.subarray(
      CHECKLIST_ITEMS.map(({key}) => ({key, result: 'fail'})),
      {maxLength: 1},
    ),
  });

  function assertForAllModels(assertModel) {
    fc.assert(
      fc.property(options, value => assertModel(buildModel(value))),
      {seed: 1, numRuns: 400},
    );
  }

  it('gives whole sentences', () => {
    assertForAllModels(({verdict}) => {
      expect(verdict.explanation).not.toEqual([]);
      [verdict.headline, ...verdict.explanation].forEach(text => {
        expect(text).toMatch(/^[A-Z0-9].*\w\.$/);
        expect(text).not.toMatch(/undefined|null|false| {2}| [.,]|not stolen/);
      });
    });
  });

  it('gives finding discounts that add up to the offer', () => {
    assertForAllModels(({findings, offer}) => {
      const totalPct = findings.reduce(
        (sum, finding) => sum + finding.discountPct,
        0,
      );
      expect(totalPct).toBe(offer?.discountPct ?? 0);
    });
  });
});
