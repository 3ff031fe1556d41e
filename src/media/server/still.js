// Serves a tile's latest JPEG.

const STILL_FILE = /^\d+\.jpg$/;

export const createStill = slot => {
  let latest = null;
  let count = 0;
  let publishing = null;

  // An older name gets the newest picture too: its request may be on its way.
  const serve = ([name], reply) => {
    const isStill = STILL_FILE.test(name);
    if (isStill) {
      reply.send('image/jpeg', latest);
    }
    return isStill;
  };

  return {
    async write(jpeg) {
      latest = jpeg;
      publishing ??= slot.publish(serve);
      const name = `${++count}.jpg`;
      return `${await publishing}/${name}`;
    },
  };
};
