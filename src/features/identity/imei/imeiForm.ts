import {MAX_IMEI_COUNT} from '../../../config/identity';
import {
  describeImeiError,
  formatImei,
  IMEI_DIGIT_COUNT,
  parseImei,
  selectValidImeis,
} from '../../../domain/imei';
import type {IdentityCheckOfKind} from '../../../domain/inspection/progress';
import type {ImeiDetails, ResultSource} from '../../../domain/inspection/types';

/** One side of the comparison. `texts` has one element for each visible field. */
export interface ImeiEntry {
  texts: string[];
  source: ResultSource;
}

export interface ImeiForm {
  label: ImeiEntry;
  settings: ImeiEntry;
  /** False after "There is nothing to compare it with". */
  hasLabel: boolean;
}

export const EMPTY_ENTRY: ImeiEntry = {texts: [''], source: 'user'};

export function createImeiEntry(
  imeis: readonly string[],
  source: ResultSource,
): ImeiEntry {
  return imeis.length === 0
    ? EMPTY_ENTRY
    : {texts: imeis.slice(0, MAX_IMEI_COUNT).map(formatImei), source};
}

export function createImeiForm({
  details,
  source = 'user',
}: IdentityCheckOfKind<'imei'>): ImeiForm {
  return {
    label: createImeiEntry(details?.labelImeis ?? [], source),
    settings: createImeiEntry(details?.settingsImeis ?? [], source),
    hasLabel: details?.labelImeis.length !== 0,
  };
}

function isBlank(text: string): boolean {
  return text.trim() === '';
}

export function isEntryEmpty(entry: ImeiEntry): boolean {
  return entry.texts.every(isBlank);
}

/** Fills an empty entry or extends a scanned one. Typed text is never replaced. */
export function mergeScannedImeis(
  entry: ImeiEntry,
  scannedImeis: string[],
): ImeiEntry {
  const isExtension =
    entry.source === 'image' &&
    selectValidImeis(entry.texts).every(imei => scannedImeis.includes(imei));
  return isEntryEmpty(entry) || isExtension
    ? createImeiEntry(scannedImeis, 'image')
    : entry;
}

/** Too few digits is an error only when `isFinished`, not during typing. */
export function getImeiError(text: string, isFinished: boolean): string | null {
  const result = parseImei(text);
  if (result.status === 'valid' || isBlank(text)) {
    return null;
  }
  const isPartial =
    result.reason === 'length' && result.digitCount < IMEI_DIGIT_COUNT;
  return isPartial && !isFinished ? null : describeImeiError(result);
}

export function getRequiredEntries(form: ImeiForm): ImeiEntry[] {
  return form.hasLabel ? [form.label, form.settings] : [form.settings];
}

/** Returns null while a required entry is empty or has an error. */
export function readImeiDetails(form: ImeiForm): ImeiDetails | null {
  const isComplete = getRequiredEntries(form).every(
    entry =>
      !isEntryEmpty(entry) &&
      entry.texts.every(text => getImeiError(text, true) === null),
  );
  if (!isComplete) {
    return null;
  }
  return {
    labelImeis: form.hasLabel ? selectValidImeis(form.label.texts) : [],
    settingsImeis: selectValidImeis(form.settings.texts),
  };
}

/** `image` only when no number was typed or corrected. */
export function getImeiSource(form: ImeiForm): ResultSource {
  return getRequiredEntries(form).every(({source}) => source === 'image')
    ? 'image'
    : 'user';
}
