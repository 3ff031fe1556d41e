// The `dvr-viewer` command. Results and failures are JSON on standard output.
import {readFileSync} from 'node:fs';
import {Command, CommanderError} from 'commander';
import {RecorderError} from '../src/net/RecorderError.js';
import {addAddressBookCommands} from './commands/addressBook.js';
import {addInspectCommands} from './commands/inspect.js';
import {addLinkCommands} from './commands/link.js';
import {printJson} from './commands/output.js';
import {addQrCommand} from './commands/qr.js';
import {addRendezvousCommands} from './commands/rendezvous.js';
import {addSaveCommand} from './commands/save.js';
import {addSimulateCommand} from './commands/simulate.js';
import {addViewCommand} from './commands/view.js';

const COMMANDS = [
  addViewCommand,
  addInspectCommands,
  addSaveCommand,
  addQrCommand,
  addSimulateCommand,
  addAddressBookCommands,
  addRendezvousCommands,
  addLinkCommands,
];

const HINTS = {
  consentNeeded: 'Pass --allow-basic to agree to that.',
  confirmNeeded: 'If it is yours, pass that address as --local.',
};

const report = error => {
  // Anything without a name is about what was typed: an option, a path, a port in use.
  const code = error instanceof RecorderError ? error.code : 'badInput';
  const message = error.message.replace(/^error: /, '');
  printJson({error: code, message: [message, HINTS[code]].join(' ').trim()});
  process.exitCode = 1;
};

export const runCommandLine = async argv => {
  const {version, description} = JSON.parse(
    readFileSync(new URL('../package.json', import.meta.url)),
  );
  const program = new Command('dvr-viewer')
    .description(description)
    .version(version)
    .enablePositionalOptions()
    .exitOverride()
    .configureOutput({outputError: () => {}});
  COMMANDS.forEach(add => add(program));
  try {
    await program.parseAsync(argv);
  } catch (error) {
    if (!(error instanceof CommanderError && error.exitCode === 0)) {
      report(error);
    }
  }
};
