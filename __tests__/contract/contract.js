// One contract for every family, through RecorderClient against its simulator.
import {describe} from 'node:test';
import {FAMILIES} from '../../src/families/index.js';
import {openRecorder} from '../support/openRecorder.js';
import {liveContract, loginContract} from './liveContract.js';
import {networkContract} from './networkContract.js';
import {playbackContract} from './playbackContract.js';
import {searchContract} from './searchContract.js';
import {steadinessContract} from './steadinessContract.js';

// The tests wait on video in real time, so they run side by side.
const CONCURRENCY = 8;

/** With `reach` (see `openRecorder`), the parts that hold on any route run over that one. */
export const describeContract = (type, {reach} = {}) =>
  describe(`${type} contract`, {concurrency: CONCURRENCY}, () => {
    const open = (t, options) => openRecorder(t, {type, reach, ...options});
    const parts = [
      ...(reach ? [] : [steadinessContract, networkContract, loginContract]),
      ...(FAMILIES[type].liveOnly ? [] : [playbackContract, searchContract]),
      liveContract,
    ];
    parts.forEach(part => part({type, open}));
  });
