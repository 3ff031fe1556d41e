// The native half of react-native-webrtc under Jest: its calls and events, with
// base64 for binary data, on Node's build of libwebrtc.
import wrtc from '@roamhq/wrtc';

export const createNativeWebRtc = emit => {
  const connections = new Map();
  const channels = new Map();
  const described = (sdpInfo = {}) => ({
    sdpInfo: {type: sdpInfo.type, sdp: sdpInfo.sdp},
    newTransceivers: [],
    transceiversInfo: [],
  });

  const watchChannel = (peerConnectionId, channel) => {
    const reactTag = `channel-${channels.size}`;
    const onState = state => () =>
      emit('dataChannelStateChanged', {reactTag, state, id: channel.id ?? -1});
    channels.set(reactTag, channel);
    channel.onopen = onState('open');
    channel.onclose = onState('closed');
    channel.onmessage = ({data}) =>
      emit(
        'dataChannelReceiveMessage',
        typeof data === 'string'
          ? {reactTag, type: 'text', data}
          : {
              reactTag,
              type: 'binary',
              data: Buffer.from(data).toString('base64'),
            },
      );
    const {label, readyState} = channel;
    return {peerConnectionId, reactTag, label, readyState, id: -1};
  };

  const nativeModule = {
    addListener: () => {},
    removeListeners: () => {},
    peerConnectionInit: (configuration, pcId) => {
      const connection = new wrtc.RTCPeerConnection(configuration);
      connections.set(pcId, connection);
      connection.onicecandidate = ({candidate}) =>
        candidate &&
        emit('peerConnectionGotICECandidate', {pcId, candidate, sdp: {}});
      connection.onconnectionstatechange = () =>
        emit('peerConnectionStateChanged', {
          pcId,
          connectionState: connection.connectionState,
        });
      return true;
    },
    peerConnectionCreateOffer: async pcId =>
      described(await connections.get(pcId).createOffer()),
    peerConnectionSetLocalDescription: async (pcId, description) => {
      await connections.get(pcId).setLocalDescription(description);
      return described(description);
    },
    peerConnectionSetRemoteDescription: async (pcId, description) => {
      await connections.get(pcId).setRemoteDescription(description);
      return described(description);
    },
    peerConnectionAddICECandidate: async (pcId, candidate) => {
      await connections.get(pcId).addIceCandidate(candidate);
      return connections.get(pcId).remoteDescription;
    },
    peerConnectionGetStats: async pcId =>
      JSON.stringify([...(await connections.get(pcId).getStats())]),
    peerConnectionClose: pcId => {
      connections.get(pcId).close();
      setImmediate(emit, 'peerConnectionSignalingStateChanged', {
        pcId,
        signalingState: 'closed',
      });
    },
    peerConnectionDispose: pcId => connections.delete(pcId),
    createDataChannel: (pcId, label, options) =>
      watchChannel(
        pcId,
        connections.get(pcId).createDataChannel(label, options),
      ),
    dataChannelSend: (pcId, reactTag, data, type) => {
      const channel = channels.get(reactTag);
      // The real module hides a failed send.
      if (channel.readyState === 'open') {
        channel.send(type === 'text' ? data : Buffer.from(data, 'base64'));
      }
    },
    dataChannelClose: (pcId, reactTag) => channels.get(reactTag).close(),
    dataChannelDispose: () => {},
  };

  return {nativeModule, openCount: () => connections.size};
};
