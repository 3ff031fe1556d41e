// Continuous pan, tilt and zoom, and presets.
import {asList, textOf} from '../../net/xml.js';
import {orElse} from '../shared/facts.js';
import {orInstead} from './faults.js';
import {prefer} from './profiles.js';

const SPEED = 0.5;
const OPTIONS = {urgent: true};

/** Node token to the axes that it can move continuously. */
export const readNodes = ({PTZNode}) =>
  new Map(
    asList(PTZNode).map(node => [
      node['@token'],
      {
        panTilt: Boolean(
          node.SupportedPTZSpaces?.ContinuousPanTiltVelocitySpace,
        ),
        zoom: Boolean(node.SupportedPTZSpaces?.ContinuousZoomVelocitySpace),
      },
    ]),
  );

/** Some cameras list all 300 of their places, the unused ones as bare tokens. */
export const readPresets = ({Preset}) =>
  prefer(
    asList(Preset).filter(preset => preset['@token']),
    ({Name, PTZPosition}) => textOf(Name) || PTZPosition,
  ).map(preset => ({id: preset['@token'], name: textOf(preset.Name) || null}));

const namesAxes = head => head.panTilt || head.zoom;
const BOTH_AXES = {panTilt: true, zoom: true};

export const createPtz = soap => {
  const lastMoves = new Map();

  /** The channels again, with the axes that their profiles did not name. */
  const completeAxes = async (channels, signal) => {
    const isVague = ({ptz}) => ptz && !namesAxes(ptz);
    if (!channels.some(isVague)) {
      return channels;
    }
    const nodes = readNodes(
      await soap.call('tptz:GetNodes', null, {signal}).catch(orElse({})),
    );
    return channels.map(channel => {
      const axes =
        isVague(channel) && (nodes.get(channel.ptz.node) ?? BOTH_AXES);
      return axes
        ? {...channel, ptz: namesAxes(axes) ? {...channel.ptz, ...axes} : null}
        : channel;
    });
  };

  const setVelocity = async (head, {pan, tilt, zoom}, axes) => {
    const send = velocity =>
      soap.call(
        'tptz:ContinuousMove',
        {'tptz:ProfileToken': head.profile, 'tptz:Velocity': velocity},
        OPTIONS,
      );
    const moves = axis => axes[axis] && (head[axis] || !namesAxes(head));
    const parts = [
      moves('panTilt') && {
        'tt:PanTilt': {'@x': pan * SPEED, '@y': tilt * SPEED},
      },
      moves('zoom') && {'tt:Zoom': {'@x': zoom * SPEED}},
    ].filter(Boolean);
    if (parts.length === 1) {
      await send(parts[0]);
    } else if (parts.length === 2) {
      // Some cameras refuse both in one request.
      await send({...parts[0], ...parts[1]}).catch(
        orInstead(() => send(parts[0]).then(() => send(parts[1]))),
      );
    }
  };

  const axesOf = (...moves) => ({
    panTilt: moves.some(each => each?.pan || each?.tilt),
    zoom: moves.some(each => each?.zoom),
  });

  /** Some cameras refuse Stop and some ignore it, so a zero velocity follows it. */
  const stop = async (head, still) => {
    const last = lastMoves.get(head.profile);
    const refusal = await soap
      .call(
        'tptz:Stop',
        {
          'tptz:ProfileToken': head.profile,
          'tptz:PanTilt': true,
          'tptz:Zoom': true,
        },
        OPTIONS,
      )
      .then(
        () => null,
        orInstead(error => error),
      );
    const axes = last || !refusal ? axesOf(last) : BOTH_AXES;
    await setVelocity(head, still, axes).catch(
      orInstead(error => refusal && Promise.reject(error)),
    );
    lastMoves.delete(head.profile);
  };

  const move = (head, velocity) => {
    if (!velocity.pan && !velocity.tilt && !velocity.zoom) {
      return stop(head, velocity);
    }
    // An axis that is left out keeps moving, so one that was moving is set too.
    const axes = axesOf(velocity, lastMoves.get(head.profile));
    lastMoves.set(head.profile, velocity);
    return setVelocity(head, velocity, axes);
  };

  return {
    completeAxes,
    move,
    /** Null until `completeAxes` has told. */
    canMove: head =>
      Boolean(head) && soap.has('tptz') && (namesAxes(head) || null),
    presets: ({profile}, signal) =>
      soap
        .call('tptz:GetPresets', {'tptz:ProfileToken': profile}, {signal})
        .then(readPresets, orElse([])),
    goToPreset: async ({profile}, id) => {
      await soap.call(
        'tptz:GotoPreset',
        {'tptz:ProfileToken': profile, 'tptz:PresetToken': id},
        OPTIONS,
      );
    },
  };
};
