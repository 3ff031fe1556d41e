// Pan, tilt, zoom and presets.
import {goToPreset, PRESETS} from '../core/presets.js';
import {badArgument, generalError} from './replies.js';

const MOVES = {
  0x0302: {zoom: 1},
  0x0304: {zoom: -1},
  0x0402: {tilt: 1},
  0x0404: {tilt: -1},
  0x0502: {pan: 1},
  0x0504: {pan: -1},
  0x0702: {pan: -1, tilt: 1},
  0x0704: {pan: -1, tilt: -1},
  0x0802: {pan: 1, tilt: 1},
  0x0804: {pan: 1, tilt: -1},
};
const STOP_ALL = 0x0901;

export const ptzCalls = recorder => {
  const lastCodes = new Map();

  const forHead = answer => asked => {
    if (!recorder.channel(asked.channel).ptz) {
      throw generalError();
    }
    return answer(asked);
  };

  return {
    'GET Channels/#/PTZ/Capabilities': ({channel}) => ({
      IsSupportPTZ: Number(recorder.channel(channel).ptz),
    }),

    'PUT Channels/#/PTZ/PTZCtrl': forHead(async ({channel, request}) => {
      const {PTZCmd} = JSON.parse(request.body);
      if (MOVES[PTZCmd]) {
        lastCodes.set(channel, PTZCmd);
        await recorder.movePtz(channel, MOVES[PTZCmd]);
      } else if ([STOP_ALL, lastCodes.get(channel) - 1].includes(PTZCmd)) {
        await recorder.movePtz(channel);
      } else if (!MOVES[PTZCmd + 1]) {
        throw badArgument();
      }
    }),

    'GET Channels/#/PTZ/Presets': forHead(() => ({
      PresetInfos: PRESETS.map(({id, name}) => ({ID: id, Name: name})),
    })),

    'PUT Channels/#/PTZ/Presets/#/Goto': forHead(({channel, number}) => {
      if (!goToPreset(recorder, channel, number)) {
        throw badArgument();
      }
    }),
  };
};
