// Hikvision's PTZ, presets and alarm outputs.
import {asList, textOf} from '../../net/xml.js';
import {orUnknown} from '../shared/facts.js';

const PTZ_SPEED = 40;
const ALARM_STATES = {active: true, inactive: false};

/** Domes list their commands as presets: 33 flips the head, and 94 restarts the camera. */
const isCommand = id => (id >= 33 && id <= 46) || (id >= 92 && id <= 105);

const readPresets = ({PTZPresetList: list}) =>
  asList(list?.PTZPreset)
    .filter(preset => textOf(preset.enabled) !== 'false')
    .map(preset => ({
      id: Number(textOf(preset.id)),
      name: textOf(preset.presetName) || null,
    }))
    .filter(({id}) => id > 0 && !isCommand(id));

const readAlarmState = ({IOPortStatus: output}) =>
  ALARM_STATES[textOf(output?.ioState)] ?? null;

export const createControls = ({isapi, put, device}) => ({
  ptz: ({channel, pan, tilt, zoom}) =>
    put(`PTZCtrl/channels/${channel}/continuous`, {
      body: `<PTZData><pan>${pan * PTZ_SPEED}</pan><tilt>${tilt * PTZ_SPEED}</tilt><zoom>${zoom * PTZ_SPEED}</zoom></PTZData>`,
      urgent: true,
    }),

  presets: async ({channel, signal}) =>
    readPresets(await isapi(`PTZCtrl/channels/${channel}/presets`, {signal})),
  goToPreset: ({channel, id}) =>
    put(`PTZCtrl/channels/${channel}/presets/${Number(id)}/goto`, {
      urgent: true,
    }),

  readAlarms: async () =>
    Promise.all(
      Array.from({length: await device.alarmOutputCount()}, (_, index) =>
        isapi(`System/IO/outputs/${index + 1}/status`).then(
          readAlarmState,
          orUnknown,
        ),
      ),
    ),
  setAlarm: (index, on) =>
    put(`System/IO/outputs/${index + 1}/trigger`, {
      body: `<IOPortData><outputState>${on ? 'high' : 'low'}</outputState></IOPortData>`,
    }),
});
