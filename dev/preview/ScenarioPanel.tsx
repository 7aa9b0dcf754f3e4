import React, {useSyncExternalStore} from 'react';
import {SCENARIO_GROUPS} from '../scenario/scenario';
import type {Scenario, ScenarioStore} from '../scenario/scenario';
import type {PreviewControls} from './previewControls';

const HARDWARE_BUTTONS = [
  {button: 'volumeUp', label: 'Volume up'},
  {button: 'volumeDown', label: 'Volume down'},
  {button: 'power', label: 'Power'},
] as const;

interface ScenarioPanelProps {
  scenarioStore: ScenarioStore;
  getControls: () => PreviewControls | undefined;
  onChangeOption: (key: string, value: string) => void;
  onRestart: () => void;
}

export function ScenarioPanel({
  scenarioStore,
  getControls,
  onChangeOption,
  onRestart,
}: ScenarioPanelProps): React.JSX.Element {
  const scenario = useSyncExternalStore(
    scenarioStore.subscribe,
    scenarioStore.getScenario,
  );
  return (
    <aside className="panel">
      <h1>Scenario</h1>
      <p>
        The simulated phone supplies raw input. The app’s own rules grade it.
      </p>
      <div className="actions">
        {HARDWARE_BUTTONS.map(({button, label}) => (
          <button
            key={button}
            onClick={() =>
              getControls()?.services.deviceControls.pressButton(button)
            }>
            {label}
          </button>
        ))}
        <button onClick={() => getControls()?.setIsBackground(true)}>
          To background
        </button>
        <button onClick={() => getControls()?.setIsBackground(false)}>
          To foreground
        </button>
        <button onClick={onRestart}>Restart app</button>
      </div>
      <div className="groups">
        {Object.entries(SCENARIO_GROUPS).map(([title, options]) => (
          <fieldset key={title}>
            <legend>{title}</legend>
            {Object.entries(options).map(([key, {label, values}]) => (
              <label key={key}>
                {label}
                <select
                  value={scenario[key as keyof Scenario]}
                  onChange={event => onChangeOption(key, event.target.value)}>
                  {values.map(value => (
                    <option key={value}>{value}</option>
                  ))}
                </select>
              </label>
            ))}
          </fieldset>
        ))}
      </div>
    </aside>
  );
}
