// A recorder on the local network with no site link. It cannot prove its serial
// number, so a login goes only to an address that the user has confirmed.
import {formatHostPort} from '../net/hosts.js';
import {RecorderError} from '../core/RecorderError.js';
import {isSerialOf} from './lanSearch.js';

const HTTPS_PORT = 443;
const KNOCK_TIMEOUT_MS = 2000;

const notFound = isTyped =>
  new RecorderError(
    'notFoundLocally',
    'No recorder with this serial number answered on this network',
    isTyped ? {reason: 'typed'} : {},
  );

/** `openAt({host, port, tls})` gives the route to an address. */
export const createBareRecorder = ({device, family, sockets, openAt}) => {
  let shown = null;
  let isAgreed = false;
  let isTyped = false;

  const typedAddress = ({host, port}) => {
    const usual = device.tls ? HTTPS_PORT : family.defaultPort;
    return {host, port: port ?? usual};
  };
  // A reply names the plain web port.
  const addressOf = ({host, port}) =>
    typedAddress({host, port: device.tls ? undefined : port});

  // After a link has vouched for it, its word alone is a step down.
  const confirmed = trust =>
    trust.hasPaired && !isAgreed ? undefined : trust.localAddress;

  const open = trust => {
    const {host, port} = trust.localAddress;
    const tls = device.tls || (family.defaultTls && port === HTTPS_PORT);
    return {
      ...openAt({host, port, tls}),
      kind: 'local',
      checkSerial: reported => {
        if (
          reported &&
          !isSerialOf(family.probe, reported, device.serialNumber)
        ) {
          delete trust.localAddress;
          delete trust.peerKey;
          throw new RecorderError(
            'notFoundLocally',
            `The recorder at ${host} has another serial number`,
            {reason: 'otherSerial'},
          );
        }
      },
    };
  };

  const answersAt = address =>
    sockets.connect({...address, timeoutMs: KNOCK_TIMEOUT_MS}).then(
      socket => {
        socket.destroy();
        return true;
      },
      () => false,
    );

  return {
    open,

    /** Takes in what the user has just typed or agreed to. */
    hear: ({trust, accept, localAddress}) => {
      const agreed = localAddress
        ? typedAddress(localAddress)
        : accept === 'confirmNeeded' && shown;
      if (agreed) {
        trust.localAddress = agreed;
        isAgreed = true;
      }
      isTyped = Boolean(localAddress);
      shown = null;
    },

    // A reply that names no port, or a typed one, leaves the confirmed port in use.
    isTrusted: (trust, recorder) => {
      const {host, port} = confirmed(trust) ?? {};
      const isSamePort =
        !recorder.port || device.tls || isTyped || recorder.port === port;
      return recorder.host === host && Boolean(isSamePort);
    },

    /** What is left when no link and no confirmed recorder has answered. */
    fallBack: async ({trust}, {recorders, others, failure}) => {
      const address = confirmed(trust);
      const isTaken = others.some(({host}) => host === address?.host);
      const mayBeSilent =
        address && !isTaken && (isTyped || recorders.length === 0);
      if (mayBeSilent && (await answersAt(address))) {
        return open(trust);
      }
      if (recorders.length === 0) {
        throw failure ?? notFound(isTyped);
      }
      shown = addressOf(recorders[0]);
      const {model} = recorders[0];
      throw new RecorderError(
        'confirmNeeded',
        `Found ${model ?? 'a recorder'} at ${formatHostPort(shown)}.`,
        {model, ...shown},
      );
    },
  };
};
