import {screen} from '@testing-library/react-native';
import {resumeInspection} from '../../../../../../test/resumeInspection';
import {pressControl} from '../../../../../../test/userActions';

function openStep(scenario = {}) {
  return resumeInspection(
    {target: 'thisPhone', checks: {flashlight: 'pending'}},
    scenario,
  );
}

async function openLitStep() {
  const app = await openStep();
  await screen.findByText('Turn it off');
  return {...app, camera: app.services.camera};
}

describe('FlashlightStep', () => {
  it('turns the torch on by itself', async () => {
    const {camera} = await openLitStep();
    expect(camera.getActiveView().isTorchOn).toBe(true);
  });

  it('turns the torch off on request', async () => {
    const {camera} = await openLitStep();
    await pressControl('Turn it off');
    expect(camera.getActiveView().isTorchOn).toBe(false);
  });

  it('releases the camera after the answer', async () => {
    const {camera} = await openLitStep();
    await pressControl('Pass');
    expect(camera.getOpenHandleCount()).toBe(0);
  });

  it('releases the camera in the background', async () => {
    const {camera, setAppState} = await openLitStep();
    await setAppState('background');
    expect(camera.getOpenHandleCount()).toBe(0);
  });

  it('is unsupported on an Android phone without a torch', async () => {
    await openStep({phone: 'budgetAndroid', camera: 'noFlashlight'});
    expect(await screen.findByText('Result: Unsupported')).toBeOnTheScreen();
  });
});
