/** Formats an ISO 8601 `timestamp` as `10 Jan 2027`, in the order of `locale`. */
export function formatDate(timestamp: string, locale: string): string {
  return new Date(timestamp).toLocaleDateString(locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
}

export function formatTime(timestamp: string, locale: string): string {
  return new Date(timestamp).toLocaleTimeString(locale, {
    hour: 'numeric',
    minute: '2-digit',
  });
}

/** Returns `Today`, `8 Jan` within the year of `now`, or else the full date. */
export function formatShortDate(
  timestamp: string,
  locale: string,
  now: Date,
): string {
  const date = new Date(timestamp);
  if (date.toDateString() === now.toDateString()) {
    return 'Today';
  }
  return date.getFullYear() === now.getFullYear()
    ? date.toLocaleDateString(locale, {day: 'numeric', month: 'short'})
    : formatDate(timestamp, locale);
}

/** Formats `durationMs` as `45 s` or `8 min 05 s`. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = String(totalSeconds % 60);
  return minutes === 0
    ? `${seconds} s`
    : `${minutes} min ${seconds.padStart(2, '0')} s`;
}

/** Formats `remainingMs` as whole seconds, rounded up and never negative. */
export function formatTimeLeft(remainingMs: number): string {
  return `${Math.max(Math.ceil(remainingMs / 1000), 0)} s`;
}
