export function formatTimeLeft(remainingMs: number): string {
  return `${Math.max(Math.ceil(remainingMs / 1000), 0)} s`;
}
