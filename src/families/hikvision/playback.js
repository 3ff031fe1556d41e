// Plays a Hikvision recording over RTSP, or over the web port where that is closed.
import {RecorderError} from '../../core/RecorderError.js';
import {escapeXml} from '../../net/xml.js';
import {fromLocalTime, parseLocalTime} from '../../core/zone.js';
import {openDownload} from '../shared/download.js';
import {ifSpeedRefused, openReplay} from '../shared/replay.js';
import {compactLocalTime, localWindow} from '../shared/localSpans.js';
import {isDeclined, orElse} from '../shared/webApi.js';
import {createProgramStreamReader} from '../../media/containers/programStream.js';
import {streamId} from './recordings.js';
import {readScales} from './replies.js';

const DOWNLOAD_PATH = '/ISAPI/ContentMgmt/download';

export const createPlayback = ({
  web,
  rtsp,
  recordings,
  facts,
  hostName,
  timers,
}) => {
  // 8x corrupts a camera's stream, and reverse ends its connection. A camera
  // also hangs up on a gap, so each file is opened by itself.
  const abilities = {speeds: [1, 2, 4], reverseSpeeds: [], crossesFiles: false};
  const subFiles = new Map();
  let downloadForm = 0;

  /** The sub stream's file where one was recorded, else the main stream's. */
  const chooseFile = async ({channel, stream, segment, fromMs, signal}) => {
    if (stream === 'sub') {
      const {startMs, endMs} = segment;
      if (subFiles.get(channel)?.endMs !== endMs) {
        const files = await recordings
          .segments({channel, stream, startMs, endMs, signal})
          .catch(orElse([]));
        subFiles.set(channel, {endMs, files});
      }
      const file = subFiles
        .get(channel)
        .files.find(each => each.startMs <= fromMs && fromMs < each.endMs);
      if (file) {
        return {track: streamId(channel, 'sub'), file};
      }
    }
    return {track: streamId(channel), file: segment};
  };

  const scaleHeader = (speed, {setup}) => {
    const listed = readScales(setup.headers['media-properties']);
    if (speed > 1 && listed.length > 0 && !listed.includes(speed)) {
      throw new RecorderError('unsupported', 'The recorder lacks that speed.');
    }
    return speed > 1 ? `${speed}` : undefined;
  };

  const stream = ({path, fromMs, zone}, request, sink) =>
    openReplay(
      rtsp,
      {
        path,
        fromMs,
        reportedPort: facts.streamPort,
        audio: request.audio,
        signal: request.signal,
        playHeaders: replies => ({Scale: scaleHeader(request.speed, replies)}),
        readTime: text =>
          fromLocalTime(zone, parseLocalTime(text), fromMs - 60000),
      },
      sink,
    )
      .catch(ifSpeedRefused(request))
      .catch(error => {
        // A camera's one slot is taken.
        const isFull =
          error.details?.method === 'SETUP' && error.details.status === 500;
        throw isFull
          ? new RecorderError('busy', 'The device has no playback free.')
          : error;
      });

  // Some models take only POST. Some want the file's own address, and then send all of it.
  const download = async ({path, fromMs, file}, request, sink) => {
    const forms = [
      {uri: `rtsp://${hostName}${path}`, startMs: fromMs},
      {uri: file.file, startMs: file.startMs},
    ].flatMap(form => ['GET', 'POST'].map(method => ({...form, method})));
    for (let index = downloadForm; ; index++) {
      const {uri, startMs, method} = forms[index];
      const body = `<downloadRequest><playbackURI>${escapeXml(uri)}</playbackURI></downloadRequest>`;
      try {
        const reply = await web.stream(DOWNLOAD_PATH, {
          method,
          body,
          signal: request.signal,
        });
        const reading = {
          timers,
          createReader: createProgramStreamReader,
          originOf: () => startMs,
        };
        const source = await openDownload(reply, reading, request, sink);
        downloadForm = index;
        return source;
      } catch (error) {
        const isTurnedAway = isDeclined(error) || error.code === 'noRecording';
        if (!isTurnedAway || index === forms.length - 1) {
          throw error;
        }
      }
    }
  };

  const open = async (request, sink) => {
    const zone = await recordings.searchZone();
    const {track, file} = await chooseFile(request);
    const fromMs = Math.floor(request.fromMs / 1000) * 1000;
    const [start, end] = localWindow(zone, fromMs, request.untilMs).map(
      compactLocalTime,
    );
    const path = `/Streaming/tracks/${track}/?starttime=${start}Z&endtime=${end}Z`;
    const place = {path, fromMs, zone, file};
    return stream(place, request, sink).catch(error => {
      if (error.code !== 'streamPortClosed') {
        throw error;
      }
      return download(place, request, sink);
    });
  };

  return {abilities, open};
};
