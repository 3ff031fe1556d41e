import {describeContract} from './contract.js';

describeContract('xiongmai');
