// Runs in Hermes and in Node: a sticker, a pasted URL and a report.
import {splitAddress} from '../../src/devices/address.js';
import {readSticker} from '../../src/devices/sticker.js';
import {createLog} from '../../src/recorder/trace/log.js';
import {createMask} from '../../src/recorder/trace/mask.js';
import {writeReport} from '../../src/recorder/trace/report.js';

const target = 'rtsp://admin:gate/12@10.0.0.5/live?token=1';

export const run = () => {
  const log = createLog({steadyNow: () => 0});
  const fields = {'www-authenticate': 'Digest realm="a", qop=auth'};
  for (const body of [
    '<a b="c"><model>DS</model></a>',
    '{"uid":"1","Ret":100}',
    'v=0\r\na=control:*\r\n',
  ]) {
    log.add({title: '< 200', target, fields, body});
  }
  const mask = createMask({secrets: ['gate/12'], identifiers: []});
  return [
    readSticker('{SN:1A23456PAZ00001,SC:L2}'),
    splitAddress(target),
    writeReport(log.entries(), mask),
  ];
};
