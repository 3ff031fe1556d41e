// Uniview recorders and cameras, and their rebadges: LAPI, with RTSP for video.
import {createRtspClient} from '../../net/rtsp/rtspClient.js';
import {createApi} from './api.js';
import {createEventFinder} from './events.js';
import {createIdentity} from './identity.js';
import {createPtz} from './ptz.js';
import {createRecordings} from './recordings.js';
import {createStreams} from './streams.js';

export const createUniviewDriver = context => {
  const api = createApi(context);
  const rtsp = createRtspClient(context);
  const identity = createIdentity(context, api);

  return {
    connect: identity.connect,
    describe: identity.describe,
    playback: {speeds: [1, 2, 4, 8], reverseSpeeds: [], crossesFiles: true},
    ...createStreams({api, rtsp, identity}),
    ...createRecordings(api, createEventFinder(context, api)),
    ...createPtz(api, identity.pathOf),
    close: async () => {
      await rtsp.close();
      api.close();
    },
  };
};
