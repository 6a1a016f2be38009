import FFT from "fft.js";

/** Element `shift` of the result is the sum over `i` of `reference[i] · signal[i + shift]`. */
export type CrossCorrelate = (signal: Float64Array) => Float64Array;

/** Circular cross-correlation against `reference`, whose length must be a power of two. */
export function createCrossCorrelator(reference: Float64Array): CrossCorrelate {
  const length = reference.length;
  const fft = new FFT(length);
  const referenceSpectrum = new Float64Array(2 * length);
  fft.realTransform(referenceSpectrum, reference);
  const spectrum = new Float64Array(2 * length);
  const hartley = new Float64Array(length);

  return (signal) => {
    fft.realTransform(spectrum, signal);
    // The Hartley transform (real minus imaginary part) is real and its own inverse, so the
    // return trip is a second real FFT, at half the cost of a complex inverse.
    for (let bin = 0, offset = 0; bin <= length / 2; bin++, offset += 2) {
      const referenceReal = referenceSpectrum[offset];
      const referenceImaginary = referenceSpectrum[offset + 1];
      const real = spectrum[offset] * referenceReal + spectrum[offset + 1] * referenceImaginary;
      const imaginary =
        spectrum[offset + 1] * referenceReal - spectrum[offset] * referenceImaginary;
      hartley[bin] = real - imaginary;
      hartley[(length - bin) % length] = real + imaginary;
    }
    fft.realTransform(spectrum, hartley);

    const correlation = new Float64Array(length);
    for (let bin = 0, offset = 0; bin <= length / 2; bin++, offset += 2) {
      correlation[bin] = (spectrum[offset] - spectrum[offset + 1]) / length;
      correlation[(length - bin) % length] = (spectrum[offset] + spectrum[offset + 1]) / length;
    }
    return correlation;
  };
}
