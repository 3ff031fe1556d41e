// A recorder as a video screen sees it: connected, and streaming only while it can be seen.
import {useIsFocused} from '@react-navigation/native';
import {useContext, useEffect, useMemo} from 'react';
import {useForeground} from '../useForeground';
import {useOffline} from '../useOffline';
import {RecorderContext} from './OpenRecorder';
import {TileStreams} from './TileStreams';

/** Until the recorder answers, the saved count stands in for its channel list. */
const presumedChannels = count =>
  Array.from({length: count}, (_, index) => ({
    number: index + 1,
    name: null,
    ptz: false,
  }));

export const useRecorderSession = () => {
  const recorder = useContext(RecorderContext);
  const {device, client, info, failure} = recorder;
  const inFront = useForeground();
  const focused = useIsFocused();
  const offline = useOffline();

  const streams = useMemo(() => client && new TileStreams(client), [client]);
  useEffect(() => streams?.start(), [streams]);

  const savedCount = device?.channelCount ?? 0;
  const channels = useMemo(
    () => info?.channels ?? presumedChannels(savedCount),
    [info, savedCount],
  );

  const active =
    Boolean(client && info) && !failure && !offline && inFront && focused;
  return {...recorder, streams, channels, offline, active};
};
