// A VideoDecoder that holds pictures back as WebKit's does on an iPhone
// (ComputeH264ReorderSizeFromSPS). It reads the SPS with no code of the app's.

/** Runs in the page. With `window.alwaysHeld`, it holds that many whatever the SPS says. */
export const holdFramesAsApple = () => {
  const MOST_HELD = 16;

  const reorderSizeOf = avcC => {
    const sps = avcC.subarray(8, 8 + avcC[6] * 256 + avcC[7]);
    // Older WebKit reads the SPS with its escapes still in.
    const bits = [...sps].flatMap(byte =>
      [...byte.toString(2).padStart(8, '0')].map(Number),
    );
    const u = count => bits.splice(0, count).reduce((a, b) => a * 2 + b, 0);
    const ue = () => u(2 * bits.indexOf(1) + 1) - 1;
    const skipUe = count => Array.from({length: count}, ue);
    const when = read => u(1) && read();
    u(32);
    ue();
    if (sps[1] === 100) {
      skipUe(3);
      u(2);
    }
    ue();
    if (ue() === 2) {
      return 0;
    }
    skipUe(2);
    u(1);
    skipUe(2);
    u(u(1) ? 1 : 2);
    when(() => skipUe(4));
    if (!u(1)) {
      return MOST_HELD;
    }
    when(() => u(8) === 255 && u(32));
    when(() => u(1));
    when(() => [u(4), when(() => u(24))]);
    when(() => skipUe(2));
    when(() => u(65));
    u(3);
    return u(1) ? [u(1), skipUe(4), ue()][2] : MOST_HELD;
  };

  window.VideoDecoder = class extends window.VideoDecoder {
    constructor({output, error}) {
      const held = [];
      const release = kept => {
        held.sort((a, b) => a.timestamp - b.timestamp);
        held.splice(0, held.length - kept).forEach(picture => output(picture));
      };
      super({
        error,
        output: picture => {
          held.push(picture);
          release(window.alwaysHeld ?? this.reorderSize);
        },
      });
      this.release = release;
    }

    configure(config) {
      this.reorderSize = reorderSizeOf(config.description);
      super.configure(config);
    }

    async flush() {
      await super.flush();
      this.release(0);
    }
  };
  window.reorderSizeOf = reorderSizeOf;
  delete window.AudioDecoder;
};
