// Reads an encrypted Baichuan stream, in Node or in Hermes.
import {
  loginHash,
  sessionCipher,
} from '../../src/families/reolink/baichuan/cipher.js';
import {readReply} from '../../src/families/reolink/baichuan/documents.js';
import {createMediaReader} from '../../src/families/reolink/baichuan/media.js';
import {createPacketReader} from '../../src/families/reolink/baichuan/packets.js';

export const [NONCE, PASSWORD] = ['13BCECE33DA453DB', '비밀번호'];

/** Gives `push(bytes)`, which adds to `found`. */
export const createReading = found => {
  const cipher = sessionCipher(0xdd12, NONCE, PASSWORD);
  const readMedia = createMediaReader({
    video: frame => found.push(frame),
    audio: (track, frame) => found.push({track, ...frame}),
    heardVideo: () => {},
  });
  return createPacketReader(packet => {
    const reply = readReply(packet, cipher);
    return reply.isDocument()
      ? found.push(reply.document())
      : readMedia(reply.bytes());
  });
};

export const run = ({wire}) => {
  const found = [loginHash(PASSWORD + NONCE)];
  createReading(found)(wire);
  return found;
};
