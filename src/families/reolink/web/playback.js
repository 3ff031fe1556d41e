// Playback of one file, by whichever route the device has.
import {isDeclined, isUnplayable} from '../../../core/failures.js';
import {RecorderError} from '../../../core/RecorderError.js';
import {
  httpFailure,
  isStarting,
  stillStarting,
} from '../../../net/http/httpFailures.js';
import {createSourceCounter} from '../../shared/openSources.js';
import {createCopyChooser, isOwnFailure, noPlaybackFree} from '../copies.js';
import {openRecordingSource} from './recordingSource.js';
import {createRoutes} from './routes.js';
import {isHangUp} from './transport.js';

const DOWNLOAD_SPEEDS = [1, 2, 4, 8];
const USUAL_GOP_SECONDS = 2;

// Where the time must be estimated, it is right if a key frame lies at the seek.
const seekSeconds = intoFileMs =>
  Math.max(Math.floor(intoFileMs / 1000 / USUAL_GOP_SECONDS), 0) *
  USUAL_GOP_SECONDS;

/** What stands in the way, else a failure that may pass, else the likeliest cure. */
const noRoute = failures =>
  failures.find(isUnplayable) ??
  failures.find(
    ({code, details}) => details.rspCode && code !== 'unsupported',
  ) ??
  failures.find(({code}) => code === 'badInput' || code === 'noRecording') ??
  new RecorderError(
    'unsupported',
    'The device would not send this recording. Switch RTMP on in its port settings.',
    {reason: 'rtmpOff'},
  );

export const createPlayback = (link, findFiles) => {
  const {mediaPort, cameraOf, encodingOf, timers} = link;
  const routes = createRoutes(link);
  // No speed parameter is known, and a recorder sends at about real time.
  const abilities = {speeds: [1], reverseSpeeds: [], crossesFiles: false};
  const playing = createSourceCounter();
  let provenRoute = null;
  let isByBaichuan = false;

  const openByRoute = async (route, {stream, segment}, request, sink) => {
    const {id, lens} = cameraOf(request.channel);
    const seek = seekSeconds(request.fromMs - segment.startMs);
    const target = {
      channel: id,
      type: lens * 2 + (stream === 'sub' ? 1 : 0),
      file: segment.file,
      seek,
      signal: request.signal,
    };
    const source = await route.fetch(target, reply => {
      if (!reply.read) {
        throw provenRoute && isStarting(reply)
          ? stillStarting(reply)
          : httpFailure(reply);
      }
      const place = {fileStartMs: segment.startMs, seekMs: seek * 1000};
      return openRecordingSource(reply, {...place, timers}, request, sink);
    });
    provenRoute = route;
    if (source.isWholeFile) {
      abilities.speeds = DOWNLOAD_SPEEDS;
    }
    return playing.add(source);
  };

  const openCopy = async (copy, request, sink) => {
    if (provenRoute) {
      return openByRoute(provenRoute, copy, request, sink).catch(error => {
        // The route works, so being turned away beside other playbacks means "full".
        const mayBeFull =
          isHangUp(error) ||
          error.code === 'unsupported' ||
          error.code === 'badReply';
        throw playing.count() > 0 && mayBeFull ? noPlaybackFree() : error;
      });
    }
    const failures = [];
    for (const route of routes.filter(
      ({suits}) => suits?.(copy.segment.file) ?? true,
    )) {
      try {
        return await openByRoute(route, copy, request, sink);
      } catch (error) {
        if (!isOwnFailure(error) && !isHangUp(error)) {
          throw error;
        }
        failures.push(error);
      }
    }
    // Another tile may have found the route, and taken the last slot, meanwhile.
    if (provenRoute) {
      return openCopy(copy, request, sink);
    }
    // A device that is restarting turns every route away too, and fails this call.
    await link.api.values([{cmd: 'GetTime'}], {signal: request.signal});
    throw noRoute(failures);
  };

  const openBestCopy = createCopyChooser(findFiles, openCopy);

  const openOnWebPort = async (request, sink) => {
    // FLV often cannot carry H.265.
    const prefersSub =
      request.stream === 'sub' ||
      (await encodingOf(request, 'main')).vType === 'h265';
    return openBestCopy(prefersSub ? 'sub' : 'main', request, sink);
  };

  // That protocol has its own names for the same files.
  const openByBaichuan = (request, sink) =>
    mediaPort.use(async baichuan => {
      const {channel, segment, fromMs, signal} = request;
      const {startMs, endMs} = segment;
      const files = await baichuan.segments({channel, startMs, endMs, signal});
      const file = files.find(each => each.endMs > fromMs) ?? segment;
      const source = await baichuan.openPlayback(
        {...request, segment: file},
        sink,
      );
      isByBaichuan = !provenRoute;
      abilities.speeds = isByBaichuan
        ? baichuan.playback.speeds
        : abilities.speeds;
      return source;
    }, request.signal);

  const open = async (request, sink) => {
    if (isByBaichuan) {
      return openByBaichuan(request, sink);
    }
    try {
      return await openOnWebPort(request, sink);
    } catch (error) {
      if (!isOwnFailure(error)) {
        throw error;
      }
      return openByBaichuan(request, sink).catch(other => {
        throw isDeclined(other) && !other.details.reason ? error : other;
      });
    }
  };

  return {abilities, open};
};
