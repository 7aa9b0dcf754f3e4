import React, {useEffect, useRef, useState} from 'react';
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

  // The fakes change options too, for example after a purchase or a permission prompt.
  useEffect(() => {
    function copyPhoneScenario({source, data}: MessageEvent): void {
      if (source === frameRef.current?.contentWindow && data.scenario) {
        scenarioStore.updateScenario(data.scenario);
      }
    }
    window.addEventListener('message', copyPhoneScenario);
    return () => window.removeEventListener('message', copyPhoneScenario);
  }, [scenarioStore]);

  function getControls(): PreviewControls | undefined {
    return frameRef.current?.contentWindow?.preview;
  }

  function restartApp(): void {
    setLaunch({count: launch.count + 1, url: location.href});
  }

  function changeOption(key: string, value: string): void {
    scenarioStore.updateScenario({[key]: value});
    const controls = getControls();
    controls?.scenarioStore.updateScenario({[key]: value});
    // An app that is still launching has no controls yet, and reads the option from its URL.
    if (!controls || LAUNCH_OPTIONS.includes(key)) {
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
