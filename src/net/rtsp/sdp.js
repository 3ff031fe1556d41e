// Picks the playable tracks out of a DESCRIBE reply, and reads SETUP's answer.
import {parse} from 'sdp-transform';
import {splitUrl} from '../messages.js';
import {toAudioFormat, toVideoFormat} from './formats.js';

// RFC 3551, in the shape of the library's rtpmap, whose `encoding` is the channels.
const STATIC_TYPES = {
  0: {codec: 'PCMU'},
  2: {codec: 'G726-32'},
  8: {codec: 'PCMA'},
  10: {codec: 'L16', rate: 44100, encoding: 2},
  11: {codec: 'L16', rate: 44100},
  26: {codec: 'JPEG'},
  32: {codec: 'MPV'},
  33: {codec: 'MP2T'},
};
const ABSOLUTE = /^rtsps?:\/\//i;
const DEFAULT_TIMEOUT_SECONDS = 60;
// Far more than a camera writes. The work below grows with the square of it.
const MAX_LINES = 500;
const MAX_TYPES = 32;

/** `a=1; B=2` with lower-case keys. The library's version turns hex into numbers. */
const parseParameters = (text = '') =>
  Object.fromEntries(
    String(text)
      .split(';')
      .map(pair => /^([^=]*)=?([^]*)$/.exec(pair))
      .map(([, key, value]) => [key.trim().toLowerCase(), value.trim()]),
  );

/** The library passes over a line with odd spaces or capitals, or a count of ports. */
const tidyLine = line =>
  line
    .replace(/[\s\0]+/g, ' ')
    .trim()
    .replace(
      /^a= ?(rtpmap|fmtp|control) ?: ?/i,
      (_, name) => `a=${name.toLowerCase()}:`,
    )
    .replace(/^(m=\w+ \d+)\/\d+/, '$1');

/** A relative control is appended as text, even after a query. */
const resolveControl = (base, control) => {
  if (control === '*' || control === '') {
    return base;
  }
  if (ABSOLUTE.test(control)) {
    return ABSOLUTE.test(base) ? control : splitUrl(control).path;
  }
  return control.startsWith('?')
    ? base + control
    : `${base.replace(/\/$/, '')}/${control.replace(/^\//, '')}`;
};

const controlOf = ({control = '*'}) => String(control);

/** Clients resolve a control in several ways, and a camera was tested with one of them. */
const addressesOf = (bases, section) => {
  const control = controlOf(section);
  const [path, ...others] = bases.map(base => resolveControl(base, control));
  return {
    path,
    otherPaths: control.startsWith('/') ? [control, ...others] : others,
  };
};

/** An rtpmap counts even where the `m=` line has another number, or none. */
const typesOf = ({payloads, rtp}) => {
  const listed = String(payloads)
    .split(' ', MAX_TYPES)
    .filter(word => /^\d+$/.test(word));
  return [...new Set([...listed.map(Number), ...rtp.map(map => map.payload)])];
};

/** Recorders number the fmtp line wrongly, or put it under another track. */
const parametersOf = (payloadType, section, sections) => {
  const isMapped = ({rtp}, type) => rtp.some(map => map.payload === type);
  const isOurs = ({payload}) => payload === payloadType;
  const line =
    section.fmtp.find(isOurs) ??
    section.fmtp.find(({payload}) => !isMapped(section, payload)) ??
    sections
      .filter(other => !isMapped(other, payloadType))
      .flatMap(({fmtp}) => fmtp)
      .find(isOurs);
  return parseParameters(line?.config);
};

/** One for each payload type of each section of that kind. */
const offersOf = (kind, sections, bases) =>
  sections
    .filter(({type}) => String(type).toLowerCase() === kind)
    .flatMap(section => {
      const shared = {
        ...addressesOf(bases, section),
        otherTypes: sections
          .filter(other => other !== section)
          .flatMap(typesOf),
        isSendOnly: section.direction === 'sendonly',
        isSecure: /SAVP/i.test(section.protocol),
      };
      return typesOf(section).map(payloadType => {
        const map =
          section.rtp.find(({payload}) => payload === payloadType) ??
          STATIC_TYPES[payloadType];
        return {
          ...shared,
          payloadType,
          encoding: map && String(map.codec).toUpperCase().replace('.', ''),
          channels: Number(map?.encoding) || 1,
          rate: Number(map?.rate),
          parameters: parametersOf(payloadType, section, sections),
        };
      });
    });

const playable = (offers, toFormat) =>
  offers
    .filter(({isSecure}) => !isSecure)
    .map(toFormat)
    .filter(Boolean);

/**
 * Gives where to send PLAY; `videos`, the formats that play, of which `video` is
 * the first; `audio`, or null; and `videoOffer`, the first whether it plays or not.
 * An address is a `path`, with `otherPaths` to try if that is refused.
 */
export const readDescription = ({headers, text}, requestPath) => {
  const session = parse(
    text
      .split(/[\r\n]+/, MAX_LINES)
      .map(tidyLine)
      .join('\n'),
  );
  const control = controlOf(session);
  const stated = [
    headers['content-base'] || headers['content-location'],
    ABSOLUTE.test(control) && control,
  ].filter(Boolean);
  // The last keep the host that the camera calls itself, in the request line only.
  const bases = [
    ...stated.map(url => splitUrl(url).path),
    requestPath,
    ...stated.filter(url => ABSOLUTE.test(url)),
  ];
  const videoOffers = offersOf('video', session.media, bases);
  // `sendonly` marks talk-back, except on cameras that put it on every track.
  const audioOffers = offersOf('audio', session.media, bases).filter(
    ({isSendOnly}) => !isSendOnly || videoOffers[0]?.isSendOnly,
  );
  const videos = playable(videoOffers, toVideoFormat);
  return {
    path: resolveControl(bases[0], control),
    otherPaths: bases,
    videos,
    video: videos[0] ?? null,
    audio: playable(audioOffers, toAudioFormat)[0] ?? null,
    videoOffer: videoOffers[0] ?? null,
  };
};

/** `channel` is null if the server set up UDP, and undefined if it does not say. */
export const readSetup = ({headers}) => {
  const {transport = '', session} = headers;
  const channel = parseInt(parseParameters(transport).interleaved, 10);
  const isUdp =
    /_port|multicast|UDP/i.test(transport) && !/TCP/i.test(transport);
  const withoutChannel = isUdp ? null : undefined;
  const seconds = parseInt(parseParameters(session).timeout, 10);
  return {
    // A header that came twice has been joined with a comma.
    sessionId: session?.split(/[;,]/)[0].trim() || undefined,
    timeoutSeconds: seconds > 0 ? seconds : DEFAULT_TIMEOUT_SECONDS,
    channel: channel >= 0 && channel <= 255 ? channel : withoutChannel,
  };
};
