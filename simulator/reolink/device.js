// What a Reolink device says about itself, and its PTZ. A recorder's abilities
// are modelled on a camera's, as no real reply is known.
import {pad} from '../core/wallClock.js';
import {ERRORS, isCamera, refusal, spellTime, success} from './replies.js';

const FEWEST_SLOTS = 8;
const MOVES = {
  Stop: {},
  ZoomInc: {zoom: 1},
  ZoomDec: {zoom: -1},
  Up: {tilt: 1},
  Down: {tilt: -1},
  Left: {pan: -1},
  Right: {pan: 1},
};

const describeChange = (
  edge,
  {month = 1, week = 1, weekday = 0, hour = 2, minute = 0} = {},
) => ({
  [`${edge}Mon`]: month,
  [`${edge}Week`]: week,
  [`${edge}Weekday`]: weekday,
  [`${edge}Hour`]: hour,
  [`${edge}Min`]: minute,
});

const ability = ver => ({permit: ver ? 6 : 0, ver});

/** Older firmware knows only the paths that name a codec. */
export const previewPath = (recorder, channel, stream) =>
  `/${recorder.quirks.codecInPaths ? recorder.video(channel, stream).codec : ''}Preview_${pad(channel)}_${stream}`;

export const deviceCommands = (recorder, rtsp) => {
  const {quirks, wall, now, channels} = recorder;
  const slotCount = Math.max(
    isCamera(recorder) ? 1 : FEWEST_SLOTS,
    ...channels.map(({number}) => number),
  );
  const slots = describe =>
    Array.from({length: slotCount}, (_, index) =>
      describe(recorder.channel(index + 1), index),
    );
  const forChannel = answer => (param, request) => {
    const channel = recorder.channel(param.channel + 1);
    return channel ? answer(channel, param, request) : refusal(ERRORS.channel);
  };

  return {
    GetDevInfo: () =>
      success({
        DevInfo: {
          IOOutputNum: 0,
          channelNum: slotCount,
          firmVer: 'v3.0.0.59_20080734',
          model: isCamera(recorder) ? 'RLC-823A' : 'RLN16-410',
          name: isCamera(recorder) ? channels[0].name : 'NVR',
          serial: '00000000000000',
          type: isCamera(recorder) ? 'IPC' : 'NVR',
        },
      }),

    GetP2p: () => success({P2p: {enable: 1, uid: recorder.serial}}),

    GetChannelstatus: () =>
      isCamera(recorder)
        ? refusal(ERRORS.unsupported)
        : success({
            count: slotCount,
            status: slots((channel, index) => ({
              channel: index,
              name: channel?.name ?? '',
              online: Number(recorder.hasSignal(index + 1)),
            })),
          }),

    GetAbility: () =>
      success({
        Ability: {
          abilityChn: slots((channel, index) => ({
            mainEncType: ability(
              Number(recorder.video(index + 1, 'main').codec === 'h265'),
            ),
            ptzDirection: ability(Number(!!quirks.noDiagonals)),
            ptzType: ability(channel?.ptz ? 2 : 0),
            recReplay: ability(1),
          })),
        },
      }),

    GetNetPort: () =>
      success({
        NetPort: {
          httpsPort: 443,
          mediaPort: 9000,
          rtmpPort: 1935,
          rtspEnable: Number(!quirks.streamPortClosed),
          rtspPort: rtsp.reportedPort,
        },
      }),

    GetTime: () => {
      const {standardMinutes, summer} = wall.rule(now());
      return success({
        Dst: {
          enable: Number(!!summer),
          offset: summer ? (summer.minutes - standardMinutes) / 60 : 1,
          ...describeChange('start', summer?.start),
          ...describeChange('end', summer?.end),
        },
        Time: {
          ...spellTime(wall.parts(now())),
          timeZone: -standardMinutes * 60,
        },
      });
    },

    GetEnc: forChannel(({number}) => {
      const [mainStream, subStream] = ['main', 'sub'].map(stream => {
        const {codec, width, height, fps} = recorder.video(number, stream);
        return {
          frameRate: fps,
          height,
          width,
          vType: quirks.codecInPaths ? undefined : codec,
        };
      });
      return success({
        Enc: {
          audio: Number(!!recorder.audio()),
          channel: number - 1,
          mainStream,
          subStream,
        },
      });
    }),

    GetRtspUrl: forChannel(({number}, param, request) => {
      const [mainStream, subStream] = ['main', 'sub'].map(stream =>
        rtsp.url(request, previewPath(recorder, number, stream)),
      );
      return success({rtspUrl: {channel: number - 1, mainStream, subStream}});
    }),

    PtzCtrl: forChannel(async ({number, ptz}, {op}) => {
      const parts = (/^(Left|Right)(Up|Down)$/.exec(op)?.slice(1) ?? [op]).map(
        part => MOVES[part],
      );
      if (!ptz || !parts[0] || (parts.length > 1 && quirks.noDiagonals)) {
        return refusal(ptz ? ERRORS.parameter : ERRORS.ability);
      }
      await recorder.movePtz(number, Object.assign({}, ...parts));
      return success({rspCode: 200});
    }),
  };
};
