import {buildInspection} from '../../../../test/builders/buildInspection';
import {calculateVerdict} from '..';

function calculateOutcome(checks) {
  return calculateVerdict({...buildInspection({checks}), mode: 'buying'});
}

function buildBattery(value, notices) {
  return {result: 'warn', value, details: {cycleCount: null, notices}};
}

function buildParts(statusByName, result = 'warn') {
  const parts = Object.entries(statusByName).map(([name, status]) => ({
    name,
    status,
  }));
  return {result, details: {parts}};
}

const GREEN = {verdict: 'green', suggestedDiscountPct: 0};
const ONE_FINDING = {verdict: 'yellow', suggestedDiscountPct: 5};
const TWO_FINDINGS = {verdict: 'yellow', suggestedDiscountPct: 10};

describe('battery', () => {
  it('gives yellow at 79%', () => {
    expect(calculateOutcome({battery: {result: 'warn', value: '79%'}})).toEqual(
      ONE_FINDING,
    );
  });

  it('passes at 80%', () => {
    expect(calculateOutcome({battery: {value: '80%'}})).toEqual(GREEN);
  });

  it('is judged by its capacity even when the result is pass', () => {
    expect(calculateOutcome({battery: {result: 'pass', value: '76%'}})).toEqual(
      ONE_FINDING,
    );
  });

  it('does not read an empty value as 0%', () => {
    expect(calculateOutcome({battery: {result: 'pass', value: ''}})).toEqual(
      GREEN,
    );
  });

  it('gives yellow for a service notice at any capacity', () => {
    expect(
      calculateOutcome({battery: buildBattery('95%', ['service'])}),
    ).toEqual(ONE_FINDING);
  });

  it('counts low capacity and a service notice once', () => {
    expect(
      calculateOutcome({battery: buildBattery('70%', ['service'])}),
    ).toEqual(ONE_FINDING);
  });

  it('counts an unknown-part notice at a high capacity', () => {
    expect(
      calculateOutcome({battery: buildBattery('100%', ['unknownPart'])}),
    ).toEqual(ONE_FINDING);
  });

  it('counts wear and an unknown-part notice separately', () => {
    expect(
      calculateOutcome({battery: buildBattery('70%', ['unknownPart'])}),
    ).toEqual(TWO_FINDINGS);
  });

  it('counts an unknown battery that both pages flag once', () => {
    const checks = {
      battery: buildBattery('100%', ['unknownPart']),
      parts: buildParts({Battery: 'unknown'}),
    };
    expect(calculateOutcome(checks)).toEqual(ONE_FINDING);
  });

  it('counts a warning without a cause as a minor finding', () => {
    expect(calculateOutcome({battery: 'warn', gps: 'warn'})).toEqual(
      TWO_FINDINGS,
    );
  });
});

describe('parts', () => {
  it.each(['warn', 'fail'])(
    'counts %s without details as one unknown part',
    result => {
      expect(calculateOutcome({parts: result})).toEqual(ONE_FINDING);
    },
  );

  it('counts each unknown and unverified part', () => {
    const parts = buildParts({
      Display: 'unknown',
      'Logic Board': 'unverified',
      Camera: 'genuine',
    });
    expect(calculateOutcome({parts})).toEqual(TWO_FINDINGS);
  });

  it('ignores genuine and used parts', () => {
    const parts = buildParts({Display: 'genuine', Battery: 'used'}, 'pass');
    expect(calculateOutcome({parts})).toEqual(GREEN);
  });
});
