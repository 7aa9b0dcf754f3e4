import {buildInspection} from '../../../../test/builders/buildInspection';
import {CHECKLIST_ITEMS} from '../../checklist/checklistItems';
import {calculateVerdict} from '..';

function calculateOutcome(checklistAnswers, options = {}) {
  const record = buildInspection({...options, checklistAnswers});
  return calculateVerdict({...record, mode: record.inspection.mode});
}

const ONE_MINOR_FINDING = {checks: {gps: 'warn'}};

describe('checklist answers', () => {
  it.each([
    'listingMatch',
    'deviceManagement',
    'imeiBlacklist',
    'eraseAndActivate',
  ])('turn an all-pass inspection red when %s fails', key => {
    expect(calculateOutcome([{key, result: 'fail'}]).verdict).toBe('red');
  });

  describe.each([
    ['voiceCall', 'fail'],
    ['wiredCharging', 'fail'],
    ['physicalCondition', 'fail'],
    ['listingMatch', 'warn'],
  ])('with %s answered %s', (key, result) => {
    it('stay green without another finding', () => {
      expect(calculateOutcome([{key, result}]).verdict).toBe('green');
    });

    it('give yellow with another minor finding', () => {
      expect(calculateOutcome([{key, result}], ONE_MINOR_FINDING)).toEqual({
        verdict: 'yellow',
        suggestedDiscountPct: 10,
      });
    });
  });

  it('do not count a missing proof of purchase', () => {
    const answers = [{key: 'proofOfPurchase', result: 'fail'}];
    expect(calculateOutcome(answers, ONE_MINOR_FINDING).verdict).toBe('green');
  });

  it.each(['pass', 'skipped'])('change nothing when all are %s', result => {
    const answers = CHECKLIST_ITEMS.map(({key}) => ({key, result}));
    expect(calculateOutcome(answers, ONE_MINOR_FINDING).verdict).toBe('green');
  });

  it('do not supply the evidence that green needs', () => {
    const answers = CHECKLIST_ITEMS.map(({key}) => ({key, result: 'pass'}));
    expect(
      calculateOutcome(answers, {defaultResult: 'skipped'}).verdict,
    ).toBeNull();
  });
});
