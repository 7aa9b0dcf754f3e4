import type {IdentityAnswer} from '../inspection/actions';
import type {ImeiDetails, ResultSource} from '../inspection/types';

export interface ImeiComparison {
  /** The two IMEIs, one from each list, that differ in the fewest digits. */
  labelImei: string;
  settingsImei: string;
  /** Empty for a match. */
  differingIndexes: number[];
}

/** Returns null when either list is empty. Any shared IMEI is a match. */
export function compareImeis({
  labelImeis,
  settingsImeis,
}: ImeiDetails): ImeiComparison | null {
  const comparisons = labelImeis.flatMap(labelImei =>
    settingsImeis.map(settingsImei => ({
      labelImei,
      settingsImei,
      differingIndexes: [...labelImei].flatMap((digit, index) =>
        digit === settingsImei[index] ? [] : [index],
      ),
    })),
  );
  comparisons.sort(
    (first, second) =>
      first.differingIndexes.length - second.differingIndexes.length,
  );
  return comparisons[0] ?? null;
}

/** With nothing to compare, the result is `skipped` and the IMEIs are kept. */
export function createImeiAnswer(
  details: ImeiDetails,
  source: ResultSource,
): IdentityAnswer {
  const comparison = compareImeis(details);
  const fields = {
    kind: 'imei',
    sourceImagePath: null,
    source,
    details,
  } as const;
  if (!comparison) {
    return {
      ...fields,
      result: 'skipped',
      value: details.settingsImeis[0] ?? '',
    };
  }
  return {
    ...fields,
    result: comparison.differingIndexes.length === 0 ? 'pass' : 'fail',
    value: comparison.settingsImei,
  };
}
