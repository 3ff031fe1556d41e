// Serves video and stills to the players on this device, over loopback.
import {createFrameLines} from './server/frameLines.js';
import {createLoopbackHost} from './server/loopbackHost.js';
import {createOutput} from './server/output.js';
import {createStill} from './server/still.js';

/**
 * `format` is the native player's: 'mp4' (endless) or 'hls'. With `playerScript`,
 * the frame player's page is served too. `allowOrigin` is the one other web page
 * that may read the feeds. Nothing listens until something is asked for.
 */
export const createMediaServer = ({
  sockets,
  allowOrigin,
  playerScript,
  ...options
}) => {
  const host = createLoopbackHost({sockets, allowOrigin});
  const closers = new Set();
  const lines = createFrameLines(playerScript);
  const playerSlot = host.reserve();
  playerSlot.serve(lines.serve);
  const playerUrl = async () => `${await playerSlot.address()}/`;
  const settings = {...options, lines, playerUrl};

  const open = create => {
    const slot = host.reserve();
    const {write, show, stop, ...rest} = create(slot);
    let isOpen = true;
    const close = () => {
      if (closers.delete(close)) {
        isOpen = false;
        stop?.();
        slot.release();
      }
    };
    const whileOpen = take => data => (isOpen ? take(data) : undefined);
    closers.add(close);
    return {...rest, write: whileOpen(write), show: whileOpen(show), close};
  };

  return {
    /**
     * `write(frame)` takes moving video. `show(frames)` takes video from a key
     * frame on, and has the last one stand. `onReady(feed)` fires at the first
     * key frame, and again whenever the player must load a new feed.
     * `recordedAt(position)` gives the instant on show at a player's position.
     */
    openOutput: request => open(slot => createOutput(slot, settings, request)),

    /** `write(jpeg)` resolves to a URL that is new each time. */
    openStill: () => open(createStill),

    /** Lets a web view load the frame player ahead of the first feed. */
    playerUrl,

    /** Closes everything. The next output listens anew. */
    close() {
      closers.forEach(close => close());
      playerSlot.serve(lines.serve);
      return host.close();
    },
  };
};
