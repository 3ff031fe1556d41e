// Live and recorded video, over RTSP at the addresses that the recorder names, and stills.
import {unlessAborted} from '../../core/waiting.js';
import {splitUrl} from '../../net/messages.js';
import {askTwice} from '../shared/askTwice.js';
import {orElse} from '../shared/facts.js';
import {createFallback} from '../shared/fallback.js';
import {nameOf} from '../shared/names.js';
import {onceEach} from '../shared/onceEach.js';
import {createReplay, ifSpeedRefused, orMainStream} from '../shared/replay.js';
import {wholeSecond} from '../shared/statedTime.js';
import {rangeQuery, streamsOf} from './recordings.js';
import {unreadable} from './replies.js';

const STREAM_NUMBERS = {main: 0, sub: 1};

/** `{path, port}`, or null. Some recorders name the main stream whichever is asked for. */
export const readAddress = (data, stream) => {
  const url = nameOf(data.URL);
  const {path, port} = url ? splitUrl(url) : {};
  return (
    url && {
      path: path.replace(/\/s\d(?=\/|$)/, `/s${STREAM_NUMBERS[stream]}`),
      port,
    }
  );
};

export const createStreams = ({api, rtsp, identity}) => {
  const askLive = onceEach(name => askTwice(() => api.get(name)));
  const openReplay = createReplay(rtsp);
  const withSmallStill = createFallback(['sub', 'main']);
  let namedPort;

  const liveAddress = async ({channel, stream, signal}) => {
    const number = STREAM_NUMBERS[stream];
    const name = `${identity.pathOf(channel)}/Media/Video/Streams/${number}/LiveStreamURL`;
    const data = await unlessAborted(askLive(name), signal).catch(orElse({}));
    const usualPath = identity.isCamera()
      ? `/media/video${number + 1}`
      : `/unicast/c${channel}/s${number}/live`;
    const {path = usualPath, port = namedPort} =
      readAddress(data, stream) ?? {};
    namedPort = port;
    return {path, reportedPort: port};
  };

  const openLive = async (request, sink) => {
    const {audio, signal} = request;
    return rtsp.openSource(
      {...(await liveAddress(request)), audio, signal},
      sink,
    );
  };

  const openPlayback = async (request, sink) => {
    const {channel, fromMs, untilMs, speed, audio, signal} = request;
    rtsp.dialAhead();
    const data = await api.get(
      `${streamsOf(channel)}/RecordURL?${rangeQuery(fromMs, untilMs)}`,
      signal,
    );
    const open = async stream => {
      const address = readAddress(data, stream);
      if (!address) {
        throw unreadable('RecordURL', 'no address');
      }
      const options = {
        path: address.path,
        reportedPort: address.port,
        playHeaders: {
          Range: 'npt=0.000-',
          Scale: speed > 1 ? speed.toFixed(3) : undefined,
        },
        zone: identity.zone(),
        // Segments are cut to the range searched, so none is known to open with a key frame.
        segment: {},
        fromMs: wholeSecond(fromMs),
        audio,
        signal,
      };
      return openReplay(options, sink).catch(ifSpeedRefused(request));
    };
    return orMainStream(request.stream, open);
  };

  const still = async ({channel, small, signal}) => {
    const take = stream =>
      api.jpeg(
        `${identity.pathOf(channel)}/Media/Video/Streams/${STREAM_NUMBERS[stream]}/Snapshot`,
        signal,
      );
    return small ? withSmallStill(take) : take('main');
  };

  return {openLive, openPlayback, still};
};
