// How long a phone waits for a network path to the link.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ignore} from '../../src/core/waiting.js';
import {openTunnelRoute} from '../../src/p2p/tunnelRoute.js';
import {createVirtualTimers} from '../support/virtualTimers.js';

const never = () => new Promise(ignore);

const startOpening = () => {
  const timers = createVirtualTimers();
  const heartbeat = Object.assign(new EventTarget(), {send: ignore});
  class PeerConnection extends EventTarget {
    createDataChannel = () => heartbeat;
    createOffer = never;
    close = ignore;
  }
  const opening = openTunnelRoute({
    PeerConnection,
    timers,
    line: {next: never, close: ignore},
    iceServers: [],
    isLocal: true,
  });
  const findPath = () => heartbeat.dispatchEvent(new Event('open'));
  return {timers, opening, findPath};
};

test('a network that lets nothing through is named within 11 s', async () => {
  const {timers, opening} = startOpening();
  await assert.rejects(
    timers.resultOf(opening, 11000),
    ({details}) => details.reason === 'noPath',
  );
});

test('a stalled thread is not taken for such a network', async () => {
  const {timers, opening, findPath} = startOpening();
  timers.freeze(15000);
  await timers.advance(100);
  findPath();
  assert.equal((await opening).kind, 'local');
});
