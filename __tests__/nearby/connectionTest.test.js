// The Device Form's Test, on the real engine: which line fails, and what is offered.
import assert from 'node:assert/strict';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {describe, test} from 'node:test';
import {simulatorConnection} from '../../desktop/demo.js';
import {createNodeEngine} from '../../desktop/nodeEngine.js';
import {checklistOf} from '../../src/hooks/adding/checklist.js';
import {startConnectionTest} from '../../src/hooks/adding/connectionTest.js';
import {createLoopbackLan} from '../support/loopbackLan.js';
import {until} from '../support/until.js';

const MARKS = {
  passed: '+',
  failed: 'x',
  warned: '!',
  untried: '-',
  running: '?',
};

/** Gives Test's last state, with a mark for each line, and the `cause` of the one that failed. */
const runTest = async (t, lan, device, password = 'right') => {
  const state = {checks: {}};
  const {stop} = startConnectionTest({
    engine: createNodeEngine({sockets: lan.sockets}),
    device: {trust: {}, channelCount: 2, ...device},
    password,
    onChange: changes => Object.assign(state, changes),
    onOutcome: () => {},
  });
  t.after(stop);
  await until(
    () => (state.failure ? !state.isLooking : state.checks.recordings),
    () => state,
  );
  const lines = checklistOf(state);
  const {code, reason} = lines.find(({failure}) => failure)?.failure ?? {};
  return {
    ...state,
    marks: lines.map(line => MARKS[line.state]).join(''),
    cause: [code, reason].filter(Boolean).join('_'),
  };
};

describe('Test', {concurrency: 4}, () => {
  for (const [name, {device, typed, ...options}, marks, cause = '', offer] of [
    [
      'five dead cameras of six',
      {type: 'hikvision', channels: 6, quirks: {deadChannels: [1, 2, 3, 4, 5]}},
      '++++++',
    ],
    ['an empty disk', {type: 'dahua', footage: []}, '+++++!'],
    [
      'a wrong password',
      {type: 'hanwha', typed: 'wrong'},
      '++x---',
      'authFailed',
    ],
    [
      'a closed stream port',
      {type: 'hikvision', quirks: {streamPortClosed: true, noTunnel: true}},
      '++++x+',
      'streamPortClosed',
    ],
    [
      'a nonsense path',
      {
        type: 'rtsp',
        device: {mainPath: '/nonsense{channel}', subPath: undefined},
      },
      '++++x-',
      'noSignal_path',
    ],
    [
      'a closed port',
      {type: 'xiongmai', usualPort: 34567, device: {type: 'dahua', port: 80}},
      'x-----',
      'unreachable_refused',
      {type: 'xiongmai', port: 34567, tls: false},
    ],
    [
      'another family',
      {type: 'hikvision', usualPort: 81, device: {type: 'xiongmai', port: 81}},
      '+x----',
      'wrongType_otherFamily',
      {type: 'hikvision', port: 81, tls: false},
    ],
    [
      'TLS on a plain port',
      {type: 'uniview', usualPort: 81, device: {port: 81, tls: true}},
      '+x----',
      'unreachable_tls',
      {type: 'uniview', port: 81, tls: false},
    ],
  ]) {
    test(name, async t => {
      const lan = createLoopbackLan();
      t.after(lan.close);
      const simulator = await lan.add({...options, password: 'right'});
      const {host, recorder} = simulator;
      const entered = {
        ...simulatorConnection(options, simulator),
        host,
        ...device,
      };
      const result = await runTest(t, lan, entered, typed);
      assert.deepEqual(
        [result.marks, result.cause, result.offer],
        [marks, cause, offer],
      );
      assert.equal(recorder.failedLogins, typed ? 1 : 0);
      await until(
        () => recorder.open.connections === 0,
        () => recorder.open,
      );
    });
  }

  test('a router’s login is not taken for a recorder’s', async t => {
    const lan = createLoopbackLan();
    const host = lan.hostAt(1);
    const router = createServer((_, response) =>
      response
        .writeHead(401, {'WWW-Authenticate': 'Basic realm="Router"'})
        .end(),
    );
    await once(router.listen(0, host), 'listening');
    t.after(() => router.close());
    lan.forward(host, 80, router.address().port);
    const device = {
      ...simulatorConnection({type: 'hikvision'}, {port: 80}),
      host,
    };
    const {marks, cause, prompt, offer} = await runTest(t, lan, device);
    assert.deepEqual(
      [marks, cause, prompt, offer],
      ['+x----', 'wrongType_login', null, null],
    );
  });
});
