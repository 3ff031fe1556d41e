// The turns that one client's tiles take to ask for stills. Each takes `ask()`, and gives its result.
import pLimit from 'p-limit';

// The recorder's other places are left to the requests that start video.
const BESIDE_VIDEO = 2;
// A dead channel can take 15 s to refuse.
const LONGEST_TURN_MS = 1000;
// Past this, the queue hurries, so that no picture gets ten seconds old.
const LONGEST_WAIT_MS = 6000;

export const createStillTurns = timers => {
  const oneAtATime = pLimit(1);
  const fewAtATime = pLimit(BESIDE_VIDEO);
  let firstAnswer = null;
  let refusal = null;

  return {
    /** Stills may have a login of their own, so the first goes alone, and its refusal stands. */
    besideVideo: ask =>
      fewAtATime(async () => {
        if (firstAnswer) {
          await firstAnswer;
          return refusal ? Promise.reject(refusal) : ask();
        }
        const asked = ask().catch(error => {
          refusal = error.code === 'forbidden' ? error : null;
          throw error;
        });
        firstAnswer = timers.settledWithin(asked, LONGEST_TURN_MS);
        return asked;
      }),

    atOnce: ask => ask(),

    /** These never stop coming, and each one under way when the password changes is a failed login. */
    repeated: ask =>
      new Promise((resolve, reject) => {
        const overdueAt = timers.steadyNow() + LONGEST_WAIT_MS;
        oneAtATime(() => {
          const answered = ask().then(resolve, reject);
          const isOverdue = timers.steadyNow() > overdueAt;
          return isOverdue || timers.settledWithin(answered, LONGEST_TURN_MS);
        });
      }),
  };
};
