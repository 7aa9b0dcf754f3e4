/** Returns the nearest-rank quantile, or 0 when `values` is empty. */
export function calculateQuantile(
  values: readonly number[],
  quantile: number,
): number {
  const sortedValues = Float64Array.from(values).sort();
  return sortedValues[Math.round(quantile * (values.length - 1))] ?? 0;
}

export function calculateMedian(values: readonly number[]): number {
  return calculateQuantile(values, 0.5);
}

/** Returns 0 when `values` is empty. */
export function calculateMean(values: readonly number[]): number {
  return values.reduce((mean, value) => mean + value / values.length, 0);
}
