// Hanwha's live video, key frames and stills.
import {RecorderError} from '../../core/RecorderError.js';
import {isNoTunnel} from '../../net/rtsp/rtspClient.js';
import {createFallback} from '../shared/fallback.js';
import {withOptions} from './streams.js';
import {sunapiPath} from './sunapi.js';

const TUNNELS = [{kind: 'webSocket', path: '/StreamingServer'}, {kind: 'http'}];

export const createLive = ({web, rtsp, sunapi, streams}) => {
  const withTunnel = createFallback(TUNNELS, isNoTunnel);
  const withStillProfile = createFallback([true, false]);

  const locate = async (channel, stream, signal) => {
    const profiles = await streams.profilesOf(channel);
    if (stream === 'sub' && profiles.main && profiles.sub === profiles.main) {
      throw new RecorderError(
        'unsupported',
        'The camera has no sub stream in H.264 or H.265.',
      );
    }
    return streams.locate(channel, profiles[stream], signal);
  };

  const openLive = async ({channel, stream, tunnel, audio, signal}, sink) => {
    const [{path, port}, session] = await Promise.all([
      locate(channel, stream, signal),
      streams.sessionOption('live'),
    ]);
    return rtsp.openSource(
      {
        path: withOptions(path, session),
        reportedPort: port,
        tunnel,
        audio,
        signal,
      },
      sink,
    );
  };

  const takeStill = ({channel, signal}, Profile) =>
    web.jpeg(
      sunapiPath('video/snapshot', 'view', {Channel: channel - 1, Profile}),
      signal,
    );

  return {
    openLive,
    openLiveOnWebPort: (request, sink) =>
      withTunnel(tunnel => openLive({...request, tunnel}, sink)),

    requestKeyFrame: async ({channel, stream}) =>
      sunapi.control('media/setsynchronizationpoint', {
        Channel: channel - 1,
        Profile: (await streams.profilesOf(channel))[stream],
      }),

    still: async request => {
      const {sub} = request.small
        ? await streams.profilesOf(request.channel)
        : {};
      return sub === undefined
        ? takeStill(request)
        : withStillProfile(isNamed =>
            takeStill(request, isNamed ? sub : undefined),
          );
    },
  };
};
