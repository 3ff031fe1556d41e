import {describeContract} from './contract.js';

describeContract('rtsp');
