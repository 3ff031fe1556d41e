// AAC's long transform: 2,048 samples under a sine window to 1,024 coefficients,
// by way of a complex FFT of 512.

const SIZE = 1024;
const HALF = SIZE / 2;

const tableOf = (length, valueAt) =>
  Float64Array.from({length}, (_, index) => valueAt(index));

const turnsOf = (length, angleAt) => ({
  cos: tableOf(length, index => Math.cos(angleAt(index))),
  sin: tableOf(length, index => Math.sin(angleAt(index))),
});

const reverseBits = index =>
  parseInt([...(index + HALF).toString(2).slice(1)].reverse().join(''), 2);

/** Gives `transform(samples)`, whose result holds until the next call. */
export const createMdct = () => {
  const sine = tableOf(2 * SIZE, n =>
    Math.sin((Math.PI * (n + 0.5)) / (2 * SIZE)),
  );
  const before = turnsOf(HALF, n => (-Math.PI * (n + 0.25)) / SIZE);
  const within = turnsOf(HALF / 2, n => (-2 * Math.PI * n) / HALF);
  const after = turnsOf(HALF, k => (-Math.PI * k) / SIZE);
  const reversed = Uint16Array.from({length: HALF}, (_, n) => reverseBits(n));
  const real = new Float64Array(HALF);
  const imaginary = new Float64Array(HALF);
  const folded = new Float64Array(SIZE);
  const spectrum = new Float64Array(SIZE);

  const fft = () => {
    for (let span = 1; span < HALF; span *= 2) {
      for (let offset = 0; offset < span; offset++) {
        const cos = within.cos[(offset * HALF) / (2 * span)];
        const sin = within.sin[(offset * HALF) / (2 * span)];
        for (
          let a = offset, b = a + span;
          a < HALF;
          a += 2 * span, b = a + span
        ) {
          const re = real[b] * cos - imaginary[b] * sin;
          const im = real[b] * sin + imaginary[b] * cos;
          real[b] = real[a] - re;
          imaginary[b] = imaginary[a] - im;
          real[a] += re;
          imaginary[a] += im;
        }
      }
    }
  };

  return samples => {
    const windowed = n => 2 * samples[n] * sine[n];
    for (let n = 0; n < HALF; n++) {
      folded[n] = -windowed(3 * HALF - 1 - n) - windowed(3 * HALF + n);
      folded[HALF + n] = windowed(n) - windowed(SIZE - 1 - n);
    }
    for (let n = 0; n < HALF; n++) {
      const re = folded[2 * n];
      const im = folded[SIZE - 1 - 2 * n];
      real[reversed[n]] = re * before.cos[n] - im * before.sin[n];
      imaginary[reversed[n]] = re * before.sin[n] + im * before.cos[n];
    }
    fft();
    for (let k = 0; k < HALF; k++) {
      spectrum[2 * k] = real[k] * after.cos[k] - imaginary[k] * after.sin[k];
      spectrum[SIZE - 1 - 2 * k] = -(
        real[k] * after.sin[k] +
        imaginary[k] * after.cos[k]
      );
    }
    return spectrum;
  };
};
