// Keeps a live stream open for each tile on screen, and for no other.
import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {ignore} from '../../core/waiting';
import {streamKindFor} from '../../store/paging';

/** Returns a function that opens the failed streams again. */
export const useLiveStreams = (
  {device, client, streams, active, connecting},
  {numbers, layout, audioOn},
) => {
  const kind = streamKindFor(device?.streamType, layout);
  const audio = audioOn && layout === 1;
  const adapts = device?.streamType === 'auto';
  const key = `${kind} ${audio} ${adapts}`;

  const awaitsLogin = useIsFocused() && connecting;
  useEffect(() => {
    if (awaitsLogin) {
      // It only saves time: the streams themselves follow.
      client.prepareLive().catch(ignore);
    }
  }, [client, awaitsLogin]);

  const openWhere = useCallback(
    needsStream => {
      for (const channel of numbers) {
        if (needsStream(streams.getTiles().get(channel))) {
          streams.replace([channel], {key, hold: true}, async () => [
            {
              channel,
              streamId: await client.liveStream(channel, kind, {audio, adapts}),
            },
          ]);
        }
      }
    },
    [client, streams, numbers, key, kind, audio, adapts],
  );

  useEffect(() => {
    // Recorders have few slots and phones few decoders: the old page goes first.
    streams?.keepOnly(active ? numbers : []);
    if (active) {
      openWhere(tile => tile?.request.key !== key);
    }
  }, [streams, active, numbers, key, openWhere]);

  return () => openWhere(tile => tile?.failure);
};
