// An RTSP camera whose every reply a test can replace, and our client on it.
import {createRtspClient} from '../../src/net/rtsp/rtspClient.js';
import {KEY, interleaved, rtpPacket} from './rtpPackets.js';
import {startScriptedServer} from './scriptedServer.js';

export const SDP =
  'm=video 0 RTP/AVP 96\na=rtpmap:96 H264/90000\na=fmtp:96 sprop-parameter-sets=Z0IAHto=,aM44gA==\na=control:v\nm=audio 0 RTP/AVP 8\na=control:a\n';
export const keyFrameOn = channel =>
  interleaved(channel, rtpPacket({sequence: 1, payload: KEY, marker: true}));

export const reply = (status, headers = '', body = '') =>
  `RTSP/1.0 ${status} X\r\n${headers}Content-Length: ${body.length}\r\n\r\n${body}`;
export const setupReply = (session = 'first') =>
  reply(200, `Session: ${session}\r\nTransport: RTP/AVP;interleaved=10\r\n`);
export const CAMERA = {
  DESCRIBE: () =>
    reply(200, 'Content-Base: rtsp://rtsp://192.168.1.64/s?x=1\r\n', SDP),
  SETUP: head =>
    head.includes('/v ') ? setupReply() : reply(200, 'Session: second\r\n'),
  PLAY: () => Buffer.concat([keyFrameOn(10), Buffer.from(reply(200))]),
};

export const open = async (t, answers, changes) => {
  const camera = {...CAMERA, ...answers};
  const server = await startScriptedServer(
    t,
    (head, socket) =>
      (camera[head.split(' ')[0]] ?? (() => reply(200)))(head, socket),
    changes,
  );
  const rtsp = createRtspClient(server.context);
  const events = [];
  const sink = {
    frame: ({kind}) => events.push(kind),
    end: error => events.push(error?.code ?? 'end'),
  };
  t.after(rtsp.close);
  return {
    ...server,
    events,
    methods: () => server.requests.map(head => head.split(' ')[0]),
    play: options => rtsp.openSource({path: '/s', ...options}, sink),
  };
};
