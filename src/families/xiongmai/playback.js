// Playback of one file, by name: by time, some recorders play the wrong channel.
import {RecorderError} from '../../core/RecorderError.js';
import {isDeclined} from '../../core/failures.js';
import {formatLocalTime} from '../../core/zone.js';
import {spacedLocalTime} from '../shared/localSpans.js';
import {createSourceCounter} from '../shared/openSources.js';
import {noticesOfTime} from '../shared/statedTime.js';
import {MESSAGE} from './packets.js';
import {createSeek} from './seek.js';
import {openStream} from './stream.js';

// The levels of Fast run at about 1, 2, 3, 5 and 10 times.
const FAST_LEVELS = {2: 1, 4: 3, 8: 4};
export const SPEEDS = [1, ...Object.keys(FAST_LEVELS).map(Number)];

const PLAYBACKS_PER_CLIENT = 4;

export const playbackValue = (
  {name, begin, end},
  action,
  {at = begin, level = 0} = {},
) => ({
  Action: action,
  StartTime: at,
  EndTime: end,
  Parameter: {
    PlayMode: 'ByName',
    FileName: name,
    StreamType: 0,
    TransMode: 'TCP',
    Value: level,
  },
});

// `unsupported` would be taken for a refusal of the speed.
const asRefusedSeek = error =>
  isDeclined(error)
    ? new RecorderError('badReply', 'The recorder refused to seek.', {
        ...error.details,
      })
    : error;

export const createPlaybackOpener = recorder => {
  const playing = createSourceCounter();

  // Past the documented limit a recorder may agree, and then send nothing.
  const explainSilence = async link => {
    if (playing.count() >= PLAYBACKS_PER_CLIENT) {
      await link.keepAlive();
      throw new RecorderError('busy', 'The recorder plays four files at most.');
    }
  };

  return async (zone, request, sink) => {
    const {segment, fromMs, speed} = request;
    const notices = noticesOfTime(zone, fromMs);
    const noteEstimate = () =>
      notices.includes('timeEstimated') || notices.push('timeEstimated');

    const onFirstKey = ({seeks}) => {
      if (seeks) {
        const at = spacedLocalTime(formatLocalTime(zone, fromMs));
        Promise.all([
          stream.control('Pause'),
          stream.control('Locate', {at}),
          stream.control('Continue'),
        ]).catch(error => stream.fail(asRefusedSeek(error)));
      }
      if (FAST_LEVELS[speed]) {
        stream.control('Fast', {level: FAST_LEVELS[speed]}).catch(stream.fail);
      }
    };

    const seek = createSeek(zone, request, {onFirstKey, onFrame: sink.frame});
    const plan = {
      name: 'OPPlayBack',
      claimId: MESSAGE.playbackClaim,
      controlId: MESSAGE.playback,
      isPlayback: true,
      value: (...args) => playbackValue(segment.file, ...args),
      placeKey: seek.placeKey,
      onRateMeasured: noteEstimate,
      explainSilence,
    };
    const stream = openStream(recorder, plan, request, {
      frame: seek.pass,
      end: sink.end,
    });
    return playing.add({...(await stream.opened), notices});
  };
};
