// Which recordings belong to which channel. The standard links them through
// recording jobs; devices without jobs are matched by the next best sign.
import {RecorderError} from '../../core/RecorderError.js';
import {asList, textOf} from '../../net/xml.js';
import {ifDeclined} from './envelope.js';

// Some cameras start a new recording for each event.
const FRESH_MS = 60000;

const toRecording = (item, source, tracks) => ({
  token: textOf(item.RecordingToken),
  sources: [textOf(source?.SourceId), textOf(source?.Name)].filter(Boolean),
  videoTracks: asList(tracks)
    .filter(
      track => textOf((track.Configuration ?? track).TrackType) === 'Video',
    )
    .map(track => textOf(track.TrackToken)),
});

export const readRecordings = ({RecordingItem}) =>
  asList(RecordingItem).map(item =>
    toRecording(item, item.Configuration?.Source, item.Tracks?.Track),
  );

/** The same list from a page of the search service's results. */
export const readFoundRecordings = ({RecordingInformation}) =>
  asList(RecordingInformation).map(item =>
    toRecording(item, item.Source, item.Track),
  );

/** `[{recording, source}]`, where the source is a profile's or a video source's token. */
export const readJobs = ({JobItem}) =>
  asList(JobItem).flatMap(({JobConfiguration: job}) =>
    asList(job?.Source).map(({SourceToken}) => ({
      recording: textOf(job.RecordingToken),
      source: textOf(SourceToken?.Token),
    })),
  );

/** As many recordings, or sources of them, as channels: they are taken to be in one order. */
const linkByOrder = (recordings, channels) => {
  for (const keyOf of [each => each.token, each => each.sources.join()]) {
    const keys = [...new Set(recordings.map(keyOf))];
    if (keys.length === channels.length) {
      return recordings.map(each => ({
        ...each,
        channel: channels[keys.indexOf(keyOf(each))].number,
      }));
    }
  }
  return recordings;
};

/** Adds `channel` (a number, where it can be told) and `stream` to each recording. */
const linkRecordings = (recordings, jobs, channels) => {
  const linked = recordings.map(recording => {
    const names = jobs
      .filter(job => job.recording === recording.token)
      .map(job => job.source)
      .concat(recording.sources);
    const channel = names
      .map(name => channels.find(({tokens}) => tokens.includes(name)))
      .find(Boolean);
    const isSub =
      channel && !names.includes(channel.main) && names.includes(channel.sub);
    return {
      ...recording,
      channel: channel?.number,
      stream: isSub ? 'sub' : 'main',
    };
  });
  if (channels.length === 1) {
    return linked.map(each => ({...each, channel: channels[0].number}));
  }
  return linked.some(each => each.channel)
    ? linked
    : linkByOrder(linked, channels);
};

export const createRecordings = (context, {soap, search, channels}) => {
  let loading = null;
  let loadedAt = 0;

  const findRecordings = () =>
    search.run({
      start: ['tse:FindRecordings', {'tse:Scope': ''}],
      page: 'tse:GetRecordingSearchResults',
      read: readFoundRecordings,
    });

  const load = async () => {
    const [recordings, jobs] = await Promise.all([
      soap
        .call('trc:GetRecordings')
        .then(readRecordings, ifDeclined(findRecordings)),
      soap.call('trc:GetRecordingJobs', null, {mayBeForbidden: true}).then(
        readJobs,
        ifDeclined(() => []),
      ),
    ]);
    return {recordings: recordings.filter(({token}) => token), jobs};
  };

  const current = () => {
    if (!loading || context.timers.now() - loadedAt > FRESH_MS) {
      loadedAt = context.timers.now();
      loading = load();
      loading.catch(() => {
        loading = null;
      });
    }
    return loading;
  };

  /** `{main, sub}`, each a list. A channel that records only its sub stream has it as main. */
  const ofChannel = async channel => {
    const {recordings, jobs} = await current();
    const all = linkRecordings(recordings, jobs, channels());
    if (all.length > 0 && !all.some(recording => recording.channel)) {
      throw new RecorderError(
        'unsupported',
        'The recorder does not say which channel its recordings are from',
      );
    }
    const [main, sub] = ['main', 'sub'].map(stream =>
      all.filter(each => each.channel === channel && each.stream === stream),
    );
    return main.length > 0 ? {main, sub} : {main: sub, sub: []};
  };

  return {prepare: current, ofChannel};
};
