// Hanwha's PTZ, presets and alarm switches. Channels count from 0, and outputs from 1.
import {orElse} from '../shared/facts.js';
import {readPresets} from './replies.js';

const PTZ_SPEED = 50;

export const createControls = ({view, control}) => {
  const steer = (menu, channel, query) =>
    control(
      `ptzcontrol/${menu}`,
      {Channel: channel - 1, ...query},
      {urgent: true},
    );

  return {
    ptz: ({channel, pan, tilt, zoom}) => {
      const move = () =>
        steer('continuous', channel, {
          NormalizedSpeed: 'True',
          Pan: pan * PTZ_SPEED,
          Tilt: tilt * PTZ_SPEED,
          Zoom: zoom * PTZ_SPEED,
        });
      // A move at no speed is the other way to stop.
      return pan || tilt || zoom
        ? move()
        : steer('stop', channel, {OperationType: 'All'}).catch(move);
    },

    presets: async ({channel, signal}) =>
      readPresets(
        await view('ptzconfig/preset', {Channel: channel - 1}, {signal}),
      ),
    goToPreset: ({channel, id}) => steer('preset', channel, {Preset: id}),

    // A camera drops its output again unless told to hold it; a recorder may refuse to be told.
    setAlarm: async (index, on) => {
      const output = `AlarmOutput.${index + 1}`;
      const state = {[`${output}.State`]: on ? 'On' : 'Off'};
      const held =
        on &&
        (await control('io/alarmoutput', {
          ...state,
          [`${output}.ManualDuration`]: 'Always',
        }).catch(orElse(false)));
      if (!held) {
        await control('io/alarmoutput', state);
      }
    },
  };
};
