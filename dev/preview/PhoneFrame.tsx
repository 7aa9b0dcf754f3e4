import React, {useRef, useState} from 'react';
import type {Scenario, ScenarioStore} from '../scenario/scenario';
import type {PreviewControls} from './previewControls';
import {ScenarioPanel} from './ScenarioPanel';

/** Options that the app reads once, so changing one restarts it. */
const LAUNCH_OPTIONS: readonly string[] = [
  'phone',
  'locale',
  'savedData',
  'databaseFile',
] satisfies (keyof Scenario)[];

/** The wide layout. An iframe gives the app a phone-sized window, which its sheets fill. */
export function PhoneFrame({
  scenarioStore,
}: {
  scenarioStore: ScenarioStore;
}): React.JSX.Element {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [launch, setLaunch] = useState({count: 0, url: location.href});

  function getControls(): PreviewControls | undefined {
    return frameRef.current?.contentWindow?.preview;
  }

  function restartApp(): void {
    setLaunch({count: launch.count + 1, url: location.href});
  }

  function changeOption(key: string, value: string): void {
    // The fakes change options too, for example after a purchase or a permission prompt.
    const phoneStore = getControls()?.scenarioStore;
    scenarioStore.updateScenario({...phoneStore?.getScenario(), [key]: value});
    phoneStore?.updateScenario({[key]: value});
    if (LAUNCH_OPTIONS.includes(key)) {
      restartApp();
    }
  }

  return (
    <div className="workbench">
      <div className="phone">
        <iframe
          key={launch.count}
          ref={frameRef}
          src={launch.url}
          title="OnceOver"
        />
      </div>
      <ScenarioPanel
        scenarioStore={scenarioStore}
        getControls={getControls}
        onChangeOption={changeOption}
        onRestart={restartApp}
      />
    </div>
  );
}
