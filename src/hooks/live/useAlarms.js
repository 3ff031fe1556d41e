// The recorder's alarm outputs, as it last reported them. They change at the
// recorder too, so they are read again and again; a failed reading makes them unknown.
import {useCallback, useEffect, useRef, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {isDeclined} from '../../core/failures';
import {systemTimers} from '../../core/timers';
import {ignore, throwIfAborted} from '../../core/waiting';
import {liveActions} from '../../store/liveSlice';

const ANSWER_WAIT_MS = 5000;
const WATCHED_INTERVAL_MS = 1000;
const INTERVAL_MS = 5000;
const NO_ANSWER = null;
const UNKNOWN = [];

const inTime = answer =>
  systemTimers.withDeadline(answer, ANSWER_WAIT_MS, () => NO_ANSWER);

const keepReading = async (client, report, intervalMs, signal) => {
  for (;;) {
    const reading = client.readAlarms();
    const states = await inTime(reading).catch(() => UNKNOWN);
    throwIfAborted(signal);
    report(states);
    if (await reading.then(() => false, isDeclined)) {
      return;
    }
    await systemTimers.sleep(intervalMs, signal);
  }
};

/**
 * `outputs` is null while their number is unknown. `onFailure` gets the recorder's
 * error, or null when it gave no answer in time.
 */
export const useAlarms = ({client, info, active}, {isWatched, onFailure}) => {
  const dispatch = useDispatch();
  const reported = useSelector(state => state.live.alarmStates);
  const [asked, setAsked] = useState({});
  const count = info?.alarmOutputCount ?? null;
  const isSwitching = Object.values(asked).some(on => on !== undefined);

  const report = useCallback(
    states => dispatch(liveActions.alarmsReported(states)),
    [dispatch],
  );

  useEffect(() => {
    const reading = new AbortController();
    const intervalMs = isWatched ? WATCHED_INTERVAL_MS : INTERVAL_MS;
    if (!active) {
      report(UNKNOWN);
    } else if (count > 0 && !isSwitching) {
      // Only the abort makes it reject.
      keepReading(client, report, intervalMs, reading.signal).catch(ignore);
    }
    return () => reading.abort();
    // `info` is new after each login, when the recorder may have restarted.
  }, [client, info, active, count, isWatched, isSwitching, report]);

  // A late answer must not reach the switches of the next recorder opened.
  const currentClient = useRef(client);
  useEffect(() => {
    currentClient.current = client;
    return () => {
      currentClient.current = null;
      setAsked({});
    };
  }, [client]);

  const switchAlarm = async (index, on) => {
    const ifCurrent = action => result =>
      currentClient.current === client && action(result);
    const ask = ifCurrent(to => setAsked(others => ({...others, [index]: to})));
    ask(on);
    const answer = client.setAlarm(index, on).then(ifCurrent(report));
    await inTime(answer).catch(ifCurrent(onFailure));
    ask(undefined);
  };

  const outputs =
    count === null
      ? null
      : Array.from({length: count}, (_, index) => ({
          on: asked[index] ?? reported[index] ?? null,
          waiting: asked[index] !== undefined,
          channel: info.channels.find(
            ({number}) => number === info.alarmOutputChannels?.[index],
          ),
        }));
  return {outputs, switchAlarm};
};
