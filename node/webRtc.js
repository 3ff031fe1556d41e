// WebRTC on Node. The library is optional, as it has no build for some machines.
import {RecorderError} from '../src/core/RecorderError.js';

// Node's orderly end destroys the library's objects while its threads still
// run, which can crash a command that has succeeded. An explicit exit skips that.
const exitAtOnce = () => process.exit();

export const loadNodePeerConnection = async () => {
  try {
    const {RTCPeerConnection} = (await import('@roamhq/wrtc')).default;
    process.off('exit', exitAtOnce).on('exit', exitAtOnce);
    return RTCPeerConnection;
  } catch {
    throw new RecorderError(
      'unsupported',
      'A site link needs the optional package @roamhq/wrtc, which is missing or cannot load here. It has no build for 32-bit ARM or musl.',
      {reason: 'webRtc'},
    );
  }
};

const SPARE_CHANNELS = 500;
const spares = [];

/**
 * For a process that accepts channels for months. @roamhq/wrtc counts references
 * to its factory from two threads, now and then loses one, and aborts when the
 * count falls below zero. Each closed channel kept here holds one in reserve.
 */
export const guardAgainstMiscount = PeerConnection => {
  if (spares.length === 0) {
    const connection = new PeerConnection();
    while (spares.length < SPARE_CHANNELS) {
      spares.push(connection.createDataChannel('spare'));
    }
    connection.close();
    spares.push(connection);
  }
};
