// Hikvision recorders and cameras, and their rebadges: ISAPI, with RTSP for video.
import {createRtspClient} from '../../net/rtsp/rtspClient.js';
import {parseXml} from '../../net/xml.js';
import {createFallback} from '../shared/fallback.js';
import {createWebApi} from '../shared/webApi.js';
import {createControls} from './controls.js';
import {createDevice} from './device.js';
import {createEncryptionCheck} from './encryption.js';
import {createPlayback, PLAYBACK} from './playback.js';
import {createRecordings, streamId} from './recordings.js';
import {readFailure} from './replies.js';

const stillsOf = stream =>
  ['Streaming', 'ContentMgmt/StreamingProxy'].map(folder => ({folder, stream}));

export const createHikvisionDriver = context => {
  const web = createWebApi(context, readFailure);
  const rtsp = createRtspClient(context);

  const isapi = async (path, options) =>
    parseXml(await web.text(`/ISAPI/${path}`, options));
  const put = (path, options) =>
    web.text(`/ISAPI/${path}`, {method: 'PUT', ...options});

  const device = createDevice(context, {web, isapi});
  const recordings = createRecordings(context, {isapi, device});
  const unlessEncrypted = createEncryptionCheck(context, isapi);
  const withFullStill = createFallback(stillsOf('main'));
  const withSmallStill = createFallback(['sub', 'main'].flatMap(stillsOf));

  const liveThrough = tunnel =>
    unlessEncrypted(async ({channel, stream, audio, signal}, sink) =>
      rtsp.openSource(
        {
          path: `/Streaming/channels/${streamId(channel, stream)}`,
          reportedPort: await device.streamPort(),
          tunnel,
          audio,
          signal,
        },
        sink,
      ),
    );

  return {
    connect: device.connect,
    describe: device.describe,

    openLive: liveThrough(),
    openLiveOnWebPort: liveThrough({kind: 'http'}),
    requestKeyFrame: ({channel, stream}) =>
      put(`Streaming/channels/${streamId(channel, stream)}/requestKeyFrame`),
    still: ({channel, small, signal}) =>
      (small ? withSmallStill : withFullStill)(({folder, stream}) =>
        web.jpeg(
          `/ISAPI/${folder}/channels/${streamId(channel, stream)}/picture`,
          signal,
        ),
      ),

    // A wide window can fail with HTTP 500.
    searchesOneDay: true,
    days: recordings.days,
    segments: recordings.segments,
    playback: PLAYBACK,
    openPlayback: unlessEncrypted(
      createPlayback(context, {web, rtsp, device, recordings}),
    ),

    ...createControls({isapi, put, device}),

    close: async () => {
      await rtsp.close();
      web.close();
    },
  };
};
