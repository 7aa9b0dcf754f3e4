// To explore further: WALK_SEEDS="$(seq 100 120)" WALK_STEP_COUNT=300 npx jest randomWalk
import {screen} from '@testing-library/react-native';
import {createSeededRandom} from '../../dev/fakes/seededRandom';
import {phoneOptions} from '../../dev/scenario/phoneOptions';
import {CHECKS} from '../../src/domain/inspection/checks';
import {getCheckResult} from '../../src/domain/inspection/progress';
import * as sessionModule from '../../src/services/inspections/inspectionSession';
import {
  readDraft,
  readInspectionIds,
} from '../../src/services/inspections/readRecord';
import {getScreenName, hasText} from '../driver/controls';
import {performRandomAction} from '../driver/randomActions';
import {muteWarnings} from '../muteWarnings';
import {resumeInspection} from '../resumeInspection';

const SEEDS = (process.env.WALK_SEEDS ?? '21 22 23 24')
  .split(/\s+/)
  .map(Number);
const STEP_COUNT = Number(process.env.WALK_STEP_COUNT ?? 100);
const WALK_TIMEOUT_MS = STEP_COUNT * 2000;

const DELETING_ACTION = /^tap (Discard and start|Delete )/;
const QUICK_CHECK_ENDING_ACTION = /^(relaunch|tap Leave and discard)/;

const createSession = jest.spyOn(sessionModule, 'createInspectionSession');
muteWarnings();

/** Starts in a draft whose checks are pending from a random index on. */
async function startWalk(seed) {
  const getRandom = createSeededRandom(seed);
  const phones = phoneOptions.phone.values;
  const pendingChecks = CHECKS.slice(Math.floor(getRandom() * CHECKS.length));
  const app = await resumeInspection(
    {
      target: getRandom() < 0.7 ? 'thisPhone' : 'anotherPhone',
      checks: Object.fromEntries(
        pendingChecks.map(({key}) => [key, 'pending']),
      ),
    },
    {phone: phones[seed % phones.length]},
  );
  return {app, getRandom};
}

async function readState({services: {database}}) {
  return {
    ...createSession.mock.results.at(-1).value.getState(),
    storedDraft: await readDraft(database),
    storedIds: await readInspectionIds(database),
  };
}

/**
 * A phone throws on these strings. RNTL 13.3's `unstable_validateStringsRenderedWithinText`
 * cannot replace this, because it throws a ReferenceError on the first render.
 */
function findStringsOutsideText(node) {
  if (typeof node === 'string') {
    return [node];
  }
  return node.type === 'Text'
    ? []
    : (node.children ?? []).flatMap(findStringsOutsideText);
}

/** Only a tap changes an answer, and nothing clears one. */
function expectAnswersKept(before, after, action) {
  if (!before || before.inspection.id !== after?.inspection.id) {
    return;
  }
  const changedKeys = CHECKS.map(({key}) => key).filter(
    key => getCheckResult(before, key) !== getCheckResult(after, key),
  );
  expect(changedKeys.length).toBeLessThanOrEqual(
    action.startsWith('tap') ? 1 : 0,
  );
  expect(changedKeys.map(key => getCheckResult(after, key))).not.toContain(
    'pending',
  );
}

function expectNoLoss(before, after, action) {
  expect(after.storedDraft).toEqual(after.draft);
  expectAnswersKept(before.draft, after.draft, action);
  expectAnswersKept(before.record, after.record, action);
  if (before.storedIds.some(id => !after.storedIds.includes(id))) {
    expect(action).toMatch(DELETING_ACTION);
  }
  if (before.record?.inspection.isQuick && !after.record) {
    expect(action).toMatch(QUICK_CHECK_ENDING_ACTION);
  }
}

it.each(SEEDS)(
  'has no crash and loses no answer on the walk with seed %i',
  async seed => {
    const logError = jest.spyOn(console, 'error').mockClear();
    const walk = await startWalk(seed);
    const history = [];
    let state = await readState(walk.app);

    try {
      while (history.length < STEP_COUNT) {
        const screenName = getScreenName();
        const action = await performRandomAction(walk);
        history.push(`${screenName}: ${action}`);
        expect(logError).not.toHaveBeenCalled();
        expect(hasText('Something went wrong')).toBe(false);
        expect(
          [screen.toJSON()].flat().flatMap(findStringsOutsideText),
        ).toEqual([]);
        const nextState = await readState(walk.app);
        expectNoLoss(state, nextState, action);
        state = nextState;
      }
    } catch (error) {
      throw new Error(`Failed after:\n${history.slice(-15).join('\n')}`, {
        cause: error,
      });
    }
  },
  WALK_TIMEOUT_MS,
);
