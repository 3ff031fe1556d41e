// save: a channel's live or recorded video, as an MP4 file.
import {Option} from 'commander';
import {RecorderError} from '../../src/core/RecorderError.js';
import {formatIso} from '../../src/core/zone.js';
import {createMp4File} from '../mp4File.js';
import {withRecorder} from './connect.js';
import {withDeviceOptions} from './deviceOptions.js';
import {countUpTo, moment} from './optionValues.js';
import {printJson, printProgress} from './output.js';

const MAX_CHANNEL_NUMBER = 9999;
const MAX_SECONDS = 24 * 3600;

const untilEndOrFailure = client =>
  new Promise((resolve, reject) =>
    client.subscribe(({type, failure}) => {
      if (type === 'playbackEnded') {
        resolve();
      } else if (failure) {
        reject(new RecorderError(failure.code, failure.message));
      }
    }),
  );

const record = async (client, info, file, options) => {
  const {channel, stream, from, reverse, speed = 1} = options;
  if (!info.channels.some(({number}) => number === channel)) {
    const numbers = info.channels.map(({number}) => number).join(', ');
    throw new RecorderError('badInput', `The channels are ${numbers}`);
  }
  const over = untilEndOrFailure(client);
  printProgress(`Saving ${options.seconds} s of channel ${channel}`);
  if (from) {
    await client.playback(
      from(info.zone),
      reverse ? 'reverse' : 'forward',
      Number(speed),
      {channels: [channel], stream, audio: channel, unpaced: true},
    );
  } else {
    await client.liveStream(channel, stream, {audio: true});
  }
  await Promise.race([file.full, over]);
  const {seconds, recorded} = file.keep();
  const [start, end] = from ? recorded.map(ms => formatIso(info.zone, ms)) : [];
  return {file: options.out, seconds, start, end};
};

const save = async options => {
  if (!options.from && (options.speed || options.reverse)) {
    throw new RecorderError('badInput', '--speed and --reverse need --from');
  }
  const file = createMp4File(options.out, options.seconds * 1000);
  printJson(
    await withRecorder(options, (...facts) => record(...facts, file, options), {
      createMedia: () => file.media,
    }),
  );
};

export const addSaveCommand = program =>
  withDeviceOptions(program.command('save'))
    .description('save live or recorded video as an MP4 file')
    .requiredOption(
      '--channel <number>',
      'from 1',
      countUpTo(MAX_CHANNEL_NUMBER),
    )
    .requiredOption(
      '--seconds <seconds>',
      'length of the file',
      countUpTo(MAX_SECONDS),
    )
    .requiredOption('--out <file>', 'the MP4 file to write')
    .addOption(
      new Option('--stream <stream>').choices(['main', 'sub']).default('main'),
    )
    .option(
      '--from <time>',
      "the recorder's local time; live if left out",
      moment,
    )
    .addOption(new Option('--speed <speed>').choices(['1', '2', '4', '8']))
    .option('--reverse', 'play backwards from that time')
    .action(save);
