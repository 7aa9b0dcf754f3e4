import type {VolumeButton} from '../../domain/buttons/gradeButtons';

/** Screen, volume and button access. Each `subscribe` returns its unsubscribe function. */
export interface DeviceControls {
  /** `false` restores the brightness that the user had set. */
  setFullBrightness(isEnabled: boolean): void;
  /** `true` suspends the screen timeout while the app is in the foreground. */
  setKeepAwake(isEnabled: boolean): void;
  /** The media volume, from 0 to 1. On iOS it is current only while an audio session is active. */
  getVolumeLevel(): Promise<number>;
  /**
   * Android reports key events and leaves the volume unchanged. iOS reports
   * level changes, so `volumeUp` is silent at level 1 and `volumeDown` at 0.
   */
  subscribeToVolumeButtons(
    listener: (button: VolumeButton) => void,
  ): () => void;
  /**
   * Neither platform has a power key event. Android reports that the screen
   * turned off; iOS reports a screenshot or that the phone locked. The event
   * can arrive while the app is in the background.
   */
  subscribeToPowerButton(listener: () => void): () => void;
}
