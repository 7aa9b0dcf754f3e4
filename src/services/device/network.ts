import type {NetworkState} from '../../domain/sensors/types';

export interface Network {
  /** Whether any route exists. Sends no request to find out. */
  isConnected(): Promise<boolean>;
  /** Reports the current state, then each change. Returns the unsubscribe function. */
  subscribe(listener: (state: NetworkState) => void): () => void;
}
