// RTSP over HTTP, as QuickTime made it and ONVIF requires: a GET brings replies
// and video, and an endless POST with the same cookie takes requests in base64.
import {bytesToHex, randomBytes} from '@noble/hashes/utils.js';
import {toBytes, toText} from '../bytes.js';
import {formatMessage} from '../messages.js';
import {shakeHands} from './handshake.js';
import {TunnelSocket} from './TunnelSocket.js';

const MEDIA_TYPE = 'application/x-rtsp-tunnelled';
// What every client states, and servers ignore.
const POST_LENGTH = 32767;
const REFUSAL = /^HTTP\/1\.\d [345]/;

/** Some web servers answer any path with 200 and a page. */
const isOpen = ({status, headers}) =>
  status === 200 &&
  !/html|xml|json|image|multipart/i.test(headers['content-type']) &&
  (/rtsp/i.test(headers['content-type']) || !('content-length' in headers));

const askForChallenge = async (link, headers) => {
  const unsigned = {...link, authenticate: (_, send) => send()};
  const reply = await shakeHands(
    unsigned,
    headers,
    ({status}) => status === 401,
  );
  reply.socket.destroy();
  return reply;
};

const openPost = async (link, headers, needsLogin) => {
  const {dial, authority, authenticate, uri, signal} = link;
  const send = async authorization => {
    if (needsLogin && !authorization) {
      // The GET's nonce may be used up, and this request shows no refusal until too late.
      return askForChallenge(link, {...headers, Accept: MEDIA_TYPE});
    }
    const request = formatMessage(`POST ${uri} HTTP/1.1`, {
      Host: authority,
      ...headers,
      'Content-Type': MEDIA_TYPE,
      'Content-Length': POST_LENGTH,
      Authorization: authorization,
    });
    const socket = await dial('control', {signal});
    socket.write(request);
    // Most servers never answer it.
    return {status: 200, headers: {}, socket};
  };
  return (await authenticate({method: 'POST', uri, signal}, send)).socket;
};

export const openHttpTunnel = async link => {
  const headers = {
    // LIVE555 finds this name in lower case only.
    'x-sessioncookie': bytesToHex(randomBytes(11)),
    Pragma: 'no-cache',
    'Cache-Control': 'no-cache',
  };
  const get = await shakeHands(link, {...headers, Accept: MEDIA_TYPE}, isOpen);
  const post = await openPost(link, headers, get.signed).catch(error => {
    get.socket.destroy();
    throw error;
  });
  const tunnel = new TunnelSocket([get.socket, post], bytes =>
    post.write(toBytes(toText(bytes, 'base64'))),
  );
  get.read(bytes => tunnel.emit('data', bytes));
  post.on('data', bytes => REFUSAL.test(toText(bytes)) && tunnel.destroy());
  return tunnel;
};
