import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';
import type {Scenario} from '../../dev/scenario/scenario';
import {getCheck} from '../../src/domain/inspection/checks';
import type {
  CheckKey,
  InspectionRecord,
} from '../../src/domain/inspection/types';
import type {SetupChoices} from '../userActions';

export async function openApp(
  page: Page,
  scenario: Partial<Scenario> = {},
): Promise<void> {
  await page.goto(`/?${new URLSearchParams(scenario)}`);
  await page.waitForFunction(() => 'preview' in window);
}

/** Opens Home with `record` stored. */
export async function seedDraft(
  page: Page,
  record: InspectionRecord,
  scenario?: Partial<Scenario>,
): Promise<void> {
  await openApp(page, scenario);
  await page.getByRole('button', {name: 'New Inspection'}).waitFor();
  await page.evaluate(draft => window.preview.seedRecords([draft]), record);
  await openApp(page, scenario);
}

export async function updateScenario(
  page: Page,
  changes: Partial<Scenario>,
): Promise<void> {
  await page.evaluate(
    values => window.preview.scenarioStore.updateScenario(values),
    changes,
  );
}

/** Presses a control by its whole name, or by a pattern. The topmost match wins. */
export async function pressControl(
  page: Page,
  name: string | RegExp,
  role: 'button' | 'radio' = 'button',
): Promise<void> {
  await page.getByRole(role, {name, exact: true}).last().click();
}

/** Goes from Home through Setup to the IMEI check. */
export async function startInspection(
  page: Page,
  {isQuick, mode, phone = 'iPhone', title, price}: SetupChoices = {},
): Promise<void> {
  await pressControl(page, isQuick ? /^Quick Check/ : 'New Inspection');
  if (mode) {
    await pressControl(page, mode, 'radio');
  }
  if (phone !== 'This phone') {
    await pressControl(page, 'Another phone', 'radio');
    await pressControl(page, phone, 'radio');
  }
  if (title !== undefined) {
    await page.getByLabel('Title', {exact: true}).fill(title);
  }
  if (price !== undefined) {
    await page.getByLabel('Asking price').fill(price);
  }
  await pressControl(page, 'Start checks');
  await page.getByText('Check 1 of 6', {exact: true}).waitFor();
}

export async function openCheck(page: Page, key: CheckKey): Promise<void> {
  await pressControl(page, 'All checks');
  await pressControl(page, new RegExp(`^${getCheck(key).title},`));
}

export async function openVerdict(page: Page): Promise<void> {
  await pressControl(page, 'All checks');
  await pressControl(page, 'See verdict');
}

/** Returns one line for each serious or critical accessibility violation on the page. */
export async function findAccessibilityViolations(
  page: Page,
): Promise<string[]> {
  const {violations} = await new AxeBuilder({page}).setLegacyMode().analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(
        node =>
          `${id}: ${node.html.replace(/ class="[^"]*"/g, '').slice(0, 160)}`,
      ),
    );
}
