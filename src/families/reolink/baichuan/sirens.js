// Cameras' sirens. No message reads one: the device tells a subscriber of each change.
import {asList} from '../../../net/xml.js';
import {SUBSCRIBE} from './identity.js';
import {MESSAGE} from './messages.js';

const REPORT_MS = 1000;

/** `[channelId, isOn]` for each siren in a report. */
export const readSirenStates = ({SirenStatusList: list}) =>
  asList(list?.SirenStatus ?? list)
    .map(({channel, channelId, status}) => [
      Number(channel ?? channelId),
      status,
    ])
    .filter(([id, status]) => id >= 0 && ['0', '1'].includes(status))
    .map(([id, status]) => [id, status === '1']);

export const createSirens = ({session, timers}) => {
  const states = new Map();
  let hasWaited = false;

  session.on(MESSAGE.sirenStates, report => {
    const reported = readSirenStates(report);
    if (reported.length === 0) {
      states.clear();
    }
    reported.forEach(([id, isOn]) => states.set(id, isOn));
  });
  // Whatever changes from now on goes unheard.
  session.on('lost', () => {
    states.clear();
    hasWaited = false;
  });

  const untilReported = async ids => {
    let check;
    const reported = new Promise(resolve => {
      check = () => ids.every(id => states.has(id)) && resolve();
    });
    session.on(MESSAGE.sirenStates, check);
    check();
    await timers.settledWithin(reported, REPORT_MS);
    session.off(MESSAGE.sirenStates, check);
  };

  return {
    /** The answer to subscribing comes after every change so far, and proves the line. */
    async read(ids) {
      await session.call(SUBSCRIBE);
      await (hasWaited || untilReported(ids));
      hasWaited = true;
      return ids.map(id => states.get(id) ?? null);
    },

    async set(channelId, on) {
      const audioPlayInfo = {
        channelId,
        playMode: 2,
        playDuration: 10,
        playTimes: 1,
        onOff: Number(on),
      };
      const connection = await session.commandConnection();
      connection.post(SUBSCRIBE);
      await connection.call({
        id: MESSAGE.siren,
        channelId,
        body: {audioPlayInfo},
      });
      if (states.get(channelId) !== on) {
        states.delete(channelId);
        await untilReported([channelId]);
      }
    },
  };
};
