// The key that a server makes for itself where it has no certificate.
import {X509Certificate} from 'node:crypto';
import {isIP} from 'node:net';
import {createSecureContext} from 'node:tls';
import {makeCertificate} from '../../node/certificate.js';
import {isLoopback} from '../../src/net/hosts.js';
import {fingerprintOf} from '../../src/p2p/pinnedTransport.js';

/** Sites and phones that pinned the key go on getting it, at the host that they know. */
const besideCertificate = ({host, cert, key}, {tls, publicHost, log}) => {
  if (host === publicHost || isIP(publicHost)) {
    log(
      `Sites and phones that know this server by its key cannot connect. To keep them, give the certificate and --public-host a DNS name other than ${host}.`,
    );
    return tls;
  }
  const certified = createSecureContext(tls);
  const SNICallback = (name, use) =>
    use(null, name === host ? undefined : certified);
  return {cert, key, SNICallback};
};

/** Gives `{tls}` to listen with, and `serverKey` where clients are to pin it. */
export const chooseTls = (folder, settings) => {
  const {tls, behindProxy, listen, publicHost} = settings;
  const file = folder.json('key');
  const made = file.read();
  if (tls || behindProxy || isLoopback(listen)) {
    return {tls: tls && made ? besideCertificate(made, settings) : tls};
  }
  const {cert, key} = made ?? makeCertificate('dvr-viewer server', 'rsa');
  file.write({host: publicHost, cert, key});
  return {
    tls: {cert, key},
    serverKey: fingerprintOf(new X509Certificate(cert).toLegacyObject()),
  };
};
