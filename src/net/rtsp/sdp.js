// Picks the playable tracks out of a DESCRIBE reply, and reads SETUP's answer.
import {parse} from 'sdp-transform';
import {aacTrack} from '../aac.js';
import {toBytes} from '../bytes.js';
import {splitUrl} from '../messages.js';
import {splitAnnexB} from '../videoFrames.js';

const STATIC_TYPES = {0: 'PCMU', 8: 'PCMA', 26: 'JPEG'};
const VIDEO_CODECS = {H264: 'h264', H265: 'h265', HEVC: 'h265'};
const PARAMETER_SET_KEYS = {
  h264: ['sprop-parameter-sets'],
  h265: ['sprop-vps', 'sprop-sps', 'sprop-pps'],
};
const DEFAULT_TIMEOUT_SECONDS = 60;

/** `a=1; B=2` with lower-case keys. The library's version turns hex into numbers. */
const parseParameters = (text = '') =>
  Object.fromEntries(
    String(text)
      .split(';')
      .map(pair => /^([^=]*)=?([^]*)$/.exec(pair))
      .map(([, key, value]) => [key.trim().toLowerCase(), value.trim()]),
  );

/** A relative control is appended as text, even after a query. */
const resolveControl = (basePath, control = '*') => {
  const text = String(control).trim();
  if (text === '*' || text === '') {
    return basePath;
  }
  if (/^rtsps?:\/\//i.test(text)) {
    return splitUrl(text).path;
  }
  return text.startsWith('?')
    ? basePath + text
    : `${basePath.replace(/\/$/, '')}/${text.replace(/^\//, '')}`;
};

const readMedia = (media, basePath) => {
  const payloadType = parseInt(media.payloads, 10);
  const ofType = lines => lines.find(({payload}) => payload === payloadType);
  const map = ofType(media.rtp);
  return {
    type: String(media.type).toLowerCase(),
    sendOnly: media.direction === 'sendonly',
    encoding: String(map?.codec ?? STATIC_TYPES[payloadType]).toUpperCase(),
    channels: Number(map?.encoding) || 1,
    rate: Number(map?.rate),
    parameters: parseParameters(ofType(media.fmtp)?.config),
    payloadType,
    path: resolveControl(basePath, media.control),
  };
};

const toVideo = ({encoding, parameters, rate, payloadType, path}) => {
  const codec = VIDEO_CODECS[encoding];
  return (
    codec && {
      codec,
      payloadType,
      path,
      clockRate: rate || 90000,
      parameterSets: PARAMETER_SET_KEYS[codec]
        .flatMap(key => (parameters[key] ?? '').split(','))
        .flatMap(text => splitAnnexB(toBytes(text, 'base64'))),
    }
  );
};

const audioTrackOf = ({encoding, parameters, rate, channels}) => {
  if (encoding === 'PCMU' || encoding === 'PCMA') {
    return {codec: encoding.toLowerCase(), sampleRate: rate || 8000, channels};
  }
  return encoding === 'MPEG4-GENERIC'
    ? aacTrack(toBytes(parameters.config ?? '', 'hex'))
    : null;
};

const toAudio = media => {
  const {parameters, rate, payloadType, path} = media;
  const track = audioTrackOf(media);
  return (
    track && {
      track,
      payloadType,
      path,
      clockRate: rate || track.sampleRate,
      sizeBits: Number(parameters.sizelength) || 13,
      indexBits: Number(parameters.indexlength) || 3,
    }
  );
};

/**
 * `{path, video, audio, videoEncoding}`: where to send PLAY, the first playable
 * track of each kind or null, and the name of the first video track's codec.
 */
export const readDescription = ({headers, text}, requestPath) => {
  const base = headers['content-base'] ?? headers['content-location'];
  const basePath = base ? splitUrl(base).path : requestPath;
  const session = parse(
    text.replace(/^a=(rtpmap|fmtp|control):/gim, name => name.toLowerCase()),
  );
  const tracks = session.media.map(media => readMedia(media, basePath));
  const videos = tracks.filter(({type}) => type === 'video');
  // `sendonly` marks talk-back, except on cameras that put it on every track.
  const audios = tracks.filter(
    ({type, sendOnly}) =>
      type === 'audio' && (!sendOnly || videos[0]?.sendOnly),
  );
  return {
    path: resolveControl(basePath, session.control),
    video: videos.map(toVideo).find(Boolean) ?? null,
    audio: audios.map(toAudio).find(Boolean) ?? null,
    videoEncoding: videos[0]?.encoding ?? null,
  };
};

/** `channel` is null if the server set up UDP, and undefined if it does not say. */
export const readSetup = ({headers}) => {
  const transport = parseParameters(headers.transport);
  const channel = parseInt(transport.interleaved, 10);
  const withoutChannel = 'server_port' in transport ? null : undefined;
  const seconds = parseInt(parseParameters(headers.session).timeout, 10);
  return {
    sessionId: headers.session?.split(';')[0].trim(),
    timeoutSeconds: seconds > 0 ? seconds : DEFAULT_TIMEOUT_SECONDS,
    channel: channel >= 0 ? channel : withoutChannel,
  };
};
