// Plays a Hikvision recording over RTSP, or over the web port where that is closed.
import {RecorderError} from '../../core/RecorderError.js';
import {nextStretch} from '../../core/segments.js';
import {escapeXml} from '../../net/xml.js';
import {openDatedDownload} from '../shared/datedDownload.js';
import {orUnknown} from '../shared/facts.js';
import {createFallback} from '../shared/fallback.js';
import {compactLocalTime, localWindow} from '../shared/localSpans.js';
import {createReplay, ifSpeedRefused, orMainStream} from '../shared/replay.js';
import {noticesOfTime, wholeSecond} from '../shared/statedTime.js';
import {streamId} from './recordings.js';
import {readScales} from './searchReplies.js';

// 8x corrupts a camera's stream, and reverse ends its connection. A camera
// also hangs up on a gap, so each file is opened by itself.
export const PLAYBACK = {
  speeds: [1, 2, 4],
  reverseSpeeds: [],
  crossesFiles: false,
};

// The two streams' files are not cut at the same instant.
const ENDS_APART_MS = 2000;

// Some models take only POST. Some want the file's own address, and then send all of it.
const DOWNLOADS = [false, true].flatMap(isWholeFile =>
  ['GET', 'POST'].map(method => ({method, isWholeFile})),
);

const scaleHeader = (speed, {setup}) => {
  const listed = readScales(setup.headers['media-properties']);
  if (speed > 1 && listed.length > 0 && !listed.includes(speed)) {
    throw new RecorderError('unsupported', 'The recorder lacks that speed.');
  }
  return speed > 1 ? `${speed}` : undefined;
};

/** For `catch`: how a camera says that its one playback is taken. */
const ifFull = error => {
  throw error.details?.method === 'SETUP' && error.details.status === 500
    ? new RecorderError(
        'busy',
        'The device has no playback free.',
        error.details,
      )
    : error;
};

export const createPlayback = (
  {hostName, timers},
  {web, rtsp, device, recordings},
) => {
  const openReplay = createReplay(rtsp);
  const withDownload = createFallback(DOWNLOADS);
  const subFiles = new Map();

  const listSubFiles = async ({channel, segment: {startMs, endMs}, signal}) => {
    if (subFiles.get(channel)?.endMs !== endMs) {
      const files = await recordings
        .segments({channel, stream: 'sub', startMs, endMs, signal})
        .catch(orUnknown);
      subFiles.set(channel, {endMs, files: files ?? []});
    }
    return subFiles.get(channel).files;
  };

  /** Null unless the sub stream is wanted, and was recorded throughout. */
  const findSubCopy = async request => {
    const {stream, fromMs, untilMs} = request;
    const sub =
      stream === 'sub' &&
      nextStretch(await listSubFiles(request), fromMs, {crossesFiles: true});
    return sub?.fromMs === fromMs && sub.untilMs + ENDS_APART_MS >= untilMs
      ? sub.segment
      : null;
  };

  const stream = async (place, request, sink) =>
    openReplay(
      {
        ...place,
        reportedPort: await device.streamPort(),
        audio: request.audio,
        signal: request.signal,
        playHeaders: replies => ({Scale: scaleHeader(request.speed, replies)}),
      },
      sink,
    )
      .catch(ifSpeedRefused(request))
      .catch(ifFull);

  const download = ({path, ...place}, request, sink) =>
    withDownload(async ({method, isWholeFile}) => {
      const {file, startMs} = place.segment;
      const uri = isWholeFile ? file : `rtsp://${hostName}${path}`;
      const reply = await web.stream('/ISAPI/ContentMgmt/download', {
        method,
        body: `<downloadRequest><playbackURI>${escapeXml(uri)}</playbackURI></downloadRequest>`,
        signal: request.signal,
      });
      const fromMs = isWholeFile ? startMs : place.fromMs;
      return openDatedDownload(
        reply,
        {...place, fromMs, timers},
        request,
        sink,
      );
    });

  const open = async ({id, segment}, request, sink) => {
    const {zone} = await device.clock();
    const zoneOfZ = await recordings.zoneOfZ();
    const fromMs = wholeSecond(request.fromMs);
    const [start, end] = localWindow(zoneOfZ, fromMs, request.untilMs).map(
      compactLocalTime,
    );
    const place = {
      path: `/Streaming/tracks/${id}/?starttime=${start}Z&endtime=${end}Z`,
      notices: noticesOfTime(zoneOfZ, fromMs),
      zone,
      fromMs,
      segment,
    };
    return stream(place, request, sink).catch(error => {
      if (error.code !== 'streamPortClosed') {
        throw error;
      }
      return download(place, request, sink);
    });
  };

  return async (request, sink) => {
    const {channel, segment} = request;
    const copies = {main: segment, sub: await findSubCopy(request)};
    return orMainStream(copies.sub ? 'sub' : 'main', copy =>
      open({id: streamId(channel, copy), segment: copies[copy]}, request, sink),
    );
  };
};
