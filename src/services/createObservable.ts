/** A value with change listeners, in the shape of `useSyncExternalStore`. */
export interface Observable<State> {
  getState(): State;
  subscribe(listener: () => void): () => void;
}

export interface WritableObservable<State> extends Observable<State> {
  updateState(changes: Partial<State>): void;
}

export function createObservable<State extends object>(
  initialState: State,
): WritableObservable<State> {
  let state = initialState;
  const listeners = new Set<() => void>();
  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    updateState(changes) {
      state = {...state, ...changes};
      listeners.forEach(listener => listener());
    },
  };
}
