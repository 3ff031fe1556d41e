import {BAICHUAN_ONLY} from '../support/reolink.js';
import {describeContract} from './contract.js';

describeContract('reolink', {name: 'baichuan', settings: BAICHUAN_ONLY});
