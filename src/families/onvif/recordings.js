// The device's recordings, by channel.
import {RecorderError} from '../../core/RecorderError.js';
import {asList, textOf} from '../../net/xml.js';
import {askTwice} from '../shared/askTwice.js';
import {orElse} from '../shared/facts.js';
import {onceEach} from '../shared/onceEach.js';
import {orInstead} from './faults.js';
import {linkByGuess, linkByJobs} from './recordingLinks.js';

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

export const createRecordings = ({timers}, {soap, search, facts}) => {
  let loading = null;
  let loadedAt = 0;

  const findRecordings = (scope = '') =>
    search.run({
      start: ['tse:FindRecordings', {'tse:Scope': scope}],
      page: 'tse:GetRecordingSearchResults',
      read: readFoundRecordings,
    });

  /** A search can be narrowed to one video source, on a device that heeds the scope. */
  const linkBySearch = async recordings => {
    const owners = new Map();
    for (const {number, tokens} of facts.channels()) {
      const scope = {'tt:IncludedSources': {'tt:Token': tokens[0]}};
      const found = await askTwice(() => findRecordings(scope)).catch(
        orElse(null),
      );
      if (!found || found.some(({token}) => owners.has(token))) {
        return recordings;
      }
      found.forEach(({token}) => owners.set(token, number));
    }
    return recordings.map(each => ({
      ...each,
      channel: each.channel ?? owners.get(each.token),
    }));
  };

  const link = async (recordings, jobs) => {
    const linked = linkByJobs(recordings, jobs, facts.channels());
    return linked.every(({channel}) => channel)
      ? linked
      : linkByGuess(await linkBySearch(linked), facts.channels());
  };

  /** Gives the way to link them, since the lists may be asked for before the channels are known. */
  const load = async () => {
    await (facts.hasRecordings() || facts.listServices());
    const [recordings, jobs] = await Promise.all([
      soap.call('trc:GetRecordings').then(
        readRecordings,
        orInstead(() => findRecordings()),
      ),
      askTwice(() => soap.call('trc:GetRecordingJobs')).then(
        readJobs,
        orElse([]),
      ),
    ]);
    const named = recordings.filter(({token}) => token);
    // A disk that has not started yet lists nothing.
    loadedAt = named.length > 0 ? loadedAt : -Infinity;
    return onceEach(() => link(named, jobs));
  };

  const current = () => {
    if (!loading || timers.steadyNow() - loadedAt > FRESH_MS) {
      loadedAt = timers.steadyNow();
      loading = load();
      loading.catch(() => {
        loading = null;
      });
    }
    return loading;
  };

  /** `{main, sub}`, each a list. A channel that records only its sub stream has it as main. */
  const ofChannel = async channel => {
    const all = await (await current())();
    const [main, sub] = ['main', 'sub'].map(stream =>
      all.filter(each => each.channel === channel && each.stream === stream),
    );
    if (main.length + sub.length === 0 && all.some(each => !each.channel)) {
      throw new RecorderError(
        'unsupported',
        'The recorder does not say which channel its recordings are from',
        {reason: 'recordingLink'},
      );
    }
    return main.length > 0 ? {main, sub} : {main: sub, sub: []};
  };

  return {prepare: current, ofChannel};
};
