// Recorded events to stretches of footage and of motion.
import {RecorderError} from '../../core/RecorderError.js';
import {asList, textOf} from '../../net/xml.js';
import {isTrue} from '../shared/keyValues.js';
import {readNotification} from './events.js';

export const TRACK_TOPIC = 'RecordingHistory/Track/State';
/** Topic to the item that holds its state. */
export const MOTION_ITEMS = {
  'VideoSource/MotionAlarm': 'State',
  'RuleEngine/CellMotionDetector/Motion': 'IsMotion',
};
const STATE_ITEMS = {[TRACK_TOPIC]: 'IsDataPresent', ...MOTION_ITEMS};

// Without a zone, Date would read the time as the phone's.
const parseUtc = (text = '') =>
  Date.parse(/(Z|[+-]\d\d:?\d\d)$/.test(text) ? text : `${text}Z`);

/** One page of results as `{topic, recording, track, subject, timeMs, on, isStartState}`. */
export const readEvents = ({Result}) =>
  asList(Result).map(result => {
    const {topic, source, data} = readNotification(result.Event);
    const recording = textOf(result.RecordingToken) || source.RecordingToken;
    const track = textOf(result.TrackToken) || source.Track;
    const state = data[STATE_ITEMS[topic]];
    const timeMs = parseUtc(textOf(result.Time));
    if (
      topic === TRACK_TOPIC &&
      (state === undefined || Number.isNaN(timeMs))
    ) {
      throw new RecorderError('badReply', 'A search result cannot be read', {
        asked: 'GetEventSearchResults',
        got: 'a track event without its time or state',
      });
    }
    return {
      topic,
      recording,
      track,
      subject: [topic, recording, track, source.Rule].join(' '),
      timeMs,
      on: state === undefined ? undefined : isTrue(state),
      isStartState: isTrue(textOf(result.StartStateEvent)),
    };
  });

/** The times within `bounds` at which each subject was on: `{startMs, endMs, file}`. */
export const spansOf = (events, bounds) => {
  const spans = [];
  const open = new Map();
  const seen = new Set();
  const ordered = events
    .filter(({timeMs, on}) => on !== undefined && !Number.isNaN(timeMs))
    .sort((a, b) => a.timeMs - b.timeMs || b.isStartState - a.isStartState);
  for (const {topic, subject, recording, timeMs, on, isStartState} of ordered) {
    // Where no start state is sent, footage that first ends must have been running.
    const wasRunning =
      topic === TRACK_TOPIC && !on && !isStartState && !seen.has(subject);
    if (wasRunning || (on && !open.has(subject))) {
      const startMs = Math.max(wasRunning ? 0 : timeMs, bounds.startMs);
      open.set(subject, {startMs, endMs: bounds.endMs, file: recording});
      spans.push(open.get(subject));
    }
    if (!on && open.has(subject)) {
      open.get(subject).endMs = Math.min(timeMs, bounds.endMs);
      open.delete(subject);
    }
    seen.add(subject);
  }
  return spans.filter(({startMs, endMs}) => endMs > startMs);
};
