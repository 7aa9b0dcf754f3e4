export interface Timeout {
  status: 'timeout';
}

/** Settles as `operation` does, or resolves to a `Timeout` after `timeoutMs`. */
export function applyTimeout<Outcome>(
  operation: Promise<Outcome>,
  timeoutMs: number,
): Promise<Outcome | Timeout> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<Timeout>(resolve => {
    timer = setTimeout(() => resolve({status: 'timeout'}), timeoutMs);
  });
  return Promise.race([operation, timeout]).finally(() => clearTimeout(timer));
}
