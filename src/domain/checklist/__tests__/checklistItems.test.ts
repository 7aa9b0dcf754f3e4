import {buildInspection} from '../../../../test/builders/buildInspection';
import {getOpenCriticalItems} from '../checklistItems';

function getOpenKeys(options) {
  return getOpenCriticalItems(buildInspection(options)).map(item => item.key);
}

describe('getOpenCriticalItems', () => {
  it('returns skipped and unanswered critical items', () => {
    const checklistAnswers = [
      {key: 'listingMatch', result: 'pass'},
      {key: 'deviceManagement', result: 'fail'},
      {key: 'imeiBlacklist', result: 'skipped'},
    ];
    expect(getOpenKeys({checklistAnswers})).toEqual([
      'imeiBlacklist',
      'eraseAndActivate',
    ]);
  });

  it('omits the erase on the phone that runs the app', () => {
    expect(getOpenKeys({target: 'thisPhone'})).not.toContain(
      'eraseAndActivate',
    );
  });
});
