// A recorder as a video screen sees it: connected, and streaming only while it can be seen.
import {useNetInfo} from '@react-native-community/netinfo';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo, useRef} from 'react';
import {policyOf} from '../../core/failures';
import {useForeground} from '../useForeground';
import {useOffline} from '../useOffline';
import {useRecorder} from '../useRecorder';
import {TileStreams} from './TileStreams';

/** Sockets made on the network before go silent rather than close. */
const useReconnectOnNetworkChange = client => {
  const {type, isConnected, details} = useNetInfo();
  const network = isConnected && `${type} ${details?.ipAddress}`;
  // Null until the phone has first said which network it is on.
  const lastNetwork = useRef(null);
  useEffect(() => {
    const before = lastNetwork.current;
    lastNetwork.current = network;
    if (network && before !== null && before !== network) {
      client?.reconnect();
    }
  }, [client, network]);
};

/** In the background the client stops waiting for a recorder that is away. */
const useRetryOnReturn = ({failure, retry}, inFront) => {
  const wasInFront = useRef(inFront);
  useEffect(() => {
    const hasReturned = inFront && !wasInFront.current;
    wasInFront.current = inFront;
    if (hasReturned && failure && policyOf(failure).isRetried) {
      retry();
    }
  }, [failure, retry, inFront]);
};

/** Until the recorder answers, the saved count stands in for its channel list. */
const presumedChannels = count =>
  Array.from({length: count}, (_, index) => ({
    number: index + 1,
    name: null,
    ptz: false,
  }));

export const useRecorderSession = deviceId => {
  const recorder = useRecorder(deviceId);
  const {device, client, info, failure} = recorder;
  const inFront = useForeground();
  const focused = useIsFocused();
  const offline = useOffline();
  useReconnectOnNetworkChange(client);
  useRetryOnReturn(recorder, inFront);

  const streams = useMemo(() => client && new TileStreams(client), [client]);
  useEffect(() => streams?.start(), [streams]);

  const savedCount = device?.channelCount ?? 0;
  const channels = useMemo(
    () => info?.channels ?? presumedChannels(savedCount),
    [info, savedCount],
  );

  useEffect(() => {
    if (!inFront) {
      streams?.keepOnly([]);
      client?.suspend();
    }
  }, [client, streams, inFront]);

  const active =
    Boolean(client && info) && !failure && !offline && inFront && focused;
  return {...recorder, streams, channels, offline, active};
};
