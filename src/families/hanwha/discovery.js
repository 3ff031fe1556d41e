// How a Hanwha device makes itself known without a login. It states no serial number.
import {viewOf} from '../../net/bytes.js';
import {paddedText, realmOf} from '../shared/signs.js';

// Each form of the packet has its own first byte. Any other changes settings.
const LONG = {bytes: 334, question: 0x06, answer: 0x0c};
const SHORT = {bytes: 262, question: 0x01, answer: 0x0b};

export const hanwhaProbe = {
  port: 7701,
  replyPort: 7711,
  request: round => {
    const form = round % 2 ? SHORT : LONG;
    return new Uint8Array(form.bytes).fill(form.question, 0, 1);
  },
  readReply: bytes => {
    const form = [LONG, SHORT].find(
      ({answer, bytes: length}) =>
        bytes[0] === answer && bytes.length === length,
    );
    return form
      ? {
          model:
            (form === LONG && paddedText(bytes, 293, 32)) ||
            paddedText(bytes, 109, 10),
          port: viewOf(bytes).getUint16(120, true) || undefined,
          hardwareAddress: paddedText(bytes, 19, 18),
        }
      : null;
  },
};

export const hanwhaSign = {
  request: {path: '/stw-cgi/system.cgi?msubmenu=deviceinfo&action=view'},
  isIn: reply => /^(ipolis|wisenet)/i.test(realmOf(reply)),
};
