// The one connection that Live and Search share, so that going between them needs no new login.
import {useNetInfo} from '@react-native-community/netinfo';
import {createContext, useEffect, useRef} from 'react';
import {policyOf} from '../../core/failures';
import {useForeground} from '../useForeground';
import {useRecorder} from '../useRecorder';

export const RecorderContext = createContext(null);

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

/** Without a `deviceId`, nothing is connected. */
export const OpenRecorder = ({deviceId, children}) => {
  const recorder = useRecorder(deviceId);
  const {client} = recorder;
  const inFront = useForeground();
  useReconnectOnNetworkChange(client);
  useRetryOnReturn(recorder, inFront);

  useEffect(() => {
    if (!inFront) {
      client?.suspend();
    }
  }, [client, inFront]);

  return <RecorderContext value={recorder}>{children}</RecorderContext>;
};
