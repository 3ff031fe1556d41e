// WebRTC on Node. The library is optional, as it has no build for some machines.
import {RecorderError} from '../src/net/RecorderError.js';

export const loadNodePeerConnection = async () => {
  try {
    return (await import('@roamhq/wrtc')).default.RTCPeerConnection;
  } catch {
    throw new RecorderError(
      'unsupported',
      'A site link needs the optional package @roamhq/wrtc, which is missing or cannot load here. It has no build for 32-bit ARM or musl.',
      {reason: 'webRtc'},
    );
  }
};
