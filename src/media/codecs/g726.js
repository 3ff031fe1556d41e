// ADPCM at 16 to 40 kbit/s (ITU-T G.726, section 4.2), in the standard's
// fixed-point arithmetic: a decoder has to adapt exactly as its encoder did.

const NOTHING = -2048;
// By bits a code, then by the code's magnitude: the logarithm of the difference
// it stands for, and how it moves the step size (W) and the adaptation speed (F).
const TABLES = {
  2: {levels: [116, 365], steps: [-22, 439], speeds: [0, 7]},
  3: {
    levels: [NOTHING, 135, 273, 373],
    steps: [-4, 30, 137, 582],
    speeds: [0, 1, 2, 7],
  },
  4: {
    levels: [NOTHING, 4, 135, 213, 273, 323, 373, 425],
    steps: [-12, 18, 41, 64, 112, 198, 355, 1122],
    speeds: [0, 0, 0, 1, 1, 1, 3, 7],
  },
  5: {
    // prettier-ignore
    levels: [NOTHING, -66, 28, 104, 169, 224, 274, 318, 358, 395, 429, 459, 488, 514, 539, 566],
    steps: [
      14, 14, 24, 39, 40, 41, 58, 100, 141, 179, 219, 280, 358, 440, 529, 696,
    ],
    speeds: [0, 0, 0, 0, 0, 1, 1, 1, 1, 1, 2, 3, 4, 5, 6, 6],
  },
};
const ZERO_COUNT = 6;
const FLOAT_SIGN = 1 << 10;
const FLOAT_ZERO = 32;

const clamp = (value, low, high) =>
  value < low ? low : value > high ? high : value;

/** A 4-bit exponent over a 6-bit mantissa. */
const toFloat = magnitude => {
  const exponent = 32 - Math.clz32(magnitude);
  return magnitude
    ? (exponent << 6) | ((magnitude << 6) >> exponent)
    : FLOAT_ZERO;
};

const multiply = (coefficient, float) => {
  const factor = toFloat(Math.abs(coefficient >> 2) & 0x1fff);
  const exponent = (factor >> 6) + ((float >> 6) & 15) - 19;
  const mantissa = ((factor & 63) * (float & 63) + 48) >> 4;
  const product =
    exponent < 0 ? mantissa >> -exponent : (mantissa << exponent) & 0x7fff;
  return coefficient < 0 === float < FLOAT_SIGN ? -product : product;
};

/** Estimates the next sample from the last two, and the last six differences. */
class Predictor {
  constructor(leakShift) {
    this.leakShift = leakShift;
    this.zeros = new Int16Array(ZERO_COUNT);
    this.differences = new Int16Array(ZERO_COUNT).fill(FLOAT_ZERO);
    this.pole1 = this.pole2 = 0;
    this.sample1 = this.sample2 = FLOAT_ZERO;
    this.sign1 = this.sign2 = 1;
  }

  hearsTone() {
    return this.pole2 < -11776;
  }

  forget() {
    this.zeros.fill(0);
    this.pole1 = this.pole2 = 0;
  }

  adaptPoles(sign) {
    const {pole1, pole2} = this;
    const pull = clamp(-sign * this.sign1 * pole1, -8191, 8191) >> 5;
    this.pole2 = clamp(
      pole2 - (pole2 >> 7) + pull + 128 * sign * this.sign2,
      -12288,
      12288,
    );
    const limit = 15360 - this.pole2;
    this.pole1 = clamp(
      pole1 - (pole1 >> 8) + 192 * sign * this.sign1,
      -limit,
      limit,
    );
    this.sign2 = this.sign1;
    this.sign1 = sign || 1;
  }

  /** The sample that differs from the estimate by so much. */
  next(magnitude, isNegative) {
    const {zeros, differences, leakShift} = this;
    let fromZeros = 0;
    for (let index = ZERO_COUNT - 1; index >= 0; index--) {
      const earlier = differences[index];
      const nudge = isNegative === earlier >= FLOAT_SIGN ? 128 : -128;
      fromZeros += multiply(zeros[index], earlier);
      zeros[index] += (magnitude ? nudge : 0) - (zeros[index] >> leakShift);
      differences[index] =
        index > 0
          ? differences[index - 1]
          : toFloat(magnitude) | (isNegative ? FLOAT_SIGN : 0);
    }
    const fromPoles =
      multiply(this.pole1, this.sample1) + multiply(this.pole2, this.sample2);
    const difference = isNegative ? -magnitude : magnitude;
    const sample = ((fromZeros + fromPoles) >> 1) + difference;
    this.adaptPoles(Math.sign((fromZeros >> 1) + difference));
    this.sample2 = this.sample1;
    this.sample1 =
      toFloat(Math.abs(sample) & 0x7fff) | (sample < 0 ? FLOAT_SIGN : 0);
    return sample;
  }
}

/** The quantiser's step: a blend of a fast one, for speech, and a slow one, for tones. */
class StepSize {
  constructor() {
    this.fast = 544;
    this.slow = 544 << 6;
    this.speed = this.shortMean = this.longMean = 0;
  }

  current() {
    const slow = this.slow >> 6;
    const share = this.speed >= 256 ? 64 : this.speed >> 2;
    return slow + Math.trunc(((this.fast - slow) * share) / 64);
  }

  /** A difference above this ends a tone. */
  transitionLevel() {
    const exponent = this.slow >> 15;
    const level =
      exponent > 9 ? 31 << 10 : (32 + ((this.slow >> 10) & 31)) << exponent;
    return (level + (level >> 1)) >> 1;
  }

  adapt(step, stepWeight, speedWeight, isTone) {
    this.fast = clamp(step + ((stepWeight * 32 - step) >> 5), 544, 5120);
    this.slow += this.fast + (-this.slow >> 6);
    this.shortMean += ((speedWeight << 9) - this.shortMean) >> 5;
    this.longMean += ((speedWeight << 11) - this.longMean) >> 7;
    const isChanging =
      step < 1536 ||
      isTone ||
      Math.abs((this.shortMean << 2) - this.longMean) >= this.longMean >> 3;
    this.speed += ((isChanging ? 512 : 0) - this.speed) >> 4;
  }
}

/** RTP fills each byte from its low bits; AAL2 and most files, from its high bits. */
export const createG726Decoder = (bitsPerCode, isLowBitsFirst) => {
  if (!TABLES[bitsPerCode]) {
    return null;
  }
  const {levels, steps, speeds} = TABLES[bitsPerCode];
  const mask = (1 << bitsPerCode) - 1;
  const predictor = new Predictor(bitsPerCode === 5 ? 9 : 8);
  const stepSize = new StepSize();
  let bits = 0;
  let bitCount = 0;

  const decode = code => {
    const isNegative = code >= levels.length;
    const index = isNegative ? mask - code : code;
    const step = stepSize.current();
    const level = levels[index] + (step >> 2);
    const magnitude =
      level < 0 ? 0 : ((128 + (level & 127)) << (level >> 7)) >> 7;
    const endsTone =
      predictor.hearsTone() && magnitude > stepSize.transitionLevel();
    const sample = predictor.next(magnitude, isNegative);
    stepSize.adapt(step, steps[index], speeds[index], predictor.hearsTone());
    if (endsTone) {
      predictor.forget();
      stepSize.speed = 256;
    }
    return clamp(sample * 4, -32768, 32767);
  };

  return data => {
    const samples = new Int16Array(
      Math.floor((bitCount + data.length * 8) / bitsPerCode),
    );
    let count = 0;
    for (let at = 0; at < data.length; at++) {
      bits = isLowBitsFirst
        ? bits | (data[at] << bitCount)
        : (bits << 8) | data[at];
      bitCount += 8;
      while (bitCount >= bitsPerCode) {
        bitCount -= bitsPerCode;
        if (isLowBitsFirst) {
          samples[count++] = decode(bits & mask);
          bits >>= bitsPerCode;
        } else {
          samples[count++] = decode((bits >> bitCount) & mask);
        }
      }
    }
    return samples;
  };
};
