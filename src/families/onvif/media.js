// Profiles and live streams, by Media 2 where it works and else Media 1.
import {splitUrl} from '../../net/messages.js';
import {RecorderError} from '../../core/RecorderError.js';
import {isDeclined} from '../../core/failures.js';
import {textOf} from '../../net/xml.js';
import {isTrue} from '../shared/keyValues.js';
import {orInstead} from './faults.js';
import {readChannels} from './profiles.js';

export const streamSetup = protocol => ({
  'tt:Stream': 'RTP-Unicast',
  'tt:Transport': {'tt:Protocol': protocol},
});

// How each media service is asked for a way of carrying RTSP.
const WAYS = {
  direct: {
    tr2: {'tr2:Protocol': 'RTSP'},
    trt: {'trt:StreamSetup': streamSetup('RTSP')},
  },
  overHttp: {
    tr2: {'tr2:Protocol': 'RtspOverHttp'},
    trt: {'trt:StreamSetup': streamSetup('HTTP')},
  },
};

/** `{path, port, isRtsp, reusable}` from any reply that holds an address. */
export const readUri = response => {
  const {Uri, InvalidAfterConnect} = response.MediaUri ?? response;
  const uri = textOf(Uri);
  if (!uri) {
    throw new RecorderError('noSignal', 'The recorder gave no address', {
      fault: 'NoUri',
      got: 'no address',
    });
  }
  const {path, port} = splitUrl(uri);
  return {
    path,
    port,
    isRtsp: /^rtsp/i.test(uri),
    reusable: !isTrue(InvalidAfterConnect),
  };
};

export const createMedia = ({soap, rtsp}) => {
  const addresses = new Map();
  let service = 'tr2';
  let keyFrameRefusal = null;

  const loadChannels = async signal => {
    const load = async content => {
      const channels = readChannels(
        await soap.call(`${service}:GetProfiles`, content, {signal}),
      );
      if (channels.length === 0) {
        throw new RecorderError('noSignal', 'The recorder lists no video', {
          fault: 'NoProfile',
          asked: 'GetProfiles',
          got: 'no profile with video',
        });
      }
      return channels;
    };
    return load({'tr2:Type': 'All'}).catch(
      orInstead(error => {
        if (!soap.has('trt')) {
          throw error;
        }
        service = 'trt';
        return load();
      }),
    );
  };

  /** Some devices list profiles in Media 2, and do the rest only in Media 1. */
  const callForProfile = ({name, token, way, signal}) => {
    const callIn = prefix =>
      soap.call(
        `${prefix}:${name}`,
        {...WAYS[way]?.[prefix], [`${prefix}:ProfileToken`]: token},
        {signal},
      );
    return callIn(service).catch(error =>
      error.code === 'unsupported' && service === 'tr2' && soap.has('trt')
        ? callIn('trt')
        : Promise.reject(error),
    );
  };

  /** An address is kept for the next time only after it has worked. */
  const withAddress = async (asking, open) => {
    const key = [asking.name, asking.way, asking.token].join();
    const address = addresses.get(key) ?? readUri(await callForProfile(asking));
    addresses.delete(key);
    const result = await open(address);
    if (address.reusable) {
      addresses.set(key, address);
    }
    return result;
  };

  const withStreamAddress = (token, way, signal, open) =>
    withAddress({name: 'GetStreamUri', token, way, signal}, open);

  const openLive = (token, {audio, signal}, sink) =>
    withStreamAddress(token, 'direct', signal, ({path, port}) =>
      rtsp.openSource({path, reportedPort: port, audio, signal}, sink),
    );

  /** Over HTTP, which the standard demands, and else in a WebSocket where one is offered. */
  const openOnWebPort = (webSocketPath, token, {audio, signal}, sink) => {
    const through = (way, tunnel) =>
      withStreamAddress(token, way, signal, ({path}) =>
        rtsp.openSource({path, audio, signal, tunnel}, sink),
      );
    const otherTunnel = webSocketPath
      ? {kind: 'webSocket', path: webSocketPath, protocol: 'rtsp.onvif.org'}
      : {kind: 'http'};
    // A device that names no address for the tunnel may carry it at the usual one.
    return through('overHttp', {kind: 'http'}).catch(
      orInstead(error =>
        webSocketPath || error.details.fault
          ? through('direct', otherTunnel)
          : Promise.reject(error),
      ),
    );
  };

  /** Not asked again once declined, as a refusal may count as a failed login. */
  const requestKeyFrame = async token => {
    if (keyFrameRefusal) {
      throw keyFrameRefusal;
    }
    await callForProfile({name: 'SetSynchronizationPoint', token}).catch(
      error => {
        keyFrameRefusal = isDeclined(error) ? error : null;
        throw error;
      },
    );
  };

  return {loadChannels, withAddress, openLive, openOnWebPort, requestKeyFrame};
};
