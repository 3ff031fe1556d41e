// Runs the soak against one family's simulator, and gives what both sides have left open.
import {execFile} from 'node:child_process';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {startSimulator} from '../../simulator/index.js';

const SOAK = fileURLToPath(new URL('./soak.js', import.meta.url));

/** `changes` is a multiple of 4: memory is measured after each quarter. */
export const runSoak = async ({type, changes, seconds}) => {
  const password = 'soak';
  const {port, streamPort, recorder, close} = await startSimulator({
    type,
    password,
    tls: type === 'reolink',
    quirks: {keyFrameOnOpen: true, maxConnections: Infinity},
  });
  try {
    const settings = {type, port, streamPort, password, changes, seconds};
    const {stdout} = await promisify(execFile)(process.execPath, [
      '--expose-gc',
      SOAK,
      JSON.stringify(settings),
    ]);
    return {...JSON.parse(stdout), openAtRecorder: {...recorder.open}};
  } finally {
    await close();
  }
};
