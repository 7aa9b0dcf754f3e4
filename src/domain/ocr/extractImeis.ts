import {IMEI_DIGIT_COUNT, parseImei} from '../imei';
import {findNumbers, hasImeiLabel, isImeiLabel} from './findNumbers';
import type {LabelledNumber} from './findNumbers';
import {groupRows} from './groupRows';
import type {TextLine} from './types';

const EID_DIGIT_COUNT = 32;
/** Every EID and ICCID starts with the telecommunications industry prefix. */
const SIM_PREFIX = '89';

/** The reporting body identifiers with which the IMEIs of current phones start. */
const COMMON_IMEI_PREFIX = /^(?:35|86|01|49|99)/;

/** Removes each EID and ICCID, with the lines onto which an EID wraps. */
function removeSimNumbers(numbers: LabelledNumber[]): LabelledNumber[] {
  let missingDigitCount = 0;
  return numbers.filter(number => {
    const digits = number.groups.join('');
    if (isImeiLabel(number.label)) {
      missingDigitCount = 0;
      return true;
    }
    if (digits.length <= missingDigitCount) {
      missingDigitCount -= digits.length;
      return false;
    }
    const isSimNumber = number.label === 'eid' || digits.startsWith(SIM_PREFIX);
    missingDigitCount = isSimNumber ? EID_DIGIT_COUNT - digits.length : 0;
    return !isSimNumber;
  });
}

/** Returns the whole number, or its groups where a line holds complete IMEIs. */
function listCandidates(number: LabelledNumber): string[] {
  const isComplete = (group: string): boolean =>
    group.length === IMEI_DIGIT_COUNT;
  const hasCompleteGroups = isImeiLabel(number.label)
    ? number.groups.some(isComplete)
    : number.groups.every(isComplete);
  return hasCompleteGroups ? number.groups : [number.groups.join('')];
}

/**
 * Replaces letters with the digits that they resemble. `S` and `B` resemble
 * several, so only one is replaced: the Luhn check detects any single error.
 */
function replaceLookalikes(candidate: string): string {
  return candidate
    .replace(/[OoQØ]/g, '0')
    .replace(/[Il]/g, '1')
    .replace(/[SB]/, letter => (letter === 'S' ? '5' : '8'));
}

/** Returns the distinct valid IMEIs in `lines`, in reading order with IMEI2 last. */
export function extractImeis(lines: readonly TextLine[]): string[] {
  const rows = groupRows(lines);
  const allNumbers = findNumbers(rows);
  const numbers = removeSimNumbers(allNumbers);
  // Among labelled numbers, one without a label may be an IMSI or part of an EID.
  const hasLabels =
    hasImeiLabel(rows) || allNumbers.some(({label}) => label !== 'none');
  const isUnlabelledImei = ({label, groups}: LabelledNumber): boolean =>
    label === 'none' &&
    (!hasLabels || COMMON_IMEI_PREFIX.test(replaceLookalikes(groups[0])));

  const imeis = [
    ...numbers.filter(
      number => number.label === 'imei' || isUnlabelledImei(number),
    ),
    ...numbers.filter(({label}) => label === 'secondImei'),
  ]
    .flatMap(listCandidates)
    .map(candidate => parseImei(replaceLookalikes(candidate)))
    .flatMap(result => (result.status === 'valid' ? result.imei : []));
  return [...new Set(imeis)];
}
