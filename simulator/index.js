// Simulated recorders on real sockets. docs/simulator.md lists the options.
import {createRecorder} from './core/recorder.js';
import {startDahua} from './dahua/index.js';
import {startHanwha} from './hanwha/index.js';
import {startHikvision} from './hikvision/index.js';
import {startOnvif} from './onvif/index.js';
import {startReolink} from './reolink/index.js';
import {startRtsp} from './rtsp/index.js';
import {startXiongmai} from './xiongmai/index.js';

const FAMILIES = {
  hikvision: startHikvision,
  dahua: startDahua,
  xiongmai: startXiongmai,
  reolink: startReolink,
  hanwha: startHanwha,
  onvif: startOnvif,
  rtsp: startRtsp,
};

export const SIMULATED_TYPES = Object.keys(FAMILIES);

export const startSimulator = async ({
  type,
  port = 0,
  streamPort = 0,
  tls,
  ...settings
}) => {
  if (!SIMULATED_TYPES.includes(type)) {
    throw new Error(
      `The simulator has no "${type}". It has ${SIMULATED_TYPES.join(', ')}.`,
    );
  }
  const recorder = createRecorder(settings);
  try {
    return {
      ...(await FAMILIES[type](recorder, {port, streamPort, tls})),
      recorder,
      dropConnections: () => recorder.emit('dropConnections'),
      replaceCertificate: () => recorder.emit('replaceCertificate'),
      close: recorder.close,
    };
  } catch (error) {
    await recorder.close();
    throw error;
  }
};
