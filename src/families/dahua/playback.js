// Plays a Dahua recording over RTSP, or over the web port where that is closed.
import {RecorderError} from '../../core/RecorderError.js';
import {openDatedDownload} from '../shared/datedDownload.js';
import {localWindow, spacedLocalTime} from '../shared/localSpans.js';
import {createReplay, ifSpeedRefused, orMainStream} from '../shared/replay.js';
import {noticesOfTime, wholeSecond} from '../shared/statedTime.js';
import {cgiPath} from './cgiPath.js';

// A download of eight hours is refused.
const LONGEST_WINDOW_MS = 6 * 3600000;
const MUTE_SUB_STREAM_MS = 3000;

// No device has confirmed `Scale`. The client measures what arrives, and steps if it is too slow.
export const PLAYBACK = {
  speeds: [1, 2, 4, 8],
  reverseSpeeds: [],
  crossesFiles: true,
};

export const createPlayback = (
  {timers},
  {web, rtsp, device, withStreamNumber, withDownloadNumber},
) => {
  const openReplay = createReplay(rtsp);
  const mainOnlyChannels = new Set();

  const stream = (place, request, sink) => {
    const {channel, subtype, untilMs, speed, audio, signal} = request;
    const [start, end] = localWindow(place.zone, place.fromMs, untilMs).map(
      text => text.replace(/\D/g, '_'),
    );
    const copy = subtype === 1 ? '&subtype=1' : '';
    return withStreamNumber(
      channel,
      async (number, {beforePlay, notices = []} = {}) =>
        openReplay(
          {
            ...place,
            notices: [...place.notices, ...notices],
            beforePlay,
            path: `/cam/playback?channel=${number}${copy}&starttime=${start}&endtime=${end}`,
            reportedPort: await device.streamPort(),
            audio,
            signal,
            playHeaders: {
              Range: 'npt=0.000-',
              Scale: speed > 1 ? `${speed}` : undefined,
            },
          },
          sink,
        ),
    ).catch(ifSpeedRefused(request));
  };

  const download = async (place, request, sink) => {
    const {subtype, untilMs, signal} = request;
    const [startTime, endTime] = localWindow(
      place.zone,
      place.fromMs,
      untilMs,
    ).map(spacedLocalTime);
    const reply = await withDownloadNumber(request.channel, channel =>
      web.stream(
        cgiPath('loadfile', {
          action: 'startLoad',
          channel,
          startTime,
          endTime,
          subtype,
        }),
        {signal},
      ),
    );
    return openDatedDownload(reply, {...place, timers}, request, sink);
  };

  const openCopy = async (subtype, asked, sink) => {
    const {zone} = await device.clock();
    const fromMs = wholeSecond(asked.fromMs);
    const untilMs = Math.min(asked.untilMs, fromMs + LONGEST_WINDOW_MS);
    const request = {...asked, untilMs, subtype};
    const notices = noticesOfTime(zone, fromMs);
    // A part of a file need not open with a key frame.
    const {file: segment = asked.segment} = asked.segment;
    const place = {zone, fromMs, segment, notices};
    return stream(place, request, sink).catch(error =>
      error.code === 'streamPortClosed'
        ? download(place, request, sink)
        : Promise.reject(error),
    );
  };

  /** A recorder that keeps no sub stream may refuse it, or accept it and send nothing. */
  const openSubCopy = async (request, sink) => {
    let hasFrame = false;
    const source = await openCopy(1, request, {
      frame: frame => {
        hasFrame = true;
        sink.frame(frame);
      },
      end: error => {
        if (hasFrame || error) {
          sink.end(error);
          return;
        }
        mainOnlyChannels.add(request.channel);
        sink.end(
          new RecorderError('badReply', 'The sub stream was not recorded.'),
        );
      },
    });
    const openedAt = timers.steadyNow();
    const {close} = source;
    source.close = options => {
      const isMute = !source.hasHeardVideo();
      if (isMute && timers.steadyNow() - openedAt > MUTE_SUB_STREAM_MS) {
        mainOnlyChannels.add(request.channel);
      }
      return close(options);
    };
    return source;
  };

  return async (request, sink) => {
    const {channel, segment} = request;
    if (segment.stream === 'sub') {
      return openCopy(1, request, sink);
    }
    const wanted = mainOnlyChannels.has(channel) ? 'main' : request.stream;
    return orMainStream(wanted, async copy => {
      if (copy === 'sub') {
        return openSubCopy(request, sink);
      }
      const source = await openCopy(0, request, sink);
      if (wanted === 'sub') {
        mainOnlyChannels.add(channel);
      }
      return source;
    });
  };
};
