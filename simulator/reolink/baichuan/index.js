// A Reolink device's port 9000.
import {randomBytes} from 'node:crypto';
import {startTcpServer} from '../../core/tcpServer.js';
import {DEVICE_MESSAGES, deviceInfo, pushChannels} from './device.js';
import {SEARCH_MESSAGES} from './searches.js';
import {STREAM_MESSAGES} from './streams.js';
import {
  PLAIN,
  XOR,
  aesWith,
  bodyXml,
  extensionXml,
  field,
  frameMessage,
  hashOf,
  readMessages,
} from './wire.js';

const [LOGIN, LOGOUT] = [1, 2];
const CIPHER_CODES = {none: 0x00, mask: 0x01, aes: 0x02, fullAes: 0x12};
const NOTHING = Buffer.alloc(0);
const PUSH_TAG = Buffer.alloc(4);
const CHUNK_BYTES = 40000;
const ENCRYPTED_BYTES = 1024;

// Each takes `(client, request)`, and gives a status, `[name, content]`, or nothing once it has answered.
const MESSAGES = {
  ...DEVICE_MESSAGES,
  ...SEARCH_MESSAGES,
  ...STREAM_MESSAGES,
  [LOGOUT]: () => 200,
};

const serveClient = (recorder, socket, {overLimit}) => {
  const {quirks} = recorder;
  const {cipher: cipherName = 'fullAes'} = quirks;
  const nonce = randomBytes(8).toString('hex');
  const loginCipher = cipherName === 'none' ? PLAIN : XOR;
  let cipher = loginCipher;
  let isLoggedIn = false;

  const write = (head, body, extension = NOTHING) =>
    socket.write(frameMessage(head, body, cipher.seal(extension, head.tag)));

  const answer = ({id, tag}, result) =>
    typeof result === 'number'
      ? write({id, tag, status: result}, NOTHING)
      : write({id, tag, status: 200}, cipher.seal(bodyXml(...result), tag));

  /** After a stream's first message, only encrypted ones have an extension. */
  const sendBytes = (head, bytes, isFirst) => {
    for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
      const chunk = bytes.subarray(at, at + CHUNK_BYTES);
      const encryptLen = Math.min(chunk.length, ENCRYPTED_BYTES);
      if (cipherName === 'fullAes' && !isFirst) {
        const sealed = cipher.seal(chunk.subarray(0, encryptLen));
        write(
          head,
          Buffer.concat([sealed, chunk.subarray(encryptLen)]),
          extensionXml({binaryData: 1, encryptLen}),
        );
      } else {
        write(head, chunk, isFirst ? extensionXml({binaryData: 1}) : NOTHING);
      }
    }
  };

  const client = {
    recorder,
    socket,
    answer,
    sendBytes,
    push: (id, result) => answer({id, tag: PUSH_TAG}, result),
    searches: new Map(),
    streams: new Map(),
  };

  const logIn = request => {
    const {tag, isLegacy, body} = request;
    if (isLegacy) {
      const status = 0xdd00 | CIPHER_CODES[cipherName];
      const offer = {
        type: 'md5',
        nonce,
        ...(quirks.accountDevice && {sigVer: 'v3'}),
      };
      const sealed = loginCipher.seal(bodyXml('Encryption', offer), tag);
      return socket.write(frameMessage({id: LOGIN, tag, status}, sealed));
    }
    if (quirks.accountDevice || overLimit) {
      return answer(request, overLimit ? 409 : 406);
    }
    const xml = loginCipher.open(body, tag).toString();
    const proves = name => text => hashOf(text + nonce) === field(xml, name);
    const user = proves('userName')(recorder.user) && recorder.user;
    const verdict = recorder.login(user, proves('password'));
    if (verdict !== 'ok') {
      return answer(request, verdict === 'locked' ? 407 : 401);
    }
    answer(request, deviceInfo(recorder));
    isLoggedIn = true;
    cipher = /aes/i.test(cipherName)
      ? aesWith(nonce, recorder.password)
      : cipher;
    if ((quirks.form ?? 'nvr') === 'nvr') {
      pushChannels(client);
    }
  };

  const resultOf = request => {
    const {id, tag, extension, body} = request;
    if (!isLoggedIn || quirks.deniedCalls?.includes(id)) {
      return 401;
    }
    if (!MESSAGES[id] || quirks.unsupportedCalls?.includes(id)) {
      return 405;
    }
    if (quirks.failingCalls?.includes(id)) {
      return 400;
    }
    const xml = [extension, body].map(part => cipher.open(part, tag)).join('');
    const channel = Number(field(xml, 'channelId')) + 1;
    return quirks.forbiddenChannels?.includes(channel)
      ? 401
      : MESSAGES[id](client, {id, tag, xml, channel});
  };

  const onMessage = async request => {
    recorder.baichuanLog.add(request.id);
    await recorder.delay(quirks.replyDelayMs);
    if (socket.destroyed) {
      return;
    }
    if (request.id === LOGIN) {
      logIn(request);
      return;
    }
    try {
      const result = await resultOf(request);
      if (result) {
        answer(request, result);
      }
    } catch {
      // A field is missing or malformed.
      answer(request, 400);
    }
  };

  readMessages(socket, onMessage, () => quirks.ignoresHttp || socket.destroy());
};

export const startBaichuan = (recorder, {port}) => {
  recorder.baichuanLog = new Set();
  return startTcpServer(recorder, {port}, (socket, admission) =>
    serveClient(recorder, socket, admission),
  );
};
