// Live view over RTSP, whose paths differ by model and firmware.
import {splitUrl} from '../../net/messages.js';
import {unlessAborted} from '../../core/waiting.js';
import {onceEach} from '../shared/onceEach.js';

const UNKNOWN_PATH_STATUSES = [400, 404];

const namedPath = (prefix, {channel, stream}) =>
  `/${prefix}Preview_${String(channel).padStart(2, '0')}_${stream}`;

export const createLiveOpener = (api, rtsp, facts) => {
  let isReportedRight = false;
  let prefixes = ['h264', 'h265', ''];

  // One request for all channels, so that a grid does not wait in line.
  const reportedUrls = onceEach(() =>
    api.values(
      facts.channels.map(({number}) => ({
        cmd: 'GetRtspUrl',
        param: {channel: number - 1},
      })),
    ),
  );

  const reportedPath = async ({channel, stream}) => {
    const at = facts.channels.findIndex(({number}) => number === channel);
    const url = (await reportedUrls())[at]?.rtspUrl?.[`${stream}Stream`];
    return url && typeof url === 'string' ? splitUrl(url).path : null;
  };

  return async (request, sink) => {
    const {audio, signal} = request;
    const reported = await unlessAborted(reportedPath(request), signal);
    const guesses = reported && isReportedRight ? [] : prefixes;
    const paths = new Set([
      reported,
      ...guesses.map(prefix => namedPath(prefix, request)),
    ]);
    paths.delete(null);
    let failure;
    for (const path of paths) {
      try {
        const options = {path, reportedPort: facts.rtspPort, audio, signal};
        const source = await rtsp.openSource(options, sink);
        const worked = prefixes.filter(
          prefix => namedPath(prefix, request) === path,
        );
        prefixes = [...new Set([...worked, ...prefixes])];
        isReportedRight ||= path === reported;
        return source;
      } catch (error) {
        if (!UNKNOWN_PATH_STATUSES.includes(error.details?.status)) {
          throw error;
        }
        failure = error;
      }
    }
    throw failure;
  };
};
