// The ways to fetch a recording. No one way works on every device, and the model does not tell which.
import {commandPath} from './transport.js';

const isCameraFile = ({name}) => /\.mp4$/i.test(name);

/** Each has `fetch(target, act)`, which gives what `act(reply)` gives. */
export const createRoutes = ({api: {transport, withToken}, flv}) => {
  const byCommand = (cmd, fields) => (target, act) =>
    withToken(async token => {
      const path = commandPath(cmd, {...fields(target), token});
      return act(await transport.stream({path, signal: target.signal}));
    });

  const byFlvService = async ({channel, type, file, seek, signal}, act) => {
    const query = `stream=playback.bcs&channel=${channel}&type=${type}&start=${file.name}&seek=${seek}`;
    return act(await flv.fetchRecorded(query, signal));
  };

  return [
    {
      fetch: byCommand('Playback', ({channel, type, file, seek}) => ({
        channel,
        type,
        start: file.startTime,
        seek,
        source: file.name,
        output: isCameraFile(file) ? 'recording.mp4' : undefined,
        playbackTime: file.playbackTime,
      })),
    },
    {fetch: byFlvService},
    // A camera's whole file. It comes last because it cannot seek.
    {
      suits: isCameraFile,
      fetch: byCommand('Download', ({file}) => ({
        source: file.name,
        output: 'recording.mp4',
      })),
    },
  ];
};
