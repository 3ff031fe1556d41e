// One contract for every family, through RecorderClient against its simulator.
import {describe} from 'node:test';
import {FAMILIES} from '../../src/families/index.js';
import {openRecorder} from '../support/openRecorder.js';
import {liveContract, loginContract} from './liveContract.js';
import {networkContract} from './networkContract.js';
import {playbackContract} from './playbackContract.js';
import {searchContract} from './searchContract.js';
import {steadinessContract} from './steadinessContract.js';

// The tests wait on video in real time, so they run side by side. Fewer do when
// each holds both ends of a tunnel, as every WebRTC call blocks the thread they share.
const atOnce = reach => (reach ? 4 : 8);

/**
 * With `reach` (see `openRecorder`), the parts that hold on any route run over that one.
 * A family's second protocol goes by its own `name`, with the simulator's `settings` for it.
 */
export const describeContract = (type, {reach, name = type, settings} = {}) =>
  describe(`${name} contract`, {concurrency: atOnce(reach)}, () => {
    const open = (t, {quirks, device, ...options} = {}) =>
      openRecorder(t, {
        type,
        reach,
        ...settings,
        ...options,
        quirks: {...settings?.quirks, ...quirks},
        device: device?.type === name ? {...device, type} : device,
      });
    const parts = [
      ...(reach ? [] : [steadinessContract, networkContract, loginContract]),
      ...(FAMILIES[type].liveOnly ? [] : [playbackContract, searchContract]),
      liveContract,
    ];
    parts.forEach(part => part({type: name, open}));
  });
