import {formatList, formatSentence} from '../../../../domain/format/formatText';
import type {StepProposal} from '../../../../domain/inspection/createTestAnswer';
import type {ComponentResult} from '../../../../domain/inspection/types';
import {RADIO_KEYS} from '../../../../domain/sensors/gradeConnectivity';
import type {
  RadioKey,
  RadioReason,
} from '../../../../domain/sensors/gradeConnectivity';
import {createSensorProposal} from '../sensors/createSensorProposal';
import type {ConnectivityTest} from './useConnectivityTest';

/** As written inside a sentence. */
const RADIO_NAMES: Record<RadioKey, string> = {
  wifi: 'Wi-Fi',
  bluetooth: 'Bluetooth',
  cellular: 'cellular',
};

const DETAILS: Record<RadioKey, Partial<Record<RadioReason, string>>> = {
  wifi: {notConnected: 'No Wi-Fi network was joined.'},
  bluetooth: {
    poweredOff: 'Bluetooth was off.',
    locationOff: 'Location was off, so Bluetooth could not scan.',
    denied: 'Bluetooth access was off.',
    noDevices: 'The Bluetooth scan found no device.',
    scanError: 'The Bluetooth scan did not run.',
    missing: 'The phone reports no Bluetooth.',
  },
  cellular: {notConnected: 'No cellular connection was seen.'},
};

export function listRadioComponents({
  grades,
}: ConnectivityTest): ComponentResult[] {
  return RADIO_KEYS.filter(key => grades[key].result !== 'pending').map(key => {
    const {result, measurement} = grades[key];
    return {
      key,
      result,
      measurement,
      unit: measurement === null ? null : 'nearby',
    };
  });
}

/** Returns null until all three radios are decided. */
export function createConnectivityProposal(
  test: ConnectivityTest,
): StepProposal | null {
  const {grades} = test;
  const workingNames = RADIO_KEYS.filter(
    key => grades[key].result === 'pass',
  ).map(key => RADIO_NAMES[key]);
  const sentences = RADIO_KEYS.flatMap(
    key => DETAILS[key][grades[key].reason] ?? [],
  );
  if (workingNames.length > 0) {
    sentences.unshift(
      formatSentence(
        `${formatList(workingNames)} ${workingNames.length === 1 ? 'works' : 'work'}`,
      ),
    );
  }
  return createSensorProposal(Object.values(grades), {
    detail: sentences.join(' '),
    components: listRadioComponents(test),
  });
}
