// The supported recorder families. A new one is a folder here and a row below.
import {reolinkProbe} from './reolink/discovery.js';
import {createReolinkDriver} from './reolink/index.js';
import {xiongmaiProbe} from './xiongmai/discovery.js';
import {createXiongmaiDriver} from './xiongmai/index.js';
import {dahuaProbe} from './dahua/discovery.js';
import {createDahuaDriver} from './dahua/index.js';
import {createHanwhaDriver} from './hanwha/index.js';
import {hikvisionProbe} from './hikvision/discovery.js';
import {createHikvisionDriver} from './hikvision/index.js';
import {createOnvifDriver} from './onvif/index.js';
import {createRtspDriver} from './rtsp/index.js';
import {univiewProbe} from './uniview/discovery.js';
import {createUniviewDriver} from './uniview/index.js';

export const FAMILIES = {
  hikvision: {
    label: 'Hikvision, HiLook, Annke, LTS',
    createDriver: createHikvisionDriver,
    defaultPort: 80,
    p2p: true,
    probe: hikvisionProbe,
  },
  dahua: {
    label: 'Dahua, Amcrest, Lorex',
    createDriver: createDahuaDriver,
    defaultPort: 80,
    p2p: true,
    probe: dahuaProbe,
  },
  xiongmai: {
    label: 'Xiongmai, XMEye',
    createDriver: createXiongmaiDriver,
    defaultPort: 34567,
    p2p: true,
    probe: xiongmaiProbe,
  },
  reolink: {
    label: 'Reolink',
    createDriver: createReolinkDriver,
    defaultPort: 443,
    defaultTls: true,
    p2p: true,
    probe: reolinkProbe,
  },
  uniview: {
    label: 'Uniview, BCS Point',
    createDriver: createUniviewDriver,
    defaultPort: 80,
    p2p: true,
    probe: univiewProbe,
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
