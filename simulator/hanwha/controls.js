// PTZ, presets and alarm switches. No real reply is known for these: they follow client code.
import {PRESETS, goToPreset} from '../core/presets.js';
import {
  INVALID_VALUE,
  NOT_IMPLEMENTED,
  OK,
  channelAt,
  valuesReply,
} from './replies.js';

const FASTEST_PTZ = 100;

export const controlCalls = recorder => {
  const {alarms, quirks} = recorder;

  const steer = async (query, move) => {
    const channel = channelAt(recorder, query.get('Channel'));
    const isInRange = Object.values(move).every(
      speed => Math.abs(speed) <= FASTEST_PTZ,
    );
    if (!channel?.ptz || !isInRange) {
      return INVALID_VALUE;
    }
    await recorder.movePtz(channel.number, move);
    return OK;
  };

  return {
    'ptzcontrol/continuous/control': ({query}) =>
      steer(query, {
        pan: Number(query.get('Pan')),
        tilt: Number(query.get('Tilt')),
        zoom: Number(query.get('Zoom')),
      }),
    'ptzcontrol/stop/control': ({query}) => steer(query, {}),
    'ptzconfig/preset/view': ({query}) => {
      const index = query.get('Channel');
      const Preset = Object.fromEntries(
        PRESETS.map(({id, name}) => [id, {Name: name}]),
      );
      return channelAt(recorder, index)?.ptz
        ? valuesReply({Channel: {[index]: {Preset}}})
        : NOT_IMPLEMENTED;
    },
    'ptzcontrol/preset/control': ({query}) =>
      goToPreset(
        recorder,
        Number(query.get('Channel')) + 1,
        Number(query.get('Preset')),
      )
        ? OK
        : INVALID_VALUE,

    'io/alarmoutput/control': async ({query}) => {
      const [, number, state] =
        /AlarmOutput\.(\d+)\.State=(On|Off)(?:&|$)/.exec(query) ?? [];
      const asksToHold = query.has(`AlarmOutput.${number}.ManualDuration`);
      if (!(number - 1 in alarms) || (asksToHold && quirks.noManualDuration)) {
        return INVALID_VALUE;
      }
      await recorder.setAlarm(number - 1, state === 'On');
      return OK;
    },
  };
};
