// Runs the engine on the phone's own sockets and keystore.
import {Platform} from 'react-native';
import {phoneKeystore} from './keystore';
import {phoneSockets} from './sockets';
import {phoneUdp} from './udp';
import {loadPhonePeerConnection} from './webRtc';

export const hostEngine = createEngine =>
  createEngine({
    sockets: phoneSockets,
    udp: phoneUdp,
    loadPeerConnection: loadPhonePeerConnection,
    keystore: phoneKeystore,
    // AVPlayer cannot play an endless MP4.
    mediaOptions: {format: Platform.OS === 'ios' ? 'hls' : 'mp4'},
  });
