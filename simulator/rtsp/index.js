// A device that speaks plain RTSP and nothing else.
import {startRtspServer} from '../core/rtspServer.js';

const route = ({path}) => {
  const [, channel, stream] = /^\/channel(\d+)\/(main|sub)$/.exec(path) ?? [];
  return stream ? {channel: Number(channel), stream} : null;
};

export const startRtsp = async (recorder, {port}) => {
  const rtsp = await startRtspServer(recorder, {port, route});
  return {port: rtsp.port, streamPort: rtsp.port};
};
