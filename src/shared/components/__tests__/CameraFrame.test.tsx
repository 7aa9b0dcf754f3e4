import {screen} from '@testing-library/react-native';
import {resumeInspection} from '../../../../test/resumeInspection';
import {pressControl} from '../../../../test/userActions';

async function openScanner() {
  const {services} = await resumeInspection(
    {checks: {imei: 'pending'}},
    {cameraScene: 'blank'},
  );
  await screen.findByRole('button', {name: 'Turn the light on'});
  return services.camera;
}

describe('CameraFrame', () => {
  it('starts on the wide lens and takes photos that are scaled down', async () => {
    const camera = await openScanner();
    expect(camera.getActiveView()).toMatchObject({
      zoom: 2,
      isTorchOn: false,
      photoResolution: 'reduced',
    });
  });

  it('turns the torch on', async () => {
    const camera = await openScanner();
    await pressControl('Turn the light on');
    expect(camera.getActiveView().isTorchOn).toBe(true);
  });

  it('zooms relative to the wide lens', async () => {
    const camera = await openScanner();
    await pressControl('Zoom, 1 times');
    expect(camera.getActiveView().zoom).toBe(4);
  });
});
