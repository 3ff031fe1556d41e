// The supported recorder families. A new one is a folder here and a row below.
import {reolinkProbe, reolinkSign} from './reolink/discovery.js';
import {createReolinkDriver} from './reolink/index.js';
import {xiongmaiProbe, xiongmaiSign} from './xiongmai/discovery.js';
import {createXiongmaiDriver} from './xiongmai/index.js';
import {dahuaProbe, dahuaSign} from './dahua/discovery.js';
import {createDahuaDriver} from './dahua/index.js';
import {hanwhaProbe, hanwhaSign} from './hanwha/discovery.js';
import {createHanwhaDriver} from './hanwha/index.js';
import {hikvisionProbe, hikvisionSign} from './hikvision/discovery.js';
import {createHikvisionDriver} from './hikvision/index.js';
import {onvifProbe, onvifSign} from './onvif/discovery.js';
import {createOnvifDriver} from './onvif/index.js';
import {createRtspDriver} from './rtsp/index.js';
import {univiewProbe, univiewSign} from './uniview/discovery.js';
import {createUniviewDriver} from './uniview/index.js';

/** Hikvision's and Dahua's own apps use these, so owners enter them for the web port. */
export const SDK_PORTS = [8000, 37777];

export const FAMILIES = {
  hikvision: {
    label: 'Hikvision, HiLook, Annke, LTS',
    createDriver: createHikvisionDriver,
    defaultPort: 80,
    p2p: true,
    probe: hikvisionProbe,
    sign: hikvisionSign,
  },
  dahua: {
    label: 'Dahua, Amcrest, Lorex',
    createDriver: createDahuaDriver,
    defaultPort: 80,
    p2p: true,
    probe: dahuaProbe,
    sign: dahuaSign,
  },
  xiongmai: {
    label: 'Xiongmai, XMEye',
    createDriver: createXiongmaiDriver,
    defaultPort: 34567,
    p2p: true,
    probe: xiongmaiProbe,
    sign: xiongmaiSign,
    hasNoWebApi: true,
  },
  reolink: {
    label: 'Reolink',
    createDriver: createReolinkDriver,
    defaultPort: 443,
    defaultTls: true,
    p2p: true,
    probe: reolinkProbe,
    sign: reolinkSign,
  },
  uniview: {
    label: 'Uniview, BCS Point',
    createDriver: createUniviewDriver,
    defaultPort: 80,
    p2p: true,
    probe: univiewProbe,
    sign: univiewSign,
  },
  hanwha: {
    label: 'Hanwha Vision, Wisenet',
    createDriver: createHanwhaDriver,
    defaultPort: 80,
    probe: hanwhaProbe,
    sign: hanwhaSign,
  },
  onvif: {
    label: 'ONVIF',
    createDriver: createOnvifDriver,
    defaultPort: 80,
    probe: onvifProbe,
    sign: onvifSign,
    isStandard: true,
  },
  rtsp: {
    label: 'RTSP',
    createDriver: createRtspDriver,
    defaultPort: 554,
    isStandard: true,
    hasNoWebApi: true,
    liveOnly: true,
    streamsOnControlPort: true,
  },
};
