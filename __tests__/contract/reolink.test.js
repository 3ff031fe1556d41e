import {describeContract} from './contract.js';

describeContract('reolink');
