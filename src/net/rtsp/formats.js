// The payload formats that play, from what an SDP says of each.
import {aacTrack, plainAacConfig} from '../aac.js';
import {toBytes} from '../bytes.js';
import {splitAnnexB} from '../videoFrames.js';

const VIDEO_CODECS = {H264: 'h264', H265: 'h265', HEVC: 'h265'};
const PARAMETER_SET_KEYS = {
  h264: ['sprop-parameter-sets'],
  h265: ['sprop-vps', 'sprop-sps', 'sprop-pps', 'sprop-parameter-sets'],
};
const SAMPLE_CODECS = {
  PCMU: 'pcmu',
  PCMA: 'pcma',
  G711U: 'pcmu',
  G711A: 'pcma',
  L8: 'pcm8',
  L16: 'pcm16be',
  L24: 'pcm24be',
  // Hikvision's own name.
  PCM: 'pcm16le',
};
const G726 = /^(AAL2-)?G726(?:-(16|24|32|40))?$/;

/** A camera may leave the rtpmap out, and still give parameter sets. */
const videoCodecOf = ({encoding, parameters}) =>
  encoding
    ? VIDEO_CODECS[encoding]
    : Object.keys(PARAMETER_SET_KEYS).find(
        codec => parameters[PARAMETER_SET_KEYS[codec][0]],
      );

export const toVideoFormat = offer => {
  const {parameters, rate, ...format} = offer;
  const codec = videoCodecOf(offer);
  return (
    codec && {
      ...format,
      codec,
      clockRate: rate || 90000,
      hasOrderNumbers: codec === 'h265' && parameters['sprop-max-don-diff'] > 0,
      parameterSets: PARAMETER_SET_KEYS[codec]
        .flatMap(key => (parameters[key] ?? '').split(','))
        .flatMap(text => splitAnnexB(toBytes(text, 'base64'))),
    }
  );
};

/** LATM's StreamMuxConfig has 15 bits of its own before the AudioSpecificConfig. */
const configInLatm = bytes => {
  const config = bytes
    .subarray(2)
    .map((byte, index) => (bytes[index + 1] << 7) | (byte >> 1));
  // Only the high-efficiency types go on for more than two bytes.
  return config.subarray(0, config[0] >> 3 < 5 ? 2 : 4);
};

const aacTrackOf = ({encoding, parameters, rate, channels}) => {
  const isLatm = encoding === 'MP4A-LATM';
  const stated = toBytes(parameters.config ?? '', 'hex');
  if (isLatm) {
    return parameters.cpresent === '1' ? null : aacTrack(configInLatm(stated));
  }
  const statesChannels = (stated[1] & 0x78) !== 0;
  return aacTrack(statesChannels ? stated : plainAacConfig(rate, channels));
};

const audioTrackOf = offer => {
  const {encoding, rate, channels} = offer;
  const layout = {sampleRate: rate || 8000, channels};
  const [g726, aal2, kbits = 32] = G726.exec(encoding) ?? [];
  if (g726) {
    return {
      codec: aal2 ? 'g726be' : 'g726le',
      ...layout,
      bitsPerCode: kbits / 8,
    };
  }
  if (encoding === 'MPEG4-GENERIC' || encoding === 'MP4A-LATM') {
    return aacTrackOf(offer);
  }
  return SAMPLE_CODECS[encoding] && {codec: SAMPLE_CODECS[encoding], ...layout};
};

export const toAudioFormat = offer => {
  const {parameters, rate, ...format} = offer;
  const track = audioTrackOf(offer);
  return (
    track && {
      ...format,
      track,
      clockRate: rate || track.sampleRate,
      sizeBits: Number(parameters.sizelength) || 13,
      indexBits: Number(parameters.indexlength) || 0,
    }
  );
};
