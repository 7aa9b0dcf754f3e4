import {DEFAULT_SCENARIO, SCENARIO_GROUPS} from '../scenario/scenario';
import type {Scenario, ScenarioStore} from '../scenario/scenario';

/** Reads the options in the page's query string, ignoring unknown keys and values. */
export function readScenario(): Partial<Scenario> {
  const options = Object.assign({}, ...Object.values(SCENARIO_GROUPS));
  return Object.fromEntries(
    [...new URLSearchParams(location.search)].filter(([key, value]) =>
      options[key]?.values.includes(value),
    ),
  );
}

export function syncScenarioToUrl({
  getScenario,
  subscribe,
}: ScenarioStore): void {
  subscribe(() => {
    const changedOptions = Object.entries(getScenario()).filter(
      ([key, value]) => value !== DEFAULT_SCENARIO[key as keyof Scenario],
    );
    history.replaceState(null, '', `?${new URLSearchParams(changedOptions)}`);
  });
}
