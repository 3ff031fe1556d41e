// With no command: the viewer, in a browser on this machine.
import {nodeUdp} from '../../node/udp.js';
import {listenPort} from './optionValues.js';
import {printProgress, serveUntilStopped} from './output.js';

// The browser keeps the device list by port, so the port must stay the same.
const VIEWER_PORT = 8970;

const openStore = async () => {
  const {openDesktopKeystore} = await import('../keyring.js');
  const keystore = await openDesktopKeystore();
  if (!keystore.persistent) {
    printProgress('No system keyring: passwords are kept for this run only.');
  }
  return {keystore, udp: nodeUdp};
};

const view = async options => {
  const {startViewer} = await import('../viewer.js');
  const {close, simulators, ...hosted} = options.demo
    ? await (await import('../demo.js')).startWholeDemo()
    : await openStore();
  const port = options.port ?? (options.demo ? 0 : VIEWER_PORT);
  const viewer = await startViewer({port, ...hosted}).catch(async error => {
    await close?.();
    throw error;
  });
  serveUntilStopped(`Viewer ready: ${viewer.url}`, async () => {
    await viewer.close();
    await close?.();
  });
  if (options.open) {
    const {default: open} = await import('open');
    await open(viewer.url).catch(() =>
      printProgress('Open that URL in a browser.'),
    );
  }
};

export const addViewCommand = program =>
  program
    .option('--demo', 'list a simulated recorder of each family')
    .option('--port <port>', `the viewer's port (${VIEWER_PORT})`, listenPort)
    .option('--no-open', 'only print the URL')
    .action(view);
