// The search, and the two routes that play a file as FLV at about real time.
import {sendDownload} from '../core/download.js';
import {DAY_MS, formatUtc, utcParts} from '../core/wallClock.js';
import {createFlv} from './flv.js';
import {
  ERRORS,
  isCamera,
  readTime,
  refusal,
  spellTime,
  success,
} from './replies.js';

const STREAMS = ['main', 'sub'];
const BYTES_PER_MS = 32;
const WIDEST_LIST_MS = 2 * DAY_MS;
const FLAGS = {normal: '6D28810', event: '6D28808'};
const NOT_FOUND = {status: 404};

const digitsOf = text => text.replace(/\D/g, '');

export const createRecordings = recorder => {
  const {wall, footage, quirks} = recorder;

  /** A recorder's files have no name, and go by their start in UTC. */
  const nameOf = (file, stream) => {
    if (!isCamera(recorder)) {
      return digitsOf(formatUtc(file.startMs));
    }
    const [date, begin] = wall.format(file.startMs).split(' ');
    const times = [date, begin, wall.format(file.endMs).slice(11)].map(
      digitsOf,
    );
    return `Mp4Record/${date}/Rec${stream[0].toUpperCase()}01_${times.join('_')}_${FLAGS[file.kind]}_E4B0AE.mp4`;
  };

  const describeFile = (file, type) => {
    const size = (file.endMs - file.startMs) * BYTES_PER_MS;
    return {
      StartTime: spellTime(wall.parts(file.startMs)),
      EndTime: spellTime(wall.parts(file.endMs)),
      type,
      ...(isCamera(recorder)
        ? {name: nameOf(file, type), size}
        : {
            PlaybackTime: spellTime(utcParts(file.startMs)),
            size: String(size),
          }),
    };
  };

  const search = ({
    Search: {channel, onlyStatus, streamType, StartTime, EndTime},
  }) => {
    const [fromMs, untilMs] = [StartTime, EndTime].map(time =>
      readTime(wall, time),
    );
    if (
      !recorder.channel(channel + 1) ||
      !STREAMS.includes(streamType) ||
      !(fromMs <= untilMs)
    ) {
      return refusal(ERRORS.parameter);
    }
    if (!onlyStatus && untilMs - fromMs > WIDEST_LIST_MS) {
      return refusal(ERRORS.timeout);
    }
    const {year, mon} = StartTime;
    const days = footage.days(channel + 1, year, mon);
    const table = Array.from({length: 31}, (_, index) =>
      Number(days.includes(index + 1)),
    ).join('');
    const files =
      onlyStatus || recorder.recordedStream(streamType) !== streamType
        ? []
        : footage.files(channel + 1, fromMs, untilMs + 1000);
    return success({
      SearchResult: {
        channel,
        File:
          files.length > 0
            ? files.map(file => describeFile(file, streamType))
            : undefined,
        Status: days.length > 0 ? [{mon, table, year}] : undefined,
      },
    });
  };

  // The name of a file that is still being recorded changes after its start time.
  const stem = name => name?.replace(/_\d{6}_\w{7}_\w+\.mp4$/, '');

  const play = (query, name, response) => {
    const channel = Number(query.get('channel')) + 1;
    const stream = STREAMS[query.get('type')];
    const file =
      stream &&
      recorder.recordedStream(stream) === stream &&
      footage
        .files(channel)
        .find(each => stem(nameOf(each, stream)) === stem(name));
    if (!file) {
      return NOT_FOUND;
    }
    const span = {
      channel,
      stream,
      fromMs: file.startMs + query.get('seek') * 1000,
      untilMs: file.endMs,
      speed: 1,
    };
    const container = createFlv(
      recorder.video(channel, stream),
      recorder.audio(),
      quirks.timesFromFileStart ? file.startMs : undefined,
    );
    if (!sendDownload(recorder, response, span, container)) {
      response.destroy();
    }
    return undefined;
  };

  const servedRoute = () =>
    quirks.playbackRoute ?? (isCamera(recorder) ? 'flv' : 'command');

  return {
    search,

    playByCommand: ({query}, response) =>
      servedRoute() === 'command' &&
      ['start', 'seek', 'playbackTime'].every(name => query.has(name))
        ? play(query, query.get('source'), response)
        : NOT_FOUND,

    /** This service does not decode its login, and closes without a byte on what it will not serve. */
    playByService({query, target}, response) {
      const raw = name => new RegExp(`&${name}=([^&]*)`).exec(target)?.[1];
      const isServed =
        servedRoute() === 'flv' &&
        query.get('stream') === 'playback.bcs' &&
        recorder.login(
          raw('user'),
          password => password === raw('password'),
        ) === 'ok';
      if (isServed) {
        return play(query, query.get('start'), response);
      }
      response.destroy();
      return undefined;
    },
  };
};
