// The iPhone's sweep of its subnet, through react-native-udp's own JavaScript.
import NetInfo from '@react-native-community/netinfo';
import {createSocket} from 'node:dgram';
import {once} from 'node:events';
import {NativeModules, Platform} from 'react-native';
import {systemTimers} from '../../../src/core/timers';
import {sweepSubnet} from '../../../src/recorder/nearby/sweep';
import {randomLoopbackHost} from '../../support/loopbackUdp';
import {createNativeUdpSockets} from '../../support/nativeUdpSockets';
import {emitFromNative} from '../../support/phoneModules';
import {until} from '../../support/until';

jest.mock('react-native-udp', () => jest.requireActual('react-native-udp'));

const udp = createNativeUdpSockets(emitFromNative);
NativeModules.UdpSockets = udp.nativeModule;
const {phoneUdp} = require('../../../src/platform/engine/udp');

test('only an iPhone sweeps, and sends that fail cost the other hosts nothing', async () => {
  jest.spyOn(console, 'log').mockImplementation(() => {});
  const prefix = randomLoopbackHost().replace(/\d+$/, '');
  NetInfo.fetch.mockResolvedValue({
    details: {ipAddress: `${prefix}1`, subnet: '255.255.255.248'},
  });
  udp.network.downHosts = [2, 3, 4, 5].map(octet => prefix + octet);
  const heard = [];
  const device = createSocket('udp4', bytes => heard.push(...bytes));
  await once(device.bind(0, `${prefix}6`), 'listening');
  const {port} = device.address();
  const connect = jest.fn(() => Promise.reject(new Error('No answer')));

  await sweepSubnet(
    {
      udp: phoneUdp,
      sockets: {connect},
      timers: systemTimers,
      signal: new AbortController().signal,
    },
    {probes: [7, 8].map(byte => ({port, request: () => Uint8Array.of(byte)}))},
  );

  const isIphone = Platform.OS === 'ios';
  await until(() => heard.length === (isIphone ? 2 : 0)).finally(() =>
    device.close(),
  );
  expect(connect).toHaveBeenCalledTimes(isIphone ? 5 : 0);
  expect(udp.openCount()).toBe(0);
});
