// The search service: sessions that hand out their results a page at a time.
import {isWanted, notification, topicsIn, utcTime} from './notification.js';
import {describeSource, outerBounds, tracksOf} from './recordings.js';
import {durationMs, fields, invalidArgument, SoapFault, tag} from './soap.js';
import {lookUp, recordingsOf, sourceToken, VIDEO_TRACK} from './tokens.js';

const TRACK_TOPIC = 'RecordingHistory/Track/State';
const MOTION_TOPIC = 'VideoSource/MotionAlarm';
const DEFAULT_PAGE_SIZE = 200;
// All that the standard promises, whatever the client asks for.
const MAX_KEEP_ALIVE_MS = 10_000;

/** When a state went on and off inside the window, given the spans it was on. */
const changesOf = (spans, {fromMs, untilMs, withStartState, edgeMs}) => {
  const wasOn = spans.some(
    span => span.startMs < fromMs && span.endMs >= fromMs,
  );
  const changes = spans
    .flatMap(({startMs, endMs}) => [
      {timeMs: startMs, on: true},
      {timeMs: endMs, on: false},
    ])
    // What is still being recorded has no end yet.
    .filter(
      ({timeMs}) => timeMs >= fromMs && timeMs <= untilMs && timeMs < edgeMs,
    );
  return withStartState
    ? [{timeMs: fromMs, on: wasOn, initial: true}, ...changes]
    : changes;
};

const eventsOf = (recorder, {token, channel}, window) => {
  const range = [channel, window.fromMs - 1, window.untilMs + 1];
  const recorded = changesOf(recorder.footage.stretches(...range), window);
  const motion = recorder.footage
    .files(...range)
    .filter(({kind}) => kind === 'event');
  return [
    ...tracksOf(recorder).flatMap(track =>
      recorded.map(change => ({
        ...change,
        topic: TRACK_TOPIC,
        track: track.token,
        source: {RecordingToken: token, Track: track.token},
        data: {IsDataPresent: change.on},
      })),
    ),
    ...changesOf(motion, window).map(change => ({
      ...change,
      topic: MOTION_TOPIC,
      track: VIDEO_TRACK,
      source: {Source: sourceToken(channel)},
      data: {State: change.on},
    })),
  ].map(event => ({...event, recording: token}));
};

const eventResult = event =>
  tag('tt:Result', [
    fields('tt', {
      RecordingToken: event.recording,
      TrackToken: event.track,
      Time: utcTime(event.timeMs),
    }),
    tag('tt:Event', notification(event)),
    fields('tt', {StartStateEvent: !!event.initial}),
  ]);

const recordingResult = (recorder, recording) => {
  const {from, until} = outerBounds(recorder, [recording.channel]);
  return tag('tt:RecordingInformation', [
    fields('tt', {
      RecordingToken: recording.token,
      Source: describeSource(recording),
      EarliestRecording: from,
      LatestRecording: until,
      Content: '',
    }),
    tracksOf(recorder).map(({token, type}) =>
      fields('tt', {
        Track: {
          TrackToken: token,
          TrackType: type,
          Description: '',
          DataFrom: from,
          DataTo: until,
        },
      }),
    ),
    fields('tt', {RecordingStatus: 'Recording'}),
  ]);
};

export const searchCalls = recorder => {
  const {quirks} = recorder;
  const searches = new Map();
  let nextId = 1;

  const end = search => {
    search.cancelExpiry();
    search.release();
    searches.delete(search.token);
  };

  const keepAlive = search => {
    search.cancelExpiry?.();
    search.cancelExpiry = recorder.after(search.keepAliveMs, () => end(search));
  };

  const begin = (call, matches, format) => {
    const release = recorder.hold('searches');
    if (!release) {
      throw new SoapFault('Too many searches', 'Action', 'ResourceProblem');
    }
    const search = {
      token: `SearchToken[${nextId++}]`,
      matches: matches.slice(0, Number(call.value('MaxMatches') ?? Infinity)),
      keepAliveMs: Math.min(
        durationMs(call.value('KeepAliveTime'), Infinity),
        MAX_KEEP_ALIVE_MS,
      ),
      isQueued: quirks.queuedSearch,
      format,
      release,
    };
    searches.set(search.token, search);
    keepAlive(search);
    return fields('tse', {SearchToken: search.token});
  };

  const searchIn = call =>
    lookUp([...searches.values()], call.value('SearchToken'), 'InvalidToken');

  const nextPage = ({call}) => {
    const search = searchIn(call);
    keepAlive(search);
    if (call.value('MaxResults') > quirks.largestPage) {
      throw invalidArgument('InvalidArgs');
    }
    if (search.isQueued) {
      search.isQueued = false;
      return tag('tse:ResultList', fields('tt', {SearchState: 'Queued'}));
    }
    const size = Math.min(
      Number(call.value('MaxResults') ?? Infinity),
      quirks.searchPageSize ?? DEFAULT_PAGE_SIZE,
    );
    const page = search.matches.splice(0, size);
    const isComplete = search.matches.length === 0;
    if (isComplete) {
      end(search);
    }
    return tag('tse:ResultList', [
      fields('tt', {SearchState: isComplete ? 'Completed' : 'Searching'}),
      page.map(search.format),
    ]);
  };

  const scopeIn = call => {
    const all = recordingsOf(recorder);
    const named = call
      .all('IncludedRecordings')
      .map(({text}) => lookUp(all, text.trim(), 'InvalidToken'));
    const source =
      !quirks.ignoresSourceScope &&
      call.find('IncludedSources')?.value('Token');
    return (named.length > 0 ? named : all).filter(
      ({channel}) => !source || source === sourceToken(channel),
    );
  };

  const findEvents = ({call}) => {
    const topics = topicsIn(call);
    if (
      quirks.noMotionSearch &&
      topics?.some(topic => topic.includes('Motion'))
    ) {
      throw invalidArgument('InvalidFilterFault');
    }
    const window = {
      fromMs: Date.parse(call.value('StartPoint')),
      untilMs: call.find('EndPoint')
        ? Date.parse(call.value('EndPoint'))
        : Infinity,
      withStartState: call.value('IncludeStartState') === 'true',
      edgeMs: Math.floor(recorder.now() / 1000) * 1000,
    };
    if (!(window.fromMs <= window.untilMs)) {
      throw invalidArgument('InvalidTimeRange');
    }
    const events = scopeIn(call)
      .flatMap(recording => eventsOf(recorder, recording, window))
      .filter(({topic}) => isWanted(topics, topic))
      .filter(({topic}) => topic === TRACK_TOPIC || !quirks.noMotionSearch)
      .sort((a, b) => a.timeMs - b.timeMs);
    return begin(call, events, eventResult);
  };

  return {
    'tse:FindEvents': findEvents,
    'tse:GetEventSearchResults': nextPage,
    'tse:FindRecordings': ({call}) =>
      begin(call, scopeIn(call), recording =>
        recordingResult(recorder, recording),
      ),
    'tse:GetRecordingSearchResults': nextPage,
    'tse:EndSearch': ({call}) => {
      end(searchIn(call));
      return fields('tse', {Endpoint: utcTime(recorder.now())});
    },
  };
};
