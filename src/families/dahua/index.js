// Dahua recorders and cameras, and their rebadges: CGI, with RTSP for video.
import {createRtspClient} from '../../net/rtsp/rtspClient.js';
import {readKeyValues} from '../shared/keyValues.js';
import {createWebApi} from '../shared/webApi.js';
import {createAlarms} from './alarms.js';
import {createCallNumbers} from './callNumbers.js';
import {cgiPath} from './cgiPath.js';
import {createDevice} from './device.js';
import {createFinders} from './finders.js';
import {createLive} from './live.js';
import {createNumbering} from './numbering.js';
import {createPlayback, PLAYBACK} from './playback.js';
import {createPtz} from './ptz.js';
import {createRecordings} from './recordings.js';
import {readFailure} from './replies.js';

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
  const numbers = createCallNumbers(context, {device, numbering});
  const {markPtz, ...steering} = createPtz(context, {cgi, numbering, numbers});
  const {withStreamNumber, ...live} = createLive({
    rtsp,
    device,
    numbers,
    takeStill,
  });

  return {
    connect: device.connect,
    describe: async () => {
      const facts = await device.describe();
      return {...facts, channels: await markPtz(facts.channels)};
    },

    ...live,

    segments: numbering.segments,
    playback: PLAYBACK,
    openPlayback: createPlayback(context, {
      web,
      rtsp,
      device,
      withStreamNumber,
      withDownloadNumber: numbers.likeSearches('stills', takeStill),
    }),

    ...steering,
    ...createAlarms(context, {cgi, device}),

    close: async () => {
      await Promise.all([rtsp.close(), finders.close()]);
      web.close();
    },
  };
};
