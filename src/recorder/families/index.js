// The supported recorder families. A new one is a folder here and a row below.
import {createReolinkDriver} from './reolink/index.js';
import {createXiongmaiDriver} from './xiongmai/index.js';
import {createDahuaDriver} from './dahua/index.js';
import {createHanwhaDriver} from './hanwha/index.js';
import {createHikvisionDriver} from './hikvision/index.js';
import {createOnvifDriver} from './onvif/index.js';
import {createRtspDriver} from './rtsp/index.js';

export const FAMILIES = {
  hikvision: {
    label: 'Hikvision, HiLook, Annke, LTS',
    createDriver: createHikvisionDriver,
    defaultPort: 80,
    p2p: true,
  },
  dahua: {
    label: 'Dahua, Amcrest, Lorex',
    createDriver: createDahuaDriver,
    defaultPort: 80,
    p2p: true,
  },
  xiongmai: {
    label: 'Xiongmai, XMEye',
    createDriver: createXiongmaiDriver,
    defaultPort: 34567,
    p2p: true,
  },
  reolink: {
    label: 'Reolink',
    createDriver: createReolinkDriver,
    defaultPort: 443,
    defaultTls: true,
    p2p: true,
  },
  hanwha: {
    label: 'Hanwha Vision, Wisenet',
    createDriver: createHanwhaDriver,
    defaultPort: 80,
  },
  onvif: {
    label: 'ONVIF',
    createDriver: createOnvifDriver,
    defaultPort: 80,
  },
  rtsp: {
    label: 'RTSP',
    createDriver: createRtspDriver,
    defaultPort: 554,
    liveOnly: true,
    streamsOnControlPort: true,
  },
};
