// The app's one engine: in this JavaScript thread on a phone, behind RPC in a browser.
import {hostEngine} from '../platform/engineHost';
import {createEngine} from '../recorder/engine';

export const engine = hostEngine(createEngine);
