// Recorded events to stretches of footage, and motion laid over them.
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
    const recording = textOf(result.RecordingToken);
    const track = textOf(result.TrackToken) || source.Track;
    const state = data[STATE_ITEMS[topic]];
    return {
      topic,
      recording,
      track,
      subject: [topic, recording, track, source.Rule].join(' '),
      timeMs: parseUtc(textOf(result.Time)),
      on: state === undefined ? undefined : isTrue(state),
      isStartState: isTrue(textOf(result.StartStateEvent)),
    };
  });

/** The times within `bounds` at which each subject was on: `{startMs, endMs, recording}`. */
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
      open.set(subject, {startMs, endMs: bounds.endMs, recording});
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

/** Cuts footage into normal and event segments. `motion` is sorted by start. */
export const overlayMotion = (footage, motion) =>
  footage.flatMap(({startMs, endMs, recording: file}) => {
    const segments = [];
    let reachedMs = startMs;
    const extendTo = (ms, kind) => {
      const untilMs = Math.min(ms, endMs);
      if (untilMs > reachedMs) {
        segments.push({startMs: reachedMs, endMs: untilMs, kind, file});
        reachedMs = untilMs;
      }
    };
    for (const moving of motion) {
      extendTo(moving.startMs, 'normal');
      extendTo(moving.endMs, 'event');
    }
    extendTo(endMs, 'normal');
    return segments;
  });
