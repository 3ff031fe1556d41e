// What packets carry: XML documents, or bytes of video or of a picture.
import {concatBytes, toText} from '../../../net/bytes.js';
import {escapeXml, parseXml} from '../../../net/xml.js';

const PROLOG = '<?xml version="1.0" encoding="UTF-8" ?>\n';
const TIME_PARTS = ['year', 'month', 'day', 'hour', 'minute', 'second'];

const writeFields = (fields, attributes = '') =>
  Object.entries(fields)
    .flatMap(([name, values]) =>
      [values ?? []].flat().map(each => [name, each]),
    )
    .map(([name, value]) => {
      const content =
        typeof value === 'object'
          ? `\n${writeFields(value)}`
          : escapeXml(value);
      return `<${name}${attributes}>${content}</${name}>\n`;
    })
    .join('');

const writeParts = parts => writeFields(parts, ' version="1.1"');

export const writeBody = parts =>
  `${PROLOG}<body>\n${writeParts(parts)}</body>\n`;

export const writeExtension = Extension => PROLOG + writeParts({Extension});

/** Null unless every part is a number. */
export const readLocalTime = element => {
  const parts = TIME_PARTS.map(name => [name, parseInt(element?.[name], 10)]);
  return parts.some(([, value]) => Number.isNaN(value))
    ? null
    : Object.fromEntries(parts);
};

/**
 * @typedef {object} Reply A packet, decrypted only as far as it is read.
 * @property {number} id
 * @property {number} status
 * @property {boolean} isEmpty
 * @property {() => boolean} isDocument
 * @property {(cipher?: object) => object} document The body's parts by name.
 * @property {() => Uint8Array} bytes
 * @property {number} size
 * @property {(count: number) => Uint8Array} decryptedStart
 */

/** @returns {Reply} */
export const readReply = ({id, tag, status, extension, payload}, cipher) => {
  const textOf = (bytes, by = cipher) =>
    bytes.length > 0 ? toText(by.decrypt(bytes, tag)) : '';
  return {
    id,
    status,
    isEmpty: payload.length === 0,
    size: payload.length,
    decryptedStart: count => cipher.decrypt(payload.subarray(0, count), tag),
    isDocument: () => textOf(payload.subarray(0, 5)) === '<?xml',
    document: by =>
      (payload.length > 0 && parseXml(textOf(payload, by)).body) || {},
    // At most the start of a payload is encrypted. This runs for every packet of
    // video, which is too often for the XML parser.
    bytes: () => {
      const count = Number(/<encryptLen>(\d+)/i.exec(textOf(extension))?.[1]);
      return count > 0
        ? concatBytes([
            cipher.decrypt(payload.subarray(0, count), tag),
            payload.subarray(count),
          ])
        : payload;
    },
  };
};
