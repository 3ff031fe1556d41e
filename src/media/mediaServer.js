// Serves video and stills to the players on this device, over loopback.
import {createLoopbackHost} from './server/loopbackHost.js';
import {createOutput} from './server/output.js';
import {createStill} from './server/still.js';

/**
 * `format` is 'mp4' (endless) or 'hls'. `allowOrigin` is the one web page that
 * may read the streams. Nothing listens until something is opened.
 */
export const createMediaServer = ({
  sockets,
  streamsPerPort = Infinity,
  allowOrigin,
  ...settings
}) => {
  const host = createLoopbackHost({sockets, streamsPerPort, allowOrigin});
  const closers = new Set();

  const open = create => {
    const slot = host.reserve();
    const {write, stop, ...rest} = create(slot);
    let isOpen = true;
    const close = () => {
      if (closers.delete(close)) {
        isOpen = false;
        stop?.();
        slot.release();
      }
    };
    closers.add(close);
    return {...rest, write: data => (isOpen ? write(data) : undefined), close};
  };

  return {
    /**
     * `onReady(source)` fires at the first key frame, and again whenever the
     * player must load a new URL. `recordedAt(seconds)` gives the recorded
     * instant that a player at that position shows.
     */
    openOutput: options => open(slot => createOutput(slot, settings, options)),

    /** `write(jpeg)` resolves to a URL that is new each time. */
    openStill: () => open(createStill),

    /** Closes everything. The next output listens anew. */
    close() {
      closers.forEach(close => close());
      return host.close();
    },
  };
};
