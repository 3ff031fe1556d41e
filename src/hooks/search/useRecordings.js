// Searches a recorder one channel at a time, so that results show as they come.
import pLimit from 'p-limit';
import {useEffect, useMemo, useState} from 'react';
import {toFailure} from '../../core/RecorderError';
import {ignore} from '../../core/waiting';

// Few enough that the timeline's requests never queue behind a whole month's.
const CALENDAR_REQUESTS_AT_ONCE = 2;
const NOTHING = new Map();

/**
 * `search(channel)` resolves to that channel's list; it is null while nothing
 * is wanted. `found` maps the channels that have answered to their lists.
 */
const useChannelSearch = (channels, search, atOnce) => {
  const [retries, setRetries] = useState(0);
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (!search) {
      return undefined;
    }
    const limit = pLimit(atOnce);
    const found = new Map();
    const failures = new Map();
    let wanted = true;
    // A change of network cancels searches that are still wanted.
    const askAgain = channel => error =>
      wanted && error.code === 'cancelled'
        ? search(channel)
        : Promise.reject(error);
    const ask = async channel => {
      try {
        found.set(channel, await search(channel).catch(askAgain(channel)));
      } catch (error) {
        failures.set(channel, toFailure(error));
      }
      if (wanted) {
        const answers = {found: new Map(found), failures: new Map(failures)};
        setResult({channels, search, retries, ...answers});
      }
    };
    channels.forEach(channel => limit(ask, channel));
    return () => {
      wanted = false;
      limit.clearQueue();
    };
  }, [channels, search, atOnce, retries]);

  const isCurrent =
    result?.channels === channels &&
    result.search === search &&
    result.retries === retries;
  const {found = NOTHING, failures = NOTHING} = isCurrent ? result : {};
  const [failure = null] = failures.values();
  return {
    found,
    failures,
    failure,
    searching: Boolean(search) && found.size + failures.size < channels.length,
    retry: () => setRetries(count => count + 1),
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
export const useSegments = ({client, active, connecting}, date, channels) => {
  const awaitsToday = connecting && !date;
  useEffect(() => {
    if (awaitsToday) {
      client.prepareSearch(channels).catch(ignore);
    }
  }, [client, awaitsToday, channels]);

  const search = useMemo(
    () => (active && date ? channel => client.segments(date, [channel]) : null),
    [client, active, date],
  );
  useEffect(
    () => () => {
      if (search) {
        client.cancelSearches();
      }
    },
    [client, search, channels],
  );
  const progress = useProgress(client, date, search);
  const result = useChannelSearch(channels, search, Infinity);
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
  return useChannelSearch(channels, search, CALENDAR_REQUESTS_AT_ONCE);
};
