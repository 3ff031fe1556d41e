// server, its invitations and link setup, as an installer types them, on loopback.
import assert from 'node:assert/strict';
import {mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {describe, test} from 'node:test';
import {openDataFolder} from '../../services/dataFolder.js';
import {joinServer} from '../../services/link/registration.js';
import {openLinkStore} from '../../services/link/store.js';
import {
  readInvitation,
  siteTokenFor,
  writeInvitation,
} from '../../services/rendezvous/invitation.js';
import {INVITATION_DAYS, openSites} from '../../services/rendezvous/sites.js';
import {chooseTls} from '../../services/server/ownKey.js';
import {startSimulator} from '../../simulator/index.js';
import {makeCertificate} from '../../node/certificate.js';
import {randomHex} from '../../src/p2p/handshake.js';
import {call, PASSWORD} from '../support/bookServer.js';
import {dvrViewer, startDvrViewer} from '../support/commandLine.js';
import {createPhone} from '../support/phone.js';
import {startSite} from '../support/site.js';
import {enrolServer, LOGIN, ON_NODE, openTunnel} from '../support/tunnel.js';
import {until} from '../support/until.js';

const NO_RECORDER = {host: '127.0.0.1', port: 9};

const scratchFolder = t => {
  const folder = mkdtempSync(join(tmpdir(), 'dvr-server-'));
  const running = [];
  t.after(async () => {
    await Promise.all(running.map(program => program.stop()));
    rmSync(folder, {recursive: true});
  });
  const serve = async args =>
    running[running.push(await startDvrViewer(args)) - 1];
  return {folder, serve};
};

describe('a server', {concurrency: 2}, () => {
  test('a site from invitation to revocation', async t => {
    const {folder, serve} = scratchFolder(t);
    const inFolder = name => ['--data-dir', join(folder, name)];
    const recorder = await startSimulator({
      type: 'dahua',
      channels: 1,
      password: PASSWORD,
    });
    t.after(recorder.close);
    const startServer = port =>
      serve([
        'server',
        ...inFolder('server'),
        ...`--public-host 127.0.0.1 --port ${port} --no-relay --closed`.split(
          ' ',
        ),
      ]);
    const server = await startServer(0);
    const port = Number(server.line.split(':').pop());
    const operate = async (...args) =>
      (await dvrViewer(['server', ...args, ...inFolder('server')])).json;

    const body = {email: 'owner@example.com', password: PASSWORD};
    const book = route => call(`http://127.0.0.1:${port}`, route, {body});
    assert.equal((await book('POST /auth/signup')).body.code, 'signUpClosed');
    assert.equal((await book('POST /auth/signin')).body.code, 'wrongLogin');

    const {invitation} = await operate('invite', '본점 ../1');
    const setUp = async (name, password = PASSWORD) => {
      const device = `--type dahua --user admin --host 127.0.0.1 --port ${recorder.port}`;
      const env = {DVR_INVITATION: invitation, DVR_PASSWORD: password};
      return (
        await dvrViewer(
          ['link', 'setup', ...inFolder(name), ...device.split(' ')],
          env,
        )
      ).json;
    };
    assert.equal((await setUp('other', 'a slip')).error, 'authFailed');
    const {name, ...device} = await setUp('link');
    assert.deepEqual([name, device.port], ['본점 ../1', port]);
    assert.match((await setUp('other')).message, /invitation has been used/);

    const startLink = () =>
      serve(['link', 'run', '--no-lan', ...inFolder('link')]);
    const link = await startLink();
    const phone = await createPhone(t, device, {password: PASSWORD});
    assert.equal((await phone.connect()).route, 'direct');
    const [status] = await operate('status');
    assert.deepEqual(status, {
      site: name,
      online: true,
      lastSeenAt: status.lastSeenAt,
      serialNumbers: [device.serialNumber],
    });
    const mistyped = await createPhone(
      t,
      {...device, serialNumber: 'MISTYPED'},
      {password: PASSWORD},
    );
    assert.deepEqual(await mistyped.connect(), {
      code: 'linkOffline',
      reason: 'unknown',
    });

    await link.stop();
    const offline = await until(async () =>
      (await operate('status')).find(({online}) => !online),
    );
    await server.stop('SIGKILL');
    await startServer(port);
    assert.deepEqual(await phone.connect(), {
      code: 'linkOffline',
      reason: 'since',
      since: Date.parse(offline.lastSeenAt),
    });

    await startLink();
    const client = phone.openClient();
    await client.connect();
    await client.liveStream(1, 'sub');
    assert.deepEqual(await operate('revoke', name), {site: name});
    await until(() => client.events.some(e => e.failure?.reason === 'unknown'));
    assert.deepEqual(await operate('status'), []);

    const [{id}] = (await dvrViewer(['link', 'phones', ...inFolder('link')]))
      .json;
    const forgotten = await dvrViewer([
      'link',
      'forget',
      id,
      ...inFolder('link'),
    ]);
    assert.match(forgotten.stderr, /pair again until/);
  });

  test('an invitation works once, for a week, and no file holds a secret', t => {
    const {folder} = scratchFolder(t);
    let now = 0;
    const sites = openSites(openDataFolder(folder), () => now);
    const joins = (secret, key = randomHex()) =>
      Boolean(sites.join(secret, siteTokenFor(secret, key)));
    const [replaced, secret, revoked, late] = [
      'Shop',
      'SHOP',
      'Yard',
      'Barn',
    ].map(sites.invite);
    sites.revoke('yard');
    assert.deepEqual([joins(replaced), joins(revoked)], [false, false]);
    assert.equal(
      sites.join(late, siteTokenFor(secret, 'thief')),
      null,
      'for another site',
    );
    assert.deepEqual(
      [joins(secret, 'key'), joins(secret), joins(secret, 'key')],
      [true, false, true],
    );

    const token = siteTokenFor(secret, 'key');
    for (const file of readdirSync(folder, {recursive: true}).filter(one =>
      one.endsWith('.json'),
    )) {
      assert.doesNotMatch(
        readFileSync(join(folder, file), 'utf8'),
        new RegExp(`${late.slice(-32)}|${token.slice(-32)}`),
      );
    }
    now += INVITATION_DAYS * 86400000;
    assert.equal(joins(late), false);
    const next = sites.invite('Shop');
    assert.ok(sites.find(token), 'until the new machine joins');
    assert.deepEqual([joins(next), sites.find(token)], [true, null]);
  });

  test('an invitation survives mail, and no part of one passes for it', () => {
    const invitation = {
      address: {host: '::1', port: 8443, serverKey: randomHex()},
      secret: randomHex(24),
    };
    const text = writeInvitation(invitation);
    assert.deepEqual(
      readInvitation(` "${text.replace(/.{70}/, '$&\r\n')}"\n`),
      invitation,
    );
    for (let length = 0; length < text.length; length++) {
      assert.equal(readInvitation(text.slice(0, length)), null);
    }
  });

  test('a link on the shared token joins with its serial numbers, which no other site gets', async t => {
    const log = [];
    const site = await startSite(t, {log: line => log.push(line)});
    enrolServer(site.store, NO_RECORDER);
    await site.startLink();
    await site.stopLinks();
    await until(() => log.length === 2);
    const sites = openSites(openDataFolder(site.claimsDir));
    const takenFrom = (
      name,
      store = openLinkStore(join(site.folder, randomHex(4))),
    ) =>
      joinServer({
        ...ON_NODE,
        store,
        invitation: {address: site.address, secret: sites.invite(name)},
        serials: [LOGIN.serial],
      });
    assert.deepEqual(await takenFrom('Shop', site.store), []);
    assert.deepEqual(await takenFrom('Yard'), [LOGIN.serial]);
    await site.startLink({rendezvous: null});
    assert.deepEqual(await takenFrom('Shop'), [], 'a new machine at that site');
    await until(() => /set up on another machine/.test(site.log.at(-1)));
    assert.deepEqual(log.slice(2), [
      `Site "Shop" is online: ${LOGIN.serial}`,
      'Site "Shop" is offline',
    ]);
  });

  test('link and phone accept its own key only, also beside a later certificate', async t => {
    const folder = openDataFolder(scratchFolder(t).folder);
    const settings = {listen: '0.0.0.0', publicHost: '127.0.0.1'};
    const {serverKey} = chooseTls(folder, settings);
    assert.equal(chooseTls(folder, settings).serverKey, serverKey);
    const {tls} = chooseTls(folder, {
      ...settings,
      publicHost: 'localhost',
      tls: makeCertificate('localhost'),
    });
    const site = await startSite(t, {tls, listen: '127.0.0.1'});
    const {port} = site.address;
    const byName = await ON_NODE.sockets.connect({
      host: 'localhost',
      port,
      tls: true,
    });
    assert.equal(byName.getPeerCertificate().subject.CN, 'localhost');
    byName.destroy();

    const pinned = {host: '127.0.0.1', port, serverKey};
    const other = {...pinned, serverKey: randomHex()};
    const refusal = {code: 'rendezvousUnreachable', details: {reason: 'key'}};
    enrolServer(site.store, NO_RECORDER);
    await site.startLink({rendezvous: other});
    assert.match(site.log.at(-1), /another key/);
    await site.startLink({rendezvous: pinned});
    await assert.rejects(openTunnel(other), refusal);
    await (await openTunnel(pinned)).close();
  });
});
