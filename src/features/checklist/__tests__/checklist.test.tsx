import {screen} from '@testing-library/react-native';
import {advanceTime, pressControl} from '../../../../test/userActions';
import {resumeAtVerdict} from '../../../../test/verdictActions';

const THIS_PIXEL = {
  target: 'thisPhone',
  phoneFamily: 'pixel',
  device: {
    model: 'Pixel 8 Pro',
    modelId: 'husky',
    os: 'Android 16',
    storageGb: 128,
  },
};

async function openItem(title, options) {
  const app = await resumeAtVerdict(options);
  await pressControl(/^Before you/);
  await pressControl(new RegExp(`^${title},`));
  return app;
}

function queryButton(name) {
  return screen.queryByRole('button', {name});
}

describe('answering', () => {
  it('turns an all-pass inspection to Walk Away on device management', async () => {
    await openItem('Company or finance lock');
    await pressControl('No');
    expect(screen.getByRole('heading', {name: 'Walk Away'})).toBeOnTheScreen();
  });

  it('can be changed from a red verdict', async () => {
    await openItem('IMEI blacklist', {
      checklistAnswers: [{key: 'imeiBlacklist', result: 'fail'}],
    });
    await pressControl('Yes');
    await pressControl('Back');
    expect(screen.getByRole('heading', {name: 'Buy'})).toBeOnTheScreen();
  });

  it('keeps an earlier answer on Skip', async () => {
    await openItem('IMEI blacklist', {
      checklistAnswers: [{key: 'imeiBlacklist', result: 'fail'}],
    });
    await pressControl('Skip');
    await pressControl('Back');
    expect(screen.getByRole('heading', {name: 'Walk Away'})).toBeOnTheScreen();
  });

  it('continues with the next unanswered item', async () => {
    await openItem('Model and storage', {
      checklistAnswers: [{key: 'deviceManagement', result: 'pass'}],
    });
    await pressControl('Skip');
    expect(screen.getByText('Check 3 of 8')).toBeOnTheScreen();
  });

  it('records Warn for less storage than advertised', async () => {
    await openItem('Model and storage');
    await pressControl('Less storage than advertised');
    await pressControl('Back');
    expect(queryButton(/^Model and storage, .*, Warn$/)).toBeOnTheScreen();
  });

  it('survives a relaunch', async () => {
    const app = await openItem('Phone call');
    await pressControl('Yes');
    await app.relaunch();
    await pressControl(/^Continue/);
    expect(queryButton(/^Before you pay, 1 of 8 done/)).toBeOnTheScreen();
  });

  it('succeeds on Retry after a failed write', async () => {
    const app = await openItem('Phone call');
    await app.updateScenario({diskSpace: 'full'});
    await pressControl('Yes');
    await app.updateScenario({diskSpace: 'available'});
    await pressControl('Retry saving');
    expect(screen.getByText('Check 5 of 8')).toBeOnTheScreen();
  });

  it('is not offered for a saved report', async () => {
    await resumeAtVerdict();
    await pressControl('Save report');
    await pressControl(/^Before you pay/);
    await pressControl(/^Phone call,/);
    expect(queryButton('Yes')).toBeNull();
  });

  it('is labelled Not verified when a saved report lacks it', async () => {
    await resumeAtVerdict();
    await pressControl('Save report');
    await pressControl(/^Before you pay/);
    expect(queryButton(/^Phone call,.*Not verified$/)).toBeOnTheScreen();
  });
});

describe('guides', () => {
  it('address an owner in My phone mode', async () => {
    await openItem('Proof of purchase', {mode: 'own'});
    expect(
      screen.getByText('Do you have proof of purchase?'),
    ).toBeOnTheScreen();
  });

  it('follow the family of the inspected phone', async () => {
    await openItem('Erase and activate', {phoneFamily: 'samsung'});
    expect(screen.getByText('Factory data reset')).toBeOnTheScreen();
  });

  it('say that paused charging is no fault', async () => {
    await openItem('Cable charging');
    expect(screen.getByText(/paused by a charge limit/)).toBeOnTheScreen();
  });

  it('suggest Skip for an erase that is not due yet', async () => {
    await openItem('Erase and activate', {mode: 'own'});
    expect(
      screen.getByText(/Not erasing it yet\? Choose Skip/),
    ).toBeOnTheScreen();
  });

  it('show the IMEI as selectable text', async () => {
    await openItem('IMEI blacklist');
    expect(screen.getByText('490154203237518')).toHaveProp('selectable', true);
  });

  it('say how to find an IMEI that was not recorded', async () => {
    await openItem('IMEI blacklist', {checks: {imei: 'skipped'}});
    expect(screen.getByText(/^Dial \*#06#/)).toBeOnTheScreen();
  });
});

describe('on this phone', () => {
  it('shows the detected storage', async () => {
    await openItem('Model and storage', THIS_PIXEL);
    expect(screen.getByText('128 GB')).toBeOnTheScreen();
  });

  it('says that an iPhone running Android is a fake', async () => {
    await openItem('Model and storage', THIS_PIXEL);
    expect(
      screen.getByText(
        /runs Android\. If it is offered as an iPhone, it is a fake/,
      ),
    ).toBeOnTheScreen();
  });

  it('detects a cable live', async () => {
    const app = await openItem('Cable charging', THIS_PIXEL);
    expect(screen.getByText('Waiting for a cable')).toBeOnTheScreen();
    await app.updateScenario({cable: 'charging'});
    expect(screen.getByText('Charging detected')).toBeOnTheScreen();
  });

  it('stops observing the cable in the background', async () => {
    const app = await openItem('Cable charging', THIS_PIXEL);
    await app.setAppState('background');
    expect(app.services.deviceInfo.getOpenHandleCount()).toBe(0);
  });

  it('takes no answer for the erase', async () => {
    await openItem('Erase and activate', THIS_PIXEL);
    expect(queryButton('Yes')).toBeNull();
  });

  it('sends the PDF, with the checklist, before the erase', async () => {
    const checklistAnswers = [{key: 'wiredCharging', result: 'pass'}];
    const app = await openItem('Erase and activate', {
      ...THIS_PIXEL,
      checklistAnswers,
    });
    await pressControl('Send the PDF');
    await advanceTime(1000);
    expect(app.services.shareSheet.getRequests()[0].file.content).toContain(
      'Charges by cable',
    );
  });
});

describe('on another phone', () => {
  it("does not read this phone's charging state", async () => {
    const app = await openItem('Cable charging');
    expect(app.services.deviceInfo.getOpenHandleCount()).toBe(0);
  });
});
