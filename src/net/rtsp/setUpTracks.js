// Chooses the tracks of a description, and sets each up on a channel of its own.
import {isDeclined} from '../../core/failures.js';
import {udpOnly, unplayableVideo} from './rtspFailures.js';
import {readSetup} from './sdp.js';

const MAX_VIDEO_FORMATS = 4;

/**
 * A Hanwha describes a track for each codec, whichever it will send. Two tracks
 * of one codec are two pictures, of which only the first is wanted.
 */
const chooseVideos = ({video, videos}) =>
  videos
    .filter(
      format =>
        format.path === video.path ||
        format === videos.find(({codec}) => codec === format.codec),
    )
    .slice(0, MAX_VIDEO_FORMATS);

/**
 * `sendSetup(format, headers)` gives the reply. Adds the tracks to `receiver`, and
 * resolves with their `channels` and the `audio` format, or null.
 */
export const setUpTracks = async (
  description,
  options,
  receiver,
  sendSetup,
) => {
  // By path, since several formats can share one track.
  const channels = new Map();
  let refusal = null;

  const setUp = async format => {
    if (!channels.has(format.path)) {
      const wanted = Math.max(-2, ...channels.values()) + 2;
      const reply = await sendSetup(format, {
        Transport: `RTP/AVP/TCP;unicast;interleaved=${wanted}-${wanted + 1}`,
        ...options.setupHeaders,
      });
      const {channel = wanted} = readSetup(reply);
      if (channel === null) {
        throw udpOnly({got: 'a UDP transport'});
      }
      channels.set(format.path, channel);
    }
    return channels.get(format.path);
  };

  /** Null for a refused track: the picture is worth having without the others. */
  const channelOf = format =>
    setUp(format).catch(error => {
      if (error.details?.method !== 'SETUP' && !isDeclined(error)) {
        throw error;
      }
      refusal ??= error;
      return null;
    });

  for (const format of chooseVideos(description)) {
    const channel = await channelOf(format);
    if (channel !== null) {
      receiver.addVideo(channel, format);
    }
  }
  if (channels.size === 0) {
    throw refusal ?? unplayableVideo(description.videoOffer);
  }
  const {audio} = description;
  const channel = options.audio && audio ? await channelOf(audio) : null;
  const hasAudio = channel !== null && receiver.addAudio(channel, audio);
  return {
    channels: new Set(channels.values()),
    audio: hasAudio ? audio.track : null,
  };
};
