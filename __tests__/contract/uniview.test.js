import {describeContract} from './contract.js';

describeContract('uniview');
