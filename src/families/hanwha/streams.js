// Where a Hanwha device keeps its streams: profiles, addresses and session keys.
import {splitUrl} from '../../net/messages.js';
import {orElse, orUnknown} from '../shared/facts.js';
import {onceEach} from '../shared/onceEach.js';
import {chooseProfiles} from './replies.js';

const NONE = new Map();
const RECORDER_STREAM_PORT = 558;
const CAMERA_MAIN_PROFILE = 2;
const NOT_CONFIGURED = 612;

/** Such a camera has profiles again once it is back, so this refusal is not remembered. */
const isUnplugged = error => error.details?.deviceCode === NOT_CONFIGURED;

/** A recorder's first option follows a slash, and the others an ampersand. */
export const withOptions = (path, ...options) =>
  options
    .filter(Boolean)
    .reduce(
      (text, option) =>
        text + (text.includes('media.smp/') ? '&' : '/') + option,
      path.replace(/\/$/, ''),
    );

export const createStreams = ({view}, device) => {
  const askProfiles = onceEach(async channel => {
    const query = {Channel: channel - 1};
    const [profiles, policy] = await Promise.all([
      view('media/videoprofile', query).catch(error =>
        isUnplugged(error) ? Promise.reject(error) : orElse(NONE)(error),
      ),
      device.isRecorder() &&
        view('media/videoprofilepolicy', query).catch(orUnknown),
    ]);
    return chooseProfiles(profiles, policy || NONE);
  });
  const profilesOf = channel => askProfiles(channel).catch(orElse({}));

  // Without a key a recorder plays ten channels at most. Live tiles share one, and playback tiles another.
  const askKey = onceEach(() => view('media/sessionkey').catch(orElse(NONE)));
  const sessionOption = async use => {
    const values = device.isRecorder()
      ? await askKey(use).catch(orUnknown)
      : null;
    return values?.has('SessionKey') && `session=${values.get('SessionKey')}`;
  };

  /** What a camera with several sensors puts before a path. */
  const sensorFolder = channel =>
    device.channels().length > 1 ? `/${channel - 1}` : '';

  const usualAddress = (channel, profile) =>
    device.isRecorder()
      ? {
          path: withOptions(
            `/LiveChannel/${channel - 1}/media.smp`,
            profile && `profile=${profile}`,
          ),
          port: RECORDER_STREAM_PORT,
        }
      : {
          path: `${sensorFolder(channel)}/profile${profile ?? CAMERA_MAIN_PROFILE}/media.smp`,
        };

  const askAddress = async (channel, profile, signal) => {
    const query = {
      Channel: channel - 1,
      Profile: profile,
      MediaType: 'Live',
      Mode: 'Full',
      StreamType: 'RTPUnicast',
      TransportProtocol: 'TCP',
      RTSPOverHTTP: 'False',
      ClientType: device.isRecorder() ? 'PC' : undefined,
    };
    const values = await view('media/streamuri', query, {signal}).catch(
      orElse(NONE),
    );
    return values.get('URI') ? splitUrl(values.get('URI')) : null;
  };

  /** The `{path, port}` of a live stream. */
  const locate = async (channel, profile, signal) =>
    (await askAddress(channel, profile, signal)) ??
    usualAddress(channel, profile);

  // Naming no profile saves a round trip, where the device allows it.
  const streamPort = onceEach(async () => {
    const [{number}] = device.channels();
    const {port} =
      (await askAddress(number).catch(orUnknown)) ??
      (await locate(number, (await profilesOf(number)).main));
    return port;
  });

  return {profilesOf, sessionOption, sensorFolder, locate, streamPort};
};
