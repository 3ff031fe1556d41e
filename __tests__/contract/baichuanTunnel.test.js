import {BAICHUAN_ONLY} from '../support/reolink.js';
import {throughLink} from '../support/site.js';
import {describeContract} from './contract.js';

describeContract('reolink', {
  name: 'baichuan',
  settings: BAICHUAN_ONLY,
  reach: throughLink(),
});
