import {throughLink} from '../support/site.js';
import {describeContract} from './contract.js';

describeContract('xiongmai', {reach: throughLink()});
