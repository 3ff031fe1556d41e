// Event periods from the older interface beside LAPI. Some recorders list a
// whole day as one recording, and tell its kinds only here.
import {RecorderError} from '../../core/RecorderError.js';
import {httpFailure} from '../../net/http/httpFailures.js';
import {isSuccess} from '../../net/http/replies.js';
import {orElse} from '../shared/facts.js';
import {onceEach} from '../shared/onceEach.js';
import {listOf, parseJson} from './replies.js';

const LIST_CAMERAS = 20;
const LIST_PERIODS = 81;
const EVENT = 1;

/** Channel number to the camera's code, which ends in that number as four hex digits. */
export const readCameraCodes = ({SimpleChList}) =>
  new Map(
    listOf(SimpleChList)
      .map(({stResourceCode}) => stResourceCode)
      .filter(code => typeof code === 'string')
      .map(code => [parseInt(code.slice(-4), 16), code]),
  );

export const readEventPeriods = ({recordList}) =>
  listOf(recordList)
    .filter(
      ({u32RecordType, u32Begin, u32End}) =>
        u32RecordType === EVENT && [u32Begin, u32End].every(Number.isInteger),
    )
    .map(({u32Begin, u32End}) => ({
      startMs: u32Begin * 1000,
      endMs: u32End * 1000,
    }))
    .sort((a, b) => a.startMs - b.startMs);

/** The web page sends its JSON unescaped, so what a form would misread is escaped in the JSON. */
const formatForm = fields =>
  `json=${JSON.stringify(fields).replace(/[&%+]/g, mark => `\\u00${mark.charCodeAt(0).toString(16)}`)}`;

export const createEventFinder = ({login}, api) => {
  let isOffered = null;

  const command = async (fields, signal) => {
    const reply = await api.request(
      nonce => ({
        method: 'POST',
        path: '/cgi-bin/main-cgi',
        headers: {
          'Content-Type': 'application/x-www-form-urlencoded; charset=UTF-8',
        },
        body: formatForm({
          ...fields,
          szUserName: login.userId,
          u32UserLoginHandle: Number(nonce),
        }),
      }),
      {signal},
    );
    if (!isSuccess(reply) && !reply.lapi) {
      throw httpFailure(reply);
    }
    const answer = parseJson(reply.text);
    if (answer?.code !== 0) {
      throw new RecorderError(
        isOffered ? 'badReply' : 'unsupported',
        'The recorder refused the search for events',
        {
          asked: `main-cgi ${fields.cmd}`,
          got: `code ${answer?.code}`,
        },
      );
    }
    return answer;
  };

  const cameraCodes = onceEach(() =>
    command({cmd: LIST_CAMERAS}).then(readCameraCodes),
  );

  const find = async ({channel, startMs, endMs, signal}) => {
    const code = (await cameraCodes()).get(channel);
    const fields = {
      cmd: LIST_PERIODS,
      astResourceCode: [code],
      u32RecordType: 0,
      u32StoretypeCount: 0,
      u32Begin: Math.floor(startMs / 1000),
      u32End: Math.ceil(endMs / 1000) - 1,
    };
    return code ? readEventPeriods(await command(fields, signal)) : [];
  };

  return async search => {
    const periods =
      isOffered === false ? null : await find(search).catch(orElse(null));
    isOffered = periods !== null;
    return periods ?? [];
  };
};
