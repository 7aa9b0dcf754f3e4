import {
  gradeConnectivity,
  INITIAL_RADIO_OBSERVATIONS,
  reduceRadioObservations,
} from '../gradeConnectivity';

const changeRoute = connectionType => ({
  type: 'networkChanged',
  state: {connectionType, cellularGeneration: null},
});
const changeBluetooth = state => ({type: 'bluetoothStateChanged', state});
const countDevices = deviceCount => ({type: 'deviceCountChanged', deviceCount});
const endScan = cause => ({type: 'scanEnded', cause});
const END_WAIT = {type: 'networkWaitEnded'};

function gradeEvents(events, isPermissionRefused = false) {
  return gradeConnectivity(
    events.reduce(reduceRadioObservations, INITIAL_RADIO_OBSERVATIONS),
    {isPermissionRefused, isRequired: false},
  );
}

describe('gradeConnectivity', () => {
  it.each([
    [['wifi', 'none', 'cellular'], 'pass', 'pass'],
    [['cellular', 'wifi'], 'pass', 'pass'],
    [['wifi', 'none'], 'pass', 'skipped'],
    [['cellular'], 'skipped', 'pass'],
    [['other'], 'skipped', 'skipped'],
  ])(
    'grades the routes %j as Wi-Fi %s and cellular %s',
    (routes, wifi, cellular) => {
      expect(gradeEvents([...routes.map(changeRoute), END_WAIT])).toMatchObject(
        {
          wifi: {result: wifi},
          cellular: {result: cellular},
        },
      );
    },
  );

  it('leaves cellular pending while on Wi-Fi', () => {
    expect(gradeEvents([changeRoute('wifi')]).cellular.result).toBe('pending');
  });

  it.each([
    ['one device', [changeBluetooth('poweredOn'), countDevices(1)], 'pass'],
    ['no device yet', [changeBluetooth('poweredOn')], 'pending'],
    ['no device', [changeBluetooth('poweredOn'), endScan('timeout')], 'warn'],
    ['a scan error', [changeBluetooth('poweredOn'), endScan('error')], 'warn'],
    ['no state', [endScan('timeout')], 'warn'],
    ['a radio that is off', [changeBluetooth('poweredOff')], 'skipped'],
    ['Location off', [changeBluetooth('locationOff')], 'skipped'],
    ['no authorisation', [changeBluetooth('unauthorized')], 'skipped'],
    ['no radio', [changeBluetooth('unsupported')], 'unsupported'],
  ])('grades Bluetooth with %s', (_name, events, expected) => {
    expect(gradeEvents(events).bluetooth.result).toBe(expected);
  });

  it('leaves Bluetooth unverified when its permission is refused', () => {
    expect(gradeEvents([], true).bluetooth.result).toBe('skipped');
  });

  it('keeps passes and reopens the rest on a retry', () => {
    expect(
      gradeEvents([
        changeRoute('wifi'),
        END_WAIT,
        endScan('timeout'),
        {type: 'retried'},
      ]),
    ).toMatchObject({
      wifi: {result: 'pass'},
      bluetooth: {result: 'pending'},
      cellular: {result: 'pending'},
    });
  });
});
