// Reolink's HTTP API, with RTSP for live view.
import {unlessAborted} from '../../../core/waiting.js';
import {createRtspClient} from '../../../net/rtsp/rtspClient.js';
import {orElse, orUnknown} from '../../shared/facts.js';
import {onceEach} from '../../shared/onceEach.js';
import {factsOf, findCamera, sirenAt, sirenIds} from '../cameras.js';
import {PTZ_SPEED, ptzMove, readPresets} from '../ptz.js';
import {createApi} from './api.js';
import {createFlvService} from './flvService.js';
import {ALL_QUESTIONS, FIRST_QUESTIONS, createIdentity} from './identity.js';
import {createLive} from './live.js';
import {createMediaPort} from './mediaPort.js';
import {createPlayback} from './playback.js';
import {createRecordings} from './recordings.js';
import {listOf} from './replies.js';

export const createWebDriver = context => {
  const api = createApi(context);
  const rtsp = createRtspClient(context);
  const identity = createIdentity(api, context);
  const mediaPort = createMediaPort(context, identity);
  const cameraOf = channel => findCamera(identity, channel);
  const encoders = onceEach(channel =>
    api.call({cmd: 'GetEnc', param: {channel}}),
  );

  /** `{vType, width, height}`, or as much of it as the device will say. */
  const encodingOf = async ({channel, signal}, stream) => {
    const {id, ability} = cameraOf(channel);
    const {Enc} =
      (await unlessAborted(encoders(id), signal).catch(orUnknown)) ?? {};
    const isH265 = stream === 'main' && ability?.mainIsH265;
    return {vType: isH265 ? 'h265' : 'h264', ...Enc?.[`${stream}Stream`]};
  };

  const link = {
    api,
    rtsp,
    identity,
    mediaPort,
    cameraOf,
    encodingOf,
    timers: context.timers,
    flv: createFlvService(api, identity, context),
  };
  const recordings = createRecordings(link);
  const playback = createPlayback(link, recordings.segments);

  const controlPtz = async (channel, fields) => {
    const param = {channel: cameraOf(channel).motorId, ...fields};
    await api.callAtOnce({cmd: 'PtzCtrl', param});
  };

  return {
    ...createLive(link),
    ...recordings,
    playback: playback.abilities,
    openPlayback: playback.open,
    recognise: api.recognise,

    async connect({signal} = {}) {
      await identity.learn(FIRST_QUESTIONS, signal);
      mediaPort.knock();
      return factsOf(identity, null);
    },

    async describe({signal} = {}) {
      await identity.learn(ALL_QUESTIONS, signal);
      const hasSirens = sirenIds(identity).length > 0;
      return factsOf(identity, hasSirens ? await mediaPort.isInReach() : null);
    },

    async still(request) {
      const {id, lens} = cameraOf(request.channel);
      const {width, height} = request.small
        ? await encodingOf(request, 'sub')
        : {};
      const fields = {
        channel: id,
        iLogicChannel: lens || undefined,
        ...(request.small && {snapType: 'sub', width, height}),
      };
      return api.still(fields, request.signal);
    },

    // A camera's or a hub's file names tell of their events.
    eventPeriods: async search =>
      identity.device.isRecorder && !identity.device.isHub
        ? mediaPort
            .use(baichuan => baichuan.eventPeriods(search), search.signal)
            .catch(orElse([]))
        : [],

    ptz: move =>
      controlPtz(move.channel, ptzMove(move, cameraOf(move.channel).ability)),
    goToPreset: ({channel, id}) =>
      controlPtz(channel, {op: 'ToPos', id: Number(id), speed: PTZ_SPEED}),

    async presets({channel, signal}) {
      const param = {channel: cameraOf(channel).motorId};
      const {PtzPreset} = await api.call(
        {cmd: 'GetPtzPreset', param},
        {signal},
      );
      return readPresets(
        listOf(PtzPreset).filter(each => Number(each?.enable)),
      );
    },

    async readAlarms() {
      const ids = sirenIds(identity);
      return ids.length === 0 || (await mediaPort.isInReach()) === false
        ? []
        : mediaPort.use(({sirens}) => sirens.read(ids));
    },
    setAlarm: (index, on) =>
      mediaPort.use(({sirens}) => sirens.set(sirenAt(identity, index), on)),

    async close() {
      link.flv.close();
      await Promise.all([rtsp.close(), api.close(), mediaPort.close()]);
    },
  };
};
