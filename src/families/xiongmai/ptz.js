// Pan, tilt, zoom and presets. There is no stop command: a move ends when the
// same command is sent again with another preset.
import {orElse} from '../shared/facts.js';
import {nameOf} from '../shared/names.js';
import {MESSAGE} from './packets.js';

const START = 65535;
const STOP = -1;
const SPEED = 5;
// Long enough to hear a refusal, and short enough not to hold up the stop.
const PATIENCE_MS = 300;
const PRESETS = {id: MESSAGE.readConfig, name: 'Uart.PTZPreset'};

/** `lists` has one for each channel, or null. A camera may give its own alone. */
export const readPresets = (lists, channel) => {
  const isOneList = channel === 1 && lists?.[0]?.Id !== undefined;
  return [isOneList ? lists : lists?.[channel - 1]]
    .flat()
    .filter(preset => Number.isInteger(preset?.Id))
    .map(({Id, PresetName, Name}) => ({
      id: Id,
      name: nameOf(PresetName) ?? nameOf(Name),
    }));
};

const commandFor = ({pan, tilt, zoom}) => {
  const direction =
    ['Left', '', 'Right'][pan + 1] + ['Down', '', 'Up'][tilt + 1];
  return direction
    ? `Direction${direction}`
    : ['ZoomWide', null, 'ZoomTile'][zoom + 1];
};

export const createPtz = (session, memory) => {
  // A move outlasts the connection that began it.
  const running = (memory.ptzCommands ??= new Map());

  const send = (link, channel, command, preset) =>
    link.command({
      id: MESSAGE.ptz,
      name: 'OPPTZControl',
      value: {
        Command: command,
        Parameter: {
          AUX: {Number: 0, Status: 'On'},
          Channel: channel - 1,
          MenuOpts: 'Enter',
          POINT: {bottom: 0, left: 0, right: 0, top: 0},
          Pattern: 'SetBegin',
          Preset: preset,
          Step: SPEED,
          Tour: 0,
        },
      },
      patienceMs: PATIENCE_MS,
    });

  const ptz = async ({channel, ...move}) => {
    const link = await session.current();
    const command = commandFor(move);
    const previous = running.get(channel);
    if (!command || (previous && previous !== command)) {
      const answer = await send(link, channel, previous ?? 'DirectionUp', STOP);
      // Some firmware never answers, but then nor does a link that has gone.
      if (!answer && !command) {
        await link.keepAlive();
      }
      running.delete(channel);
    }
    if (command) {
      running.set(channel, command);
      await send(link, channel, command, START);
    }
  };

  return {
    ptz,
    presets: async ({channel, signal}) =>
      readPresets(
        await session.askSetting(PRESETS, signal).catch(orElse([])),
        channel,
      ),
    goToPreset: async ({channel, id}) => {
      await send(await session.current(), channel, 'GotoPreset', Number(id));
    },
  };
};
