import {throughLink} from '../support/site.js';
import {describeContract} from './contract.js';

describeContract('uniview', {reach: throughLink()});
