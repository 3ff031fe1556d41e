// Hanwha Vision (Wisenet) recorders and cameras: SUNAPI, with RTSP for video.
import {createRtspClient} from '../../net/rtsp/rtspClient.js';
import {createWebApi} from '../shared/webApi.js';
import {createControls} from './controls.js';
import {createDevice} from './device.js';
import {createLive} from './live.js';
import {createPlayback} from './playback.js';
import {createRecordings} from './recordings.js';
import {readFailure} from './replies.js';
import {createStreams} from './streams.js';
import {createSunapi} from './sunapi.js';

const SPEEDS = [1, 2, 4, 8];

export const createHanwhaDriver = context => {
  const web = createWebApi(context, readFailure);
  const rtsp = createRtspClient(context);
  const sunapi = createSunapi(web);
  const device = createDevice(context, {web, sunapi});
  const streams = createStreams(sunapi, device);
  const recordings = createRecordings(sunapi, device);

  return {
    connect: device.connect,
    describe: device.describe,
    ...createLive({web, rtsp, sunapi, streams}),

    days: recordings.days,
    segments: recordings.segments,
    playback: {
      speeds: SPEEDS,
      reverseSpeeds: SPEEDS,
      // A camera fails at the joins between its files.
      get crossesFiles() {
        return device.isRecorder();
      },
    },
    openPlayback: createPlayback({rtsp, device, streams}),

    ...createControls(sunapi),
    readAlarms: device.readAlarms,

    close: async () => {
      await rtsp.close();
      web.close();
    },
  };
};
