// Makes the recorder play what the playback slice asks for, and feeds its clock back.
import {useEffect, useRef, useState} from 'react';
import {shallowEqual, useSelector, useStore} from 'react-redux';
import {dateAt} from '../../core/zone';
import {selectTransport} from '../../store/playbackSlice';
import {isAwaitingPicture} from '../video/tileStatus';

// Holding each old picture across a seek doubles the decoders in use.
const MOST_PICTURES_HELD = 4;

/** The tile to hear: the one last tapped, or else the first. */
const chooseAudible = ({audioOn, numbers, focusedChannel}) => {
  if (!audioOn) {
    return null;
  }
  return numbers.includes(focusedChannel) ? focusedChannel : numbers[0];
};

export const usePlayback = ({client, streams, info, active}, grid) => {
  const {numbers, actions} = grid;
  const store = useStore();
  const [retries, setRetries] = useState(0);
  const {started, paused, direction, speed, seekCount} = useSelector(
    selectTransport,
    shallowEqual,
  );
  const hasSound = !paused && direction === 'forward' && speed === 1;
  const audio = hasSound ? chooseAudible(grid) : null;
  const zone = info?.zone;

  // Until the latest request is answered, the clock still tells of the one before.
  const unanswered = useRef(0);
  // A picture fetched while paused is the key frame before, and must not move the place.
  const holdsPlace = useRef(false);
  useEffect(
    () =>
      client?.subscribe(({type, time}) => {
        const ended = type === 'playbackEnded';
        const isHeeded = unanswered.current === 0 && !holdsPlace.current;
        if ((ended || type === 'clock') && zone && isHeeded) {
          actions.clockMoved({time, date: dateAt(zone, time)});
          if (ended) {
            actions.ended();
          }
        }
      }),
    [client, zone, actions],
  );

  const last = useRef(null);
  const playedSeek = useRef(null);
  useEffect(() => {
    const before = last.current;
    const shown = active && started;
    last.current = shown ? {client, numbers, retries, paused} : null;
    const wasShown = before !== null && before.client === client;
    if (wasShown && !before.paused && (!shown || paused)) {
      // The clock's ticks hold the place, up to where the picture stops.
      client.pause().catch(() => {});
    }
    streams?.keepOnly(shown ? numbers : []);
    const picturesStand =
      wasShown &&
      before.numbers === numbers &&
      before.retries === retries &&
      ![...streams.getTiles().values()].some(isAwaitingPicture);
    if (!shown || (paused && picturesStand)) {
      return;
    }
    const {position} = store.getState().playback;
    // A seek may start at the key frame before; anything else carries on exactly.
    const exact = playedSeek.current === seekCount;
    playedSeek.current = seekCount;
    const hold =
      numbers.length <= MOST_PICTURES_HELD || before?.numbers.length === 1;
    holdsPlace.current = paused;
    unanswered.current += 1;
    streams
      .replace(numbers, {hold}, () =>
        client.playback(position, direction, speed, {
          channels: numbers,
          audio,
          exact,
          paused,
        }),
      )
      .finally(() => {
        unanswered.current -= 1;
      });
  }, [
    store,
    client,
    streams,
    active,
    started,
    paused,
    direction,
    speed,
    seekCount,
    numbers,
    audio,
    retries,
  ]);

  return {
    audibleChannel: audio,
    retryStreams: () => setRetries(count => count + 1),
  };
};
