import {buildInspection} from '../../../../test/builders/buildInspection';
import {getIdentityCheck, getTestResult} from '../progress';
import {reduceInspection} from '../reducer';

const COMPLETE = {type: 'complete', completedAt: '2027-01-10T14:08:40.000Z'};

const FAIL_ACTIVATION_LOCK = {
  type: 'answerIdentityCheck',
  answer: {
    kind: 'activationLock',
    result: 'fail',
    value: '',
    sourceImagePath: null,
  },
};

function answerChecklistItem(result) {
  return {
    type: 'answerChecklistItem',
    answer: {key: 'deviceManagement', result},
  };
}

describe('reduceInspection', () => {
  it('stores an identity answer under the existing row ID', () => {
    const record = buildInspection();
    const nextRecord = reduceInspection(record, FAIL_ACTIVATION_LOCK);
    expect(getIdentityCheck(nextRecord, 'activationLock')).toMatchObject({
      id: getIdentityCheck(record, 'activationLock').id,
      result: 'fail',
    });
  });

  it('drops the optional fields of the previous test answer', () => {
    const record = buildInspection({
      checks: {gps: {result: 'warn', isInconclusive: true}},
    });
    const answer = {
      key: 'gps',
      result: 'pass',
      measurement: 8,
      unit: 'm',
      detail: '',
      attempts: 2,
    };
    const {id, inspectionId} = getTestResult(record, 'gps');
    const nextRecord = reduceInspection(record, {type: 'answerTest', answer});
    expect(getTestResult(nextRecord, 'gps')).toEqual({
      ...answer,
      id,
      inspectionId,
      step: 10,
    });
  });

  it('keeps one answer for each checklist item', () => {
    const actions = [answerChecklistItem('fail'), answerChecklistItem('pass')];
    expect(
      actions.reduce(reduceInspection, buildInspection()).checklistAnswers,
    ).toEqual([{key: 'deviceManagement', result: 'pass'}]);
  });

  it('gives a draft no verdict', () => {
    const {inspection} = reduceInspection(
      buildInspection(),
      FAIL_ACTIVATION_LOCK,
    );
    expect(inspection.verdict).toBeNull();
  });

  it('sets the status, time, verdict and discount on completion', () => {
    const record = buildInspection({checks: {battery: {value: '76%'}}});
    expect(reduceInspection(record, COMPLETE).inspection).toMatchObject({
      status: 'completed',
      completedAt: COMPLETE.completedAt,
      verdict: 'yellow',
      suggestedDiscountPct: 5,
    });
  });

  it('recalculates the verdict of a completed record', () => {
    const actions = [COMPLETE, answerChecklistItem('fail')];
    expect(
      actions.reduce(reduceInspection, buildInspection()).inspection.verdict,
    ).toBe('red');
  });

  it('does not mutate its input', () => {
    const record = buildInspection({status: 'completed'});
    reduceInspection(record, FAIL_ACTIVATION_LOCK);
    expect(record).toEqual(buildInspection({status: 'completed'}));
  });

  it('rejects an answer to a saved record', () => {
    const record = buildInspection({status: 'saved'});
    expect(() => reduceInspection(record, FAIL_ACTIVATION_LOCK)).toThrow(
      'is saved',
    );
  });
});
