// Live view: over RTSP, whose paths differ by model and firmware, or without it.
import {isDeclined, isOffline} from '../../../core/failures.js';
import {RecorderError} from '../../../core/RecorderError.js';
import {unlessAborted} from '../../../core/waiting.js';
import {splitUrl} from '../../../net/messages.js';
import {openDownload} from '../../shared/download.js';
import {orUnknown} from '../../shared/facts.js';
import {onceEach} from '../../shared/onceEach.js';
import {cameraOffline} from '../cameras.js';
import {listOf} from './replies.js';

const UNKNOWN_PATH_STATUSES = [400, 404];

const namedPath = (prefix, {id}, stream) =>
  `/${prefix}Preview_${String(id + 1).padStart(2, '0')}_${stream}`;

export const createLive = link => {
  const {api, rtsp, flv, identity, mediaPort, cameraOf, timers} = link;
  let isReportedRight = false;
  let prefixes = ['h264', 'h265', ''];

  // One request for all channels, so that a grid does not wait in line.
  const reportedUrls = onceEach(async () => {
    const ids = [...new Set(identity.cameras.map(({id}) => id))];
    const values = await api.values(
      ids.map(channel => ({cmd: 'GetRtspUrl', param: {channel}})),
    );
    return new Map(ids.map((id, index) => [id, values[index]?.rtspUrl]));
  });

  const reportedPath = async ({id}, {stream, signal}) => {
    const urls = await unlessAborted(reportedUrls(), signal).catch(error =>
      isOffline(error) ? Promise.reject(error) : orUnknown(error),
    );
    const url = urls?.get(id)?.[`${stream}Stream`];
    return url && typeof url === 'string' ? splitUrl(url).path : null;
  };

  const openPath = (path, {audio, signal}, sink) =>
    rtsp.openSource(
      {path, reportedPort: identity.ports?.rtsp, audio, signal},
      sink,
    );

  const openRtsp = async (camera, request, sink) => {
    const reported = await reportedPath(camera, request);
    const guesses = reported && isReportedRight ? [] : prefixes;
    const pathWith = prefix => namedPath(prefix, camera, request.stream);
    const paths = new Set([reported, ...guesses.map(pathWith)]);
    paths.delete(null);
    let failure;
    for (const path of paths) {
      try {
        const source = await openPath(path, request, sink);
        const worked = prefixes.filter(prefix => pathWith(prefix) === path);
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

  /** FLV is refused alike for a dead camera and by a device that has none. */
  const explainRefusal = async (error, id, signal) => {
    const [list] = isDeclined(error)
      ? await api.values([{cmd: 'GetChannelstatus'}], {signal})
      : [];
    const isDead = listOf(list?.status).some(
      slot => slot?.channel === id && slot.online === 0,
    );
    throw isDead ? cameraOffline() : error;
  };

  const openFlv = async (request, sink) => {
    const {channel, stream, signal} = request;
    const {id, lens} = cameraOf(channel);
    flv.checkIsOn();
    if (
      stream === 'main' &&
      (await link.encodingOf(request, stream)).vType === 'h265'
    ) {
      throw new RecorderError('unsupportedCodec', 'FLV does not carry H.265.');
    }
    const name = `channel${id}_${lens > 0 ? 'autotrack_' : ''}${stream}.bcs`;
    const reply = await flv
      .fetchLive(`stream=${name}`, signal)
      .catch(error => explainRefusal(error, id, signal));
    return openDownload(reply, {timers}, request, sink);
  };

  return {
    openLive(request, sink) {
      const camera = cameraOf(request.channel);
      if (camera.lens === 0) {
        return openRtsp(camera, request, sink);
      }
      // A recorder has no RTSP path for a second lens's sub stream.
      return request.stream === 'sub'
        ? openFlv(request, sink)
        : openPath(namedPath('', camera, 'autotrack'), request, sink);
    },

    openLiveOnWebPort: (request, sink) =>
      mediaPort
        .use(baichuan => baichuan.openLive(request, sink), request.signal)
        .catch(error =>
          isDeclined(error) ? openFlv(request, sink) : Promise.reject(error),
        ),
  };
};
