// probe, days and segments: what a recorder is, and what it has recorded.
import {isDeclined} from '../../src/core/failures.js';
import {formatIso, offsetMinutesAt} from '../../src/core/zone.js';
import {withRecorder} from './connect.js';
import {withDeviceOptions} from './deviceOptions.js';
import {date, month} from './optionValues.js';
import {printJson, printProgress} from './output.js';

const probe = (client, info) => ({
  model: info.model,
  serialNumber: info.serialNumber,
  utcOffsetMinutes:
    info.zone && offsetMinutesAt(info.zone, Date.now() + info.skewMs),
  supportsReverse: info.supportsReverse,
  alarmOutputCount: info.alarmOutputCount,
  channels: info.channels.map(({number, name, ptz}) => ({number, name, ptz})),
});

/** A channel that the recorder declines to search is named, and costs the others nothing. */
const searchEach = async (info, search) => {
  const refusals = [];
  const lists = await Promise.all(
    info.channels.map(({number}) =>
      search([number]).catch(error => {
        if (!isDeclined(error)) {
          throw error;
        }
        refusals.push({number, error});
        return [];
      }),
    ),
  );
  // With nothing else to show, an empty list would say that nothing was recorded.
  if (refusals.length > 0 && lists.flat().length === 0) {
    throw refusals[0].error;
  }
  refusals.forEach(({number, error}) =>
    printProgress(
      `Channel ${number} was not searched (${error.code}): ${error.message}`,
    ),
  );
  return lists.flat();
};

const days = async (client, info, options) => {
  const search = channels => client.searchDays(options.month, channels);
  return [...new Set(await searchEach(info, search))].sort();
};

const segments = async (client, info, options) => {
  const {zone} = await client.readClock();
  const search = channels => client.segments(options.date, channels);
  return (await searchEach(info, search)).map(segment => ({
    ...segment,
    start: formatIso(zone, segment.start),
    end: formatIso(zone, segment.end),
  }));
};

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
