/** A sine tone whose frequency rises exponentially. */
export interface Sweep {
  startFrequencyHz: number;
  endFrequencyHz: number;
  durationSeconds: number;
  /** Peak amplitude from 0 to 1. */
  amplitude: number;
}

export interface RecordingListener {
  /** Unprocessed mono PCM from -1 to 1. The chunk length can vary. */
  onSamples(samples: Float32Array, sampleRateHz: number): void;
  /** A call, another app or a route change took the audio hardware. */
  onInterruption(): void;
  onError(error: Error): void;
}

export interface AudioRecording {
  /** False when a headset or an external speaker is connected. */
  isRouteBuiltIn(): Promise<boolean>;
  /** Starts playback at once, while the recording continues. */
  playSweep(sweep: Sweep): void;
  /** Stops recording and playback, and restores the system session. Never rejects. */
  stop(): Promise<void>;
}

export interface AudioSession {
  /**
   * Rejects when the recorder cannot start. `listener` can receive samples
   * before the promise resolves, and until `stop` resolves.
   */
  startRecording(listener: RecordingListener): Promise<AudioRecording>;
}
