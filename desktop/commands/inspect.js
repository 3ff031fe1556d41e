// probe, days and segments: what a recorder is, and what it has recorded.
import {formatIso, offsetMinutesAt} from '../../src/core/zone.js';
import {withRecorder} from './connect.js';
import {withDeviceOptions} from './deviceOptions.js';
import {date, month} from './optionValues.js';
import {printJson} from './output.js';

const numbersOf = info => info.channels.map(({number}) => number);

const probe = (client, info) => ({
  model: info.model,
  serialNumber: info.serialNumber,
  utcOffsetMinutes: offsetMinutesAt(info.zone, Date.now() + info.skewMs),
  supportsReverse: info.supportsReverse,
  alarmOutputCount: info.alarmOutputCount,
  channels: info.channels.map(({number, name, ptz}) => ({number, name, ptz})),
});

const days = (client, info, options) =>
  client.searchDays(options.month, numbersOf(info));

const segments = async (client, info, options) =>
  (await client.segments(options.date, numbersOf(info))).map(segment => ({
    ...segment,
    start: formatIso(info.zone, segment.start),
    end: formatIso(info.zone, segment.end),
  }));

export const addInspectCommands = program => {
  const add = (name, description, ask) =>
    withDeviceOptions(program.command(name))
      .description(description)
      .action(async options =>
        printJson(
          await withRecorder(options, (...facts) => ask(...facts, options)),
        ),
      );

  add('probe', "log in, and print the recorder's model and channels", probe);
  add('days', 'list the dates that have recordings', days).requiredOption(
    '--month <month>',
    'such as 2026-03',
    month,
  );
  add('segments', "list a day's recordings", segments).requiredOption(
    '--date <date>',
    'such as 2026-03-01',
    date,
  );
};
