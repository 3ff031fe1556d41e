// WS-Discovery, with the scopes of a real camera. No recorder's reply is known.
import {wsDiscovery} from '../core/wsDiscovery.js';
import {modelOf} from './device.js';

export const univiewDiscovery = wsDiscovery(recorder => [
  'Profile/Streaming',
  'manufacturer/NONE',
  `serial/${recorder.serial}`,
  'macaddr/020000000005',
  `hardware/${modelOf(recorder)}`,
  'location/',
]);
