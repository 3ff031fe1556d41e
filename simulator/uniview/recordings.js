// A Uniview recorder's calendar and recordings, by LAPI and by the older main-cgi.
import {badArgument} from './replies.js';

const RECORD_TYPES = {normal: 128, event: 132};
const [LIST_CAMERAS, LIST_PERIODS] = [20, 81];
const [NO_SUCH_COMMAND, NOT_LOGGED_IN] = [2, 10];

const seconds = ms => Math.floor(ms / 1000);

export const rangeIn = query => {
  const range = ['Begin', 'End'].map(name => Number(query.get(name) ?? NaN));
  if (!range.every(Number.isInteger) || range[0] > range[1]) {
    throw badArgument();
  }
  return range;
};

export const recordingCalls = ({footage, quirks}) => {
  const calendar = ({channel, request: {query}}) => {
    const [year, month] = ['Year', 'Month'].map(name =>
      Number(query.get(name)),
    );
    const days = footage.days(channel, year, month);
    const length = new Date(Date.UTC(year, month, 0)).getUTCDate();
    return Array.from({length}, (_, index) => Number(days.includes(index + 1)));
  };

  return {
    ...(quirks.olderSearch
      ? {
          'GET Channels/#/Media/Video/Streams/Records/DailyDistribution':
            asked => ({DailyStatuses: calendar(asked)}),
        }
      : {
          'GET Channels/#/Media/Video/Streams/#/Records/DailyDistribution':
            asked => ({DailyStatus: calendar(asked).map(mark => mark * 2)}),
        }),

    'GET Channels/#/Media/Video/Streams/#/Records': ({channel, request}) => {
      const [begin, end] = rangeIn(request.query);
      const list = quirks.olderSearch ? footage.stretches : footage.files;
      const RecordInfos = list(channel, begin * 1000, end * 1000).map(file => ({
        FileName: '',
        RecordType: RECORD_TYPES[quirks.olderSearch ? 'normal' : file.kind],
        Begin: Math.max(seconds(file.startMs), begin),
        End: Math.min(seconds(file.endMs), end),
      }));
      return {Nums: RecordInfos.length, RecordInfos};
    },
  };
};

const codeOf = ({number}) =>
  `110001000100${number.toString(16).padStart(4, '0')}`;

/** Its only login is the session's nonce, in the body. */
export const answerMainCgi = (
  {channels, footage, quirks, sessions},
  {body},
) => {
  const asked = JSON.parse(new URLSearchParams(body).get('json'));
  const commands = {
    [LIST_CAMERAS]: () => ({
      SimpleChList: channels.map(channel => ({
        stResourceCode: codeOf(channel),
        szResourceName: channel.name,
      })),
    }),
    [LIST_PERIODS]: () => ({
      recordList: channels
        .filter(channel => asked.astResourceCode.includes(codeOf(channel)))
        .flatMap(({number}) =>
          footage.files(number, asked.u32Begin * 1000, asked.u32End * 1000),
        )
        .map(({kind, startMs, endMs}) => ({
          u32RecordType: Number(kind === 'event'),
          u32Begin: seconds(startMs),
          u32End: seconds(endMs),
        })),
    }),
  };
  if (!sessions.has(String(asked.u32UserLoginHandle))) {
    return {code: NOT_LOGGED_IN, success: false};
  }
  return quirks.olderSearch && commands[asked.cmd]
    ? {...commands[asked.cmd](), code: 0, success: true}
    : {code: NO_SUCH_COMMAND, success: false};
};
