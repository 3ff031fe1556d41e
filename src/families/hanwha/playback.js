// Plays a Hanwha recording.
import {formatClock} from '../../net/rtsp/rtspClient.js';
import {compactLocalTime, localWindow} from '../shared/localSpans.js';
import {createReplay, ifSpeedRefused, orMainStream} from '../shared/replay.js';
import {wholeSecond} from '../shared/statedTime.js';
import {withOptions} from './streams.js';

export const createPlayback = ({rtsp, device, streams}) => {
  const openReplay = createReplay(rtsp);

  const pathOf = async (
    {channel, stream, segment, fromMs, untilMs, reverse},
    zone,
  ) => {
    // In reverse, the range reaches a second past the first picture.
    const [startMs, endMs] = reverse
      ? [untilMs, fromMs + 1000]
      : [fromMs, untilMs];
    if (!device.isRecorder()) {
      const range = localWindow(zone, startMs, endMs).map(text =>
        compactLocalTime(text).replace('T', ''),
      );
      return `${streams.sensorFolder(channel)}/recording/${range.join('-')}/OverlappedID=${segment.timeline ?? 0}/play.smp`;
    }
    return withOptions(
      `/PlaybackChannel/${channel - 1}/media.smp`,
      await streams.sessionOption('playback'),
      `start=${formatClock(wholeSecond(startMs))}`,
      `end=${formatClock(wholeSecond(endMs))}`,
      `overlap=${segment.timeline ?? 0}`,
      stream === 'sub' && 'substream',
    );
  };

  const open = async (request, sink) => {
    const {segment, fromMs, speed, reverse, audio, signal} = request;
    const {zone} = await device.clock();
    const [path, reportedPort] = await Promise.all([
      pathOf(request, zone),
      streams.streamPort(),
    ]);
    const isRecorder = device.isRecorder();
    const scale = reverse ? -speed : speed;
    // Frames carry their time only if both SETUP and PLAY ask for it.
    const Require = isRecorder ? 'onvif-replay' : 'samsung-replay-timezone';
    return openReplay(
      {
        path,
        reportedPort,
        zone,
        fromMs,
        segment,
        audio,
        signal,
        setupHeaders: {Require},
        playHeaders: {
          Require,
          'Rate-Control': 'yes',
          Scale: scale.toFixed(2),
          Range: `clock=${formatClock(fromMs)}-`,
          Frames: !isRecorder && scale !== 1 ? 'intra' : undefined,
        },
      },
      sink,
    ).catch(ifSpeedRefused(request));
  };

  return (request, sink) =>
    orMainStream(request.stream, stream => open({...request, stream}, sink));
};
