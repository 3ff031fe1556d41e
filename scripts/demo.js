// `npm run demo`: from a fresh clone to the viewer with simulated recorders.
import {installAndBuild} from './run.js';

installAndBuild();
const {runCommandLine} = await import('../desktop/commandLine.js');
await runCommandLine([...process.argv, '--demo']);
