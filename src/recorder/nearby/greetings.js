// Ways to ask one port what it is. None of them is handed a login.
//
// A greeting takes `{dial(tls), authority, timers, signal}` and gives
// `{type, tls}`, or null if the port speaks no such thing.
import {ignore, unlessAborted} from '../../core/waiting.js';
import {FAMILIES} from '../../families/index.js';
import {speaksBaichuan} from '../../families/reolink/index.js';
import {dvripGreeting} from '../../families/xiongmai/discovery.js';
import {concatBytes, toText} from '../../net/bytes.js';
import {createHttpClient} from '../../net/http/httpClient.js';
import {formatMessage} from '../../net/messages.js';

// In the table's order, which has the makers before ONVIF.
const SIGNED = Object.entries(FAMILIES).filter(([, {sign}]) => sign);

const overHttp =
  tls =>
  async ({dial, authority, timers, signal}) => {
    const http = createHttpClient({dial: () => dial(tls), authority, timers});
    // A device may hang up on another maker's path, and still answer its own.
    const verdicts = SIGNED.map(([, {sign}]) =>
      http
        .request({...sign.request, anonymous: true, signal})
        .then(sign.isIn)
        .catch(ignore),
    );
    try {
      for (const [index, [type]] of SIGNED.entries()) {
        if (await verdicts[index]) {
          return {type, tls, isWebPort: true};
        }
      }
      return null;
    } finally {
      http.close();
    }
  };

/** Sends `request()`, and judges the first `replyBytes` that come back. */
const byFirstBytes =
  (type, {request, replyBytes, isReply}) =>
  async ({dial, signal}) => {
    const socket = await dial(false);
    const replied = new Promise(resolve => {
      let heard = new Uint8Array(0);
      socket.on('close', () => resolve(false));
      socket.on('data', bytes => {
        heard = concatBytes([heard, bytes.subarray(0, replyBytes)]);
        if (heard.length >= replyBytes) {
          resolve(isReply(heard));
        }
      });
    });
    socket.write(request());
    const isOwn = await unlessAborted(replied, signal).finally(() =>
      socket.destroy(),
    );
    return isOwn ? {type, tls: false} : null;
  };

export const GREETINGS = {
  http: overHttp(false),
  https: overHttp(true),
  dvrip: byFirstBytes('xiongmai', dvripGreeting),
  baichuan: async ({dial, ...waiting}) =>
    (await speaksBaichuan(await dial(false), waiting))
      ? {type: 'reolink', tls: false}
      : null,
  rtsp: byFirstBytes('rtsp', {
    request: () => formatMessage('OPTIONS * RTSP/1.0', {CSeq: 1}),
    replyBytes: 5,
    isReply: bytes => toText(bytes, 'latin1').startsWith('RTSP/'),
  }),
};
