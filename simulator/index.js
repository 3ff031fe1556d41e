// Simulated recorders on real sockets. docs/simulator.md lists the options.
import {answerDiscovery} from './core/discovery.js';
import {createRecorder} from './core/recorder.js';
import {dhipSearch} from './dahua/discovery.js';
import {startDahua} from './dahua/index.js';
import {hanwhaScan} from './hanwha/discovery.js';
import {startHanwha} from './hanwha/index.js';
import {sadp} from './hikvision/discovery.js';
import {startHikvision} from './hikvision/index.js';
import {onvifDiscovery} from './onvif/discovery.js';
import {startOnvif} from './onvif/index.js';
import {reolinkPing} from './reolink/discovery.js';
import {startReolink} from './reolink/index.js';
import {startRtsp} from './rtsp/index.js';
import {univiewDiscovery} from './uniview/discovery.js';
import {startUniview} from './uniview/index.js';
import {dvripSearch} from './xiongmai/discovery.js';
import {startXiongmai} from './xiongmai/index.js';

const FAMILIES = {
  hikvision: startHikvision,
  dahua: startDahua,
  xiongmai: startXiongmai,
  reolink: startReolink,
  uniview: startUniview,
  hanwha: startHanwha,
  onvif: startOnvif,
  rtsp: startRtsp,
};

const DISCOVERY = {
  hikvision: sadp,
  dahua: dhipSearch,
  xiongmai: dvripSearch,
  reolink: reolinkPing,
  uniview: univiewDiscovery,
  hanwha: hanwhaScan,
  onvif: onvifDiscovery,
};

export const SIMULATED_TYPES = Object.keys(FAMILIES);

export const startSimulator = async ({
  type,
  port = 0,
  streamPort = 0,
  tls,
  discovery,
  ...settings
}) => {
  if (!SIMULATED_TYPES.includes(type)) {
    throw new Error(
      `The simulator has no "${type}". It has ${SIMULATED_TYPES.join(', ')}.`,
    );
  }
  const recorder = createRecorder(settings);
  try {
    const ports = await FAMILIES[type](recorder, {port, streamPort, tls});
    if (discovery && DISCOVERY[type]) {
      await answerDiscovery(recorder, DISCOVERY[type], ports);
    }
    if (discovery && recorder.quirks.answersWsDiscovery) {
      await answerDiscovery(recorder, onvifDiscovery, ports);
    }
    return {
      ...ports,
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
