// save: a channel's live or recorded video, as an MP4 file.
import {Option} from 'commander';
import {RecorderError} from '../../src/core/RecorderError.js';
import {fixedZone, formatIso} from '../../src/core/zone.js';
import {MAX_SAVE_SECONDS} from '../../src/recorder/export/saves.js';
import {openSavedFile} from '../savedFile.js';
import {withRecorder} from './connect.js';
import {withDeviceOptions} from './deviceOptions.js';
import {countUpTo, moment} from './optionValues.js';
import {printJson, printProgress} from './output.js';

const MAX_CHANNEL_NUMBER = 9999;
const NOTICES = {
  timeEstimated:
    'The recorder does not say when this footage starts. The times may be late by up to its I-frame interval.',
  cameraAssumed:
    'The recorder does not say which camera this recording is from. It was matched by order.',
  hourAmbiguous:
    'This hour occurs twice on that date, and the recorder cannot tell the two apart.',
  mainUnplayable:
    'The recorder would not send the main stream, so the file holds the sub stream, wholly or in part.',
};

const describe = (saved, zone, isLive) => {
  const {file, seconds, missing, breaks, notices, failure} = saved;
  const spelt = ({start, end}) => ({
    start: formatIso(zone, start),
    end: formatIso(zone, end),
  });
  const listed = losses =>
    losses.length > 0
      ? losses.map(loss => ({...loss, ...spelt(loss)}))
      : undefined;
  return {
    ...(failure && {error: failure.code, message: failure.message}),
    file,
    seconds,
    ...(!isLive && spelt(saved)),
    missing: listed(missing),
    breaks: listed(breaks),
    notices: notices.length > 0 ? notices : undefined,
  };
};

const record = async (client, info, options) => {
  const {channel, stream, seconds, from, reverse, speed = 1} = options;
  if (!info.channels.some(({number}) => number === channel)) {
    const numbers = info.channels.map(({number}) => number).join(', ');
    throw new RecorderError('badInput', `The channels are ${numbers}`);
  }
  // Live video needs no clock of the recorder's.
  const zone = from
    ? (await client.readClock()).zone
    : (info.zone ?? fixedZone(0));
  printProgress(`Saving ${seconds} s of channel ${channel}`);
  const saved = await client.save({
    name: options.out,
    channel,
    stream,
    seconds,
    from: from?.(zone),
    speed: Number(speed),
    reverse,
  });
  saved.notices.forEach(notice => printProgress(NOTICES[notice] ?? notice));
  // Before the logout, after which an interrupted command exits at once.
  printJson(describe(saved, zone, !from));
  process.exitCode = saved.failure ? 1 : 0;
};

const save = async options => {
  if (!options.from && (options.speed || options.reverse)) {
    throw new RecorderError('badInput', '--speed and --reverse need --from');
  }
  // A path that cannot be written is refused before the login.
  const file = await openSavedFile(options.out);
  await withRecorder(options, (...facts) => record(...facts, options), {
    openFile: async () => file,
  }).finally(file.discard);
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
      countUpTo(MAX_SAVE_SECONDS),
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
