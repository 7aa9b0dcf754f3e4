import {formatDate, formatDuration, formatShortDate} from '../formatDate';

const NOW = new Date(2027, 0, 10, 0, 5);

function buildTimestamp(...localFields) {
  return new Date(...localFields).toISOString();
}

describe('formatDate', () => {
  it.each([
    ['en-GB', '10 Jan 2027'],
    ['en-US', 'Jan 10, 2027'],
  ])('follows the field order of %s', (locale, expected) => {
    expect(formatDate(NOW.toISOString(), locale)).toBe(expected);
  });
});

describe('formatShortDate', () => {
  it.each([
    ['the same local day', buildTimestamp(2027, 0, 10, 0, 1), 'Today'],
    ['23:59 on the previous day', buildTimestamp(2027, 0, 9, 23, 59), '9 Jan'],
    ['an earlier year', buildTimestamp(2026, 0, 10), '10 Jan 2026'],
  ])('formats %s', (_, timestamp, expected) => {
    expect(formatShortDate(timestamp, 'en-GB', NOW)).toBe(expected);
  });
});

describe('formatDuration', () => {
  it.each([
    [45_000, '45 s'],
    [59_600, '1 min 00 s'],
    [65_000, '1 min 05 s'],
  ])('formats %i ms as %s', (durationMs, expected) => {
    expect(formatDuration(durationMs)).toBe(expected);
  });
});
