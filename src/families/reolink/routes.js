// The ways to fetch a recording. No one way works on every device, and the model does not tell which.
import {loginRefused} from '../../net/login/loginGuard.js';
import {RecorderError} from '../../core/RecorderError.js';
import {commandPath} from './transport.js';

// This service does not decode its query, so a login has to stand in it as it is.
const CARRIED_RAW = /^(?:(?![#&%])[!-~])*$/;

const checkCarried = (text, reason, label) => {
  if (!CARRIED_RAW.test(text)) {
    throw new RecorderError(
      'badInput',
      `This device's playback cannot carry a ${label} with #, &, %, a space or a letter outside ASCII.`,
      {reason},
    );
  }
};

/** Each has `fetch(target, act)`, which gives what `act(reply)` gives. */
export const createRoutes = ({transport, withToken}, login) => {
  const byCommand = (cmd, fields) => (target, act) =>
    withToken(async token => {
      const path = commandPath(cmd, {...fields(target), token});
      return act(await transport.stream({path, signal: target.signal}));
    });

  const byFlvService = async ({channel, type, file, seek, signal}, act) => {
    checkCarried(login.userId, 'userId', 'user ID');
    checkCarried(login.password, 'password', 'password');
    transport.checkConsent();
    const path = `/flv?port=1935&app=bcs&stream=playback.bcs&channel=${channel}&type=${type}&start=${file.name}&seek=${seek}&user=${login.userId}&password=${login.password}`;
    const send = async () => {
      const reply = await transport.stream({path, signal});
      if (reply.status === 401) {
        throw loginRefused();
      }
      return reply;
    };
    return act(await transport.guard.runInTurn(send, signal));
  };

  return [
    {
      fetch: byCommand('Playback', ({channel, type, file, seek}) => ({
        channel,
        type,
        start: file.startTime,
        seek,
        source: file.name,
        playbackTime: file.playbackTime,
      })),
    },
    {fetch: byFlvService},
    // A camera's whole file. It comes last because it cannot seek.
    {
      suits: file => /\.mp4$/i.test(file.name),
      fetch: byCommand('Download', ({file}) => ({
        source: file.name,
        output: 'recording.mp4',
      })),
    },
  ];
};
