// Reolink recorders, hubs and cameras: the HTTP API, with RTSP for live view.
import {createRtspClient} from '../../net/rtsp/rtspClient.js';
import {createApi} from './api.js';
import {identify, readAbilities} from './identity.js';
import {createLiveOpener} from './live.js';
import {createPlayback} from './playback.js';
import {ptzParam} from './ptz.js';
import {searchDays, searchSegments} from './recordings.js';

export const createReolinkDriver = context => {
  const api = createApi(context);
  const rtsp = createRtspClient(context);
  const playback = createPlayback(api, context);
  const mainCodecs = new Map();
  let facts = null;
  let abilities = [];
  let openLive = null;

  const mainIsH265 = async ({channel, signal}) => {
    if (!mainCodecs.has(channel)) {
      const command = {cmd: 'GetEnc', param: {channel: channel - 1}};
      const [encoder] = await api.values([command], {signal});
      mainCodecs.set(channel, encoder?.Enc?.mainStream?.vType);
    }
    const codec = mainCodecs.get(channel);
    return codec ? codec === 'h265' : abilities[channel - 1]?.mainIsH265;
  };

  return {
    searchesOneDay: true,
    playback: playback.abilities,

    async connect({signal} = {}) {
      facts = await identify(api, context.timers.now, signal);
      openLive = createLiveOpener(api, rtsp, facts);
      const {model, serialNumber, channels, clock} = facts;
      // The API has no command that switches a relay, whatever outputs a model has.
      return {
        model,
        serialNumber,
        channels,
        clock,
        alarmOutputCount: 0,
        supportsReverse: false,
      };
    },

    async describe({signal} = {}) {
      const User = {userName: context.login.userId};
      abilities = readAbilities(
        await api.call({cmd: 'GetAbility', param: {User}}, {signal}),
      );
      const abilityOf = ({number}) => abilities[number - 1];
      return {
        channels: facts.channels.map(channel => ({
          ...channel,
          ptz: abilityOf(channel)?.ptz ?? false,
        })),
        supportsPlayback: facts.channels.some(
          channel => abilityOf(channel)?.hasPlayback ?? true,
        ),
      };
    },

    openLive: (request, sink) => openLive(request, sink),
    still: api.still,
    days: search => searchDays(api, facts, search),
    segments: search => searchSegments(api, facts, search),

    async openPlayback(request, sink) {
      const prefersSub =
        request.stream === 'sub' || (await mainIsH265(request));
      return playback.open(facts, request, prefersSub, sink);
    },

    async ptz(move) {
      const param = ptzParam(move, abilities[move.channel - 1]);
      await api.callAtOnce({cmd: 'PtzCtrl', param});
    },

    readAlarms: async () => [],

    async close() {
      await Promise.all([rtsp.close(), api.close()]);
    },
  };
};
