// Playback of one file: by its name, or by its time.
import {LONGEST_GOP_MS} from '../../../core/limits.js';
import {noFootage} from '../../shared/download.js';
import {isRepeatedTime} from '../../shared/localSpans.js';
import {createSourceCounter} from '../../shared/openSources.js';
import {createPushedSource} from '../../shared/pushedSource.js';
import {createCopyChooser, noPlaybackFree} from '../copies.js';
import {createFrameClock} from './frameClock.js';
import {byFile, byTime} from './routes.js';
import {startTransfer, streamOf} from './transfer.js';

const SHORTEST_LEAD_MS = 2000;

const isTurnedAway = ({code, details}) =>
  Boolean(details?.status) &&
  (code === 'badReply' || (code === 'unsupported' && !details.reason));

export const createPlayback = (link, findFiles) => {
  const {timers, identity, cameraOf} = link;
  const playing = createSourceCounter();
  let openingCount = 0;
  let provenRoute = null;
  // Some devices start at the key frame after the time, and must be asked for an earlier one.
  let leadMs = 0;

  const play = (route, {stream, segment}, request, sink) => {
    const {zone} = identity.clock;
    const camera = cameraOf(request.channel);
    const target = {
      channelId: camera.id,
      uid: identity.device.isRecorder ? camera.uid : undefined,
      supportSub: Number(stream === 'sub'),
      streamType: streamOf(camera, stream).streamType,
    };
    const wantedMs = Math.floor(request.fromMs / 1000) * 1000;
    const notices = [];
    let transfer;
    let isClosed = false;

    const start = () => {
      const seekMs = Math.max(wantedMs - leadMs, segment.startMs);
      const plan = route(target, {zone, segment, seekMs, nowMs: timers.now()});
      const clock = createFrameClock({
        zone,
        seekMs,
        fileStartMs: segment.startMs,
      });
      const timed = frame => ({...frame, recordedAt: clock.timeOf(frame)});

      const onFirstKey = frame => {
        const lateMs = frame.recordedAt - request.fromMs;
        const usedMs = wantedMs - seekMs;
        const canStartEarlier =
          seekMs > segment.startMs && usedMs + lateMs <= LONGEST_GOP_MS;
        if (lateMs > 0 && canStartEarlier) {
          const gapMs = frame.recordedAt - seekMs;
          leadMs = Math.max(leadMs, 2 * usedMs, gapMs, SHORTEST_LEAD_MS);
          transfer.close().then(() => isClosed || start());
          return;
        }
        notices.push(
          ...(clock.isEstimated() ? ['timeEstimated'] : []),
          ...(plan.isHourAmbiguous ? ['hourAmbiguous'] : []),
        );
        output.video(frame);
      };

      transfer = startTransfer(
        link,
        {...plan, audio: request.audio, isRecorded: true},
        {
          video: frame => {
            if (output.hasPicture()) {
              output.video(timed(frame));
            } else if (frame.key) {
              onFirstKey(timed(frame));
            } else {
              output.heardVideo();
            }
          },
          heardVideo: () => output.heardVideo(),
          audio: (track, frame) =>
            output.audio(track, output.hasPicture() ? timed(frame) : frame),
          end: error =>
            output.end(
              error ?? (output.hasPicture() ? undefined : noFootage()),
            ),
        },
      );
    };

    start();
    const output = createPushedSource(timers, request, sink, {
      pause: () => transfer.pause(),
      resume: () => transfer.resume(),
      close: () => {
        isClosed = true;
        return transfer.close();
      },
    });
    return output.opened.then(source => ({...source, notices}));
  };

  const tryRoutes = async (copy, request, sink) => {
    const {device, clock} = identity;
    // Only a file's name tells the two passes of a repeated hour apart.
    const prefersTime =
      (provenRoute
        ? provenRoute === byTime
        : device.isRecorder && !device.isHub) &&
      !isRepeatedTime(clock.zone, request.fromMs);
    const refusals = [];
    for (const route of prefersTime ? [byTime, byFile] : [byFile, byTime]) {
      try {
        const source = await play(route, copy, request, sink);
        provenRoute = refusals.length > 0 ? route : provenRoute;
        return source;
      } catch (error) {
        if (!isTurnedAway(error)) {
          throw error;
        }
        refusals.push(error);
      }
    }
    // A recorder that is full gives the status that it gives for a bad request.
    const vague = refusals.find(({code}) => code === 'badReply');
    const hasCompany = playing.count() + openingCount > 1;
    throw vague && hasCompany ? noPlaybackFree() : (vague ?? refusals[0]);
  };

  const openCopy = async (...args) => {
    openingCount += 1;
    try {
      return playing.add(await tryRoutes(...args));
    } finally {
      openingCount -= 1;
    }
  };

  const openBestCopy = createCopyChooser(findFiles, openCopy);
  return (request, sink) => openBestCopy(request.stream, request, sink);
};
