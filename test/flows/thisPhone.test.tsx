import {phoneOptions} from '../../dev/scenario/phoneOptions';
import {readDraft} from '../../src/services/inspections/readRecord';
import {hasText} from '../driver/controls';
import {createDriver} from '../driver/createDriver';
import {buildPermissionScenario, getOpenHandles} from '../driver/deviceState';
import {runInspection} from '../driver/runInspection';
import {typeImeis} from '../identityActions';
import {renderApp} from '../renderApp';

const IMEI = '490154203237518';
const WHOLE_RUN_TIMEOUT_MS = 240_000;
jest.setTimeout(WHOLE_RUN_TIMEOUT_MS);

it.each(phoneOptions.phone.values)(
  'gives Buy for a healthy %s and releases its hardware',
  async phone => {
    const {services} = await renderApp({
      scenario: {phone, ...buildPermissionScenario('notAsked')},
    });

    await runInspection(services);

    expect(hasText('Buy')).toBe(true);
    await createDriver().tapControl('Save report');
    expect(getOpenHandles(services)).toEqual({});
  },
);

async function typeImei({tapControl}) {
  await typeImeis(IMEI, IMEI);
  await tapControl('Confirm');
}

async function skipRefusedTest({tapControl}) {
  expect(hasText(/ access is off$/)).toBe(true);
  await tapControl('Skip');
}

async function acceptUnverifiedRadios({waitUntil, tapControl}) {
  await waitUntil(() => hasText('Result: Not verified'));
  await tapControl('Continue');
}

it.each(['iphonePro', 'pixel'])(
  'reports no hardware fault on an offline %s with every permission refused',
  async phone => {
    const {services} = await renderApp({
      scenario: {
        phone,
        network: 'offline',
        permissionDialog: 'refuse',
        ...buildPermissionScenario('notAsked'),
      },
    });

    await runInspection(services, {
      imei: typeImei,
      frontCamera: skipRefusedTest,
      wideCamera: skipRefusedTest,
      ultrawideCamera: skipRefusedTest,
      telephotoCamera: skipRefusedTest,
      flashlight: skipRefusedTest,
      gps: skipRefusedTest,
      audio: skipRefusedTest,
      connectivity: acceptUnverifiedRadios,
    });

    const {inspection, testResults} = await readDraft(services.database);
    expect(new Set(testResults.map(({result}) => result))).toEqual(
      new Set(['pass', 'skipped']),
    );
    expect(inspection.suggestedDiscountPct).toBe(0);
    expect(hasText('Incomplete')).toBe(true);
  },
);
