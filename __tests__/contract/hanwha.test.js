import {describeContract} from './contract.js';

describeContract('hanwha');
