// Searches a recorder one channel at a time, so that results show as they come.
// A search that failed is tried again unasked, and today's is repeated as it grows.
import pLimit from 'p-limit';
import {useEffect, useMemo, useState} from 'react';
import {toFailure} from '../../core/RecorderError';
import {keepTrying} from '../../core/retry';
import {systemTimers as timers} from '../../core/timers';
import {ignore} from '../../core/waiting';

// Few enough that the timeline's requests never queue behind a whole month's.
const CALENDAR_REQUESTS_AT_ONCE = 2;
const REFRESH_MS = 20000;
// A recorder that searches slowly spends at most a tenth of its time on it.
const REST_PER_SEARCH = 10;
const NOTHING = new Map();
const THE_RECORDER = [null];

/**
 * `search(channel, {fresh})` resolves to that channel's list; it is null while nothing
 * is wanted. `found` maps the channels that have answered to their lists.
 */
const useChannelSearch = (
  channels,
  search,
  {atOnce = Infinity, grows = false} = {},
) => {
  const [retried, setRetried] = useState(null);
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (!search) {
      return undefined;
    }
    const running = new AbortController();
    const {signal} = running;
    const limit = pLimit(atOnce);
    const fresh = retried?.search === search;

    const update = change =>
      setResult(before => {
        const isSame =
          before?.search === search && before.channels === channels;
        const {found = NOTHING, failures = NOTHING} = isSame ? before : {};
        const answers = {found: new Map(found), failures: new Map(failures)};
        change(answers);
        return {channels, search, ...answers};
      });

    const follow = async channel => {
      const onFailure = error => {
        // A change of network cancels searches that are still wanted.
        if (error.code !== 'cancelled') {
          update(({failures}) => failures.set(channel, toFailure(error)));
        }
      };
      const ask = async () => {
        const askedAt = timers.steadyNow();
        const list = await search(channel, {fresh});
        if (!signal.aborted) {
          update(({found, failures}) => {
            found.set(channel, list);
            failures.delete(channel);
          });
        }
        return timers.steadyNow() - askedAt;
      };
      do {
        const tookMs = await keepTrying({timers, signal, onFailure}, () =>
          limit(ask),
        );
        const restMs = Math.max(REFRESH_MS, tookMs * REST_PER_SEARCH);
        await (grows && timers.sleep(restMs, signal));
      } while (grows);
    };

    // It ends when cancelled, or on a failure that is already on screen.
    channels.forEach(channel => follow(channel).catch(ignore));
    return () => {
      running.abort();
      limit.clearQueue();
    };
  }, [channels, search, atOnce, grows, retried]);

  const isCurrent = result?.channels === channels && result.search === search;
  const {found = NOTHING, failures = NOTHING} = isCurrent ? result : {};
  const [failure = null] = failures.values();
  const isAwaited = channel => !found.has(channel) && !failures.has(channel);
  return {
    found,
    failures,
    failure,
    /** Those whose search failed, where others' did not. */
    failedChannels:
      found.size > 0 && failures.size < channels.length
        ? [...failures.keys()]
        : [],
    searching: Boolean(search) && channels.some(isAwaited),
    retry: () => {
      setResult(before => before && {...before, failures: NOTHING});
      setRetried({search});
    },
  };
};

/** What has come so far of the searches that are still running, by channel. */
const useProgress = (client, date, search) => {
  const [progress, setProgress] = useState(null);
  useEffect(() => {
    if (!search) {
      return undefined;
    }
    let rows = NOTHING;
    return client.subscribe(event => {
      if (event.type === 'searchProgress' && event.date === date) {
        rows = new Map(rows).set(event.channel, event.segments);
        setProgress({search, rows});
      }
    });
  }, [client, date, search]);
  return progress?.search === search ? progress.rows : NOTHING;
};

/** Adds `partial`, which maps the channels that have neither answered nor failed to a part of their lists. */
export const useSegments = (session, {date, today}, channels) => {
  const {client, active, connecting} = session;
  const awaitsToday = connecting && !date;
  useEffect(() => {
    if (awaitsToday) {
      // It only saves time: the search itself follows.
      client.prepareSearch(channels).catch(ignore);
    }
  }, [client, awaitsToday, channels]);

  const search = useMemo(
    () =>
      active && date
        ? (channel, options) => client.segments(date, [channel], options)
        : null,
    [client, active, date],
  );
  useEffect(
    () => () => {
      if (search) {
        // It fails only where the engine has gone, and its searches with it.
        client.cancelSearches().catch(ignore);
      }
    },
    [client, search, channels],
  );
  const progress = useProgress(client, date, search);
  const result = useChannelSearch(channels, search, {grows: date === today});
  const {found, failures} = result;
  const partial = useMemo(
    () =>
      new Map(
        [...progress].filter(
          ([channel]) => !found.has(channel) && !failures.has(channel),
        ),
      ),
    [progress, found, failures],
  );
  return {...result, partial};
};

export const useRecordedDays = ({client, active}, month, channels) => {
  const search = useMemo(
    () =>
      active && month ? channel => client.searchDays(month, [channel]) : null,
    [client, active, month],
  );
  return useChannelSearch(channels, search, {
    atOnce: CALENDAR_REQUESTS_AT_ONCE,
  });
};

/** No date can be named until the recorder has told its time, so that is asked for like a search. */
export const useClockSearch = ({client, active, info}) => {
  const isWanted = active && info.supportsPlayback && !info.zone;
  const search = useMemo(
    () => (isWanted ? () => client.readClock() : null),
    [client, isWanted],
  );
  return useChannelSearch(THE_RECORDER, search);
};
