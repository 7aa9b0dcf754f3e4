import FFT from 'fft.js';

import {SPECTRUM, TONE_WINDOW} from '../../config/audioAnalysis';
import type {Range} from './types';

export interface Spectrum {
  binWidthHz: number;
  /** Element `i` is the power of bins 0 to `i - 1`: a band is one subtraction. */
  cumulativePower: Float64Array;
  /** The unscaled real and imaginary parts of each bin, interleaved. */
  complexBins: readonly number[];
}

export function getFrameLength(sampleRateHz: number): number {
  return (
    2 ** Math.round(Math.log2(SPECTRUM.frameDurationSeconds * sampleRateHz))
  );
}

/** Returns a Hann-windowed FFT, scaled so that the bins sum to the mean square. */
export function createSpectrumTransform(
  sampleRateHz: number,
): (frame: Float32Array) => Spectrum {
  const frameLength = getFrameLength(sampleRateHz);
  const binWidthHz = sampleRateHz / frameLength;
  const binCount = Math.min(
    Math.ceil(SPECTRUM.rangeHz[1] / binWidthHz),
    frameLength / 2,
  );
  const hannWindow = Array.from(
    {length: frameLength},
    (_, index) => Math.sin((Math.PI * index) / frameLength) ** 2,
  );
  // The Hann window has a mean square of 3/8, and one side holds half the power.
  const powerScale = 2 / ((3 / 8) * frameLength ** 2);
  const fft = new FFT(frameLength);
  const input = [...hannWindow];
  const output: number[] = fft.createComplexArray();

  return frame => {
    for (let index = 0; index < frameLength; index++) {
      input[index] = frame[index] * hannWindow[index];
    }
    fft.realTransform(output, input);
    const cumulativePower = new Float64Array(binCount + 1);
    let powerSum = 0;
    for (let bin = 0; bin < binCount; bin++) {
      const real = output[2 * bin];
      const imaginary = output[2 * bin + 1];
      powerSum += powerScale * (real * real + imaginary * imaginary);
      cumulativePower[bin + 1] = powerSum;
    }
    const complexBins = output.slice(0, 2 * binCount);
    return {binWidthHz, cumulativePower, complexBins};
  };
}

export function getBinPower({cumulativePower}: Spectrum, bin: number): number {
  return cumulativePower[bin + 1] - cumulativePower[bin];
}

/** Interpolates inside the bin that contains `frequencyHz`. */
function getPowerBelow(spectrum: Spectrum, frequencyHz: number): number {
  const lastBin = spectrum.cumulativePower.length - 2;
  const position = Math.min(frequencyHz / spectrum.binWidthHz + 0.5, lastBin);
  const bin = Math.floor(position);
  return (
    spectrum.cumulativePower[bin] +
    (position - bin) * getBinPower(spectrum, bin)
  );
}

export function getRangePower(spectrum: Spectrum, rangeHz: Range): number {
  return (
    getPowerBelow(spectrum, rangeHz[1]) - getPowerBelow(spectrum, rangeHz[0])
  );
}

/** Returns the mean power per hertz. */
export function getRangeDensity(spectrum: Spectrum, rangeHz: Range): number {
  return getRangePower(spectrum, rangeHz) / (rangeHz[1] - rangeHz[0]);
}

/** Returns the power around `frequencyHz` without the noise in that window. */
export function getTonePower(
  spectrum: Spectrum,
  frequencyHz: number,
  noiseDensity: number,
): number {
  const halfWidthHz = Math.max(
    TONE_WINDOW.halfWidthRatio * frequencyHz,
    TONE_WINDOW.minHalfWidthBins * spectrum.binWidthHz,
  );
  const power = getRangePower(spectrum, [
    frequencyHz - halfWidthHz,
    frequencyHz + halfWidthHz,
  ]);
  return power - noiseDensity * 2 * halfWidthHz;
}
