// Pan, tilt, zoom and presets. A move is stopped by its own code less one.
import {orElse} from '../shared/facts.js';
import {nameOf} from '../shared/names.js';
import {listOf} from './replies.js';

// By pan and then tilt, each from -1 to 1.
const DIRECTIONS = [
  [1796, 1284, 1794],
  [1028, null, 1026],
  [2052, 1282, 2050],
];
const ZOOMS = [772, null, 770];
const STOP_ALL = 2305;
const SPEED = 5;

/** No source agrees on the name of the list, so it is the one that the data has. */
export const readPresets = data =>
  listOf(Object.values(data).find(Array.isArray))
    .filter(({ID}) => Number.isInteger(ID))
    .map(({ID, Name}) => ({id: ID, name: nameOf(Name)}));

export const createPtz = (api, pathOf) => {
  const running = new Map();

  const send = (channel, PTZCmd) =>
    api.put(`${pathOf(channel)}/PTZ/PTZCtrl`, {
      PTZCmd,
      Para1: SPEED,
      Para2: SPEED,
    });

  return {
    async ptz({channel, pan, tilt, zoom}) {
      const code = DIRECTIONS[pan + 1][tilt + 1] ?? ZOOMS[zoom + 1];
      const previous = running.get(channel);
      if (previous ? previous !== code : !code) {
        await send(channel, previous ? previous - 1 : STOP_ALL);
      }
      running.set(channel, code);
      if (code) {
        await send(channel, code);
      }
    },
    presets: ({channel, signal}) =>
      api
        .get(`${pathOf(channel)}/PTZ/Presets`, signal)
        .then(readPresets, orElse([])),
    async goToPreset({channel, id}) {
      await api.put(`${pathOf(channel)}/PTZ/Presets/${Number(id)}/Goto`);
    },
  };
};
