// A simulated recorder behind a running link, and phones that have its password.
import {startSimulator} from '../../simulator/index.js';
import {PASSWORD} from './openRecorder.js';
import {createPhone} from './phone.js';
import {startSite} from './site.js';
import {until} from './until.js';

export const linkedRecorder = async (t, changes) => {
  const options = {type: 'dahua', channels: 2, password: PASSWORD, ...changes};
  const simulator = await startSimulator(options);
  t.after(simulator.close);
  const site = await startSite(t);
  const enrol = () => site.enrol(options, simulator);
  const device = await enrol();
  await site.startLink();
  const {recorder} = simulator;
  await until(() => recorder.open.connections === 0);
  recorder.peak.connections = 0;
  const newPhone = fields =>
    createPhone(t, {...device, ...fields}, {password: PASSWORD});
  const restartLink = () => site.stopLinks().then(site.startLink);
  return {site, simulator, recorder, enrol, newPhone, restartLink};
};
