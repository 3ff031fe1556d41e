// Plays a Dahua recording over RTSP, or over the web port where that is closed.
import {unlessAborted} from '../../core/waiting.js';
import {fromLocalTime, parseLocalTime} from '../../core/zone.js';
import {openDownload} from '../shared/download.js';
import {ifSpeedRefused, openReplay} from '../shared/replay.js';
import {spacedLocalTime, localWindow} from '../shared/localSpans.js';
import {isDeclined} from '../shared/webApi.js';
import {createDhavReader} from '../../media/containers/dhav.js';
import {cgiPath} from './cgiPath.js';

// A download of eight hours is refused.
const LONGEST_WINDOW_MS = 6 * 3600000;
const LONGEST_GOP_MS = 10000;
const SUB_STREAM_PATIENCE_MS = 3000;

// No device has confirmed `Scale`. The client measures what arrives, and steps if it is too slow.
export const PLAYBACK = {
  speeds: [1, 2, 4, 8],
  reverseSpeeds: [],
  crossesFiles: true,
};

export const createPlayback = ({web, rtsp, facts, streamPort, timers}) => {
  const {zone} = facts.clock;
  const mainOnlyChannels = new Set();

  const openCopy = async (subtype, request, sink) => {
    const {channel, speed, audio, signal} = request;
    const fromMs = Math.floor(request.fromMs / 1000) * 1000;
    const window = localWindow(
      zone,
      fromMs,
      Math.min(request.untilMs, fromMs + LONGEST_WINDOW_MS),
    );
    const instant = localTime =>
      fromLocalTime(zone, localTime, fromMs - LONGEST_GOP_MS);

    const download = async () => {
      const [startTime, endTime] = window.map(spacedLocalTime);
      const query = {action: 'startLoad', channel, startTime, endTime, subtype};
      const reply = await web.stream(cgiPath('loadfile', query), {signal});
      // Frames can carry the camera's clock, which need not be the recorder's.
      const originOf = ({localTime}) =>
        Math.abs(instant(localTime) - fromMs) <= LONGEST_GOP_MS
          ? instant(localTime)
          : fromMs;
      return openDownload(
        reply,
        {timers, createReader: createDhavReader, originOf},
        request,
        sink,
      );
    };

    const [start, end] = window.map(text => text.replace(/\D/g, '_'));
    const copy = subtype === 1 ? '&subtype=1' : '';
    return openReplay(
      rtsp,
      {
        path: `/cam/playback?channel=${channel}${copy}&starttime=${start}&endtime=${end}`,
        fromMs,
        reportedPort: await unlessAborted(streamPort(), signal),
        audio,
        signal,
        playHeaders: {
          Range: 'npt=0.000-',
          Scale: speed > 1 ? `${speed}` : undefined,
        },
        readTime: text => instant(parseLocalTime(text)),
      },
      sink,
    )
      .catch(ifSpeedRefused(request))
      .catch(error =>
        error.code === 'streamPortClosed' ? download() : Promise.reject(error),
      );
  };

  /** A recorder that keeps no sub stream may refuse it, or accept and send nothing. */
  const openSubCopy = async (request, sink) => {
    const openedAt = timers.steadyNow();
    let hasFrame = false;
    const frame = each => {
      hasFrame = true;
      sink.frame(each);
    };
    const source = await openCopy(1, request, {...sink, frame});
    const close = () => {
      if (!hasFrame && timers.steadyNow() - openedAt > SUB_STREAM_PATIENCE_MS) {
        mainOnlyChannels.add(request.channel);
      }
      return source.close();
    };
    return {...source, close};
  };

  return async (request, sink) => {
    if (request.stream !== 'sub' || mainOnlyChannels.has(request.channel)) {
      return openCopy(0, request, sink);
    }
    return openSubCopy(request, sink).catch(async error => {
      if (!isDeclined(error) && error.code !== 'noRecording') {
        throw error;
      }
      const source = await openCopy(0, request, sink);
      mainOnlyChannels.add(request.channel);
      return source;
    });
  };
};
