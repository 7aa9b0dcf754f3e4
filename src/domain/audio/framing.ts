import {MIN_SAMPLE_RATE_HZ} from '../../config/audioAnalysis';

export function assertSampleRate(sampleRateHz: number): void {
  if (!Number.isFinite(sampleRateHz) || sampleRateHz < MIN_SAMPLE_RATE_HZ) {
    throw new RangeError(
      `sampleRateHz must be at least ${MIN_SAMPLE_RATE_HZ}, received ${sampleRateHz}`,
    );
  }
}

/**
 * Returns a function that regroups chunks of any length into consecutive
 * frames of `frameLength` samples. The `frame` buffer is reused between calls.
 */
export function createFramer(
  frameLength: number,
  onFrame: (frame: Float32Array, frameIndex: number) => void,
): (chunk: Float32Array) => void {
  const frame = new Float32Array(frameLength);
  let filledLength = 0;
  let frameIndex = 0;

  return chunk => {
    let offset = 0;
    while (offset < chunk.length) {
      const part = chunk.subarray(offset, offset + frameLength - filledLength);
      frame.set(part, filledLength);
      offset += part.length;
      filledLength += part.length;
      if (filledLength === frameLength) {
        onFrame(frame, frameIndex++);
        filledLength = 0;
      }
    }
  };
}
