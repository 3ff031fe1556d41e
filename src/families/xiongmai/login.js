// The DVRIP login, and what each way of failing it says about the device.
import {md5} from '@noble/hashes/legacy.js';
import {toBytes} from '../../net/bytes.js';
import {RecorderError} from '../../core/RecorderError.js';
import {MESSAGE} from './packets.js';
import {readReply} from './results.js';

const ALPHABET =
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
const LOGIN_REPLY_MS = 6000;
const USUAL_ALIVE_SECONDS = 20;

/** The device accepts this in place of the password, so it is as secret. */
export const hashPassword = password => {
  const digest = md5(toBytes(password));
  return Array.from(
    {length: 8},
    (_, pair) => ALPHABET[(digest[2 * pair] + digest[2 * pair + 1]) % 62],
  ).join('');
};

export const readLogin = reply => ({
  session: Number(reply.SessionID),
  aliveMs: (Number(reply.AliveInterval) || USUAL_ALIVE_SECONDS) * 1000,
  channelCount: Number(reply.ChannelNum) || 0,
});

const notDvrip = finding =>
  new RecorderError(
    'wrongType',
    `${finding} Check the type, and use the recorder's TCP port (usually 34567), not its web port.`,
    {reason: 'otherProtocol'},
  );

/** Such firmware encrypts its messages. It refuses the plain login, or takes it and answers nothing else. */
export const newerFirmware = ({details: {asked, got}}) =>
  new RecorderError(
    'unsupported',
    'This Xiongmai firmware takes only encrypted requests. Try the ONVIF type, usually on port 8899.',
    {reason: 'firmware', asked, got},
  );

const STRANGERS = {
  closed: 'This port hung up on a Xiongmai login, or has no connection free.',
  timeout: 'This port does not answer a Xiongmai login.',
};

const explain = (error, isKnownDevice) => {
  const {reason} = error.details ?? {};
  if (reason === 'framing') {
    return notDvrip('This port answers in another protocol.');
  }
  if (reason === 'encoding' || error.code === 'unsupported') {
    return newerFirmware(error);
  }
  return STRANGERS[reason] && !isKnownDevice
    ? notDvrip(STRANGERS[reason])
    : error;
};

/** `isKnownDevice`: it has spoken DVRIP before, so the port is not to blame. */
export const logIn = async (connection, {userId, password}, isKnownDevice) => {
  const body = {
    EncryptType: 'MD5',
    LoginType: 'DVRIP-Web',
    UserName: userId,
    PassWord: hashPassword(password),
  };
  try {
    const payload = await connection.requestOrClose(
      {id: MESSAGE.login, session: 0, body},
      LOGIN_REPLY_MS,
    );
    return readLogin(readReply(payload, 'Login'));
  } catch (error) {
    connection.close();
    throw explain(error, isKnownDevice);
  }
};
