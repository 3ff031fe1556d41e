// Live's first picture, which the recorder's slower facts let go first.

const LONGEST_WAIT_MS = 1000;

/** Resolves once any tile has a picture or a failure, or has taken too long. */
export const untilFirstPicture = async (subscribe, timers) => {
  let unsubscribe;
  const shown = new Promise(resolve => {
    unsubscribe = subscribe(
      ({feed, stillUrl, failure}) => (feed || stillUrl || failure) && resolve(),
    );
  });
  await timers.settledWithin(shown, LONGEST_WAIT_MS);
  unsubscribe();
};
