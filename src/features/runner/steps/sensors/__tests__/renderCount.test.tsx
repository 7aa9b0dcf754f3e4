import {screen} from '@testing-library/react-native';
import {getAnimatedStyle} from 'react-native-reanimated';
import {advanceTime} from '../../../../../../test/userActions';
import {openSensorStep} from './openSensorStep';

let renderFrame;

beforeEach(() => {
  renderFrame = jest.spyOn(require('../../../StepFrame'), 'StepFrame');
});

afterEach(() => renderFrame.mockRestore());

describe('live sensor visuals', () => {
  it('moves the bubble between gradings without re-rendering the step', async () => {
    await openSensorStep('motionSensors');
    await advanceTime(1600);
    const renderCount = renderFrame.mock.calls.length;
    const transforms = new Set();
    for (let sampleIndex = 0; sampleIndex < 50; sampleIndex++) {
      await advanceTime(20);
      transforms.add(
        JSON.stringify(
          getAnimatedStyle(screen.getByTestId('bubble')).transform,
        ),
      );
    }

    expect(renderCount).toBeGreaterThan(0);
    expect(renderFrame).toHaveBeenCalledTimes(renderCount);
    expect(transforms.size).toBeGreaterThan(40);
  });

  it('advances the compass dial without re-rendering the step', async () => {
    await openSensorStep('magnetometer');
    await advanceTime(400);
    const renderCount = renderFrame.mock.calls.length;
    await advanceTime(1200);

    expect(renderFrame).toHaveBeenCalledTimes(renderCount);
    expect(screen.getByText(/^[1-9]\d°$/)).toBeOnTheScreen();
  });
});
