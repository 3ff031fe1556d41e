// The recorder's alarm outputs: read on entry, switched, and shown as read back.
import {useCallback, useEffect, useRef, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {liveActions} from '../../store/liveSlice';

const ANSWER_WAIT_MS = 5000;

/** `onFailure` gets the recorder's error, or null when it gave no answer in time. */
export const useAlarms = ({client, info, active}, onFailure) => {
  const dispatch = useDispatch();
  const reported = useSelector(state => state.live.alarmStates);
  const [asked, setAsked] = useState({});
  const waits = useRef(new Set());
  const count = info?.alarmOutputCount ?? 0;

  const report = useCallback(
    states => dispatch(liveActions.alarmsReported(states)),
    [dispatch],
  );

  useEffect(() => {
    let wanted = active && count > 0;
    if (wanted) {
      client.readAlarms().then(
        states => wanted && report(states),
        () => {}, // The switches then say that their state is unknown.
      );
    }
    return () => {
      wanted = false;
    };
  }, [client, active, count, report]);

  // A late answer must not reach the switches of the next recorder opened.
  const currentClient = useRef(client);
  useEffect(() => {
    const timers = waits.current;
    currentClient.current = client;
    return () => {
      currentClient.current = null;
      timers.forEach(clearTimeout);
      timers.clear();
      setAsked({});
    };
  }, [client]);

  const switchAlarm = async (index, on) => {
    const stopWaiting = () => {
      clearTimeout(timer);
      const wasWaiting = waits.current.delete(timer);
      if (wasWaiting) {
        setAsked(others => ({...others, [index]: undefined}));
      }
      return wasWaiting;
    };
    const timer = setTimeout(
      () => stopWaiting() && onFailure(null),
      ANSWER_WAIT_MS,
    );
    waits.current.add(timer);
    setAsked(others => ({...others, [index]: on}));
    try {
      const states = await client.setAlarm(index, on);
      if (currentClient.current === client) {
        report(
          states.map((state, at) => (at === index ? (state ?? on) : state)),
        );
      }
      stopWaiting();
    } catch (error) {
      if (stopWaiting()) {
        onFailure(error);
      }
    }
  };

  const outputs = Array.from({length: count}, (_, index) => ({
    on: asked[index] ?? reported[index] ?? null,
    waiting: asked[index] !== undefined,
  }));
  return {outputs, switchAlarm};
};
