// Stills, PTZ and alarm outputs.
import {PRESETS, goToPreset} from '../core/presets.js';
import {
  BAD_REQUEST,
  OK,
  channelNamed,
  valuesReply,
  videoChannel,
} from './replies.js';

const MOVES = {
  Up: {tilt: 1},
  Down: {tilt: -1},
  Left: {pan: -1},
  Right: {pan: 1},
  LeftUp: {pan: -1, tilt: 1},
  RightUp: {pan: 1, tilt: 1},
  LeftDown: {pan: -1, tilt: -1},
  RightDown: {pan: 1, tilt: -1},
  ZoomTele: {zoom: 1},
  ZoomWide: {zoom: -1},
};
const DIAGONALS = Object.keys(MOVES).filter(
  code => MOVES[code].pan && MOVES[code].tilt,
);
const FASTEST = 8;
const [AUTOMATIC, FORCED_ON] = [0, 1];

export const controlCalls = recorder => {
  const {quirks, alarms} = recorder;
  recorder.alarmModes = alarms.map(() => AUTOMATIC);
  for (const index of quirks.triggeredOutputs ?? []) {
    alarms[index] = true;
  }

  const steer = (query, isStart) => {
    const channel = channelNamed(recorder, query.get('channel'));
    const code = query.get('code');
    if (code === 'GotoPreset') {
      return goToPreset(recorder, channel?.number, Number(query.get('arg2')))
        ? OK
        : BAD_REQUEST;
    }
    const isDiagonal = DIAGONALS.includes(code);
    const speeds = (isDiagonal ? ['arg1', 'arg2'] : ['arg2']).map(name =>
      Number(query.get(name)),
    );
    const hasSpeed = speeds.every(speed => speed >= 1 && speed <= FASTEST);
    const isValid =
      channel?.ptz &&
      Object.hasOwn(MOVES, code) &&
      !(isDiagonal && quirks.noDiagonals) &&
      (!isStart || hasSpeed || MOVES[code].zoom);
    return isValid
      ? recorder
          .movePtz(channel.number, isStart ? MOVES[code] : {})
          .then(() => OK)
      : BAD_REQUEST;
  };

  return {
    snapshot: ({query}) => {
      const body = recorder.still(
        videoChannel(recorder, query, recorder.quirks.stillsFromZero),
      );
      return body ? {type: 'image/jpeg', body} : BAD_REQUEST;
    },

    'eventManager getEventIndexes': () => {
      const channels = recorder.quirks.deadChannels?.map(number => number - 1);
      return channels?.length > 0 ? valuesReply({channels}) : BAD_REQUEST;
    },

    'ptz getCurrentProtocolCaps': ({query}) => {
      const channel = channelNamed(recorder, query.get('channel'));
      if (!channel) {
        return BAD_REQUEST;
      }
      return valuesReply({
        caps: {
          Pan: channel.ptz,
          PanSpeedMax: FASTEST,
          PanSpeedMin: 1,
          Tile: channel.ptz,
          TileSpeedMax: FASTEST,
          TileSpeedMin: 1,
          UnSupportDirections: quirks.noDiagonals
            ? DIAGONALS.map(code => code.toUpperCase())
            : [],
          Zoom: channel.ptz,
        },
      });
    },
    'ptz getPresets': ({query}) =>
      channelNamed(recorder, query.get('channel'))?.ptz
        ? valuesReply({
            presets: PRESETS.map(({id, name}) => ({Index: id, Name: name})),
          })
        : BAD_REQUEST,
    'ptz start': ({query}) => steer(query, true),
    'ptz stop': ({query}) => steer(query, false),

    'alarm getOutSlots': () => valuesReply({result: alarms.length}),
    'alarm getOutState': () =>
      valuesReply({
        result: alarms.reduce((mask, on, bit) => mask | (on << bit), 0),
      }),
    'configManager setConfig': async ({query}) => {
      const [, index, mode] =
        /AlarmOut\[(\d+)\]\.Mode=([012])(?:&|$)/
          .exec(decodeURIComponent(query))
          ?.map(Number) ?? [];
      if (!(index in alarms)) {
        return BAD_REQUEST;
      }
      const isTriggered = !!quirks.triggeredOutputs?.includes(index);
      await recorder.setAlarm(
        index,
        mode === AUTOMATIC ? isTriggered : mode === FORCED_ON,
      );
      recorder.alarmModes[index] = mode;
      return OK;
    },
  };
};
