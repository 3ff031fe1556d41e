// The PTZ service: continuous moves, their stop, and presets.
import {goToPreset, PRESETS} from '../core/presets.js';
import {fields, invalidArgument, notSupported, tag} from './soap.js';
import {profileIn} from './tokens.js';

const SPACES = 'http://www.onvif.org/ver10/tptz';
const PAN_TILT_SPACE = `${SPACES}/PanTiltSpaces/VelocityGenericSpace`;
const ZOOM_SPACE = `${SPACES}/ZoomSpaces/VelocityGenericSpace`;
const PRESET_PLACES = 300;
const FULL_RANGE = {Min: -1, Max: 1};

const turns = (quirks, channel) => !quirks.zoomOnlyChannels?.includes(channel);
const nodeToken = channel => `PtzNode_${channel}`;

export const ptzConfiguration = (quirks, channel) =>
  fields('tt', {
    NodeToken: nodeToken(channel),
    ...(turns(quirks, channel) && {
      DefaultContinuousPanTiltVelocitySpace: PAN_TILT_SPACE,
    }),
    DefaultContinuousZoomVelocitySpace: ZOOM_SPACE,
    DefaultPTZTimeout: 'PT1M',
  });

export const ptzCalls = recorder => {
  const {quirks} = recorder;
  const motions = new Map();

  const channelIn = call => {
    const {channel, ptz} = profileIn(recorder, call);
    if (!ptz) {
      throw invalidArgument('NoPTZProfile');
    }
    return channel;
  };

  // An axis that a request leaves out goes on as it was.
  const change = (channel, axes) => {
    const motion = {...motions.get(channel), ...axes};
    motions.set(channel, motion);
    return recorder.movePtz(channel, motion);
  };

  return {
    'tptz:GetNodes': () =>
      recorder.channels
        .filter(({ptz}) => ptz)
        .map(({number}) =>
          tag(
            'tptz:PTZNode',
            fields('tt', {
              Name: nodeToken(number),
              SupportedPTZSpaces: {
                ...(turns(quirks, number) && {
                  ContinuousPanTiltVelocitySpace: {
                    URI: PAN_TILT_SPACE,
                    XRange: FULL_RANGE,
                    YRange: FULL_RANGE,
                  },
                }),
                ContinuousZoomVelocitySpace: {
                  URI: ZOOM_SPACE,
                  XRange: FULL_RANGE,
                },
              },
              MaximumNumberOfPresets: PRESET_PLACES,
              HomeSupported: false,
            }),
            {token: nodeToken(number)},
          ),
        ),

    'tptz:ContinuousMove': ({call}) => {
      const channel = channelIn(call);
      const panTilt = call.find('PanTilt')?.attributes;
      const zoom = call.find('Zoom')?.attributes;
      if (panTilt && !turns(quirks, channel)) {
        throw invalidArgument('SpaceNotSupported');
      }
      const axes = {
        ...(panTilt && {pan: Number(panTilt.x), tilt: Number(panTilt.y)}),
        ...(zoom && {zoom: Number(zoom.x)}),
      };
      const isInRange = Object.values(axes).every(
        speed => Math.abs(speed) <= 1,
      );
      if (!isInRange || (panTilt && zoom && quirks.oneAxisAtATime)) {
        throw invalidArgument('InvalidVelocity');
      }
      return change(channel, axes);
    },

    'tptz:GetPresets': ({call}) => {
      channelIn(call);
      const places = quirks.listsUnusedPresets
        ? Array.from(
            {length: PRESET_PLACES},
            (_, at) => PRESETS.find(({id}) => id === at + 1) ?? {id: at + 1},
          )
        : PRESETS;
      return places.map(({id, name}) =>
        tag('tptz:Preset', name ? fields('tt', {Name: name}) : '', {token: id}),
      );
    },

    'tptz:GotoPreset': ({call}) => {
      if (
        !goToPreset(
          recorder,
          channelIn(call),
          Number(call.value('PresetToken')),
        )
      ) {
        throw invalidArgument('NoToken');
      }
    },

    'tptz:Stop': async ({call}) => {
      const channel = channelIn(call);
      if (quirks.ptzStop === 'refused') {
        throw notSupported();
      }
      if (quirks.ptzStop !== 'ignored') {
        await change(channel, {
          ...(call.value('PanTilt') !== 'false' && {pan: 0, tilt: 0}),
          ...(call.value('Zoom') !== 'false' && {zoom: 0}),
        });
      }
    },
  };
};
