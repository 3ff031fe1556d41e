// Dahua's plain-text replies and errors.
import {keyValueLines, textReply} from '../core/keyValues.js';

export const OK = textReply(['OK']);
export const BAD_REQUEST = textReply(['Error', 'Bad Request!'], 400);
export const NOT_IMPLEMENTED = textReply(['Error', 'Not Implemented!'], 501);
export const UNAVAILABLE = textReply(['Error', 'Service Unavailable!'], 503);
export const NO_AUTHORITY = textReply(['Authority:check failure.'], 403);

export const valuesReply = values =>
  textReply(keyValueLines(values, (key, index) => `${key}[${index}]`));

export const isCamera = ({quirks}) => quirks.form === 'camera';

/** The channel that a search or a PTZ call names, if there is one. */
export const channelNamed = ({channel, quirks}, text) =>
  channel(
    Math.max(
      Number(text) + (quirks.channelsFromZero ? 1 : 0),
      quirks.zeroMeansOne ? 1 : 0,
    ),
  );

/** The number of the channel that a stream, a still or a download names. */
export const videoChannel = (
  {quirks},
  query,
  fromZero = quirks.videoFromZero,
) =>
  Math.max(
    Number(query.get('channel') ?? 1) + (fromZero ? 1 : 0),
    quirks.zeroMeansOne ? 1 : 0,
  );
