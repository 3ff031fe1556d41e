// A Xiongmai recorder or camera: DVRIP, all on one port.
import {createHash} from 'node:crypto';
import {startTcpServer} from '../core/tcpServer.js';
import {pad} from '../core/wallClock.js';
import {deviceCalls, isCamera, slotCountOf} from './device.js';
import {recordingCalls} from './recordings.js';
import {streamCalls} from './streams.js';
import {RET, packet, readPackets} from './wire.js';

const [LOGIN, LOGOUT, KEEP_ALIVE] = [1000, 1002, 1006];
const VERDICTS = {ok: RET.ok, refused: RET.wrongPassword, locked: RET.locked};

const hashOf = password => {
  const digest = createHash('md5').update(password).digest();
  let hash = '';
  for (let at = 0; at < digest.length; at += 2) {
    const place = (digest[at] + digest[at + 1]) % 62;
    hash +=
      place < 36 ? place.toString(36).toUpperCase() : (place - 26).toString(36);
  }
  return hash;
};

export const startXiongmai = async (recorder, {port}) => {
  const {quirks} = recorder;
  recorder.serial ??= 'a1660000000051b4';
  quirks.audioCodec ??= 'pcma';
  const calls = {
    ...deviceCalls(recorder),
    ...recordingCalls(recorder),
    ...streamCalls(recorder),
  };
  const sessions = new Map();
  let nextSessionId = 0x51;

  const logIn = (socket, {UserName, PassWord}) => {
    const verdict = recorder.login(
      UserName,
      password => hashOf(password) === PassWord,
    );
    if (verdict !== 'ok') {
      return {ret: VERDICTS[verdict]};
    }
    const aliveSeconds = quirks.aliveSeconds ?? 21;
    const session = {id: nextSessionId++, socket, streams: new Set()};
    sessions.set(session.id, session);
    let cancelTimeout;
    const restartTimeout = () => {
      cancelTimeout?.();
      cancelTimeout = recorder.after(aliveSeconds * 1000, () =>
        socket.destroy(),
      );
    };
    restartTimeout();
    socket.on('data', restartTimeout).on('close', () => {
      cancelTimeout();
      sessions.delete(session.id);
      session.streams.forEach(stream => stream.socket.destroy());
    });
    return {
      sessionId: session.id,
      fields: {
        AliveInterval: aliveSeconds,
        ChannelNum: slotCountOf(recorder),
        'DeviceType ': isCamera(recorder) ? 'IPC' : 'HVR',
        ExtraChannel: 1,
      },
    };
  };

  const answer = ({id, session: sessionId, body}, socket) => {
    const session = sessions.get(sessionId);
    if (id === LOGIN) {
      return logIn(socket, body);
    }
    if (!session) {
      return {ret: RET.notLoggedIn};
    }
    if (id === LOGOUT) {
      sessions.delete(sessionId);
    }
    if (id === LOGOUT || id === KEEP_ALIVE) {
      return {};
    }
    if (quirks.silentCalls?.includes(body.Name)) {
      return undefined;
    }
    const call = calls[`${id} ${body.Name}`];
    return call
      ? call({value: body[body.Name], session, socket})
      : {ret: RET.noSuchConfig};
  };

  const respond = async (request, socket) => {
    recorder.emit('dvripRequest', request);
    await recorder.delay(quirks.replyDelayMs);
    const reply = !socket.destroyed && (await answer(request, socket));
    if (reply) {
      const {
        ret = RET.ok,
        sessionId = request.session,
        value,
        fields,
        bytes,
      } = reply;
      const {Name} = request.body;
      const SessionID = `0x${pad(sessionId.toString(16).toUpperCase(), 8)}`;
      const json = JSON.stringify({
        ...fields,
        Name,
        [Name]: value,
        Ret: ret,
        SessionID,
      });
      socket.write(
        packet(
          {id: request.id + 1, session: sessionId},
          bytes ?? Buffer.from(`${json}\n\0`),
        ),
      );
    }
  };

  const server = await startTcpServer(
    recorder,
    {port},
    (socket, {overLimit}) => {
      let turn = Promise.resolve();
      readPackets(socket, request => {
        const responding = turn
          .then(() => respond(request, socket))
          .catch(() => socket.destroy());
        // An alarm switch that is never answered holds nothing else up.
        turn = request.body?.Name === 'Alarm.AlarmOut' ? turn : responding;
      });
      if (overLimit) {
        socket.destroy();
      }
    },
  );
  return {port: server.port};
};
