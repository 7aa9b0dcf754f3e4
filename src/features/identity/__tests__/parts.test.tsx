import {screen} from '@testing-library/react-native';
import {SAMPLE_IMAGES} from '../../../../dev/samples/sampleImages';
import {
  chooseScreenshot,
  expectStoredResult,
} from '../../../../test/identityActions';
import {renderApp} from '../../../../test/renderApp';
import {
  openCheck,
  pressControl,
  startInspection,
} from '../../../../test/userActions';

let app;

beforeEach(async () => {
  app = await renderApp();
  await startInspection();
  await openCheck('parts');
});

it('passes an About page without a parts section only after confirmation', async () => {
  await chooseScreenshot(app, SAMPLE_IMAGES.noRepairs);
  expect(screen.getByText('No parts history in this image')).toBeOnTheScreen();
  await pressControl('No repairs listed');
  await expectStoredResult('Parts', 'Pass');
});

it('stores "This phone can\'t show it" as Not verified', async () => {
  await pressControl('This phone can’t show it');
  await expectStoredResult('Parts', 'Not verified');
});

it('offers no pass for an unreadable image', async () => {
  await chooseScreenshot(app, SAMPLE_IMAGES.blank);
  expect(screen.getByText('We couldn’t read this')).toBeOnTheScreen();
  expect(screen.queryByText('No repairs listed')).toBeNull();
});

it('warns about an unknown part that is added by hand', async () => {
  await pressControl('Add a listed part');
  await pressControl('Face ID', 'radio');
  await pressControl('Unknown part', 'radio');
  await pressControl('Save part');
  await pressControl('Confirm parts');
  await expectStoredResult('Parts', 'Warn');
});

describe('after reading an unknown display', () => {
  beforeEach(() => chooseScreenshot(app, SAMPLE_IMAGES.unknownParts));

  it('warns once the parts are confirmed', async () => {
    await pressControl('Confirm parts');
    await expectStoredResult('Parts', 'Warn');
  });

  it('passes after the status is corrected', async () => {
    await pressControl(/^Display, Unknown part/);
    await pressControl('Genuine', 'radio');
    await pressControl('Save part');
    await pressControl('Confirm parts');
    await expectStoredResult('Parts', 'Pass');
  });

  it('removes a misread part', async () => {
    await pressControl(/^Display, Unknown part/);
    await pressControl('Remove part');
    expect(screen.queryByText('Display')).toBeNull();
  });

  it('keeps the part when a second image has no parts section', async () => {
    await chooseScreenshot(app, SAMPLE_IMAGES.noRepairs);
    expect(screen.getByText('Unknown part')).toBeOnTheScreen();
  });
});
