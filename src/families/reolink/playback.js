// Playback of one file: which stream's copy to ask for, and by which route.
import {httpFailure} from '../../net/http/httpFailures.js';
import {RecorderError} from '../../core/RecorderError.js';
import {createSourceCounter} from '../shared/openSources.js';
import {openRecordingSource} from './recordingSource.js';
import {searchSegments} from './recordings.js';
import {createRoutes} from './routes.js';

const DOWNLOAD_SPEEDS = [1, 2, 4, 8];
// The two streams' files are cut a few seconds apart.
const SAME_CUT_MS = 5000;
const WORTH_PLAYING_MS = 2000;
const USUAL_GOP_SECONDS = 2;
const ROUTE_FAILURES = [
  'unsupported',
  'unsupportedCodec',
  'badInput',
  'badReply',
  'forbidden',
  'noSignal',
  'noRecording',
];
const STREAM_FAILURES = ['unsupported', 'unsupportedCodec', 'noSignal'];

// A stream starts at the key frame before the seek without saying where that is.
// Asking for a time that usually has one keeps the clock on screen right.
const seekSeconds = intoFileMs =>
  Math.max(Math.floor(intoFileMs / 1000 / USUAL_GOP_SECONDS), 0) *
  USUAL_GOP_SECONDS;

// A device closes a route that it lacks without a byte.
const isRouteFailure = error =>
  ROUTE_FAILURES.includes(error.code) || error.details?.reason === 'closed';

const isTurnedAway = error =>
  isRouteFailure(error) &&
  !['noSignal', 'unsupportedCodec'].includes(error.code);

const noRoute = failures =>
  failures.find(
    ({code}) => code === 'badInput' || code === 'unsupportedCodec',
  ) ??
  new RecorderError(
    'unsupported',
    'The device would not send this recording. Switch RTMP on in its port settings.',
  );

export const createPlayback = (api, {login, timers}) => {
  const routes = createRoutes(api, login);
  // No speed parameter is known, and a recorder sends at about real time.
  const abilities = {speeds: [1], reverseSpeeds: [], crossesFiles: false};
  const subFiles = new Map();
  const playing = createSourceCounter();
  let provenRoute = null;

  const openByRoute = async (route, {stream, segment}, request, sink) => {
    const seek = seekSeconds(request.fromMs - segment.startMs);
    const target = {
      channel: request.channel - 1,
      type: stream === 'sub' ? 1 : 0,
      file: segment.file,
      seek,
      signal: request.signal,
    };
    const source = await route.fetch(target, reply => {
      if (!reply.read) {
        throw httpFailure(reply);
      }
      const place = {
        fileStartMs: segment.startMs,
        seekMs: seek * 1000,
      };
      return openRecordingSource(reply, {...place, timers}, request, sink);
    });
    provenRoute = route;
    if (source.container === 'mp4') {
      abilities.speeds = DOWNLOAD_SPEEDS;
    }
    return source;
  };

  const openCopy = async (copy, request, sink) => {
    if (provenRoute) {
      return openByRoute(provenRoute, copy, request, sink).catch(error => {
        // The route works, so being turned away beside other playbacks means "full".
        throw playing.count() > 0 && isTurnedAway(error)
          ? new RecorderError('busy', 'The recorder has no playback free.')
          : error;
      });
    }
    const failures = [];
    for (const route of routes.filter(
      ({suits}) => suits?.(copy.segment.file) ?? true,
    )) {
      try {
        return await openByRoute(route, copy, request, sink);
      } catch (error) {
        if (!isRouteFailure(error)) {
          throw error;
        }
        failures.push(error);
      }
    }
    throw noRoute(failures);
  };

  /** Stepping opens one file many times, so each channel's last search is kept. */
  const findSubFile = async (facts, {channel, segment, fromMs, signal}) => {
    const {startMs, endMs} = segment;
    let known = subFiles.get(channel);
    if (known?.startMs !== startMs || known.endMs !== endMs) {
      const search = {channel, stream: 'sub', startMs, endMs, signal};
      const files = await searchSegments(api, facts, search).catch(error => {
        if (!error.details?.rspCode) {
          throw error;
        }
        return [];
      });
      known = {startMs, endMs, files};
      subFiles.set(channel, known);
    }
    const neededMs = Math.min(fromMs + WORTH_PLAYING_MS, endMs - 1);
    return known.files.find(
      file => file.startMs <= fromMs + SAME_CUT_MS && file.endMs > neededMs,
    );
  };

  /** `prefersSub` also holds where the main stream is H.265, which FLV often cannot carry. */
  const open = async (facts, request, prefersSub, sink) => {
    let failure;
    for (const stream of prefersSub ? ['sub', 'main'] : ['main', 'sub']) {
      const segment =
        stream === 'main' ? request.segment : await findSubFile(facts, request);
      try {
        if (segment) {
          return playing.track(
            await openCopy({stream, segment}, request, sink),
          );
        }
      } catch (error) {
        if (!STREAM_FAILURES.includes(error.code)) {
          throw error;
        }
        failure = error;
      }
    }
    throw failure;
  };

  return {abilities, open};
};
