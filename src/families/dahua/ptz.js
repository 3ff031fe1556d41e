// Dahua's PTZ: a move is a named code, and its stop names the same code.
import {readPtzAbilities} from './replies.js';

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

/** `numbering.first` is shared with searches, which can also find that it is 0. */
export const createPtz = (cgi, numbering) => {
  const heads = new Map();
  const lastMoves = new Map();
  const call = (action, channel, query, options) =>
    cgi(
      'ptz',
      {action, channel: channel - 1 + numbering.first, ...query},
      {mayBeForbidden: true, ...options},
    );

  const askAbilities = (channel, query, signal) =>
    call('getCurrentProtocolCaps', channel, query, {signal});

  // Older cameras count from 0. On a recorder, a refusal says nothing of the kind.
  const askLoneCamera = async signal => {
    try {
      return await askAbilities(1, {}, signal);
    } catch (error) {
      if (error.code !== 'unsupported') {
        throw error;
      }
      const values = await askAbilities(1, {channel: 0}, signal);
      numbering.first = values.size > 0 ? 0 : numbering.first;
      return values;
    }
  };

  return {
    canMove: async (channel, {isAlone, signal}) => {
      const head = readPtzAbilities(
        await (isAlone
          ? askLoneCamera(signal)
          : askAbilities(channel, {}, signal)),
      );
      heads.set(channel, head);
      return head.pan || head.tilt || head.zoom;
    },

    move: ({channel, ...move}) => {
      const head = heads.get(channel) ?? UNKNOWN_HEAD;
      const isStop = !move.pan && !move.tilt && !move.zoom;
      if (!isStop) {
        lastMoves.set(channel, commandFor(move, head));
      }
      // After a reconnection the last move is unknown; stopping any one stops the head.
      const command =
        lastMoves.get(channel) ?? commandFor({pan: 0, tilt: 1}, head);
      return call(
        isStop ? 'stop' : 'start',
        channel,
        {...command, arg3: 0},
        {urgent: true},
      );
    },
  };
};
