// Dahua's PTZ: a move is a named code, and its stop names the same code.
import {ifKnownSoon} from '../shared/facts.js';
import {createPtzSurvey} from '../shared/ptzChannels.js';
import {readPresets, readPtzAbilities} from './replies.js';

const UNKNOWN_HEAD = readPtzAbilities(new Map());

const middle = ([least, most]) => Math.round((least + most) / 2);

const commandFor = ({pan, tilt, zoom}, head) => {
  const across = ['Left', '', 'Right'][pan + 1];
  const upOrDown = ['Down', '', 'Up'][tilt + 1];
  if (zoom) {
    return {
      code: zoom > 0 ? 'ZoomTele' : 'ZoomWide',
      arg1: 0,
      arg2: middle(head.panSpeeds),
    };
  }
  const diagonal = across + upOrDown;
  if (pan && tilt && !head.missingDirections.includes(diagonal.toUpperCase())) {
    return {
      code: diagonal,
      arg1: middle(head.tiltSpeeds),
      arg2: middle(head.panSpeeds),
    };
  }
  return pan
    ? {code: across, arg1: 0, arg2: middle(head.panSpeeds)}
    : {code: upOrDown, arg1: 0, arg2: middle(head.tiltSpeeds)};
};

export const createPtz = ({timers}, {cgi, numbering, numbers}) => {
  const heads = new Map();
  const lastMoves = new Map();
  const withNumber = numbers.likeSearches('ptz', channel =>
    cgi('ptz', {action: 'getCurrentProtocolCaps', channel}),
  );
  const call = (action, channel, query, options) =>
    withNumber(channel, number =>
      cgi('ptz', {action, channel: number, ...query}, options),
    );
  const send = (action, channel, command) =>
    call(action, channel, {...command, arg3: 0}, {urgent: true});

  const canMove = async channel => {
    const head = readPtzAbilities(
      await call('getCurrentProtocolCaps', channel),
    );
    heads.set(channel, head);
    return head.pan || head.tilt || head.zoom;
  };
  // Answers from before the firmware proved to count from 0 are about the next camera.
  const surveyFromOne = createPtzSurvey(timers, canMove);
  const surveyFromZero = createPtzSurvey(timers, canMove);

  return {
    markPtz: async channels => {
      if (numbering.isFromZero()) {
        return surveyFromZero(channels);
      }
      const marked = await surveyFromOne(channels);
      const refused = marked.findIndex(
        ({number, ptz}) => ptz === false && !heads.has(number),
      );
      // Firmware that counts from 0 refuses the last channel alone.
      if (refused > 0 && refused === marked.length - 1) {
        await ifKnownSoon(timers, numbering.settle());
      }
      return numbering.isFromZero() ? surveyFromZero(channels) : marked;
    },

    ptz: ({channel, ...move}) => {
      const head = heads.get(channel) ?? UNKNOWN_HEAD;
      const isStop = !move.pan && !move.tilt && !move.zoom;
      if (!isStop) {
        lastMoves.set(channel, commandFor(move, head));
      }
      // After a reconnection the last move is unknown; stopping any one stops the head.
      const command =
        lastMoves.get(channel) ?? commandFor({pan: 0, tilt: 1}, head);
      return send(isStop ? 'stop' : 'start', channel, command);
    },

    presets: async ({channel, signal}) =>
      readPresets(await call('getPresets', channel, {}, {signal})),
    goToPreset: ({channel, id}) =>
      send('start', channel, {code: 'GotoPreset', arg1: 0, arg2: id}),
  };
};
