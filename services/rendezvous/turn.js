// Short-lived credentials for coturn's `use-auth-secret`.
import {createHmac, randomBytes} from 'node:crypto';

// An expired credential opens no relay, but does not cut one in use.
const LIFETIME_SECONDS = 300;

/** A plain `turn:` URL stands for STUN, and for TURN over UDP and over TCP. */
export const iceServersFor = ({url, secret}) => {
  const expiry = Math.floor(Date.now() / 1000) + LIFETIME_SECONDS;
  const username = `${expiry}:${randomBytes(8).toString('hex')}`;
  const credential = createHmac('sha1', secret)
    .update(username)
    .digest('base64');
  const isPlain = url.startsWith('turn:') && !url.includes('?');
  const urls = isPlain ? [url, `${url}?transport=tcp`] : [url];
  return [
    ...(isPlain ? [{urls: [url.replace('turn:', 'stun:')]}] : []),
    {urls, username, credential},
  ];
};
