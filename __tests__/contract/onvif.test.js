import {describeContract} from './contract.js';

describeContract('onvif');
