// A maker's SDK port, which owners often enter in place of the web port.
import {startTcpServer} from './tcpServer.js';

/** Under the `sdkPort` quirk it 'resets' or 'hangs' on whatever it is sent. */
export const startSdkPort = (recorder, {port}) =>
  startTcpServer(recorder, {port}, socket =>
    socket.on('data', () => {
      if (recorder.quirks.sdkPort === 'resets') {
        socket.resetAndDestroy();
      }
    }),
  );
