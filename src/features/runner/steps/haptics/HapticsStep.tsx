import React from 'react';
import {Card} from '../../../../shared/components/Card';
import {Notice} from '../../../../shared/components/Notice';
import {WrappingRow} from '../../../../shared/components/WrappingRow';
import {useRunningRecord} from '../../../../shared/hooks/useRunningRecord';
import {StepFrame} from '../../StepFrame';
import {PatternTile} from './PatternTile';
import {TEST_PATTERNS} from './testPatterns';
import {useHapticPlayback} from './useHapticPlayback';
import {VibratingPhone} from './VibratingPhone';

const IPHONE_SETTINGS_PATH = 'Settings › Accessibility › Touch';
const ANDROID_SETTINGS_PATH = 'the phone’s sound settings';

/** No API reports whether the motor moved, so the user judges and nothing is proposed. */
export function HapticsStep(): React.JSX.Element {
  const {phoneFamily} = useRunningRecord().inspection;
  const {currentPattern, playCount, replayPattern} = useHapticPlayback();
  const settingsPath =
    phoneFamily === 'iphone' ? IPHONE_SETTINGS_PATH : ANDROID_SETTINGS_PATH;

  return (
    <StepFrame
      title="Can you feel these?"
      instruction="Each should feel clean, with no rattle or grinding. Tap one to play it again.">
      <Card>
        <VibratingPhone pattern={currentPattern} playCount={playCount} />
      </Card>
      <WrappingRow>
        {TEST_PATTERNS.map(pattern => (
          <PatternTile
            key={pattern.key}
            pattern={pattern}
            isCurrent={pattern === currentPattern}
            onPress={() => replayPattern(pattern)}
          />
        ))}
      </WrappingRow>
      <Notice
        message={`Felt nothing? Before you tap Fail, check that vibration is on in ${settingsPath}.`}
      />
    </StepFrame>
  );
}
