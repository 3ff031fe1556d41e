// A Dahua recorder or camera: CGI on the web port, and RTSP.
import {faultOf} from '../core/callFaults.js';
import {createHttpLogin} from '../core/httpLogin.js';
import {startHttpServer} from '../core/httpServer.js';
import {textReply} from '../core/keyValues.js';
import {startRtspServer} from '../core/rtspServer.js';
import {startSdkPort} from '../core/sdkPort.js';
import {controlCalls} from './controls.js';
import {LOCK_SECONDS, deviceCalls} from './device.js';
import {recordingCalls} from './recordings.js';
import {
  BAD_REQUEST,
  NO_AUTHORITY,
  NOT_IMPLEMENTED,
  videoChannel,
} from './replies.js';

const NOT_FOUND = {
  status: 404,
  type: 'text/html',
  body: '<html><body><h1>404 Not Found</h1></body></html>',
};
const LOCKED_OUT = {
  status: 403,
  body: JSON.stringify({
    ErrorCode: 268632081,
    Result: false,
    RmLock: LOCK_SECONDS,
    RmLogin: 0,
  }),
};

const dahuaDialect = ({quirks, localClock}, realm) => ({
  login: {realm},
  controls: {video: 'trackID=0', audio: 'trackID=1'},
  localClock: true,
  scalesTimestamps: !!quirks.scalesTimestamps,
  // With nothing to play, the stream opens and stays silent.
  emptyStatus: 200,
  route({path, query}) {
    const source = {
      channel: videoChannel({quirks}, query),
      stream: Number(query.get('subtype')) ? 'sub' : 'main',
    };
    if (path !== '/cam/realmonitor' && path !== '/cam/playback') {
      return null;
    }
    if (path === '/cam/realmonitor' && !query.has('starttime')) {
      return source;
    }
    const fromMs = localClock.parse(query.get('starttime'));
    const untilMs = localClock.parse(query.get('endtime'));
    return Number.isNaN(fromMs + untilMs)
      ? {status: 400}
      : {...source, playback: {fromMs, untilMs}};
  },
  checkPlay(play) {
    if (quirks.scale === 'ignored') {
      play.scale = 1;
    }
    return quirks.scale === 'refused' && play.scale !== 1
      ? {status: 551}
      : undefined;
  },
  editReply(reply, {method}, source) {
    // No reply of a real recorder is known to say where playback landed.
    if (method === 'PLAY' && source.playback && quirks.noPlayPosition) {
      reply.headers.Range = 'npt=0.000000-';
    }
    if (method === 'SETUP') {
      reply.headers.Transport = reply.headers.Transport.replace(
        /(?<=ssrc=)0+/,
        zeros => ' '.repeat(zeros.length),
      );
    }
  },
});

export const startDahua = async (recorder, {port, streamPort, tls}) => {
  const {quirks} = recorder;
  recorder.serial ??= 'SIM04CE2PAJ0001';
  quirks.audioCodec ??= 'pcma';
  const realm = `Login to ${recorder.serial}`;
  const rtsp = await startRtspServer(recorder, {
    port: streamPort,
    ...dahuaDialect(recorder, realm),
  });
  const login = createHttpLogin(recorder, {realm});
  const calls = {
    ...deviceCalls(recorder, rtsp),
    ...controlCalls(recorder),
    ...recordingCalls(recorder),
  };

  const answerCall = (name, request) => {
    const unsupported = quirks.olderFirmware ? BAD_REQUEST : NOT_IMPLEMENTED;
    return (
      faultOf(recorder, request, {unsupported, forbidden: NO_AUTHORITY}) ??
      (Object.hasOwn(calls, name) ? calls[name](request) : unsupported)
    );
  };

  const answer = async (request, response) => {
    const [, file] = /^\/cgi-bin\/(\w+)\.cgi$/.exec(request.path) ?? [];
    if (quirks.redirectsToHttps) {
      const Location = `https://${request.hostName}${request.target}`;
      return {status: 302, headers: {Location}};
    }
    if (!file || quirks.noCgi) {
      return NOT_FOUND;
    }
    const verdict = login.check(request);
    if (verdict === 'locked') {
      return LOCKED_OUT;
    }
    if (verdict !== 'ok') {
      return {
        ...textReply(['Error', 'Invalid Authority!'], 401),
        headers: {'WWW-Authenticate': login.challenges(verdict)},
      };
    }
    const name = `${file} ${request.query.get('action') ?? ''}`.trim();
    const reply = await answerCall(name, {...request, response});
    return reply && quirks.errorsUnder200 ? {...reply, status: 200} : reply;
  };

  const startPort = quirks.sdkPort ? startSdkPort : startHttpServer;
  const tunnels = [
    rtsp.overWebSocket({path: '/rtspoverwebsocket', protocol: 'binary'}),
  ];
  const web = await startPort(recorder, {port, tls, tunnels}, answer);
  return {port: web.port, streamPort: rtsp.port};
};
