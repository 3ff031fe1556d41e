// Dahua recorders and cameras, and their rebadges: CGI, with RTSP for video.
import {createRtspClient} from '../../net/rtsp/rtspClient.js';
import {readKeyValues} from '../shared/keyValues.js';
import {createTunnelChoice} from '../shared/tunnels.js';
import {createWebApi} from '../shared/webApi.js';
import {createAlarms} from './alarms.js';
import {cgiPath} from './cgiPath.js';
import {createDevice} from './device.js';
import {createFinders} from './finders.js';
import {createNumbering} from './numbering.js';
import {createPlayback, PLAYBACK} from './playback.js';
import {createPtz} from './ptz.js';
import {createRecordings} from './recordings.js';
import {readFailure} from './replies.js';

const WEB_SOCKET = {
  kind: 'webSocket',
  path: '/rtspoverwebsocket',
  protocol: 'binary',
};

const livePath = (number, stream, tunnel) =>
  `/cam/realmonitor?channel=${number}&subtype=${stream === 'sub' ? 1 : 0}` +
  (tunnel === WEB_SOCKET ? '&proto=Private3' : '');

export const createDahuaDriver = context => {
  const web = createWebApi(context, readFailure);
  const rtsp = createRtspClient(context);
  const cgi = async (name, query, options) =>
    readKeyValues(await web.text(cgiPath(name, query), options));
  const takeStill = (channel, signal) =>
    web.jpeg(cgiPath('snapshot', {channel}), signal);

  const finders = createFinders(cgi, context.timers);
  const device = createDevice(context, {web, cgi, finders});
  const recordings = createRecordings(context, {cgi, finders, device});
  const numbering = createNumbering(context, {device, recordings, takeStill});
  const {markPtz, ...steering} = createPtz(context, {cgi, numbering});
  const withTunnel = createTunnelChoice([WEB_SOCKET, {kind: 'http'}]);

  const withStreamNumber = numbering.forCalls(async number =>
    rtsp.describe({
      path: livePath(number, 'main'),
      reportedPort: await device.streamPort(),
    }),
  );
  const openLive = async (number, {stream, tunnel, audio, signal}, sink) =>
    rtsp.openSource(
      {
        path: livePath(number, stream, tunnel),
        reportedPort: await device.streamPort(),
        tunnel,
        audio,
        signal,
      },
      sink,
    );

  const withWebNumber = numbering.forCalls(takeStill);

  return {
    connect: device.connect,
    describe: async () => {
      const facts = await device.describe();
      return {...facts, channels: await markPtz(facts.channels)};
    },

    openLive: (request, sink) =>
      withStreamNumber(request.channel, number =>
        openLive(number, request, sink),
      ),
    openLiveOnWebPort: (request, sink) =>
      withTunnel(tunnel =>
        withWebNumber(request.channel, number =>
          openLive(number, {...request, tunnel}, sink),
        ),
      ),
    // No call is known for a smaller one.
    still: ({channel, signal}) =>
      withWebNumber(channel, number => takeStill(number, signal)),

    segments: numbering.segments,
    playback: PLAYBACK,
    openPlayback: createPlayback(context, {
      web,
      rtsp,
      device,
      withStreamNumber,
      withWebNumber,
    }),

    ...steering,
    ...createAlarms(context, {cgi, device}),

    close: async () => {
      await Promise.all([rtsp.close(), finders.close()]);
      web.close();
    },
  };
};
