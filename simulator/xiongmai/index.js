// A Xiongmai recorder: DVRIP on one TCP port, for control and video alike.
import {createHash} from 'node:crypto';
import {goToPreset} from '../core/presets.js';
import {startTcpServer} from '../core/tcpServer.js';
import {
  RET,
  readRequests,
  writeEmpty,
  writeMedia,
  writeReply,
} from './packets.js';
import {queryCalendar, queryFiles} from './recordings.js';
import {
  READERS,
  automaticOutput,
  slotCount,
  writeAlarmSettings,
} from './settings.js';
import {claimLive, claimPlayback, steerLive, steerPlayback} from './streams.js';

const [LOGIN, LOGOUT, PTZ, PLAYBACK] = [1000, 1002, 1400, 1420];
const FIRST_SESSION_ID = 0x51;
const ALIVE_SECONDS = 21;
const HASH_DIGITS =
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
const PTZ_START = 65535;
const PTZ_STOP = -1;
const PTZ_COMMAND = /^(?:Direction(Left|Right)?(Up|Down)?|Zoom(Tile|Wide))$/;
const PTZ_SIGNS = {Left: -1, Right: 1, Down: -1, Up: 1, Wide: -1, Tile: 1};

const hashPassword = password => {
  const md5 = createHash('md5').update(password).digest();
  return Array.from(
    {length: 8},
    (_, pair) => HASH_DIGITS[(md5[2 * pair] + md5[2 * pair + 1]) % 62],
  ).join('');
};

/** A move runs until the same command comes with another preset. */
const steerPtz = async ({recorder, session}, {Command, Parameter = {}}) => {
  const channel = Parameter.Channel + 1;
  if (Command === 'GotoPreset') {
    return {
      Ret: goToPreset(recorder, channel, Parameter.Preset)
        ? RET.ok
        : RET.illegalRequest,
    };
  }
  const words = PTZ_COMMAND.exec(Command)?.slice(1);
  if (!words?.some(Boolean)) {
    return {Ret: RET.illegalRequest};
  }
  if (!recorder.channel(channel)?.ptz) {
    return {Ret: RET.noPtzProtocol};
  }
  const [pan, tilt, zoom] = words.map(word => PTZ_SIGNS[word] ?? 0);
  // One socket carries the commands, so they take effect in order.
  session.ptzTurn = Promise.resolve(session.ptzTurn).then(() => {
    if (Parameter.Preset === PTZ_START) {
      recorder.ptzCommands.set(channel, Command);
      return recorder.movePtz(channel, {pan, tilt, zoom});
    }
    const isStop =
      Parameter.Preset === PTZ_STOP &&
      recorder.ptzCommands.get(channel) === Command;
    return isStop && recorder.movePtz(channel);
  });
  await session.ptzTurn;
  return {Ret: RET.ok};
};

const sendStill = ({recorder, session, socket}, {Channel}) => {
  const channel = Channel + 1;
  const jpeg = recorder.still(channel);
  return jpeg
    ? writeMedia(socket, {id: 1561, sessionId: session.id, channel}, jpeg)
    : {Ret: RET.notConnected};
};

/** By message id, then by name. Each gives its reply, or nothing if it has sent it. */
const COMMANDS = {
  1006: {KeepAlive: () => ({Ret: RET.ok})},
  1040: {
    'Alarm.AlarmOut': ({recorder}, list) => writeAlarmSettings(recorder, list),
  },
  [PTZ]: {OPPTZControl: steerPtz},
  1410: {OPMonitor: steerLive},
  1413: {OPMonitor: claimLive},
  [PLAYBACK]: {OPPlayBack: steerPlayback},
  1424: {OPPlayBack: claimPlayback},
  1440: {OPFileQuery: ({recorder}, query) => queryFiles(recorder, query)},
  1446: {OPSCalendar: ({recorder}, query) => queryCalendar(recorder, query)},
  1560: {OPSNAP: sendStill},
};

const answer = (caller, {id, body}) => {
  const {recorder} = caller;
  const {Name} = body;
  const Ret = recorder.quirks.refusedCalls?.[body[Name]?.Action ?? Name];
  if (Ret) {
    return {Ret};
  }
  if (id in READERS) {
    const value =
      !recorder.quirks.unsupportedCalls?.includes(Name) &&
      READERS[id][Name]?.(recorder);
    return value ? {Ret: RET.ok, [Name]: value} : {Ret: RET.noSuchSetting};
  }
  const command = COMMANDS[id]?.[Name];
  return command
    ? command(caller, body[Name] ?? {})
    : {Ret: RET.illegalRequest};
};

const isUnanswered = ({quirks}, {id, body}) =>
  quirks.silentCalls?.includes(body.Name) ||
  (quirks.silentControls && [PTZ, PLAYBACK].includes(id));

const createSessions = recorder => {
  const sessions = new Map();
  let nextId = FIRST_SESSION_ID;

  const open = socket => {
    const aliveSeconds = recorder.quirks.sessionTimeoutSeconds ?? ALIVE_SECONDS;
    let cancelTimeout;
    const session = {
      id: nextId++,
      aliveSeconds,
      claims: new Set(),
      hear() {
        cancelTimeout?.();
        // How late a keep-alive may be is not known.
        cancelTimeout = recorder.after(aliveSeconds * 2000, () =>
          socket.destroy(),
        );
      },
      end() {
        cancelTimeout();
        sessions.delete(session.id);
        for (const claim of session.claims) {
          claim.end();
          claim.socket.end();
        }
      },
    };
    sessions.set(session.id, session);
    session.hear();
    socket.on('close', session.end);
    return session;
  };

  return {open, find: id => sessions.get(id)};
};

export const startXiongmai = async (recorder, {port}) => {
  const {quirks} = recorder;
  recorder.serial ??= 'a1660000000051b4';
  recorder.alarmSettings = recorder.alarms.map(automaticOutput);
  recorder.ptzCommands = new Map();
  quirks.audioCodec ??= 'pcma';
  const sessions = createSessions(recorder);

  const logIn = (socket, {UserName, PassWord}) => {
    const verdict = recorder.login(
      UserName,
      password => PassWord === hashPassword(password),
    );
    if (verdict !== 'ok') {
      return [0, {Ret: verdict === 'locked' ? RET.locked : RET.badCredentials}];
    }
    const {id, aliveSeconds} = sessions.open(socket);
    return [
      id,
      {
        AliveInterval: aliveSeconds,
        ChannelNum: slotCount(recorder),
        // The key does end in a space.
        'DeviceType ': quirks.form === 'camera' ? 'IPC' : 'HVR',
        ExtraChannel: 1,
        Ret: RET.ok,
      },
    ];
  };

  const serveRequest = async (socket, request) => {
    const {id, sessionId, body} = request;
    const reply = (replySessionId, fields) =>
      writeReply(
        socket,
        {id: id + 1, sessionId: replySessionId},
        fields,
        quirks.replyPartBytes,
      );
    recorder.emit('request', request);
    await recorder.delay(quirks.replyDelayMs);
    const session = sessions.find(sessionId);
    if (socket.destroyed) {
      return;
    }
    if (id === LOGIN) {
      reply(...logIn(socket, body));
    } else if (!session) {
      reply(sessionId, {Name: body.Name, Ret: RET.notLoggedIn});
    } else if (id === LOGOUT) {
      reply(sessionId, {Name: '', Ret: RET.ok});
      session.end();
    } else if (quirks.encryptedFirmware) {
      writeEmpty(socket, {id: id + 1, sessionId, channel: 1}, false);
    } else {
      session.hear();
      const fields = await answer({recorder, session, socket}, request);
      if (fields && !isUnanswered(recorder, request)) {
        reply(sessionId, {Name: body.Name, ...fields});
      }
    }
  };

  const server = await startTcpServer(
    recorder,
    {port},
    (socket, {overLimit}) =>
      overLimit
        ? socket.destroy()
        : readRequests(socket, request =>
            serveRequest(socket, request).catch(() => socket.destroy()),
          ),
  );
  return {port: server.port};
};
