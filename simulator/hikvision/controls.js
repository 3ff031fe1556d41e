// PTZ, presets and alarm outputs.
import {PRESETS, goToPreset} from '../core/presets.js';
import {BAD_CONTENT, NOT_SUPPORTED, OK, readField, xmlReply} from './xml.js';

const FASTEST_PTZ = 100;
// An unused place, and two of a dome's commands.
const OTHER_PRESETS = [
  {id: 6, name: 'Preset 6', enabled: false},
  {id: 33, name: 'Auto-flip'},
  {id: 94, name: 'Remote reboot'},
];

export const controlRoutes = recorder => {
  const {alarms} = recorder;
  const forPtz = answer => (request, channel) =>
    recorder.channel(channel)?.ptz ? answer(request, channel) : NOT_SUPPORTED;
  const forOutput = answer => (request, number) =>
    number - 1 in alarms ? answer(request, number - 1) : NOT_SUPPORTED;

  return {
    'GET PTZCtrl/channels/#/capabilities': forPtz(() => {
      const range = {Min: -FASTEST_PTZ, Max: FASTEST_PTZ};
      return xmlReply('PTZChanelCap', {
        ContinuousPanTiltSpace: {XRange: range, YRange: range},
        ContinuousZoomSpace: {ZRange: range},
      });
    }),
    'PUT PTZCtrl/channels/#/continuous': forPtz(async ({body}, channel) => {
      const [pan, tilt, zoom] = ['pan', 'tilt', 'zoom'].map(axis =>
        Number(readField(body, axis) ?? 0),
      );
      if (!body.includes('<PTZData') || Number.isNaN(pan + tilt + zoom)) {
        return BAD_CONTENT;
      }
      await recorder.movePtz(channel, {pan, tilt, zoom});
      return OK;
    }),
    'GET PTZCtrl/channels/#/presets': forPtz(() =>
      xmlReply('PTZPresetList', {
        PTZPreset: [...PRESETS, ...OTHER_PRESETS].map(
          ({id, name, enabled = true}) => ({enabled, id, presetName: name}),
        ),
      }),
    ),
    'PUT PTZCtrl/channels/#/presets/#/goto': (request, channel, id) =>
      goToPreset(recorder, channel, id) ? OK : NOT_SUPPORTED,

    'GET System/IO/outputs/#/status': forOutput((request, index) =>
      xmlReply('IOPortStatus', {
        ioPortID: index + 1,
        ioPortType: 'output',
        ioState: alarms[index] ? 'active' : 'inactive',
      }),
    ),
    'PUT System/IO/outputs/#/trigger': forOutput(async ({body}, index) => {
      const state = readField(body, 'outputState');
      if (state !== 'high' && state !== 'low') {
        return BAD_CONTENT;
      }
      await recorder.setAlarm(index, state === 'high');
      return OK;
    }),
  };
};
