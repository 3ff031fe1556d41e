// The reply to DESCRIBE.
import {clockRateOf, payloadTypeOf} from './rtp.js';

const base64 = bytes => bytes.toString('base64');

const FORMATS = {
  h264: ({parameterSets: sets}) =>
    `packetization-mode=1;profile-level-id=${sets[0].toString('hex', 1, 4)};sprop-parameter-sets=${sets.map(base64)}`,
  h265: ({parameterSets: [vps, sps, pps]}) =>
    `sprop-vps=${base64(vps)};sprop-sps=${base64(sps)};sprop-pps=${base64(pps)}`,
  aac: ({config}) =>
    `streamtype=5;profile-level-id=1;mode=AAC-hbr;sizelength=13;indexlength=3;indexdeltalength=3;config=${config.toString('hex')}`,
};

const describeTrack = (kind, clip, control, {noSdpParameterSets}) => {
  const type = payloadTypeOf(clip.codec);
  const name =
    clip.codec === 'aac' ? 'MPEG4-GENERIC' : clip.codec.toUpperCase();
  const channels = clip.channels ? `/${clip.channels}` : '';
  const format =
    kind === 'video' && noSdpParameterSets
      ? 'packetization-mode=1'
      : FORMATS[clip.codec]?.(clip);
  return [
    `m=${kind} 0 RTP/AVP ${type}`,
    `a=rtpmap:${type} ${name}/${clockRateOf(clip)}${channels}`,
    ...(format ? [`a=fmtp:${type} ${format}`] : []),
    `a=control:${control}`,
    'a=recvonly',
  ];
};

/** `clips` and `controls` are `{video, audio}`. */
export const writeSdp = (clips, controls, quirks) =>
  [
    'v=0',
    'o=- 1 1 IN IP4 0.0.0.0',
    's=Media Presentation',
    'c=IN IP4 0.0.0.0',
    't=0 0',
    'a=control:*',
    ...Object.entries(clips).flatMap(([kind, clip]) =>
      clip ? describeTrack(kind, clip, controls[kind], quirks) : [],
    ),
    '',
  ].join('\r\n');
