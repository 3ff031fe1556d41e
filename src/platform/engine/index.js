// The app's one engine, on the phone's own sockets and keystore.
import {Platform} from 'react-native';
// Metro builds it from src/player each time it starts.
import playerScript from '../../../dist/player/script.json';
import * as sealedBox from '../../credentials/sealedBox';
import {createSerialRouter} from '../../p2p/serialRouter';
import {createEngine} from '../../recorder/engine';
import {openClipFile} from '../share/clipFile';
import {phoneKeystore} from './keystore';
import {phoneSockets} from './sockets';
import {phoneUdp} from './udp';
import {loadPhonePeerConnection} from './webRtc';

export const engine = createEngine({
  sockets: phoneSockets,
  udp: phoneUdp,
  loadPeerConnection: loadPhonePeerConnection,
  loadSerialRouter: () => createSerialRouter,
  loadSealedBox: () => sealedBox,
  keystore: phoneKeystore,
  openFile: openClipFile,
  // AVPlayer cannot play an endless MP4.
  mediaOptions: {format: Platform.OS === 'ios' ? 'hls' : 'mp4', playerScript},
});
