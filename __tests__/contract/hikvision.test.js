import {describeContract} from './contract.js';

describeContract('hikvision');
