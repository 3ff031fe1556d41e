// WS-Discovery, with the scopes of a DVC recorder, which name no serial number.
import {wsDiscovery} from '../core/wsDiscovery.js';

export const onvifDiscovery = wsDiscovery(({channels}) => [
  'type/video_encoder',
  'Profile/G',
  `hardware/SIM-NVR${channels.length}`,
]);
