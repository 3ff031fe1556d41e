// --trace: the report of a command's exchanges, written however the command ends.
import {openSync, writeFileSync} from 'node:fs';
import {systemTimers} from '../../src/core/timers.js';
import {createTrace} from '../../src/recorder/trace/index.js';

const rootOf = command => (command.parent ? rootOf(command.parent) : command);

const startTrace = command => {
  const path = command.getOptionValue('trace');
  if (path === undefined) {
    return;
  }
  // A path that cannot be written is refused before the login.
  const file = openSync(path, 'w');
  const trace = createTrace(systemTimers);
  const heading = `dvr-viewer ${rootOf(command).version()} ${command.name()}, Node ${process.version} on ${process.platform}`;
  command.setOptionValue('trace', trace);
  process.once('exit', () =>
    writeFileSync(file, `${heading}\n${trace.report()}`),
  );
};

/** The command's action finds a trace as `options.trace`, if one is wanted. */
export const withTraceOption = command =>
  command
    .option(
      '--trace <file>',
      'write a report of the exchanges, with no password or address',
    )
    .hook('preAction', startTrace);
