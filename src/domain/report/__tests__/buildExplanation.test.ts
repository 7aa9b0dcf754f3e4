import {buildInspection} from '../../../../test/builders/buildInspection';
import {buildReportModel} from '..';

function buildParagraphs(options) {
  return buildReportModel(buildInspection(options), 'en-US').verdict
    .explanation;
}

function buildText(options) {
  return buildParagraphs(options).join(' ');
}

describe('the last step on green', () => {
  it.each([
    [[], /the IMEI is looked up and the phone is erased\.$/],
    [['eraseAndActivate'], /pay only once the IMEI is looked up\.$/],
    [['imeiBlacklist'], /Pay only once the phone is erased/],
    [['imeiBlacklist', 'eraseAndActivate'], /keep a record of the sale\.$/],
  ])('follows the passed checklist items %j', (passedKeys, expectedText) => {
    const checklistAnswers = passedKeys.map(key => ({key, result: 'pass'}));
    expect(buildText({checklistAnswers})).toMatch(expectedText);
  });

  it('does not ask an owner to erase an erased phone', () => {
    const checklistAnswers = [{key: 'eraseAndActivate', result: 'pass'}];
    expect(buildText({mode: 'own', checklistAnswers})).not.toContain('erase');
  });
});

describe('the advice', () => {
  it.each([
    [{haptics: 'fail'}, 'repair the fault or'],
    [{haptics: 'fail', flashlight: 'fail'}, 'repair the faults or'],
  ])('agrees in number with %j', (checks, expectedText) => {
    expect(buildText({checks})).toContain(expectedText);
  });

  it.each(['buying', 'own'])(
    'does not treat less storage as repairable in %s mode',
    mode => {
      const checklistAnswers = [{key: 'listingMatch', result: 'warn'}];
      const text = buildText({mode, checklistAnswers});
      expect(text).toContain('storage');
      expect(text).not.toContain('fault');
    },
  );

  it('refers an owner with a carrier lock to the carrier', () => {
    expect(buildText({mode: 'own', checks: {carrierLock: 'fail'}})).toContain(
      'Ask your carrier to unlock the phone',
    );
  });

  it('does not say that an Unsure lock may be fine', () => {
    const checks = {activationLock: 'warn', findMy: 'warn'};
    expect(buildText({checks})).not.toContain('may be fine');
  });

  it('asks to confirm an Unsure carrier lock on green', () => {
    expect(buildText({checks: {carrierLock: 'warn'}})).toContain(
      'Confirm the carrier lock first',
    );
  });
});

describe('the consequences on red', () => {
  it('are one paragraph for each critical finding', () => {
    expect(
      buildParagraphs({
        checks: {deadPixels: 'fail'},
        checklistAnswers: [{key: 'deviceManagement', result: 'fail'}],
      }),
    ).toEqual([
      expect.stringMatching(/^A display fault/),
      expect.stringMatching(/^The company or lender.*No discount/),
    ]);
  });

  it("refer an owner to the holder of another person's account", () => {
    expect(
      buildText({mode: 'own', checks: {activationLock: 'fail'}}),
    ).toContain('Ask the account holder');
  });
});
