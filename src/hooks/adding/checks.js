// What Test tries after the login: channels, video and recordings.
import {isDeclined, needsUser} from '../../core/failures.js';
import {toFailure} from '../../core/RecorderError.js';
import {dateAt, monthBounds} from '../../core/zone.js';

// A dead camera must not fail its recorder, so several are tried.
const CHANNELS_AT_ONCE = 4;
const MOST_CHANNELS = 16;

const PASSED = {state: 'passed'};
const UNTRIED = {state: 'untried'};
const failedWith = failure => ({state: 'failed', failure});

/** Gives null once any of them has video, or else the failure of each. Stills are not video. */
const watchChannels = async (client, numbers, stream) => {
  const failures = new Map();
  let unsubscribe;
  const watched = new Promise(resolve => {
    unsubscribe = client.subscribe(({type, channel, feed, failure}) => {
      if (feed) {
        resolve(null);
      } else if (type === 'failure') {
        resolve([failure]);
      } else if (
        failure &&
        failures.set(channel, failure).size === numbers.length
      ) {
        resolve(numbers.map(number => failures.get(number)));
      }
    });
  });
  try {
    const ids = await Promise.all(
      numbers.map(number => client.liveStream(number, stream)),
    );
    const outcome = await watched;
    await Promise.all(ids.map(id => client.closeStream(id)));
    return outcome;
  } finally {
    unsubscribe();
  }
};

// Silence takes too long to wait for again.
const isOfOneCamera = ({code, isSilence}) =>
  ['noSignal', 'forbidden'].includes(code) && !isSilence;

const checkVideo = async (client, numbers, stream) => {
  const failures = await watchChannels(
    client,
    numbers.slice(0, CHANNELS_AT_ONCE),
    stream,
  );
  if (!failures) {
    return PASSED;
  }
  const rest = numbers.slice(CHANNELS_AT_ONCE);
  const shared = failures.find(failure => !isOfOneCamera(failure));
  return shared || rest.length === 0
    ? failedWith(shared ?? failures[0])
    : checkVideo(client, rest, stream);
};

const checkRecordings = async (client, numbers) => {
  const {zone, skewMs} = await client.readClock();
  const monthAt = ms => dateAt(zone, ms).slice(0, 7);
  const thisMonth = monthAt(Date.now() + skewMs);
  let refusal = null;
  for (const month of [
    thisMonth,
    monthAt(monthBounds(zone, thisMonth).startMs - 1),
  ]) {
    for (const number of numbers) {
      try {
        if ((await client.searchDays(month, [number])).length > 0) {
          return PASSED;
        }
      } catch (error) {
        if (!isDeclined(error)) {
          throw error;
        }
        refusal ??= error;
      }
    }
  }
  return refusal
    ? failedWith(toFailure(refusal))
    : {state: 'warned', note: 'noRecordings'};
};

/** Calls `onLine(name, line)` for each line of the checklist that follows the login. */
export const runChecks = async (client, {device, info}, onLine) => {
  const numbers = info.channels
    .slice(0, MOST_CHANNELS)
    .map(({number}) => number);
  let mayGoOn = numbers.length > 0;
  const run = async (name, check) => {
    const line = mayGoOn
      ? await check().catch(error => failedWith(toFailure(error)))
      : UNTRIED;
    mayGoOn &&= !(line.failure && needsUser(line.failure));
    onLine(name, line);
  };

  onLine('channels', mayGoOn ? PASSED : {state: 'failed', note: 'noChannels'});
  await run('video', () =>
    checkVideo(client, numbers, device.streamType === 'main' ? 'main' : 'sub'),
  );
  await run('recordings', async () =>
    info.supportsPlayback
      ? checkRecordings(client, numbers)
      : {...UNTRIED, note: 'liveOnly'},
  );
};
