// The addresses of streams and stills, and the RTSP side that serves them.
import {isCamera} from './device.js';
import {rangeIn} from './recordings.js';
import {generalError} from './replies.js';

const STREAMS = ['main', 'sub'];

/** Whole Unix seconds, where ONVIF's extension of this id counts from 1900 and has flags. */
const stampExtension = ({timeMs}) => {
  const bytes = Buffer.from('abac0003000000000000000000050000', 'hex');
  bytes.writeUInt32BE(Math.floor(timeMs / 1000), 4);
  return bytes;
};

export const univiewDialect = recorder => ({
  login: {qop: true},
  alwaysExtends: true,
  extension: stampExtension,

  route({path}) {
    if (isCamera(recorder)) {
      const stream = STREAMS[/^\/media\/video(\d)$/.exec(path)?.[1] - 1];
      return stream && {channel: 1, stream};
    }
    const live = /^\/unicast\/c(\d+)\/s([01])\/live$/.exec(path);
    const replay = /^\/c(\d+)\/b(\d+)\/e(\d+)\/replay\/s([01])\/?$/.exec(path);
    const found = live ?? replay;
    return (
      found && {
        channel: Number(found[1]),
        stream: STREAMS[found.at(-1)],
        ...(replay && {
          playback: {fromMs: replay[2] * 1000, untilMs: replay[3] * 1000},
        }),
      }
    );
  },

  checkPlay(play) {
    const {scale} = recorder.quirks;
    if (play.scale < 0 || (play.scale !== 1 && scale === 'refused')) {
      return {status: 551};
    }
    play.scale = scale === 'ignored' ? 1 : play.scale;
  },
});

export const streamCalls = (recorder, rtsp) => ({
  'GET Channels/#/Media/Video/Streams/#/LiveStreamURL': ({
    channel,
    number,
    request,
  }) => {
    const named = recorder.quirks.namesMainStream ? 0 : number;
    const path = isCamera(recorder)
      ? `/media/video${number + 1}`
      : `/unicast/c${channel}/s${named}/live`;
    return {URL: rtsp.url(request, path)};
  },

  'GET Channels/#/Media/Video/Streams/RecordURL': ({channel, request}) => {
    const [begin, end] = rangeIn(request.query);
    return {
      URL: rtsp.url(request, `/c${channel}/b${begin}/e${end}/replay/s0/`),
    };
  },

  'GET Channels/#/Media/Video/Streams/#/Snapshot': ({channel}) => {
    const jpeg = recorder.still(channel);
    if (!jpeg) {
      throw generalError();
    }
    return jpeg;
  },
});
