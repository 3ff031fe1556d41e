// A self-signed X.509 certificate with a new key, for clients that pin the key.
import {generateKeyPairSync, sign, X509Certificate} from 'node:crypto';

const der = (tag, ...parts) => {
  const body = Buffer.concat(parts.map(part => Buffer.from(part)));
  const {length} = body;
  const longForm = length < 256 ? [0x81, length] : [0x82, length >> 8, length];
  const size = length < 128 ? [length] : longForm;
  return Buffer.concat([Buffer.from([tag, ...size]), body]);
};
const sequence = (...parts) => der(0x30, ...parts);
const objectId = hex => der(0x06, Buffer.from(hex, 'hex'));
const utcTime = text => der(0x17, text);

const KEY_TYPES = {
  ec: {
    options: {namedCurve: 'P-256'},
    withSha256: sequence(objectId('2a8648ce3d040302')),
  },
  rsa: {
    options: {modulusLength: 2048},
    withSha256: sequence(objectId('2a864886f70d01010b'), der(0x05)),
  },
};
const COMMON_NAME = objectId('550403');
const VERSION_3 = der(0xa0, der(0x02, [2]));
const SERIAL_NUMBER = der(0x02, [1]);

export const makeCertificate = (commonName, keyType = 'ec') => {
  const {options, withSha256} = KEY_TYPES[keyType];
  const {publicKey, privateKey} = generateKeyPairSync(keyType, options);
  const name = sequence(
    der(0x31, sequence(COMMON_NAME, der(0x0c, commonName))),
  );
  const content = sequence(
    VERSION_3,
    SERIAL_NUMBER,
    withSha256,
    name,
    sequence(utcTime('200101000000Z'), utcTime('491231000000Z')),
    name,
    publicKey.export({type: 'spki', format: 'der'}),
  );
  const signature = der(0x03, [0], sign('sha256', content, privateKey));
  return {
    key: privateKey.export({type: 'pkcs8', format: 'pem'}),
    cert: new X509Certificate(
      sequence(content, withSha256, signature),
    ).toString(),
  };
};
