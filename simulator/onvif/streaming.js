// The RTSP side: live streams, and replay as the ONVIF streaming standard has it.
import {AUDIO_TRACK, VIDEO_TRACK} from './tokens.js';

export const onvifDialect = ({quirks}) => ({
  requires: ['onvif-replay'],
  // GStreamer's client expects the times without sending Require.
  alwaysExtends: true,
  scalesTimestamps: true,

  route({path, query}) {
    const source = {
      channel: Number(query.get('channel')),
      stream: query.get('stream'),
    };
    if (!['main', 'sub'].includes(source.stream)) {
      return null;
    }
    return {'/live': source, '/replay': {...source, playback: {}}}[path];
  },

  checkPlay(play) {
    const speed = Math.abs(play.scale);
    if (!play.paced && speed !== 1) {
      return {status: 400};
    }
    // The reply's Scale tells the client what it got instead.
    play.scale = Math.sign(play.scale) * Math.min(speed, quirks.maxScale ?? 8);
  },

  editReply(reply, request, source) {
    if (request.method === 'DESCRIBE' && source.playback) {
      reply.body = reply.body
        .replace(/^m=video.*\r\n/m, `$&a=x-onvif-track:${VIDEO_TRACK}\r\n`)
        .replace(/^m=audio.*\r\n/m, `$&a=x-onvif-track:${AUDIO_TRACK}\r\n`);
    }
  },
});
