import type {BluetoothState} from '../../domain/sensors/types';

export interface BluetoothObserver {
  /** Called with the current state, then on each change. */
  onStateChange(state: BluetoothState): void;
  /** The number of distinct devices so far. Their identities are not exposed. */
  onDeviceCountChange(deviceCount: number): void;
  onScanError(): void;
}

export interface Bluetooth {
  /**
   * Scans whenever the state is `poweredOn`, and returns the function that stops
   * the scan. Requires the Bluetooth permission.
   */
  startScan(observer: BluetoothObserver): () => void;
}
