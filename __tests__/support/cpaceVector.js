// Runs G_Coffee25519 of the CFRG's CPace draft (draft-irtf-cfrg-cpace), in Node or Hermes.
import {toBytes, toText} from '../../src/net/bytes.js';
import {startCpace} from '../../src/p2p/cpace.js';
import {
  loginSecret,
  randomHex,
  startHandshake,
} from '../../src/p2p/handshake.js';

const bytes = text => toBytes(text, 'base64');
const text = value => toText(value, 'base64');

const refuses = (side, share) => {
  try {
    side.finish(bytes(share));
    return false;
  } catch {
    return true;
  }
};

const sealAndOpen = value => {
  const login = {serial: 'ABCD12345', userId: '관리자', password: 'pässword'};
  const common = {...login, secret: loginSecret(login), sid: randomHex(16)};
  const phone = startHandshake({...common, isPhone: true});
  const link = startHandshake(common);
  return link.finish(phone.share).open(phone.finish(link.share).seal(value));
};

export const run = ({PRS, CI, sid, ya, yb, ADa, ADb, invalid}) => {
  const inputs = {secret: bytes(PRS), channel: bytes(CI), sid: bytes(sid)};
  const side = (scalar, own, peer) =>
    startCpace({
      ...inputs,
      isInitiator: scalar === ya,
      scalar: bytes(scalar),
      ownData: bytes(own),
      peerData: bytes(peer),
    });
  const [a, b] = [side(ya, ADa, ADb), side(yb, ADb, ADa)];
  return {
    shares: [a.share, b.share].map(text),
    keys: [a.finish(b.share), b.finish(a.share)].map(text),
    refused: invalid.map(share => refuses(a, share)),
    opened: sealAndOpen('안녕'),
  };
};
