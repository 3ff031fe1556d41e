// Profiles, live streams and stills, by Media 2 where it works and else Media 1.
import {createHttpClient} from '../../net/http/httpClient.js';
import {expectJpeg} from '../../net/http/httpFailures.js';
import {notPermitted} from '../../net/login/loginGuard.js';
import {splitUrl} from '../../net/messages.js';
import {RecorderError} from '../../core/RecorderError.js';
import {textOf} from '../../net/xml.js';
import {isTrue} from '../shared/keyValues.js';
import {ifDeclined} from './envelope.js';
import {readChannels} from './profiles.js';

export const STREAM_SETUP = {
  'tt:Stream': 'RTP-Unicast',
  'tt:Transport': {'tt:Protocol': 'RTSP'},
};

/** `{path, port, reusable}` from any reply that holds an address. */
export const readUri = response => {
  const {Uri, InvalidAfterConnect} = response.MediaUri ?? response;
  if (!textOf(Uri)) {
    throw new RecorderError('noSignal', 'The recorder gave no address');
  }
  return {...splitUrl(textOf(Uri)), reusable: !isTrue(InvalidAfterConnect)};
};

export const createMedia = (context, {soap, rtsp}) => {
  // Stills can have another realm, and on some makes another list of users.
  const stills = createHttpClient(context, {maxInFlight: 2});
  const addresses = new Map();
  let service = 'tr2';

  const loadChannels = async signal => {
    const load = async content => {
      const channels = readChannels(
        await soap.call(`${service}:GetProfiles`, content, {signal}),
      );
      if (channels.length === 0) {
        throw new RecorderError('noSignal', 'The recorder lists no video');
      }
      return channels;
    };
    return load({'tr2:Type': 'All'}).catch(
      ifDeclined(error => {
        if (!soap.has('trt')) {
          throw error;
        }
        service = 'trt';
        return load();
      }),
    );
  };

  const callForProfile = (name, token, before, options) =>
    soap.call(
      `${service}:${name}`,
      {...before, [`${service}:ProfileToken`]: token},
      options,
    );

  /** An address is kept for the next time only after it has worked. */
  const withAddress = async ({name, token, before, signal}, open) => {
    const key = `${name} ${token}`;
    const address =
      addresses.get(key) ??
      readUri(await callForProfile(name, token, before, {signal}));
    addresses.delete(key);
    const result = await open(address);
    if (address.reusable) {
      addresses.set(key, address);
    }
    return result;
  };

  const openLive = (token, {audio, signal}, sink) => {
    const before =
      service === 'tr2'
        ? {'tr2:Protocol': 'RTSP'}
        : {'trt:StreamSetup': STREAM_SETUP};
    return withAddress(
      {name: 'GetStreamUri', token, before, signal},
      ({path, port}) =>
        rtsp.openSource({path, reportedPort: port, audio, signal}, sink),
    );
  };

  const still = (token, signal) =>
    withAddress({name: 'GetSnapshotUri', token, signal}, ({path}) =>
      stills.request({path, signal}).then(expectJpeg, error => {
        throw error.code === 'authFailed' ? notPermitted() : error;
      }),
    );

  const requestKeyFrame = token =>
    callForProfile(
      'SetSynchronizationPoint',
      token,
      {},
      {mayBeForbidden: true},
    );

  return {loadChannels, openLive, still, requestKeyFrame, close: stills.close};
};
