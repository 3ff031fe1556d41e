import {describeContract} from './contract.js';

describeContract('dahua');
