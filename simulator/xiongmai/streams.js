// Live and recorded video. A socket claims a stream; that socket or the
// session's control socket then starts and steers it.
import {carriesAudio, packFrame} from './frames.js';
import {RET, writeEmpty, writeMedia, writeReply} from './packets.js';
import {findFile} from './recordings.js';

const [LIVE_DATA, PLAYBACK_DATA, PLAYBACK_END, DOWNLOAD_DATA] = [
  1412, 1422, 1423, 1426,
];
const PLAYBACKS_A_LOGIN = 4;
const FAST_SPEEDS = [1, 2, 3, 5, 10.5];
const TAIL_OF_A_FRAME = Buffer.from('9a5500000001419a246c41', 'hex');
const OK = {Ret: RET.ok};
const REFUSED = {Ret: RET.illegalRequest};

const addClaim = ({session, socket}, fields) => {
  const claim = {
    ...fields,
    socket,
    end() {
      claim.feed?.close();
      claim.release?.();
      session.claims.delete(claim);
      socket.off('close', claim.end);
    },
  };
  session.claims.add(claim);
  socket.on('close', claim.end);
  return OK;
};

const openStream = ({quirks}, socket, address) => {
  if (quirks.opensMidFrame) {
    writeMedia(socket, address, TAIL_OF_A_FRAME);
  }
};

const findClaim = ({session, socket}, matches) => {
  const claims = [...session.claims].filter(matches);
  return claims.find(claim => claim.socket === socket) ?? claims[0];
};

const readMonitor = ({recorder}, {Parameter = {}}) => {
  const subName = recorder.quirks.subStreamName ?? 'Extra1';
  return {
    channel: Parameter.Channel + 1,
    stream: {Main: 'main', [subName]: 'sub'}[Parameter.StreamType],
  };
};

export const claimLive = (caller, request) => {
  const {channel, stream} = readMonitor(caller, request);
  if (!stream || !caller.recorder.channel(channel)) {
    return REFUSED;
  }
  return caller.recorder.hasSignal(channel)
    ? addClaim(caller, {channel, stream})
    : {Ret: RET.notConnected};
};

export const steerLive = (caller, request) => {
  const {recorder, session} = caller;
  const {channel, stream} = readMonitor(caller, request);
  const isStart = request.Action === 'Start';
  const claim = findClaim(
    caller,
    each =>
      each.channel === channel &&
      each.stream === stream &&
      isStart === !each.feed,
  );
  const isOff = stream === 'sub' && recorder.quirks.subStreamOff;
  if (claim && isStart && !isOff) {
    const address = {id: LIVE_DATA, sessionId: session.id, channel};
    const outlet = claim.socket;
    openStream(recorder, outlet, address);
    claim.feed = recorder.openLive(
      {channel, stream, audio: carriesAudio(recorder), outlet},
      frame => writeMedia(outlet, address, packFrame(recorder, frame)),
    );
    // Clients that start on the claiming socket take what comes next for media.
    if (outlet === caller.socket) {
      return null;
    }
  } else if (request.Action === 'Stop') {
    claim?.end();
  }
  return claim ? OK : REFUSED;
};

const readPlayback = ({recorder}, {Parameter = {}, StartTime}) =>
  Parameter.PlayMode === 'ByTime'
    ? // A real recorder plays its first channel whatever is asked.
      recorder.footage.fileFrom(1, recorder.localClock.parse(StartTime))
    : findFile(recorder, Parameter.FileName);

export const claimPlayback = (caller, request) => {
  const {recorder, session} = caller;
  const file = readPlayback(caller, request);
  if (!file) {
    return {Ret: RET.nothingFound};
  }
  const playing = [...session.claims].filter(claim => claim.file);
  const isAllowed =
    playing.length < (recorder.quirks.playbacksPerLogin ?? PLAYBACKS_A_LOGIN) &&
    !playing.some(claim => claim.file.channel === file.channel);
  const release = isAllowed && recorder.hold('playbacks');
  return release ? addClaim(caller, {file, release, speed: 1}) : REFUSED;
};

const announceEnd = ({quirks}, socket, address) => {
  const ending = quirks.fileEnd ?? 'flag';
  const Ret = {message: RET.ok, error: RET.unknownError}[ending];
  if (Ret) {
    writeReply(socket, {...address, id: PLAYBACK_END}, {Ret, Name: ''});
  } else if (ending !== 'silence') {
    writeEmpty(socket, address, ending === 'flag');
  }
};

const playFrom = ({recorder, session}, claim, fromMs) => {
  const {file, socket: outlet, speed, dataId} = claim;
  const {channel} = file;
  const address = {id: dataId, sessionId: session.id, channel};
  if (claim.feed) {
    claim.feed.close();
  } else {
    openStream(recorder, outlet, address);
  }
  claim.feed = recorder.openPlayback(
    {
      channel,
      // `StreamType` is ignored.
      stream: 'main',
      fromMs: Math.max(fromMs, file.startMs),
      untilMs: file.endMs,
      speed,
      audio: carriesAudio(recorder),
      outlet,
    },
    frame => writeMedia(outlet, address, packFrame(recorder, frame)),
    () => announceEnd(recorder, outlet, address),
  );
  if (claim.isPaused) {
    claim.feed.pause();
  }
};

/** In the hour that repeats, a time means the one inside the file. */
const instantInFile = ({localClock}, file, text) => {
  const firstMs = localClock.parse(text);
  const shiftMinutes =
    localClock.offsetMinutes(firstMs) - localClock.offsetMinutes(file.startMs);
  return firstMs < file.startMs ? firstMs + shiftMinutes * 60000 : firstMs;
};

export const steerPlayback = (caller, request) => {
  const {recorder} = caller;
  const channel = readPlayback(caller, request)?.channel;
  const claim = findClaim(caller, ({file}) => file && file.channel === channel);
  const start = dataId => () => {
    claim.dataId = dataId;
    playFrom(caller, claim, claim.file.startMs);
  };
  const setPaused = isPaused => () => {
    claim.isPaused = isPaused;
    claim.feed?.[isPaused ? 'pause' : 'resume']();
  };
  const actions = {
    Start: start(PLAYBACK_DATA),
    DownloadStart: start(DOWNLOAD_DATA),
    Pause: setPaused(true),
    Continue: setPaused(false),
    Locate: () =>
      claim.feed &&
      playFrom(
        caller,
        claim,
        instantInFile(recorder, claim.file, request.StartTime),
      ),
    Fast: () => {
      const speed = FAST_SPEEDS[request.Parameter.Value];
      claim.speed = recorder.quirks.ignoresFast ? 1 : (speed ?? 1);
      claim.feed?.setSpeed(claim.speed);
    },
    Stop: () => claim.end(),
    DownloadStop: () => claim.end(),
  };
  const action = actions[request.Action];
  // A start before its claim is acknowledged, and nothing is sent.
  if (claim) {
    action?.();
  }
  return action ? OK : REFUSED;
};
